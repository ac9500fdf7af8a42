import { decodeRoute, type RunDetail } from '@lamppost/core';
import { useMemo, type ReactNode } from 'react';
import { RunAnalysis } from '@/components/runs/RunAnalysis';
import { RunHeader } from './RunHeader';
import { RunStation } from './RunStation';

function describeRoute({ own, routePublic, visibility, hidden }: RunDetail): string {
  const isAllHidden = routePublic.length === 0;
  if (!own) return isAllHidden ? 'This run’s route is hidden.' : 'The start and end are hidden.';
  if (own.route.length === 0) return 'GPS recorded no route for this run.';
  if (isAllHidden || hidden || visibility === 'private') return 'Only you can see this route.';
  return 'You see the whole route. Others don’t see its start and end.';
}

/** All of a saved run that stands above its comments. */
export function RunStory({ run }: { run: RunDetail }): ReactNode {
  const encoded = run.own?.route ?? run.routePublic;
  const route = useMemo(() => decodeRoute(encoded), [encoded]);
  return (
    <>
      <RunHeader run={run} />
      <RunStation run={run} />
      <RunAnalysis run={run} route={route} routeNote={describeRoute(run)} />
    </>
  );
}

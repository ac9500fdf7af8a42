import {
  decodeRoute,
  formatDuration,
  formatKm,
  formatNumber,
  formatPace,
  paceOf,
  type CaseTarget,
} from '@lamppost/core';
import type { ReactNode } from 'react';
import { Moment } from '../ui/Moment';
import { Stat, Stats } from '../ui/Stats';
import { Typed } from '../ui/Typed';
import { Photo, PinMap, RouteMap } from './pictures';
import { Remarks } from './Remarks';
import { TargetPanel } from './TargetPanel';

const AUDIENCES = { public: 'public', followers: 'for followers', private: 'private' };

function StationContext({ station }: { station: CaseTarget<'station'> }): ReactNode {
  return (
    <TargetPanel
      type="station"
      title={<Typed>{station.name}</Typed>}
      byline={
        <>
          {station.neighborhood && (
            <>
              <Typed>{station.neighborhood}</Typed> ·{' '}
            </>
          )}
          Founded by <Typed>{station.founder?.displayName ?? 'a former runner'}</Typed> on{' '}
          <Moment at={station.createdAt} dayOnly />
        </>
      }
      picture={<PinMap position={station} />}
    >
      <Stats>
        <Stat label="All time" value={formatKm(station.totalDistanceM, 1)} unit="km" />
        <Stat label="Runners" value={formatNumber(station.runnerCount)} />
      </Stats>
    </TargetPanel>
  );
}

function RunContext({ run }: { run: CaseTarget<'run'> }): ReactNode {
  return (
    <TargetPanel
      type="run"
      title={<Typed>{run.title}</Typed>}
      byline={
        <>
          <Typed>{run.runner.displayName}</Typed> · <Typed>{run.stationName ?? 'No station'}</Typed>
          <br />
          <Moment at={run.startedAt} /> · {AUDIENCES[run.visibility]}
        </>
      }
      picture={<RouteMap route={decodeRoute(run.sketch)} />}
    >
      <Stats>
        <Stat label="Distance" value={formatKm(run.distanceM)} unit="km" />
        <Stat label="Time" value={formatDuration(run.movingTimeS)} />
        <Stat label="Pace" value={formatPace(paceOf(run.distanceM, run.movingTimeS))} unit="/km" />
      </Stats>
    </TargetPanel>
  );
}

function CommentContext({ comment }: { comment: CaseTarget<'comment'> }): ReactNode {
  return (
    <TargetPanel
      type="comment"
      title={
        <>
          By <Typed>{comment.author.displayName}</Typed>
        </>
      }
      byline={
        <>
          On “<Typed>{comment.run.title}</Typed>”, a run by{' '}
          <Typed>{comment.run.runner.displayName}</Typed>
        </>
      }
    >
      <Remarks remarks={[...comment.earlier, comment]} reportedId={comment.id} />
    </TargetPanel>
  );
}

function RunnerContext({ runner }: { runner: CaseTarget<'runner'> }): ReactNode {
  return (
    <TargetPanel
      type="runner"
      title={<Typed>{runner.displayName}</Typed>}
      byline={
        <>
          Joined on <Moment at={runner.createdAt} dayOnly />
        </>
      }
      picture={runner.avatarUrl && <Photo url={runner.avatarUrl} />}
    >
      <Stats>
        <Stat label="Runs" value={formatNumber(runner.runCount)} />
        <Stat label="Hidden runs and comments" value={formatNumber(runner.hiddenCount)} />
      </Stats>
      {runner.comments.length > 0 && (
        <div className="grid gap-2">
          <h3 className="caps">Latest comments</h3>
          <Remarks remarks={runner.comments} />
        </div>
      )}
    </TargetPanel>
  );
}

export function TargetContext({ target }: { target: CaseTarget }): ReactNode {
  switch (target.type) {
    case 'station':
      return <StationContext station={target} />;
    case 'run':
      return <RunContext run={target} />;
    case 'comment':
      return <CommentContext comment={target} />;
    case 'runner':
      return <RunnerContext runner={target} />;
  }
}

import { notFound, type RunDetail, type RunView } from '@lamppost/core';
import { useMemo, useState } from 'react';
import { listedRun } from '@/src/feed/runCache';
import { useRun } from '@/src/feed/useRun';
import { useServices } from '@/src/hooks/useServices';
import { usePendingRuns } from '@/src/runs/usePendingRuns';
import type { PendingRun } from '@/src/services/runs/queueEntries';
import { useAccount } from '@/src/store/accountStore';
import type { CardRun } from './design';

type KnownRun = (PendingRun | RunView) &
  Partial<Pick<RunDetail, 'routePublic' | 'sketch' | 'runner'>>;

function toCardRun(run: KnownRun): CardRun {
  const { id, title, distanceM, movingTimeS, avgPaceSPerKm } = run;
  const maskedRoute = run.routePublic ?? run.sketch ?? null;
  return { id, title, distanceM, movingTimeS, avgPaceSPerKm, maskedRoute };
}

interface CardRunQuery {
  data: CardRun | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** One's own run, from the server, or else from the upload queue or a list on the phone. */
export function useCardRun(id: string): CardRunQuery {
  const { queryClient } = useServices();
  const accountId = useAccount().id;
  const { data: detail, error, refetch } = useRun(id);
  const pending = usePendingRuns().find((run) => run.id === id);
  const latest = detail ?? pending ?? listedRun(queryClient, id);

  // A run leaves the queue before its detail has loaded, and the editor must outlast that.
  const [known, setKnown] = useState<KnownRun | undefined>(latest);
  if (latest && latest !== known) setKnown(latest);
  const data = useMemo(() => known && toCardRun(known), [known]);

  const isOwn = (known?.runner?.id ?? accountId) === accountId;
  return isOwn ? { data, error, refetch } : { data: undefined, error: notFound('run'), refetch };
}

import type { RunForm } from '@lamppost/core';
import { create, useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import type { OpenRun } from '@/src/services/runs/recording';
import { useSessionState } from './accountStore';

/**
 * A part of the open run, which changes with every fix: pick no more than is shown. Signed out,
 * the run stays. Under another account there is none.
 */
export function useOpenRun<Part>(pick: (run: OpenRun) => Part): Part | null {
  const { account } = useSessionState();
  return useStore(useServices().recorder.state, ({ run }) =>
    run && (!account || account.id === run.accountId) ? pick(run) : null,
  );
}

/** What was entered on a run's summary, which the runner may leave and come back to. */
export const useSummaryDraft = create<Partial<RunForm & { runId: string }>>(() => ({}));

export function useIsRecorderRestored(): boolean {
  return useStore(useServices().recorder.state, ({ restored }) => restored);
}

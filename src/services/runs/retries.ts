import { ApiError, DAY_MS, hasErrorCode, messageOf, MINUTE_MS, SECOND_MS } from '@lamppost/core';

export const SHORTEST_WAIT_MS = 2 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;
const PASSING_REFUSALS = [401, 408, 429];

export interface Progress {
  /**
   * - `pending` is tried by itself, with growing waits.
   * - `syncFailed` still fails a day after Save. It is tried on request, resume and reconnect.
   * - `refused` is tried on request only.
   */
  status: 'pending' | 'syncFailed' | 'refused';
  failures: number;
  nextTryAt: number;
  /** The last failure, as a sentence. */
  reason: string | null;
}

export const UNTRIED: Progress = {
  status: 'pending',
  failures: 0,
  nextTryAt: 0,
  reason: null,
};

function isRefusal(error: unknown): boolean {
  // These two speak of the account and not of the run, which uploads once the runner is back.
  if (!(error instanceof ApiError) || hasErrorCode(error, 'leaving', 'suspended')) return false;
  return error.status >= 400 && error.status < 500 && !PASSING_REFUSALS.includes(error.status);
}

function waitAfter(failures: number, error: unknown): number {
  const floor = Math.min(SHORTEST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS / 2);
  const askedS = error instanceof ApiError ? error.details.retryAfterS : undefined;
  // Spread out, so that phones that failed together do not come back together.
  return Math.max((askedS ?? 0) * SECOND_MS, Math.round(floor * (1 + Math.random())));
}

export function afterFailure(
  before: Progress & { savedAt: number },
  error: unknown,
  now: number,
): Progress {
  const isOverdue = now - before.savedAt >= DAY_MS;
  return {
    status: isRefusal(error) ? 'refused' : isOverdue ? 'syncFailed' : 'pending',
    failures: before.failures + 1,
    nextTryAt: now + waitAfter(before.failures, error),
    reason: messageOf(error),
  };
}

import { pairsOf, SECOND_MS, type Span, type StepSample } from '@lamppost/core';
import type { StepsDevice } from '@/src/devices/steps';

/** The system books steps several at a time, which would make shorter slices jagged. */
const SLICE_MS = 30 * SECOND_MS;

function sliceEnds([from, to]: [number, number]): number[] {
  const length = Math.max(1, Math.round((to - from) / SLICE_MS));
  return Array.from(
    { length },
    (_, index) => from + Math.round(((to - from) * (index + 1)) / length),
  );
}

/**
 * Carries a count on from the system's record, in slices of which the last ends at `until`.
 * Empty for a short stretch, and where the system has no record or withholds it.
 */
export async function recallSteps(
  { countBetween }: StepsDevice,
  last: StepSample,
  until: number,
  pauses: Span[] = [],
): Promise<StepSample[]> {
  if (!countBetween || until - last.t < SLICE_MS / 2) return [];
  // A runner runs on through the pause that a restart leaves, and those steps must stay inside it.
  const edges = pauses.flatMap(({ from, to }) => [from, to]).filter((t) => t > last.t && t < until);
  const samples = pairsOf([last.t, ...edges, until])
    .flatMap(sliceEnds)
    .map(async (t) => ({ t, total: last.total + (await countBetween(last.t, t)) }));
  return Promise.all(samples).catch(() => []);
}

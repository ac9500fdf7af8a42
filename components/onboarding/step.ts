import type { Audience } from '@lamppost/core';

export interface StepProps {
  /** Null on the first step. */
  onBack: (() => void) | null;
  onDone: () => void;
  isFinishing: boolean;
  /** The answer to who can find the runner, which also holds for a number that they go on to add. */
  audience: Audience | null;
  onAudience: (audience: Audience) => void;
}

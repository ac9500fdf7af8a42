export interface StepProps {
  /** Null on the first step. */
  onBack: (() => void) | null;
  onDone: () => void;
}

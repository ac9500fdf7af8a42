import type { Unsubscribe } from './observable';
import type { Permission } from './permission';

export type MotionAccess = Permission | 'unsupported';

export interface StepsDevice {
  access: () => Promise<MotionAccess>;
  requestAccess: () => Promise<MotionAccess>;
  /**
   * A running total, in which only differences count: Android begins at 1 whenever it first
   * reports. Nothing comes in the background, and the total jumps on return.
   */
  watch: (listener: (total: number) => void) => Unsubscribe;
  /** From the system's own record. Null on Android, which keeps none. */
  countBetween: ((from: number, to: number) => Promise<number>) | null;
}

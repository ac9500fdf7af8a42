import type { ReactNode } from 'react';

export function RunningSettings(): ReactNode {
  return null;
}

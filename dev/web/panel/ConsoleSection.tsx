import type { ReactNode } from 'react';

export function ConsoleSection(): ReactNode {
  return null;
}

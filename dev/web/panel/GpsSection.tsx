import type { ReactNode } from 'react';

export function GpsSection(): ReactNode {
  return null;
}

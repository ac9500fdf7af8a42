import type { ReactNode } from 'react';

export function DiscoverySettings(): ReactNode {
  return null;
}

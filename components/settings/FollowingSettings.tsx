import type { ReactNode } from 'react';

export function FollowingSettings(): ReactNode {
  return null;
}

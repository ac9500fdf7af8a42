import type { ReactNode } from 'react';

export function FollowingSection(): ReactNode {
  return null;
}

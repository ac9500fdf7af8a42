import type { ReactNode } from 'react';
import { ShutOutScreen } from '@/components/friends/ShutOutScreen';

export default function MutedScreen(): ReactNode {
  return <ShutOutScreen list="muted" />;
}

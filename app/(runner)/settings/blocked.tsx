import type { ReactNode } from 'react';
import { ShutOutScreen } from '@/components/friends/ShutOutScreen';

export default function BlockedScreen(): ReactNode {
  return <ShutOutScreen list="blocked" />;
}

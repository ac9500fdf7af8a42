import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function FeedScreen(): ReactNode {
  return (
    <Screen isTab title="Feed">
      {null}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function FriendsScreen(): ReactNode {
  return (
    <Screen isTab title="Friends">
      {null}
    </Screen>
  );
}

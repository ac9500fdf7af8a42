import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function MapScreen(): ReactNode {
  return (
    <Screen isTab title="Map">
      {null}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { AwaitingPosition } from '@/components/stations/AwaitingPosition';
import { FoundingForm } from '@/components/stations/FoundingForm';
import { Screen } from '@/components/ui/Screen';
import { useFounderPosition } from '@/src/stations/useFounding';

export default function FoundStationScreen(): ReactNode {
  const position = useFounderPosition();
  if (position) return <FoundingForm runner={position} />;
  return (
    <Screen title="Found a station">
      <AwaitingPosition />
    </Screen>
  );
}

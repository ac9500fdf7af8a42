import { formatKm, UNCOUNTED_SENTENCES, type RunDetail } from '@lamppost/core';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** Where a run checked in. Its owner also learns what it added there, or why it added nothing. */
export function RunStation({ run: { station, own, hidden } }: { run: RunDetail }): ReactNode {
  const creditedM = own && !hidden ? own.creditedM : 0;
  return (
    <>
      {station && (
        <Card variant="rows">
          <ListRow
            icon={MapPin}
            title={station.name}
            detail={creditedM > 0 ? `Checked in and added ${formatKm(creditedM)} km` : 'Checked in'}
            onPress={() => router.push(`/stations/${station.id}`)}
          />
        </Card>
      )}
      {own?.uncounted && <Banner text={UNCOUNTED_SENTENCES[own.uncounted]} />}
    </>
  );
}

import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { usePair } from '@/src/sensors/useHeartRate';
import { useSensorScan } from '@/src/sensors/useSensorScan';
import { usePalette } from '@/src/theme';
import { WAKING_ADVICE } from './wording';

const EMPTY_ENDINGS = {
  done: { title: 'No sensor found', message: WAKING_ADVICE },
  locationOff: {
    title: 'Location is off',
    message: 'This phone only searches for sensors while location is turned on.',
  },
  other: { title: 'The search stopped', message: 'Wait a moment, then search again.' },
};

export function NearbySensors(): ReactNode {
  const { found, status, searchAgain } = useSensorScan();
  const pair = usePair();
  const { accent } = usePalette();

  if (status !== 'searching' && found.length === 0)
    return (
      <Notice icon={BluetoothSearching} {...EMPTY_ENDINGS[status]}>
        <Button label="Search again" onPress={searchAgain} />
      </Notice>
    );
  return (
    <>
      <Section label="Nearby" note={`Don’t see yours? ${WAKING_ADVICE}`}>
        <Card variant="rows">
          {found.map((sensor) => (
            <ListRow
              key={sensor.deviceId}
              icon={HeartPulse}
              title={sensor.name}
              trailing={
                <Button
                  label="Pair"
                  aria-label={`Pair ${sensor.name}`}
                  size="small"
                  onPress={() => pair.mutate(sensor)}
                />
              }
            />
          ))}
          {status === 'searching' && (
            <ListRow
              title="Searching…"
              leading={<ActivityIndicator aria-hidden color={accent} style={styles.spinner} />}
            />
          )}
        </Card>
      </Section>
      {status !== 'searching' && (
        <Button label="Search again" variant="outline" onPress={searchAgain} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: 40 } });

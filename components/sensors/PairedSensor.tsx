import { NO_VALUE } from '@lamppost/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useForget, usePulse } from '@/src/sensors/useHeartRate';
import type { HrSensor } from '@/src/services/sensors/pairing';
import { space } from '@/src/theme';
import { BluetoothGate } from './BluetoothGate';
import { SCREEN_TITLE, WAKING_ADVICE } from './wording';

const ALL_SET = 'This sensor connects whenever you start a run.';

const STATES = {
  connecting: { label: 'Connecting…', advice: ALL_SET },
  connected: { label: 'Connected', advice: ALL_SET },
  offSkin: {
    label: 'Connected, but no pulse',
    advice: 'Wear the sensor snugly on your skin. A chest strap reads best with damp contacts.',
  },
  lost: { label: 'Not connected', advice: `Lamppost keeps trying. ${WAKING_ADVICE}` },
};

export function PairedSensor({ sensor }: { sensor: HrSensor }): ReactNode {
  const { status, bpm } = usePulse();
  const forget = useForget(sensor);
  const isConnected = status === 'connected';
  const { label, advice } = STATES[isConnected && bpm === null ? 'offSkin' : status];
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={<Button label="Forget this sensor" variant="outline" onPress={forget} />}
    >
      <Card variant="rows">
        <ListRow icon={HeartPulse} title={sensor.name} detail={label} />
        <Row style={styles.figures}>
          <Column fill>
            <Stat label="Heart rate" value={String(bpm ?? NO_VALUE)} unit="bpm" />
          </Column>
          {sensor.lastBatteryPct !== null && (
            <Column fill>
              <Stat
                label={isConnected ? 'Battery' : 'Last battery'}
                value={String(sensor.lastBatteryPct)}
                unit="%"
              />
            </Column>
          )}
        </Row>
      </Card>
      <BluetoothGate>
        <Text variant="small" tone="muted">
          {advice}
        </Text>
      </BluetoothGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ figures: { marginTop: space.xs, marginBottom: space.md } });

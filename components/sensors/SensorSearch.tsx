import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useBluetoothRequest } from '@/src/sensors/useBluetoothAccess';
import { BluetoothGate } from './BluetoothGate';
import { NearbySensors } from './NearbySensors';
import { SCREEN_TITLE } from './wording';

/** Bluetooth stays untouched until the runner asks, so the system's prompt follows our words. */
export function SensorSearch(): ReactNode {
  const request = useBluetoothRequest();
  if (request.isSuccess)
    return (
      <Screen title={SCREEN_TITLE}>
        <BluetoothGate>
          <NearbySensors />
        </BluetoothGate>
      </Screen>
    );
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        <Button
          label="Search for sensors"
          busy={request.isPending}
          onPress={() => request.mutate()}
        />
      }
    >
      <Notice
        icon={HeartPulse}
        title="Run with your heart rate"
        message="Put on your Bluetooth chest strap or armband and pair it once. It then connects whenever you start a run."
      />
    </Screen>
  );
}

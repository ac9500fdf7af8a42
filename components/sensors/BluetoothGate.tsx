import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/QueryStates';
import type { BluetoothAccess } from '@/src/devices/heartRate';
import { useServices } from '@/src/hooks/useServices';
import { useBluetoothAccess, useBluetoothRequest } from '@/src/sensors/useBluetoothAccess';

const NOT_ALLOWED = {
  title: 'Bluetooth isn’t allowed',
  message: Platform.select({
    android: 'To reach your sensor, Lamppost needs access to nearby devices and precise location.',
    default: 'To reach your sensor, Lamppost needs your permission to use Bluetooth.',
  }),
};

const OBSTACLES = {
  denied: NOT_ALLOWED,
  blocked: NOT_ALLOWED,
  off: {
    title: 'Bluetooth is off',
    message: 'Turn it on in your phone’s settings, and Lamppost will look for your sensor.',
  },
  unsupported: {
    title: 'This phone can’t use a sensor',
    message: 'It has no Bluetooth Low Energy. Your runs record as usual, without heart rate.',
  },
};

function Obstacle({ access }: { access: Exclude<BluetoothAccess, 'granted'> }): ReactNode {
  const { openSystemSettings } = useServices().devices;
  const request = useBluetoothRequest();
  if (access === 'off' || access === 'unsupported')
    return <Notice icon={BluetoothOff} {...OBSTACLES[access]} />;
  const canAsk = access === 'denied';
  return (
    <Notice icon={BluetoothOff} {...OBSTACLES[access]}>
      {canAsk && <Button label="Allow Bluetooth" onPress={() => request.mutate()} />}
      <Button
        label="Open settings"
        variant={canAsk ? 'outline' : 'primary'}
        onPress={openSystemSettings}
      />
    </Notice>
  );
}

/** Shows its content while Bluetooth can be used, and otherwise what stands in the way. */
export function BluetoothGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <Loaded query={useBluetoothAccess()}>
      {(access) => (access === 'granted' ? children : <Obstacle access={access} />)}
    </Loaded>
  );
}

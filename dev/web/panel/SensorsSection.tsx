import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { sensorControls } from '../standIns/sensors';
import { PanelSection, Select } from './parts';

const ACCESS = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
  blocked: 'Denied for good',
  unsupported: 'Not on this phone',
};

export function SensorsSection(): ReactNode {
  const bluetooth = useStore(sensorControls.bluetooth);
  const motion = useStore(sensorControls.motion);
  return (
    <PanelSection title="Sensors">
      <p>Pair the strap in the app’s settings. Pulse and steps follow the run that you play.</p>
      <Select
        label="Chest strap"
        value={bluetooth.strap}
        options={{ on: 'On', off: 'Switched off', silent: 'Silent', loose: 'No skin contact' }}
        onChange={sensorControls.setStrap}
      />
      <Select
        label="Bluetooth"
        value={bluetooth.access}
        options={{ ...ACCESS, off: 'Turned off' }}
        onChange={sensorControls.setBluetooth}
      />
      <Select
        label="Motion access"
        value={motion.access}
        options={ACCESS}
        onChange={sensorControls.setMotion}
      />
      <Select
        label="Step counter"
        value={motion.system}
        options={{ ios: 'As on an iPhone', android: 'As on Android' }}
        onChange={(system) => sensorControls.motion.setState({ system })}
      />
    </PanelSection>
  );
}

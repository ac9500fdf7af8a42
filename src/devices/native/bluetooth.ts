import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { BluetoothAccess } from '../heartRate';

const ANDROID_12 = 31;

const ACCESS_BY_STATE: Partial<Record<State, BluetoothAccess>> = {
  [State.PoweredOn]: 'granted',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'blocked',
  [State.Unsupported]: 'unsupported',
};

let built: BleManager | undefined;

/** Built on first use, since building it makes iOS ask for Bluetooth. */
export const manager = (): BleManager => (built ??= new BleManager());

function neededPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { PERMISSIONS } = PermissionsAndroid;
  // A scan needs location after Android 12 too, as the manifest does not say `neverForLocation`.
  const location = [PERMISSIONS.ACCESS_COARSE_LOCATION, PERMISSIONS.ACCESS_FINE_LOCATION];
  if (Platform.Version < ANDROID_12) return location;
  return [...location, PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT];
}

/** The state is `Unknown` at first, and on iOS until the runner has answered the prompt. */
function settledState(): Promise<BluetoothAccess> {
  return new Promise((resolve) => {
    const subscription = manager().onStateChange((state) => {
      const settled = ACCESS_BY_STATE[state];
      if (!settled) return;
      subscription.remove();
      resolve(settled);
    }, true);
  });
}

export async function access(): Promise<BluetoothAccess> {
  const held = await Promise.all(neededPermissions().map((name) => PermissionsAndroid.check(name)));
  return held.every(Boolean) ? settledState() : 'denied';
}

export async function requestAccess(): Promise<BluetoothAccess> {
  if (Platform.OS !== 'android') return access();
  const answers = Object.values(await PermissionsAndroid.requestMultiple(neededPermissions()));
  return answers.includes('never_ask_again') ? 'blocked' : access();
}

import { BleErrorCode, type Subscription } from 'react-native-ble-plx';
import type { ConnectionListener, HeartRateDevice, ScanListener } from '../heartRate';
import type { Unsubscribe } from '../observable';
import { access, manager, requestAccess } from './bluetooth';

const assigned = (number: string): string => `0000${number}-0000-1000-8000-00805f9b34fb`;
const HEART_RATE = assigned('180d');
const MEASUREMENT = assigned('2a37');
const BATTERY = assigned('180f');
const BATTERY_LEVEL = assigned('2a19');

const ignore = (): void => undefined;
const toBytes = (base64: string): Uint8Array =>
  Uint8Array.from(atob(base64).split(''), (character) => character.charCodeAt(0));

function scan({ onFound, onFailure }: ScanListener): Unsubscribe {
  manager()
    .startDeviceScan([HEART_RATE], null, (error, device) => {
      if (device) onFound({ deviceId: device.id, name: device.localName ?? device.name });
      if (error)
        onFailure(
          error.errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'other',
        );
    })
    .catch(() => onFailure('other'));
  return () => void manager().stopDeviceScan().catch(ignore);
}

/** The library cancels by device, so a late cancellation would hit the next connection. */
let lastHangUp = Promise.resolve();

function hangUp(deviceId: string): void {
  // It rejects unless there was a connection, and ends a pending attempt all the same.
  lastHangUp = manager().cancelDeviceConnection(deviceId).then(ignore, ignore);
}

function connect(deviceId: string, listener: ConnectionListener): Unsubscribe {
  const subscriptions: Subscription[] = [];
  let isWanted = true;
  const isClosed = (): boolean => !isWanted;

  function close(): void {
    if (isClosed()) return;
    isWanted = false;
    for (const subscription of subscriptions) subscription.remove();
    hangUp(deviceId);
  }

  function fail(): void {
    if (isClosed()) return;
    close();
    listener.onEnd();
  }

  async function open(): Promise<void> {
    await lastHangUp;
    if ((await access()) !== 'granted' || isClosed()) return fail();
    await manager().connectToDevice(deviceId);
    if (isClosed()) return hangUp(deviceId);
    listener.onOpen();
    await manager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    if (isClosed()) return;
    subscriptions.push(
      manager().onDeviceDisconnected(deviceId, fail),
      manager().monitorCharacteristicForDevice(deviceId, HEART_RATE, MEASUREMENT, (error, sent) => {
        if (error) fail();
        else if (sent?.value && !isClosed()) listener.onMeasurement(toBytes(sent.value));
      }),
    );
    // Not every sensor has the battery service.
    const battery = await manager()
      .readCharacteristicForDevice(deviceId, BATTERY, BATTERY_LEVEL)
      .catch(() => null);
    if (battery?.value && !isClosed()) listener.onBattery(toBytes(battery.value));
  }

  open().catch(fail);
  return close;
}

export const heartRate: HeartRateDevice = {
  access,
  requestAccess,
  scan,
  connect,

  onRadioChange(listener) {
    const subscription = manager().onStateChange(listener);
    return () => subscription.remove();
  },
};

import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, State } from 'react-native-ble-plx';
import { heartRate } from '../heartRate';

// The library's own JavaScript runs here, on a stand-in for its native half.
jest.mock('react-native-ble-plx', () => {
  const calls = `createClient addListener removeListeners state startDeviceScan stopDeviceScan
    connectToDevice cancelDeviceConnection cancelTransaction servicesForDevice
    discoverAllServicesAndCharacteristicsForDevice monitorCharacteristicForDevice
    readCharacteristicForDevice isDeviceConnected`.split(/\s+/);
  const events = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
  jest.requireActual('react-native').NativeModules.BlePlx = Object.fromEntries([
    ...calls.map((name) => [name, jest.fn()]),
    ...events.map((name) => [name, name]),
  ]);
  return jest.requireActual('react-native-ble-plx');
});

const native = NativeModules.BlePlx;
const clientsAtImport = native.createClient.mock.calls.length;
const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);
const settle = () => new Promise((resolve) => setTimeout(resolve));
const never = () => new Promise(() => undefined);
const failure = (errorCode: BleErrorCode) => new Error(JSON.stringify({ errorCode }));
const uuid = (short) => expect.stringMatching(new RegExp(`^0000${short}-`));

function notify(value) {
  emit('ReadEvent', [null, { value }, native.monitorCharacteristicForDevice.mock.lastCall[3]]);
}

async function connect() {
  const heard = [];
  const close = heartRate.connect('strap', {
    onOpen: () => heard.push('open'),
    onMeasurement: (bytes) => heard.push([...bytes]),
    onBattery: ([percent]) => heard.push(`${percent}%`),
    onEnd: () => heard.push('end'),
  });
  await settle();
  return { heard, close };
}

function onAndroid(version, answer) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(answer === 'granted');
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, answer])));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  native.state.mockResolvedValue(State.PoweredOn);
  native.monitorCharacteristicForDevice.mockImplementation(never);
  native.readCharacteristicForDevice.mockResolvedValue({ value: 'Ug==' });
});

describe('access', () => {
  test('importing the adapter does not make iOS ask for Bluetooth', () => {
    expect(clientsAtImport).toBe(0);
  });

  test.each([
    [State.PoweredOn, 'granted'],
    [State.PoweredOff, 'off'],
    [State.Unauthorized, 'blocked'],
    [State.Unsupported, 'unsupported'],
  ])('waits until an unknown state has become %s', async (state, access) => {
    native.state.mockResolvedValue(State.Unknown);
    const answer = heartRate.requestAccess();
    await settle();
    emit('StateChangeEvent', State.Resetting);
    emit('StateChangeEvent', state);
    expect(await answer).toBe(access);
  });

  test.each([
    [30, []],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('Android at level %i is asked for location and %j', async (version, names) => {
    const request = onAndroid(version, 'granted');
    expect(await heartRate.requestAccess()).toBe('granted');
    const wanted = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', ...names];
    expect(request).toHaveBeenCalledWith(wanted.map((name) => `android.permission.${name}`));
  });

  test.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])(
    'after %s on Android, whose radio still reads as on, nothing connects',
    async (answer, access) => {
      onAndroid(34, answer);
      expect(await heartRate.requestAccess()).toBe(access);
      expect((await connect()).heard).toEqual(['end']);
      expect(native.connectToDevice).not.toHaveBeenCalled();
    },
  );
});

test('a scan reports heart rate sensors and its failure, until it is stopped', () => {
  const heard = [];
  const hear = (news) => heard.push(news);
  const stop = heartRate.scan({ onFound: hear, onFailure: hear });
  emit('ScanEvent', [null, { id: 'a', name: 'Remembered', localName: 'Advertised' }]);
  emit('ScanEvent', [null, { id: 'b', name: null, localName: null }]);
  emit('ScanEvent', [failure(BleErrorCode.LocationServicesDisabled).message, null]);
  stop();
  emit('ScanEvent', [null, { id: 'late' }]);

  expect(native.startDeviceScan).toHaveBeenCalledWith([uuid('180d')], null);
  expect(heard).toEqual([
    { deviceId: 'a', name: 'Advertised' },
    { deviceId: 'b', name: null },
    'locationOff',
  ]);
});

describe('a connection', () => {
  test('hands on bytes, and ends once although a break is reported twice', async () => {
    let breakMonitor;
    native.monitorCharacteristicForDevice.mockReturnValue(
      new Promise((_, reject) => (breakMonitor = reject)),
    );
    const { heard } = await connect();
    notify('Bpc=');
    notify(null);
    emit('DisconnectionEvent', [null, { id: 'strap' }]);
    breakMonitor(failure(BleErrorCode.DeviceDisconnected));
    await settle();

    expect(heard).toEqual(['open', '82%', [6, 151], 'end']);
    const target = (call) => call.mock.lastCall.slice(1, 3);
    expect(target(native.monitorCharacteristicForDevice)).toEqual([uuid('180d'), uuid('2a37')]);
    expect(target(native.readCharacteristicForDevice)).toEqual([uuid('180f'), uuid('2a19')]);
  });

  test('works without a battery service, and says nothing once it is closed', async () => {
    native.readCharacteristicForDevice.mockRejectedValue(failure(BleErrorCode.ServiceNotFound));
    const { heard, close } = await connect();
    notify('AJc=');
    close();
    notify('AJg=');
    expect(heard).toEqual(['open', [0, 151]]);
    expect(native.cancelDeviceConnection).toHaveBeenCalledWith('strap');
  });

  test('on Android replaces one that the system still holds, without reporting an end', async () => {
    onAndroid(34, 'granted');
    native.isDeviceConnected.mockResolvedValue(true);
    native.cancelDeviceConnection.mockImplementationOnce(async (id) =>
      emit('DisconnectionEvent', [null, { id }]),
    );
    const { heard, close } = await connect();
    notify('AJc=');
    close();
    expect(heard).toEqual(['open', '82%', [0, 151]]);
  });

  test('that opens after it was given up is closed again', async () => {
    let open;
    native.connectToDevice.mockReturnValue(new Promise((resolve) => (open = resolve)));
    native.cancelDeviceConnection.mockRejectedValueOnce(failure(BleErrorCode.DeviceNotConnected));
    const { heard, close } = await connect();
    close();
    open({ id: 'strap' });
    await settle();
    expect(heard).toEqual([]);
    expect(native.cancelDeviceConnection).toHaveBeenCalledTimes(2);
  });

  test('waits until the one before it is gone', async () => {
    let gone;
    native.cancelDeviceConnection.mockReturnValueOnce(new Promise((resolve) => (gone = resolve)));
    (await connect()).close();
    const { heard } = await connect();
    expect(heard).toEqual([]);

    emit('DisconnectionEvent', [null, { id: 'strap' }]);
    gone({ id: 'strap' });
    await settle();
    expect(heard).toEqual(['open', '82%']);
  });
});

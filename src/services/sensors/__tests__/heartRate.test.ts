import { settle, signInOf, START } from '../../runs/__tests__/phones';
import { equippedMia, PAIRED } from './runner';

const LOST = { status: 'lost', bpm: null };

async function runningMia() {
  const mia = await equippedMia();
  const attempts = [];
  const { connect } = mia.devices.heartRate;
  mia.devices.heartRate.connect = (...given) => {
    const attempt = { second: (mia.phone.clock.now() - START) / 1000, isOpen: true };
    attempts.push(attempt);
    const close = connect(...given);
    return () => {
      attempt.isOpen = false;
      close();
    };
  };
  await mia.sensors.heartRate.pair(PAIRED);
  expect(attempts).toEqual([]);
  await mia.start();
  await mia.run(30);
  return { mia, attempts };
}

test('the sensor is connected from Start to Finish, and each second is recorded once', async () => {
  const { mia, attempts } = await runningMia();
  mia.devices.heartRate.feel(150);
  await mia.run(32, { bpm: 170 });
  expect(mia.pulse()).toEqual({ status: 'connected', bpm: 170 });
  expect(await mia.finish()).toMatchObject({ avgHr: 160, maxHr: 170 });
  expect((await mia.app.recorder.track()).heartRate).toHaveLength(62);
  expect(attempts).toEqual([{ second: 0, isOpen: false }]);
});

test.each([
  ['switched off', { strap: 'off' }],
  ['silent', { strap: 'silent' }],
  ['cut off by Bluetooth', { access: 'off' }],
])('a sensor that is %s is lost, and batches alone retry it every 10 s', async (_, trouble) => {
  const { mia, attempts } = await runningMia();
  mia.lock();
  mia.bluetooth.setState(trouble);
  await mia.run(5);
  expect(mia.pulse().bpm).toBeNull();
  await mia.run(30);
  expect(mia.pulse()).toEqual(LOST);
  expect(attempts.map(({ second }) => second)).toEqual([0, 40, 50, 60]);
  expect(attempts.filter(({ isOpen }) => isOpen)).toHaveLength(1);
  expect((await mia.app.recorder.track()).heartRate).toHaveLength(30);

  mia.bluetooth.setState({ strap: 'on', access: 'granted' });
  await mia.run(10, { bpm: 160 });
  expect(mia.pulse()).toEqual({ status: 'connected', bpm: 160 });
});

test('zeros and lost skin contact are no reading, and no disconnect', async () => {
  const { mia, attempts } = await runningMia();
  mia.bluetooth.setState({ strap: 'loose' });
  await mia.run(30, { bpm: 190 });
  expect(mia.pulse()).toEqual({ status: 'connected', bpm: null });
  expect(attempts).toHaveLength(1);
  expect(await mia.finish()).toMatchObject({ avgHr: 150, maxHr: 150 });
});

test('the run keeps its sensor through an expired sign-in and a restart in the pocket', async () => {
  const { mia } = await runningMia();
  await mia.app.session.end();
  mia.lock();
  await mia.restartAfter(20);
  await mia.run(30, { bpm: 171 });
  expect(await mia.finish()).toMatchObject({ maxHr: 171 });
});

test('another runner has no sensor, and Mia finds hers again with its last battery level', async () => {
  const { mia, attempts } = await runningMia();
  const { sensor } = mia.sensors.heartRate;
  await mia.app.session.begin(signInOf('jon')).then(settle);
  expect(sensor.getState()).toBeNull();
  expect(attempts).toMatchObject([{ isOpen: false }]);

  await mia.app.session.begin(signInOf('mia')).then(settle);
  expect(sensor.getState()).toEqual({ ...PAIRED, lastBatteryPct: 82 });
});

test('wiping the account disconnects the sensor and leaves nothing of it', async () => {
  const { mia, attempts } = await runningMia();
  mia.sensors.heartRate.keepConnected();
  await mia.app.storage.wipe('mia');
  await mia.run(30);
  expect(mia.sensors.heartRate.sensor.getState()).toBeNull();
  expect(attempts).toMatchObject([{ isOpen: false }]);
  expect(await mia.phone.keyValue.getAllKeys()).toEqual(['signedInAccount']);
});

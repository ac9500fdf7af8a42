import fc from 'fast-check';
import { settle } from '../../runs/__tests__/phones';
import { equippedMia } from './runner';

const drawn = ({ charts }) => charts.cadence.filter((spm) => spm !== null);
/** The system's record is exact to a second, which is 6 steps a minute in a slice of 30 s. */
const strays = (values, spm) => values.filter((value) => Math.abs(value - spm) > 6);

test('the run does not wait for the motion prompt, and an iPhone recalls the steps before it', async () => {
  const mia = await equippedMia();
  let answer;
  mia.devices.steps.requestAccess = () => new Promise((resolve) => (answer = resolve));
  await mia.start();
  await mia.run(60, { spm: 150 });
  expect(mia.cadence()).toBeNull();

  mia.motion.setState({ access: 'granted' });
  answer('granted');
  await mia.run(60);
  expect(mia.cadence()).toBe(180);
  const summary = await mia.finish();
  expect(summary.movingTimeS).toBe(120);
  expect(strays([summary.avgCadenceSpm], 165)).toEqual([]);
});

test.each(['denied', 'blocked', 'unsupported'])(
  'with motion %s, nobody is asked',
  async (access) => {
    const mia = await equippedMia('android', access);
    const request = jest.spyOn(mia.devices.steps, 'requestAccess');
    await mia.start();
    await mia.run(60);
    expect(await mia.finish()).toMatchObject({ movingTimeS: 60, avgCadenceSpm: null });
    expect(request).not.toHaveBeenCalled();
  },
);

test.each([
  ['ios', 150, 190],
  ['android', 170, 170],
])('on %s, a locked stretch at 150 and 190 is drawn from %i to %i', async (system, low, high) => {
  const mia = await equippedMia(system);
  await mia.start();
  await mia.run(30, { spm: 170 });
  mia.lock();
  await mia.run(120, { spm: 150 });
  await mia.run(120, { spm: 190 });
  mia.unlock();
  await mia.run(2, { spm: 170 });
  expect(strays([mia.cadence()], 170)).toEqual([]);

  const summary = await mia.finish();
  expect(summary.charts.cadence.slice(1)).not.toContain(null);
  expect(strays([Math.min(...drawn(summary))], low)).toEqual([]);
  expect(strays([Math.max(...drawn(summary))], high)).toEqual([]);
});

test('cadence comes back after the app was swiped away on Android', async () => {
  const mia = await equippedMia('android');
  await mia.start();
  await mia.run(30);
  mia.lock();
  mia.devices.steps.swipeAppAway();
  await mia.run(60);
  mia.unlock();
  await mia.run(20);
  expect(mia.cadence()).toBeNull();

  await jest.advanceTimersByTimeAsync(20_000);
  await mia.run(20);
  expect(mia.cadence()).toBe(180);
  expect(await mia.finish()).toMatchObject({ avgCadenceSpm: 180 });
});

describe.each(['ios', 'android'])('on %s', (system) => {
  async function inThePocket() {
    const mia = await equippedMia(system);
    await mia.start();
    await mia.run(2);
    mia.lock();
    await mia.run(200);
    return mia;
  }

  test('a run that is finished before the total has caught up has its cadence', async () => {
    const mia = await inThePocket();
    mia.unlock();
    expect(await mia.finish()).toMatchObject({ avgCadenceSpm: 180 });
  });

  test('so has one that is paused before, and finished later', async () => {
    const mia = await inThePocket();
    mia.unlock();
    await mia.app.recorder.pause();
    await mia.run(60, { spm: 60 });
    expect(await mia.finish()).toMatchObject({ avgCadenceSpm: 180 });
  });

  test('a restart loses the locked stretch only where the system keeps no record', async () => {
    const mia = await inThePocket();
    await mia.restartAfter(20);
    await mia.run(50);
    mia.unlock();
    await mia.run(50);
    const summary = await mia.finish();
    expect(strays([summary.avgCadenceSpm, ...drawn(summary)], 180)).toEqual([]);
    expect(summary.charts.cadence.slice(1).includes(null)).toBe(system === 'android');
  });

  test('no order of locking and restarting gives a spike or a dip', async () => {
    const event = fc.constantFrom('lock', 'unlock', 'restartAfter');
    const script = fc.array(fc.tuple(event, fc.integer({ min: 1, max: 50 })), { maxLength: 6 });
    const staysLevel = fc.asyncProperty(script, async (events) => {
      const mia = await equippedMia(system);
      const live = [];
      await mia.start();
      for (const [name, seconds] of [['unlock', 20], ...events]) {
        await mia[name](seconds);
        await settle();
        await mia.run(seconds);
        live.push(mia.cadence() ?? 180);
      }
      const summary = await mia.finish();
      expect(strays([summary.avgCadenceSpm, ...drawn(summary), ...live], 180)).toEqual([]);
    });
    await fc.assert(staysLevel, { numRuns: 25 });
  });
});

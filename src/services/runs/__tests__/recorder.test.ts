import { analyzeTrack, DAY_MS, HOUR_MS, MINUTE_MS } from '@lamppost/core';
import { toRawLocation } from '@/dev/waypoints';
import { HOME, phoneOfMia, settle, signInOf, START, stretch } from './phones';

const openRun = (app) => app.recorder.state.getState().run;
const totals = async (app) => analyzeTrack(await app.recorder.track());
const raw = (points) => points.map((point) => toRawLocation(point));

async function afterOneKilometer() {
  const started = await phoneOfMia();
  await started.app.recorder.start();
  await started.app.move(stretch(0, 1000, START));
  return started;
}

test('batches that come late, twice, side by side and after Finish make one whole track', async () => {
  const { phone, app } = await phoneOfMia();
  const points = stretch(0, 1100, START);
  await Promise.all([app.recorder.start(), app.recorder.start()]);
  phone.clock.set(START + 5 * MINUTE_MS);
  const old = stretch(5000, 5003, START - HOUR_MS);
  const batches = [old, points.slice(100, 200), points.slice(0, 150), points.slice(0, 150)];
  await Promise.all(batches.map((batch) => app.recorder.receive(raw(batch))));
  await app.recorder.finish();
  await app.recorder.receive(raw(points.slice(200)));

  const { fixes } = await app.recorder.track();
  expect(fixes.map(({ t }) => t)).toEqual(points.slice(0, 301).map(({ t }) => t));
  expect(await totals(app)).toMatchObject({ distanceM: 1000, movingTimeS: 300 });
  expect(phone.gps.isUpdating).toBe(false);
});

test('what the system does not know is left empty, and fractional times are whole', async () => {
  const { phone, app } = await phoneOfMia();
  const at = (ms, coords) => ({
    timestamp: START + ms,
    coords: {
      latitude: HOME.lat,
      longitude: HOME.lon,
      accuracy: 5,
      altitude: 0,
      altitudeAccuracy: 3,
      ...coords,
    },
  });
  await app.recorder.start();
  phone.clock.set(START + 10);
  await app.recorder.receive([
    at(1.4, {}),
    at(2, { altitudeAccuracy: -1 }),
    at(3, { altitudeAccuracy: 0, accuracy: 80 }),
    at(4, { accuracy: 0 }),
    at(5, { accuracy: -1 }),
    at(6, { accuracy: null }),
    at(7, { latitude: NaN }),
  ]);
  expect((await app.recorder.track()).fixes).toEqual([
    { ...HOME, t: START + 1, altM: 0, accuracyM: 5 },
    { ...HOME, t: START + 2, altM: null, accuracyM: 5 },
    { ...HOME, t: START + 3, altM: null, accuracyM: 80 },
  ]);
});

test('a pause keeps the GPS on, outlasts a kill, and is never ended by moving', async () => {
  const { phone, app, relaunch } = await afterOneKilometer();
  await app.recorder.pause();
  const next = await relaunch(() => phone.foreground.setState(false));
  await next.move(stretch(1000, 1400, phone.clock.now()));
  expect([openRun(next).phase, phone.gps.isUpdating]).toEqual(['paused', true]);

  await next.recorder.resume();
  await next.move(stretch(1400, 1900, phone.clock.now()));
  expect(openRun(next).figuresAt(phone.clock.now())).toMatchObject({
    distanceM: 1500,
    movingTimeS: 450,
  });
});

test.each(['denied', 'approximate', 'off'])(
  'no run starts while location is %s',
  async (access) => {
    const { phone, app } = await phoneOfMia();
    phone.gps.access = access;
    await expect(app.recorder.start()).rejects.toThrow('precise location');
    expect([openRun(app), phone.gps.isUpdating]).toEqual([null, false]);
  },
);

describe('after a kill', () => {
  test('the run is offered back, and the time until resuming is a pause', async () => {
    const { phone, relaunch } = await afterOneKilometer();
    const app = await relaunch(() => phone.clock.set(START + 6 * MINUTE_MS));
    await app.move(stretch(1200, 1300, phone.clock.now()));
    expect(openRun(app).phase).toBe('interrupted');
    await app.recorder.resume();
    await app.move(stretch(1300, 1800, phone.clock.now()));
    expect(await totals(app)).toMatchObject({ distanceM: 1500, movingTimeS: 450 });
  });

  test.each([
    [1, 'recording', 1500],
    [30, 'interrupted', 1000],
  ])('a headless start %i minutes later is %s', async (minutes, phase, distanceM) => {
    const { phone, relaunch } = await afterOneKilometer();
    const app = await relaunch(() => phone.foreground.setState(false));
    await app.move(stretch(1200, 1700, phone.clock.now() + minutes * MINUTE_MS));
    expect(openRun(app).phase).toBe(phase);
    expect(await totals(app)).toMatchObject({ distanceM, movingTimeS: distanceM * 0.3 });
  });

  test('a run that is finished days later ends at its last fix', async () => {
    const { phone, relaunch } = await afterOneKilometer();
    const app = await relaunch(() => phone.clock.set(START + 3 * DAY_MS));
    await app.recorder.finish();
    expect(await app.recorder.track()).toMatchObject({
      endedAt: START + 5 * MINUTE_MS,
      pauses: [],
    });
  });

  test('updates that belong to no run are stopped', async () => {
    const { phone, relaunch } = await phoneOfMia();
    await relaunch(() => (phone.gps.isUpdating = true));
    expect(phone.gps.isUpdating).toBe(false);
  });
});

test('batches that a full disk turns away are written once it has room', async () => {
  const { phone, app } = await afterOneKilometer();
  const full = jest.spyOn(phone.database, 'runAsync').mockRejectedValue(new Error('disk is full'));
  await app.move(stretch(1000, 1500, phone.clock.now()));
  await expect(app.recorder.finish()).rejects.toThrow('disk is full');
  expect(openRun(app)).toMatchObject({ phase: 'recording', isAtRisk: true });

  full.mockRestore();
  await app.recorder.finish();
  expect(openRun(app).isAtRisk).toBe(false);
  expect((await app.recorder.track()).fixes).toHaveLength(451);
});

test('sensors hear of each batch, and their samples join the track', async () => {
  const { phone, app } = await afterOneKilometer();
  const heard = jest.fn(() => app.recorder.addSamples({ heartRate: [{ t: START + 5, bpm: 151 }] }));
  app.recorder.onBatch(heard);
  await app.move(stretch(1000, 1010, phone.clock.now()));
  await app.recorder.finish();
  await app.recorder.addSamples({ steps: [{ t: START + 9, total: 800 }] });
  expect(heard).toHaveBeenCalledTimes(1);
  expect(await app.recorder.track()).toMatchObject({
    heartRate: [{ bpm: 151 }],
    steps: [{ total: 800 }],
  });
});

describe('accounts', () => {
  test('a run and its summary outlast an expired token and restarts while signed out', async () => {
    const { phone, app, relaunch } = await afterOneKilometer();
    await app.session.end();
    await app.move(stretch(1000, 1500, phone.clock.now()));
    await (await relaunch()).recorder.finish();

    const last = await relaunch(() => phone.online.setState(false));
    expect(openRun(last).phase).toBe('finished');
    await last.saveRun({ title: 'Signed out', visibility: 'private' });
    await last.session.begin(signInOf('mia'));
    await settle();
    expect(last.uploads.pending.getState()).toMatchObject([
      { title: 'Signed out', distanceM: 1500 },
    ]);
  });

  test('a run is set aside while another runner uses the phone', async () => {
    const { phone, app, relaunch } = await afterOneKilometer();
    await app.session.begin(signInOf('jon'));
    await settle();
    expect([openRun(app), phone.gps.isUpdating]).toEqual([null, false]);
    await app.record([stretch(3000, 3200, START + HOUR_MS)]);
    await app.recorder.discard();
    await app.session.end();

    const next = await relaunch();
    expect(openRun(next)).toBeNull();
    await next.session.begin(signInOf('mia'));
    expect(await totals(next)).toMatchObject({ distanceM: 1000, movingTimeS: 300 });
    expect(openRun(next)).toMatchObject({ accountId: 'mia', phase: 'paused' });
  });

  test('a wipe stops the recording, and a late batch brings nothing back', async () => {
    const { phone, app } = await afterOneKilometer();
    await Promise.all([app.storage.wipe('mia'), app.move(stretch(1000, 1500, phone.clock.now()))]);
    expect([openRun(app), phone.gps.isUpdating]).toEqual([null, false]);
    expect(
      await phone.database.getAllAsync('SELECT t FROM fixes UNION SELECT id FROM runs', []),
    ).toEqual([]);
  });
});

import { analyzeTrack } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { createPedometer } from '@/dev/sensors/pedometer';
import { createStrap, STRAP } from '@/dev/sensors/strap';
import { createSensors } from '..';
import { phoneOfMia, settle, stretch } from '../../runs/__tests__/phones';

export const PAIRED = { ...STRAP, lastBatteryPct: null };

/** Mia with her phone and a strap. No timer fires unless a test lets it, as in Android's background. */
export async function equippedMia(system = 'ios', access = 'undetermined') {
  const { phone, app, relaunch } = await phoneOfMia();
  const bluetooth = createStore(() => ({ access: 'granted', strap: 'on' }));
  const motion = createStore(() => ({ access, system }));
  const stepRecord = [];
  let coveredM = 0;

  async function equip(launched) {
    const devices = {
      ...launched.devices,
      heartRate: createStrap(bluetooth),
      steps: createPedometer(motion, phone, stepRecord),
    };
    const sensors = createSensors({ ...launched, devices }, launched.recorder);
    await settle();
    return { app: launched, devices, sensors };
  }

  const mia = {
    phone,
    bluetooth,
    motion,
    ...(await equip(app)),
    start: () => mia.app.recorder.start().then(settle),
    pulse: () => mia.sensors.heartRate.pulse.getState(),
    cadence: () => mia.sensors.cadenceAt(phone.clock.now()),
    lock: () => phone.foreground.setState(false),
    unlock: () => phone.foreground.setState(true),

    async run(seconds, { bpm = 150, spm = 180, isAppAlive = true } = {}) {
      const fromM = coveredM;
      coveredM += seconds / 0.3;
      for (const point of stretch(fromM, coveredM + 1, phone.clock.now()).slice(1, seconds + 1)) {
        phone.clock.set(point.t);
        mia.devices.heartRate.feel(bpm);
        mia.devices.steps.feel(spm / 60);
        if (isAppAlive) await mia.app.move([point]);
      }
    },

    async restartAfter(seconds) {
      const launched = await relaunch(() => mia.run(seconds, { isAppAlive: false }));
      Object.assign(mia, await equip(launched));
    },

    /** The summary, a few seconds after Finish. */
    async finish() {
      await mia.app.recorder.finish();
      phone.clock.set(phone.clock.now() + 2000);
      await jest.advanceTimersByTimeAsync(2000);
      return analyzeTrack(await mia.app.recorder.track());
    },
  };
  return mia;
}

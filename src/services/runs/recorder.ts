import { ApiError, notFound, type Fix, type RunForm, type Track } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import type { Journal } from '@/src/db/journal';
import type { Samples } from '@/src/db/samples';
import { takeTurns, type InTurn } from '@/src/db/turns';
import type { LocationReceiver } from '@/src/devices/location';
import type { Observable, Unsubscribe } from '@/src/devices/observable';
import type { Basics } from '../basics';
import { toFixes } from './fixes';
import { createGpsSwitch } from './gpsSwitch';
import { openRecording, type OpenRun, type Recording } from './recording';

export interface RecorderState {
  /** False until the journal has been asked for an open run. */
  restored: boolean;
  run: OpenRun | null;
}

export interface Recorder {
  state: Observable<RecorderState>;
  /** Does nothing while a run is open. */
  start: () => Promise<void>;
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  finish: () => Promise<void>;
  track: () => Promise<Track>;
  /** Closes the run, and leaves it in the journal for the upload queue. */
  save: (form: RunForm) => Promise<OpenRun>;
  discard: () => Promise<void>;
  /** Resolves once the batch is in the journal. */
  receive: LocationReceiver;
  /** Takes samples until the run is saved, so a gap can be filled after Finish. */
  addSamples: (samples: Partial<Omit<Samples, 'fixes'>>) => Promise<void>;
  /** Batches also come behind a locked screen, where Android stops timers. */
  onBatch: (listener: (fixes: Fix[]) => void) => Unsubscribe;
}

export function createRecorder(
  { devices, session, storage }: Basics<'clock' | 'randomId' | 'foreground' | 'location'>,
  journal: Journal,
): Recorder {
  const { clock, foreground } = devices;
  const state = createStore<RecorderState>(() => ({ restored: false, run: null }));
  const batches = createStore<Fix[]>(() => []);
  const gps = createGpsSwitch(devices.location);
  const inTurn = takeTurns();
  /** Undefined while the journal has yet to say. */
  let recording: Recording | null | undefined;
  let wasInFront = foreground.getState();

  async function recover(): Promise<Recording | null> {
    const run = await journal.openRun();
    const recovered = run ? await openRecording(journal, run) : null;
    await recovered?.interrupt(clock.now());
    return recovered;
  }

  /** Each change waits for the one before it, and leaves the GPS on only for a run under way. */
  const change: InTurn = (work) =>
    inTurn(async () => {
      try {
        if (recording === undefined) recording = await recover();
        const result = await work();
        if (!recording || recording.view().phase === 'finished') await gps.turnOff();
        return result;
      } finally {
        state.setState({ restored: true, run: recording?.view() ?? null });
      }
    });

  function changeRun<Result>(
    work: (run: Recording, tappedAt: number) => Promise<Result>,
  ): Promise<Result> {
    const tappedAt = clock.now();
    return change(() => (recording ? work(recording, tappedAt) : Promise.reject(notFound('run'))));
  }

  // Nobody waits for these. If the journal fails them, it fails the runner's next tap as well.
  const unattended = (work: () => Promise<void>): void => void change(work).catch(() => undefined);

  /** Signing out leaves a run alone. It is set aside only when another runner signs in. */
  async function followAccount(): Promise<void> {
    const accountId = session.accountId();
    if (accountId === null || accountId === recording?.view().accountId) return;
    await recording?.pause(clock.now());
    await gps.turnOff();
    await journal.turnTo(accountId);
    recording = await recover();
  }

  unattended(followAccount);
  session.onAccountChange(() => unattended(followAccount));

  foreground.subscribe((isInFront) => {
    if (!isInFront) return;
    wasInFront = true;
    // After a headless start, Android allows its foreground service only now.
    if (recording?.view().phase === 'recording') unattended(gps.turnOn);
  });

  storage.onWipe((accountId) =>
    change(async () => {
      if (recording?.view().accountId === accountId) recording = null;
      await journal.erase(accountId);
    }),
  );

  return {
    state,
    onBatch: batches.subscribe,
    pause: () => changeRun((run, at) => run.pause(at)),
    resume: () => changeRun((run, at) => gps.turnOn().then(() => run.resume(at))),
    finish: () => changeRun((run, at) => run.finish(at)),
    track: () => changeRun((run, at) => run.track(at)),
    addSamples: (samples) => change(async () => recording?.add(samples)),

    start: () =>
      change(async () => {
        await followAccount();
        if (recording) return;
        const { account } = session.state.getState();
        if (!account) throw new ApiError('signedOut', 'Please sign in again.');
        const run = {
          id: devices.randomId(),
          accountId: account.id,
          autoPause: account.autoPause,
          startedAt: clock.now(),
          endedAt: null,
        };
        await gps.turnOn();
        await journal.begin(run);
        recording = await openRecording(journal, run);
      }),

    save: (form) =>
      changeRun(async (run, at) => {
        await run.finish(at);
        await journal.save(run.view().id, form, at);
        recording = null;
        return run.view();
      }),

    discard: () =>
      changeRun(async (run) => {
        await journal.remove(run.view().id);
        recording = null;
      }),

    async receive(batch) {
      const fixes = toFixes(batch);
      await change(async () => {
        // The system restarted the app in the runner's pocket, so there is nobody to ask.
        if (!wasInFront) await recording?.carryOn(fixes);
        await recording?.add({ fixes });
      });
      batches.setState(fixes, true);
    },
  };
}

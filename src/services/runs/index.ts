import {
  CHECK_IN_RADIUS_M,
  nearestWithin,
  parseOrRefuse,
  runFormSchema,
  type LatLon,
  type Visibility,
} from '@lamppost/core';
import { createJournal } from '@/src/db/journal';
import type { Basics } from '../basics';
import type { CachedStation, StationCache } from '../stations/stationCache';
import { createRecorder, type Recorder } from './recorder';
import { createUploadQueue, type UploadQueue } from './uploadQueue';

const LAST_VISIBILITY = 'lastVisibility';

export interface RunServices {
  recorder: Recorder;
  uploads: UploadQueue;
  /** Resolves to the run's id once it is safe on the phone. The upload follows by itself. */
  saveRun: (typed: { title: string; visibility: Visibility | null }) => Promise<string>;
  lastVisibility: (accountId: string) => Promise<Visibility | null>;
  /** Where the phone expects a run from here to check in. The server has the last word. */
  expectedStation: (accountId: string, start: LatLon) => Promise<CachedStation | null>;
}

export function createRunServices(
  basics: Basics<'clock' | 'randomId' | 'online' | 'foreground' | 'location' | 'openDatabase'>,
  stations: Pick<StationCache, 'known'>,
): RunServices {
  const { devices, storage } = basics;
  const journal = createJournal(devices);
  const recorder = createRecorder(basics, journal);
  const uploads = createUploadQueue(basics, journal);

  return {
    recorder,
    uploads,

    async saveRun(typed) {
      const form = parseOrRefuse(runFormSchema, typed);
      const { id, accountId } = await recorder.save(form);
      // The run is saved whatever becomes of these: the queue finds it again in the journal.
      void Promise.allSettled([
        storage.write(accountId, LAST_VISIBILITY, form.visibility),
        uploads.flush(),
      ]);
      return id;
    },

    lastVisibility: async (accountId) =>
      (await storage.read<Visibility>(accountId, LAST_VISIBILITY)) ?? null,

    expectedStation: async (accountId, start) =>
      nearestWithin(await stations.known(accountId), start, CHECK_IN_RADIUS_M)?.place ?? null,
  };
}

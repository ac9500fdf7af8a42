import { parseOrRefuse, runFormSchema, type LatLon, type Visibility } from '@lamppost/core';
import { createJournal } from '@/src/db/journal';
import type { Basics } from '../basics';
import type { StationCache } from '../stations/stationCache';
import { expectedCheckIn, type ExpectedCheckIn } from './expectedCheckIn';
import { createRecorder, type Recorder } from './recorder';
import { createUploadQueue, type UploadQueue } from './uploadQueue';

const LAST_VISIBILITY = 'lastVisibility';

export interface RunServices {
  recorder: Recorder;
  uploads: UploadQueue;
  /** Resolves to the run's id once it is safe on the phone. The upload follows by itself. */
  saveRun: (typed: { title: string; visibility: Visibility | null }) => Promise<string>;
  lastVisibility: (accountId: string) => Promise<Visibility | null>;
  checkInFrom: (accountId: string, start: LatLon) => Promise<ExpectedCheckIn>;
}

export function createRunServices(
  basics: Basics<'clock' | 'randomId' | 'online' | 'foreground' | 'location' | 'openDatabase'>,
  stations: StationCache,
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

    checkInFrom: async (accountId, start) => expectedCheckIn(await stations.read(accountId), start),
  };
}

import type { FilesDevice } from '@/src/devices/files';
import type { AccountStorage } from '../accountStorage';
import { createInFlight } from './inFlight';

/** The phone's files, such that a wipe empties the cache and no download lands in it afterwards. */
export function wipeableFiles(files: FilesDevice, storage: AccountStorage): FilesDevice {
  const downloads = createInFlight();
  const stoppers = new Set<() => void>();

  storage.onWipe(async () => {
    for (const stop of stoppers) stop();
    await downloads.landed();
    await files.clear();
  });

  return {
    ...files,
    async download(name, transfer) {
      // React Native has no `AbortSignal.any`.
      const own = new AbortController();
      const stop = (): void => own.abort();
      if (transfer.signal?.aborted) stop();
      transfer.signal?.addEventListener('abort', stop);
      stoppers.add(stop);
      try {
        return await downloads.track(files.download(name, { ...transfer, signal: own.signal }));
      } finally {
        stoppers.delete(stop);
      }
    },
  };
}

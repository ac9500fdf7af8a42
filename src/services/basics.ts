import type { Devices } from '@/src/devices';
import { wipeableFiles } from './account/wipeableFiles';
import { createAccountStorage, type AccountStorage } from './accountStorage';
import { createApi, type Api } from './api';
import { createSession, type Session } from './session';

type BasicDevice = 'serverUrl' | 'online' | 'keyValue' | 'secureStorage' | 'files';

/** What every feature's service is handed. `Needed` narrows the devices to those it uses. */
export interface Basics<Needed extends keyof Devices = keyof Devices> {
  devices: Pick<Devices, Needed>;
  api: Api;
  session: Session;
  storage: AccountStorage;
}

export function createBasics<Given extends Pick<Devices, BasicDevice>>(
  devices: Given,
): Basics<never> & { devices: Given } {
  const storage = createAccountStorage(devices);
  const session = createSession(devices);
  const files = wipeableFiles(devices.files, storage);
  session.onAccountChange((accountId) => {
    if (accountId !== null) storage.reopen(accountId);
  });
  return { devices, storage, session, api: createApi({ ...devices, files }, session) };
}

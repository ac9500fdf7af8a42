import { SECOND_MS } from '@lamppost/core';
import type { Devices } from '@/src/devices';
import { canReadContacts } from '@/src/devices/contacts';
import type { Unsubscribe } from '@/src/devices/observable';
import type { ContactSync, SyncState } from './contactSync';

/** One edit can be reported twice, and an import once for each contact. */
const SETTLE_MS = SECOND_MS;

/** Checks whenever the book changes, and when due on opening, on resume and on reconnect. */
export function keepChecking(
  { contacts, foreground, online }: Pick<Devices, 'contacts' | 'foreground' | 'online'>,
  sync: ContactSync,
): Unsubscribe {
  let stopListening: Unsubscribe | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;

  function checkOnceSettled(): void {
    clearTimeout(settling);
    settling = setTimeout(() => void sync.check(), SETTLE_MS);
  }

  function listenWhileReadable({ access, connection }: SyncState): void {
    if (connection && canReadContacts(access)) {
      stopListening ??= contacts.onChange(checkOnceSettled);
    } else {
      stopListening?.();
      stopListening = undefined;
    }
  }

  function checkIfDue(isGoodMoment: boolean): void {
    if (isGoodMoment) void sync.checkIfDue();
  }

  const subscriptions = [
    sync.state.subscribe(listenWhileReadable),
    foreground.subscribe(checkIfDue),
    online.subscribe(checkIfDue),
  ];
  listenWhileReadable(sync.state.getState());
  void sync.checkIfDue();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopListening?.();
    clearTimeout(settling);
  };
}

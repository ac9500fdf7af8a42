import type { Devices } from '@/src/devices';
import type { Session } from './session';

/** Calls back at each good moment to reach the server: at sign-in, on resume and on reconnect. */
export function onOpportunity(
  { online, foreground }: Pick<Devices, 'online' | 'foreground'>,
  session: Session,
  listener: (accountId: string) => void,
): void {
  function offer(isBetterNow: boolean): void {
    const accountId = session.accountId();
    if (isBetterNow && accountId !== null && online.getState()) listener(accountId);
  }
  online.subscribe(offer);
  foreground.subscribe(offer);
  session.onAccountChange(() => offer(true));
}

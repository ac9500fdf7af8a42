import type { PushGateway, PushSource } from '../push';

/** Lamppost uses no push vendor: messages come over its own socket, which needs no registration. */
export function createSocketPush(fromServer: PushSource): PushGateway {
  return { register: () => Promise.resolve(), onMessage: fromServer };
}

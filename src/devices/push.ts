import type { PushMessage } from '@lamppost/core';
import type { Unsubscribe } from './observable';

export type PushSource = (listener: (message: PushMessage) => void) => Unsubscribe;

export interface PushGateway {
  register: () => Promise<void>;
  onMessage: PushSource;
}

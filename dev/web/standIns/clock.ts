import { SECOND_MS } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { callDevServer, type DevState, type InboxMessage } from '../../protocol';
import { serverUrl } from '../serverUrl';
import { phoneState } from './phoneState';

const offset = phoneState('clockOffsetMs', 0);
let heldAt: number | undefined;

export const inbox = createStore<{ messages: InboxMessage[] }>(() => ({ messages: [] }));

/** The clock that the preview and the dev server share. Whichever is ahead pulls the other along. */
export const clock = {
  now: (): number => heldAt ?? Date.now() + offset.getState(),

  /** Lets something happen at an instant that a sped-up clock has skipped. */
  asOf(instant: number, happen: () => void): void {
    heldAt = instant;
    try {
      happen();
    } finally {
      heldAt = undefined;
    }
  },

  /** The server follows within a second, or at once after `sync`. */
  advance(milliseconds: number): void {
    offset.setState(offset.getState() + Math.round(milliseconds));
  },

  async sync({ sweep = false } = {}): Promise<void> {
    const state = await callDevServer<DevState>(serverUrl, '/clock', {
      offsetMs: offset.getState(),
      sweep,
    });
    offset.setState(Math.max(offset.getState(), state.clockOffsetMs));
    inbox.setState({ messages: state.inbox });
  },
};

export async function followDevServer(): Promise<void> {
  await clock.sync().catch(() => undefined);
  setTimeout(() => void followDevServer(), SECOND_MS);
}

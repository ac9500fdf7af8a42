import type { DevState } from '../../protocol';
import type { DevServer } from '../devServer';

export function addStateRoutes({ app, clock, inbox, sweep }: DevServer): void {
  // An offset, not a step, so that repeated or reordered requests agree.
  app.post<{ Body: { offsetMs: number; sweep?: boolean } }>('/dev/clock', async ({ body }) => {
    clock.advance(body.offsetMs - clock.offsetMs());
    if (body.sweep) await sweep();
    return { clockOffsetMs: clock.offsetMs(), inbox: inbox.messages.slice(-20) } satisfies DevState;
  });
}

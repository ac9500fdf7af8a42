import { MINUTE_MS } from '@lamppost/core';
import type { Context } from './context';
import type { Feature } from './feature';

export interface Sweeper {
  start: () => void;
  /** Acts on every deadline that has passed by now. */
  sweep: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createSweeper(ctx: Context, features: Feature[]): Sweeper {
  const steps = [ctx.limits.removeExpired, ...features.flatMap((feature) => feature.sweep ?? [])];
  let latest = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  function sweep(): Promise<void> {
    latest = latest.then(async () => {
      for (const step of steps) {
        await step(ctx).catch((err: unknown) => ctx.log.error({ err }, 'sweep failed'));
      }
    });
    return latest;
  }

  return {
    sweep,
    start() {
      void sweep();
      timer = setInterval(() => void sweep(), MINUTE_MS);
    },
    stop() {
      clearInterval(timer);
      return latest;
    },
  };
}

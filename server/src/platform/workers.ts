import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@lamppost/core';
import { Piscina } from 'piscina';

export interface WorkerCall {
  task: string;
  input: unknown;
}

/** Threads for work that would stall the event loop. A feature lists its own in `tasks.ts`. */
export interface Workers {
  /** Name the task's type with `import type`, so that its libraries load in the workers alone. */
  run: <Task extends (input: never) => unknown>(
    task: string,
    input: Parameters<Task>[0],
  ) => Promise<Awaited<ReturnType<Task>>>;
  /** For a long series of tasks: on a thread of their own, whose small heap lets no garbage pile up. */
  runLean: Workers['run'];
  stop: () => Promise<unknown>;
}

export function createWorkers(entry: URL): Workers {
  const common = { filename: entry.href, execArgv: [], minThreads: 0 };
  const pool = new Piscina<WorkerCall, never>({
    ...common,
    maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
    idleTimeout: 10 * MINUTE_MS,
  });
  const lean = new Piscina<WorkerCall, never>({
    ...common,
    maxThreads: 1,
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 512 },
  });
  return {
    run: (task, input) => pool.run({ task, input }),
    runLean: (task, input) => lean.run({ task, input }),
    stop: () => Promise.all([pool.close(), lean.close()]),
  };
}

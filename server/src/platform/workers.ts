import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@lamppost/core';
import { Piscina } from 'piscina';

export interface WorkerCall {
  task: string;
  input: unknown;
}

/** The one pool for work that would stall the event loop. A feature lists its own in `tasks.ts`. */
export interface Workers {
  /** Name the task's type with `import type`, so that its libraries load in the workers alone. */
  run: <Task extends (input: never) => unknown>(
    task: string,
    input: Parameters<Task>[0],
  ) => Promise<Awaited<ReturnType<Task>>>;
  stop: () => Promise<void>;
}

export function createWorkers(entry: URL): Workers {
  const pool = new Piscina<WorkerCall, never>({
    filename: entry.href,
    execArgv: [],
    minThreads: 0,
    maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
    idleTimeout: 10 * MINUTE_MS,
  });
  return { run: (task, input) => pool.run({ task, input }), stop: () => pool.close() };
}

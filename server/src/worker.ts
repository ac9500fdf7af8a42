import * as deletionTasks from './deletion/tasks';
import * as mapTasks from './maps/tasks';
import type { WorkerCall } from './platform/workers';
import * as runTasks from './runs/tasks';

const tasks: Record<string, (input: never) => unknown> = {
  ...deletionTasks,
  ...mapTasks,
  ...runTasks,
};

export default function runTask({ task, input }: WorkerCall): unknown {
  const run = tasks[task];
  if (!run) throw new Error(`No feature exports the task ${task}`);
  return run(input as never);
}

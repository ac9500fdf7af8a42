import type { Context } from './context';

/** Something that the operator does with `npm run operator`. */
export interface Command {
  name: string;
  /** What its one argument is, as in "EMAIL". */
  argument: string;
  summary: string;
  /** Returns the line to print. Throws `SetupError` for the operator's own mistakes. */
  run: (ctx: Context, argument: string) => Promise<string>;
}

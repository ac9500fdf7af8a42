import { SetupError } from './config';

/** Runs a command-line entry, and ends the process with a readable message if it fails. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { DevClock } from './clock';

export function readClockOffset(file: string): number {
  return existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0;
}

/** Days that were skipped stay skipped, or the runs saved since would lie in the future. */
export function keepClockOffset(file: string, clock: DevClock): void {
  process.on('exit', () => writeFileSync(file, String(clock.offsetMs())));
}

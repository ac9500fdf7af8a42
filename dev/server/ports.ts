import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the range that the system hands out, and apart for each process, so that nothing takes a
// port between finding it free and listening on it.
const PORTS_PER_PROCESS = 20;
const FIRST_OWN_PORT = 12_000 + (process.pid % 1000) * PORTS_PER_PROCESS;
let picks = 0;

const nextOwnPort = (): number => FIRST_OWN_PORT + (picks++ % PORTS_PER_PROCESS);

async function isFree(port: number): Promise<boolean> {
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch {
    return false;
  }
  await once(listener.close(), 'close');
  return true;
}

/** A port that nothing listens on: the wanted one if it is free, otherwise any. */
export async function freePort(wanted?: number): Promise<number> {
  if (wanted !== undefined && (await isFree(wanted))) return wanted;
  for (let tries = 0; tries < PORTS_PER_PROCESS; tries++) {
    const port = nextOwnPort();
    if (await isFree(port)) return port;
  }
  throw new Error(`No port from ${FIRST_OWN_PORT} on is free`);
}

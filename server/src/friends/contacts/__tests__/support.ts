import { afterAll, beforeAll } from 'vitest';
import { createClient } from '../../../../../dev/server/client';
import { addIdentifier, checkBook } from '../../../../../dev/testing/contacts';
import { startTestServer, type TestServer } from '../../../../../dev/testing/testServer';

export { addIdentifier, checkBook, hashesOf } from '../../../../../dev/testing/contacts';

export let server: TestServer;

export function startServerForFile() {
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());
}

let serial = 0;
export function freshNumber() {
  serial += 1;
  return `+1${[202, 415, 312][serial % 3]}5550${100 + Math.floor(serial / 3)}`;
}

export const strangers = (count, series = 'a') =>
  Array.from({ length: count }, (_, index) => `${series}${index}@example.org`);

export const at = (address, runner) => ({
  ...runner,
  ...createClient(server, { token: runner.token, address }),
});

export async function runnerWithNumber(name, audience = 'anyone') {
  const runner = await server.signUp(name);
  const number = freshNumber();
  await addIdentifier(server, runner, number, audience);
  return { ...runner, number };
}

export const namesIn = ({ matches }) => matches.map(({ person }) => person.displayName);
export const found = async (viewer, keys) => namesIn(await checkBook(viewer, keys));

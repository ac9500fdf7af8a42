import { lastCodeTo } from '../../dev/testing/deletion';
import { appointModerator, decideOn, report } from '../../dev/testing/moderation';
import { markersIn, type Markers } from '../../dev/testing/traces';
import type { Phone } from './phone';
import { expect } from './test';

/** Runs in the page. Bytes come back as Latin-1 text. */
async function readAllStorage() {
  const asText = async (source) =>
    new Uint8Array(await source.arrayBuffer()).reduce(
      (text, byte) => text + String.fromCharCode(byte),
      '',
    );
  const settled = (request) =>
    new Promise((resolve, reject) =>
      Object.assign(request, { onsuccess: () => resolve(request.result), onerror: reject }),
    );
  const contents = [JSON.stringify({ ...localStorage }), JSON.stringify({ ...sessionStorage })];

  for (const uri of preview.cachedFiles()) contents.push(await asText(await fetch(uri)));

  const folders = [await navigator.storage.getDirectory()];
  for (const folder of folders) {
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') folders.push(entry);
      else contents.push(await asText(await entry.getFile()));
    }
  }
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys())
      contents.push(request.url, await asText(await cache.match(request)));
  }
  for (const { name } of await indexedDB.databases()) {
    const database = await settled(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      const records = database.transaction(store).objectStore(store);
      contents.push(
        JSON.stringify(await Promise.all([records.getAllKeys(), records.getAll()].map(settled))),
      );
    }
    database.close();
  }
  return contents;
}

/** Searches web storage, cached files, SQLite's raw bytes in OPFS, Cache Storage and IndexedDB. */
export async function tracesOn({ page }: Phone, markers: Markers) {
  let contents;
  // Reading a file fails if the app writes to it meanwhile.
  await expect(async () => (contents = await page.evaluate(readAllStorage))).toPass();
  return markersIn(
    contents.map((text) => Buffer.from(text, 'latin1')),
    markers,
  );
}

/** Leaves the phone with a saved run that cannot reach the server until `unrouteAll`. */
export async function queueRun({ page }: Phone, title: string) {
  await page.route('**/runs', (route) => route.abort());
  await page.evaluate(async (typed) => {
    await preview.services.recorder.start();
    await preview.gps.dash(300);
    await preview.services.saveRun({ title: typed, visibility: 'private' });
  }, title);
}

export async function typeDeletionCode(phone: Phone, server, { email }) {
  await expect(phone.text(`we sent to ${email}`)).toBeVisible();
  await phone.type('6-digit code', lastCodeTo(server, email));
}

export const signInAs = ({ page }: Phone, { email }) =>
  page.evaluate((address) => preview.signInAs(address), email);

export async function suspend(server, runner) {
  const moderator = await appointModerator(server);
  await report(await server.signUp('Eva Wolf'), 'runner', runner);
  await decideOn(moderator, runner, 'hide');
  return moderator;
}

/** Makes every erasure fail at its files, until the returned function is called. */
export function breakDataFolder({ ctx: { files } }) {
  const { removeAllOf } = files;
  files.removeAllOf = () => Promise.reject(new Error('The data folder is read-only'));
  return () => void Object.assign(files, { removeAllOf });
}

import { createHash } from 'node:crypto';
import { contactsApi, DAY_MS, HOUR_MS, identifiersApi, unreachable } from '@lamppost/core';
import { createStore } from 'zustand/vanilla';
import { madeUpContacts, savedContact } from '@/dev/demo/addressBook';
import { hashesOf } from '@/dev/testing/contacts';
import { memoryStorage } from '@/dev/testing/memoryStorage';
import { createAccountStorage } from '../../accountStorage';
import { createSession } from '../../session';
import { isNewMatch } from '../connection';
import { createContactSync } from '../contactSync';
import { keepChecking } from '../keepChecking';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.runAllTimersAsync();

function fakeServer(online) {
  const server = { runners: { mia: ['+12025550101'] }, books: [], connected: false };
  const matchesOf = ({ hashes }) =>
    Object.entries(server.runners)
      .map(([id, keys]) => ({
        person: { id, outgoing: 'none' },
        positions: keys.map((key) => hashes.indexOf(hashesOf([key])) / 32).filter((at) => at >= 0),
      }))
      .filter(({ positions }) => positions.length > 0);

  async function call(route, { body }) {
    if (!online.getState()) throw unreachable();
    if (route === identifiersApi.list) return [];
    if (route === contactsApi.disconnect) return void (server.connected = false);
    if (route === contactsApi.refresh)
      return { matches: matchesOf(body), connected: server.connected };
    server.books.push(body.hashes);
    server.connected = true;
    return { matches: matchesOf(body), backlog: null };
  }
  return Object.assign(server, { call });
}

async function startPhone(extraContacts = []) {
  const book = createStore(() => ({
    saved: [
      savedContact('Mia', '202-555-0101', 'mia@example.com'),
      savedContact('Jonny', '202-555-0102'),
      ...extraContacts,
    ],
  }));
  const time = { now: 0 };
  const devices = {
    keyValue: memoryStorage(),
    secureStorage: memoryStorage(),
    online: createStore(() => true),
    foreground: createStore(() => true),
    clock: { now: () => time.now },
    contacts: {
      access: async () => 'granted',
      requestAccess: async () => 'granted',
      readAll: jest.fn(async () => book.getState().saved),
      onChange: book.subscribe,
      region: () => 'US',
      async sha256(text) {
        time.now += 0.2;
        return new Uint8Array(createHash('sha256').update(text).digest()).buffer;
      },
    },
  };
  const [server, session, storage] = [
    fakeServer(devices.online),
    createSession(devices),
    createAccountStorage(devices),
  ];
  const sync = createContactSync({ devices, session, storage, api: server });
  const signIn = (id) => session.begin({ token: id, account: { id } }).then(settle);
  await signIn('nora');
  keepChecking(devices, sync);
  await settle();

  async function reopenAfter(milliseconds) {
    devices.foreground.setState(false);
    time.now += milliseconds;
    devices.foreground.setState(true);
    await settle();
  }
  const connect = () => sync.connect().then(settle);
  return { ...devices, book, server, storage, sync, signIn, connect, reopenAfter };
}

test('reads nothing before the runner connects, and then at most daily on opening', async () => {
  const { contacts, server, connect, reopenAfter } = await startPhone();
  await reopenAfter(DAY_MS);
  expect(contacts.readAll).not.toHaveBeenCalled();

  await connect();
  await reopenAfter(23 * HOUR_MS);
  expect(server.books).toEqual([hashesOf(['+12025550101', 'mia@example.com', '+12025550102'])]);
  await reopenAfter(2 * HOUR_MS);
  expect(server.books).toHaveLength(2);
});

test('a permission that changed while the app was closed is a reason to check', async () => {
  const { contacts, server, connect, signIn, reopenAfter } = await startPhone();
  await connect();
  await signIn('jon');
  contacts.access = async () => 'limited';
  await signIn('nora');
  await reopenAfter(HOUR_MS);
  expect(server.books).toHaveLength(2);
});

test('a burst of edits is one check, and an edit made offline is checked on reconnect', async () => {
  const { book, online, server, connect } = await startPhone();
  await connect();
  book.setState({ saved: [] });
  book.setState({
    saved: [savedContact('Ada', '202-555-0103'), savedContact('Ada R.', '+1 202 555 0103')],
  });
  await settle();
  expect(server.books.slice(1)).toEqual([hashesOf(['+12025550103'])]);

  online.setState(false);
  book.setState({ saved: [] });
  await settle();
  online.setState(true);
  await settle();
  expect(server.books.slice(2)).toEqual(['']);
});

test('only a friend who joins later is new, across checks, until seen', async () => {
  const { server, sync, connect, reopenAfter } = await startPhone();
  const newIds = async () =>
    (await sync.matches()).matches
      .filter((match) => isNewMatch(match, sync.state.getState().connection))
      .map(({ person }) => person.id);
  await connect();
  expect(await newIds()).toEqual([]);

  server.runners.jon = ['+12025550102'];
  server.runners.mia.push('mia@example.com');
  await reopenAfter(2 * DAY_MS);
  await reopenAfter(2 * DAY_MS);
  expect(await newIds()).toEqual(['jon']);
  await sync.markSeen();
  expect(await newIds()).toEqual([]);
});

test('an address that finds two accounts is kept once, since the server refuses repeats', async () => {
  const { server, sync, connect } = await startPhone();
  server.runners = { mia: ['mia@example.com'], miaAgain: ['mia@example.com'] };
  await connect();
  expect(sync.state.getState().connection.last.finds).toHaveLength(1);
  expect((await sync.matches()).matches).toMatchObject([
    { person: { id: 'mia' }, finds: [{ savedAs: 'Mia' }] },
    { person: { id: 'miaAgain' }, finds: [{ savedAs: 'Mia' }] },
  ]);
});

test('a long book is read in slices, and cancelling sends nothing', async () => {
  const { server, sync, connect, reopenAfter } = await startPhone(madeUpContacts(1000));
  const steps = new Set();
  sync.state.subscribe(({ progress }) => {
    if (progress) steps.add(progress.done);
    if (progress?.done >= 500) void sync.cancel();
  });
  await connect();
  await reopenAfter(HOUR_MS);

  expect([...steps]).toEqual([0, 250, 500]);
  expect(server.books).toEqual([]);
  expect(sync.state.getState()).toMatchObject({ progress: null, error: null });
});

test('a check never finishes under another account', async () => {
  const { server, sync, signIn } = await startPhone(madeUpContacts(200));
  await sync.connect();
  await signIn('jon');
  expect(server.books).toEqual([]);
  expect(sync.state.getState()).toMatchObject({ connection: null, progress: null });
});

test('a book that was erased on the server is not sent again unasked', async () => {
  const { server, sync, connect, reopenAfter } = await startPhone();
  await connect();
  server.connected = false;
  await reopenAfter(2 * DAY_MS);
  expect(server.books).toHaveLength(1);
  expect(sync.state.getState().connection).toBeNull();
});

test('only matches are kept, a failed disconnect keeps them, and a wipe in mid-check leaves nothing', async () => {
  const { online, storage, sync, connect } = await startPhone();
  const kept = () => storage.read('nora', 'contacts');
  await connect();
  online.setState(false);
  await expect(sync.disconnect()).rejects.toMatchObject({ code: 'offline' });
  expect((await kept()).last.finds).toEqual([{ hash: hashesOf(['+12025550101']), savedAs: 'Mia' }]);

  online.setState(true);
  void sync.check();
  await storage.wipe('nora');
  await settle();
  expect(await kept()).toBeUndefined();
});

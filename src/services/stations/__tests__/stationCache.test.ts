import { movedBy } from '@lamppost/core';
import { memoryStorage } from '@/dev/testing/memoryStorage';
import { createAccountStorage } from '../../accountStorage';
import { createStationCache } from '../stationCache';

const home = { lat: 47.14, lon: 9.52 };
const away = { lat: 48.2, lon: 16.37 };
const station = (name, position) => ({
  id: name,
  name,
  ...position,
  runners: [{ displayName: 'Jon' }],
});

function newPhone() {
  const api = { call: jest.fn() };
  const session = { accountId: () => 'mia' };
  const storage = createAccountStorage({ keyValue: memoryStorage() });
  const launch = () => createStationCache({ api, session, storage });
  return {
    session,
    known: async (accountId) => (await launch().read(accountId)).stations,
    refresh(center, stations) {
      api.call.mockResolvedValueOnce({ stations });
      return launch().refresh('mia', center);
    },
  };
}

test('an answer replaces its own area, and earlier areas stay without their runners', async () => {
  const phone = newPhone();
  await phone.refresh(home, [
    station('Corner', home),
    station('Since hidden', movedBy(home, 900, 0)),
  ]);
  await phone.refresh(home, [station('Renamed', home)]);
  await phone.refresh(away, [station('Prater', away)]);

  expect(await phone.known('mia')).toEqual([
    station('Prater', away),
    { ...station('Renamed', home), runners: [] },
  ]);
  expect(await phone.known('ada')).toEqual([]);
});

test('an answer that arrives after sign-out is not kept', async () => {
  const phone = newPhone();
  const refreshing = phone.refresh(home, [station('Corner', home)]);
  phone.session.accountId = () => null;
  await refreshing;
  expect(await phone.known('mia')).toEqual([]);
});

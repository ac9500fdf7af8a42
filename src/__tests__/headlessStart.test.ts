import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { openMemoryDatabase } from '@/dev/testing/nodeSqlite';
import { toRawLocation } from '@/dev/waypoints';
import { createJournal } from '../db/journal';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { expoConfig: { extra: { serverUrl: 'https://lamppost.example' } } },
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
// Only Metro can list the routes, and a headless start draws none of them.
jest.mock('../startApp', () => ({ startApp: jest.fn() }));

test('the production entry, started with no screen, journals the fixes of the open run', async () => {
  const database = await openMemoryDatabase();
  const journal = createJournal({ openDatabase: async () => database });
  const startedAt = Date.now() - 60_000;
  const fixAt = (second) => ({
    t: startedAt + second * 1000,
    lat: 47.14,
    lon: 9.52,
    altM: 455,
    accuracyM: 5,
  });
  await journal.begin({ id: 'run', accountId: 'mia', startedAt, endedAt: null, autoPause: true });
  await journal.append('run', { fixes: [fixAt(1)] });
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  AppState.currentState = 'background';
  // Android runs no timer in the background.
  jest.useFakeTimers();

  // Nothing is awaited in between: the task has to be there as soon as the bundle has run.
  jest.requireActual('@/index');
  const [taskName, task] = jest.mocked(defineTask).mock.calls[0];
  const deliver = (...seconds) =>
    task({
      data: { locations: seconds.map((second) => toRawLocation(fixAt(second))) },
      error: null,
      executionInfo: { eventId: seconds.join(), taskName },
    });
  await Promise.all([deliver(-900, 20, 21), deliver(21, 22)]);

  expect(await journal.read('run')).toMatchObject({
    fixes: [1, 20, 21, 22].map(fixAt),
    pauses: [{ from: fixAt(1).t, to: fixAt(20).t }],
  });
});

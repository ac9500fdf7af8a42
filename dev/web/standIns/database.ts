import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from '@/src/devices/sqlite';
import { phoneState } from './phoneState';

const hasOpened = phoneState<boolean>('databaseHasOpened', false);

/** A reload while expo-sqlite first makes its pool of files would leave it too few, for good. */
export async function openDatabase(name: string): Promise<SqlDatabase> {
  if (!hasOpened.getState()) {
    const root = await navigator.storage.getDirectory();
    for await (const entry of root.keys()) await root.removeEntry(entry, { recursive: true });
  }
  const database = await openDatabaseAsync(name);
  hasOpened.setState(true);
  return database;
}

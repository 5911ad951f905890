import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteRepository } from './sqliteRepository';
import type { Repository } from './types';

export async function openDeviceRepository(): Promise<Repository> {
  const database = await openDatabaseAsync('planstead.db');
  try {
    return await openSqliteRepository(database);
  } catch (error) {
    // expo-sqlite reuses an open connection, and Retry needs a new one.
    await database.closeAsync();
    throw error;
  }
}

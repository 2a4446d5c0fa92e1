import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from './Database';

// Both speed up a first sync. SQLCipher needs the page size at every opening and cannot read a file
// that was created with another, so it must never change.
const TUNING_STATEMENTS = 'PRAGMA page_size = 16384; PRAGMA cache_size = -16000';

export const expoDatabaseDriver: DatabaseDriver = {
  async openDatabase(fileName, hexKey) {
    const connection = await openDatabaseAsync(fileName);
    // SQLCipher requires the key before any other statement. A raw key skips key derivation.
    await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    await connection.execAsync(TUNING_STATEMENTS);

    return {
      execute: (sql) => connection.execAsync(sql),
      query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },

  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};

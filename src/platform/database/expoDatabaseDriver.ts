import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from './Database';

export const expoDatabaseDriver: DatabaseDriver = {
  async openDatabase(fileName, hexKey) {
    const connection = await openDatabaseAsync(fileName);
    // SQLCipher requires the key before any other statement. A raw key skips key derivation.
    await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);

    return {
      execute: (sql) => connection.execAsync(sql),
      query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },

  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};

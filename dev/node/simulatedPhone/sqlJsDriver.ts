import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, DatabaseDriver, SqlValue } from '../../../src/platform/database/Database';

/** Holds its database files in memory, so that they outlast a simulated restart. */
export type SqlJsDriver = DatabaseDriver & {
  files: Map<string, SqlJsDatabase>;
  /** While set, a statement that matches fails with a disk error. */
  failingStatements: RegExp | null;
  /** Drops every connection and its open transaction, as the death of the process would. */
  dropConnections(): void;
};

function runQuery<Row>(file: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = file.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

export function createSqlJsDriver(): SqlJsDriver {
  const openConnections = new Set<Database>();

  function createConnection(file: SqlJsDatabase): Database {
    function checkStatement(sql: string): void {
      if (!openConnections.has(connection)) throw new Error('connection is closed');
      if (driver.failingStatements?.test(sql)) throw new Error('database or disk is full');
    }

    const connection: Database = {
      async execute(sql) {
        checkStatement(sql);
        file.exec(sql);
      },
      async query(sql, parameters = []) {
        checkStatement(sql);
        return runQuery(file, sql, parameters);
      },
      close: async () => void openConnections.delete(connection),
    };
    openConnections.add(connection);
    return connection;
  }

  const driver: SqlJsDriver = {
    files: new Map(),
    failingStatements: null,

    async openDatabase(fileName) {
      const file = driver.files.get(fileName) ?? new (await initSqlJs()).Database();
      driver.files.set(fileName, file);
      return createConnection(file);
    },

    async deleteDatabase(fileName) {
      driver.files.get(fileName)?.close();
      driver.files.delete(fileName);
    },

    dropConnections() {
      openConnections.clear();
      // A savepoint starts a transaction only if none is open, so ROLLBACK succeeds either way.
      driver.files.forEach((file) => file.exec('SAVEPOINT crash; ROLLBACK'));
    },
  };
  return driver;
}

import type { DatabaseDriver, SqlValue } from '../../../src/platform/database/Database';
import { expoDatabaseDriver } from '../../../src/platform/database/expoDatabaseDriver';
import { defineDevSwitch } from '../devPanel/devControls';

const isBlocked = defineDevSwitch('Storage is blocked');
const areQueriesFailing = defineDevSwitch('Storage queries fail');
const isFull = defineDevSwitch('Storage is full');

function waitUntilUnblocked(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = isBlocked.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** The phone's driver, with the faults that the dev panel switches on. */
export const faultInjectingDatabaseDriver: DatabaseDriver = {
  ...expoDatabaseDriver,

  async openDatabase(fileName, hexKey) {
    const database = await expoDatabaseDriver.openDatabase(fileName, hexKey);
    return {
      ...database,

      async query<Row>(sql: string, parameters?: SqlValue[]) {
        if (isBlocked.getValue()) await waitUntilUnblocked();
        if (areQueriesFailing.getValue()) throw new Error('Simulated SQLITE_IOERR');
        return database.query<Row>(sql, parameters);
      },

      async execute(sql) {
        if (isFull.getValue() && sql === 'COMMIT') throw new Error('Simulated SQLITE_FULL');
        return database.execute(sql);
      },
    };
  },
};

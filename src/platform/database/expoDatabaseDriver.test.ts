import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { expoDatabaseDriver } from './expoDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const HEX_KEY = 'ab'.repeat(32);

async function openMockedDatabase() {
  const connection = { execAsync: jest.fn(), getAllAsync: jest.fn(async () => [{ count: 1 }]) };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  return { connection, database: await expoDatabaseDriver.openDatabase('account.db', HEX_KEY) };
}

it('sets the raw SQLCipher key as the first statement', async () => {
  const { connection, database } = await openMockedDatabase();

  await database.execute('BEGIN');

  expect(connection.execAsync.mock.calls).toEqual([[`PRAGMA key = "x'${HEX_KEY}'"`], ['BEGIN']]);
});

it('binds parameters and returns the rows', async () => {
  const { connection, database } = await openMockedDatabase();

  expect(await database.query('SELECT ?', ["'"])).toEqual([{ count: 1 }]);
  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ?', ["'"]);
});

it('deletes the named file', async () => {
  await expoDatabaseDriver.deleteDatabase('account.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('account.db');
});

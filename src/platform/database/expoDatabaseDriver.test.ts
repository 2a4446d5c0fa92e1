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
  const { connection } = await openMockedDatabase();

  expect(connection.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${HEX_KEY}'"`);
});

it('sets the page size that existing files were created with', async () => {
  const { connection } = await openMockedDatabase();

  expect(connection.execAsync).toHaveBeenNthCalledWith(
    2,
    expect.stringMatching(/page_size = 16384;/),
  );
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

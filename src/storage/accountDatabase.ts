import type { DatabaseDriver } from '../platform/database/Database';
import type { SecureStore } from '../platform/secureStore/SecureStore';
import { createLocalDatabase, type LocalDatabase } from './localDatabase';
import { migrateDatabase } from './migrations';

export type StorageServices = {
  databaseDriver: DatabaseDriver;
  secureStore: SecureStore;
  /** Returns a cryptographically random UUIDv4. */
  createUuid(): string;
};

// The file name is stored with the key, so a file whose key is gone is never opened again.
type DatabaseCredentials = { fileName: string; hexKey: string };

function getCredentialsKey(userId: string): string {
  return `database.${userId}`;
}

async function readCredentials(
  secureStore: SecureStore,
  userId: string,
): Promise<DatabaseCredentials | null> {
  const json = await secureStore.getItem(getCredentialsKey(userId));
  return json === null ? null : JSON.parse(json);
}

async function createCredentials(
  { secureStore, createUuid }: StorageServices,
  userId: string,
): Promise<DatabaseCredentials> {
  const credentials = {
    fileName: `${createUuid()}.db`,
    hexKey: `${createUuid()}${createUuid()}`.replaceAll('-', ''),
  };
  await secureStore.setItem(getCredentialsKey(userId), JSON.stringify(credentials));
  return credentials;
}

/** Opens the encrypted database of `userId`, creating it on first use. */
export async function openAccountDatabase(
  services: StorageServices,
  userId: string,
): Promise<LocalDatabase> {
  const { fileName, hexKey } =
    (await readCredentials(services.secureStore, userId)) ??
    (await createCredentials(services, userId));
  const database = createLocalDatabase(
    await services.databaseDriver.openDatabase(fileName, hexKey),
  );

  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Erases the closed database of `userId`. Deleting the key first makes the file unreadable. */
export async function eraseAccountDatabase(
  { secureStore, databaseDriver }: StorageServices,
  userId: string,
): Promise<void> {
  const credentials = await readCredentials(secureStore, userId);
  await secureStore.deleteItem(getCredentialsKey(userId));
  if (credentials) await databaseDriver.deleteDatabase(credentials.fileName);
}

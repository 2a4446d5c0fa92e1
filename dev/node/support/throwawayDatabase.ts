import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

const CLUSTER_URL =
  process.env.TEST_DATABASE_URL ??
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';

type ThrowawayDatabase = { url: string; drop: () => Promise<void> };

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `plumtally_throwaway_${randomBytes(6).toString('hex')}`;
  const url = new URL(CLUSTER_URL);
  url.pathname = name;
  await queryDatabase(CLUSTER_URL, `CREATE DATABASE ${name}`).catch((error: Error) => {
    throw new Error(`Cannot create a database at TEST_DATABASE_URL (${url.host}): ${error}`);
  });
  return {
    url: url.href,
    async drop() {
      await queryDatabase(CLUSTER_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

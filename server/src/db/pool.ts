import pg, { type Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config.ts';

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, (text: string) => text);
  typeParsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(NUMERIC, Number);
  return typeParsers;
}

/** Rows hold `date` as `LocalDate`, `timestamptz` as `Instant`, `bigint` and `numeric` as number. */
export function createPool(config: Config, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });

  // Without both listeners, a database restart ends the process with an unhandled error event.
  pool.on('error', () => logger.debug('Removed a closed connection from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
  });
  return pool;
}

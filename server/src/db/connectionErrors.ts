import { OperatorError } from '../cli/OperatorError.ts';
import type { Queryable } from './pool.ts';

export function createConnectionError(cause: NodeJS.ErrnoException): OperatorError {
  // Node reports a refused connection to several addresses with a code and an empty message.
  const reason = cause.message || cause.code;
  return new OperatorError(`Cannot connect to the PostgreSQL database in DATABASE_URL: ${reason}`);
}

export async function assertDatabaseReachable(database: Queryable): Promise<void> {
  await database.query('SELECT 1').catch((error: Error) => {
    throw createConnectionError(error);
  });
}

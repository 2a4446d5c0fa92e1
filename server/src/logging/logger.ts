import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from '../config/config.ts';

// Lists the fields to keep: errors of pg and HTTP clients carry row values, bodies and headers.
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    return { type: 'DatabaseError', code, table, column, constraint, routine, frames };
  }
  return { type: error.name, message: error.message, frames };
}

/** Log an error under the key `err`, which passes through `serializeError`. */
export function createLogger(config: Config, destination?: DestinationStream): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}

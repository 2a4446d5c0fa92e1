import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config/config.ts';
import { createPool } from './db/pool.ts';
import { createLogger } from './logging/logger.ts';
import { createMailer, type Mailer } from './mail/mailer.ts';

export type Dependencies = { config: Config; logger: Logger; pool: Pool; mailer: Mailer };

export function createDependencies(
  config: Config,
  logger: Logger = createLogger(config),
): Dependencies {
  return { config, logger, pool: createPool(config, logger), mailer: createMailer(config) };
}

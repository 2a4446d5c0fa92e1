import { createHash } from 'node:crypto';
import type { Instant, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import type { CollectionFields, CollectionName } from '../../../domain/records/collections.ts';
import type { ApiProfile } from '../api/profiles.ts';
import { putRecord } from '../api/records.ts';
import type { ApiUser } from '../api/users.ts';
import type { Environment } from '../support/childProcess.ts';
import { runConcurrently } from '../support/runConcurrently.ts';
import { createDemoId, type DemoAccounts } from './demoAccounts.ts';

/** The length of the PKU profile's history. */
export const HISTORY_DAY_COUNT = 183;

/** The PKU profile's sick day, counted back from `today`. */
export const SICK_DAYS_AGO = 12;

/** `key` is unique within the profile and collection. The default author is the owner. */
export type DemoRecord<Name extends CollectionName> = {
  key: string;
  fields: CollectionFields[Name];
  author?: ApiUser;
};

export type SeedContext = DemoAccounts & {
  /** The time of the first seeding, so that a later run sends identical requests. */
  now: Instant;
  today: LocalDate;
  /** The settings to pass to `runServerCommand`. */
  serverEnvironment: Environment;
  /** Writes each record once: a later run is a replay, which keeps users' edits and deletions. */
  putRecords: <Name extends CollectionName>(
    profile: ApiProfile,
    collection: Name,
    records: DemoRecord<Name>[],
  ) => Promise<void>;
};

export function getDemoRecordId(
  profile: ApiProfile,
  collection: CollectionName,
  key: string,
): string {
  return createDemoId(`${profile.id}/${collection}/${key}`);
}

/** Returns a number in [0, 1) that looks random and depends only on `key`. */
export function getSeededFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

export function createSeedContext(
  accounts: DemoAccounts,
  serverEnvironment: Environment,
): SeedContext {
  const now = accounts.profiles.PKU.createdAt;
  return {
    ...accounts,
    now,
    today: toLocalDate(new Date(now)),
    serverEnvironment,
    putRecords: (profile, collection, records) =>
      runConcurrently(records, ({ key, fields, author = accounts.owner }) => {
        const id = getDemoRecordId(profile, collection, key);
        return putRecord(author, profile.id, collection, fields, { id, idempotencyKey: id });
      }),
  };
}

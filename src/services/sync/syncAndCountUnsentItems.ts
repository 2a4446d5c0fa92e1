import { listUnsentItems } from '../../storage/unsentItems';
import type { Account } from '../session/account';

/** Tries to sync, then counts the items still unsent: those of `profileId`, or else all. */
export async function syncAndCountUnsentItems(
  account: Account,
  profileId?: string,
): Promise<number> {
  await account.sync.syncNow();
  const items = await listUnsentItems(account.database);
  return items.filter((item) => profileId === undefined || item.profileId === profileId).length;
}

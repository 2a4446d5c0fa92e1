import type { ApiClient } from '../../api/apiTypes';
import type { LocalDatabase } from '../../storage/localDatabase';

/** What one account's sync uses. The client and the database never change accounts. */
export type SyncContext = { api: ApiClient; database: LocalDatabase; createUuid(): string };

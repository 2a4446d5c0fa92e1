import { translate } from '../../i18n/translate';
import type { SyncStatus } from '../../services/sync/syncStatus';
import type { SyncFailure } from '../../storage/outbox';
import type { UnsentItem } from '../../storage/unsentItems';
import { describeErrorCode } from '../shared/describeError';

const DATE_FIELD_PATTERN = /^(at|date|\w+At|\w+Date)$/;

export function describeUnsentCount(status: SyncStatus): string {
  const count = status.pendingCount + status.failedCount;
  if (count > 0) return translate('sync.status.unsentCount', { count });
  // Other members' changes may be missing while the server cannot be reached.
  const isReachable = status.isOnline && status.error === null;
  return translate(isReachable ? 'sync.status.allSynced' : 'sync.status.nothingUnsent');
}

function getRecordName({ fields }: UnsentItem): string | null {
  if (!fields) return null;
  if ('name' in fields) return fields.name;
  if ('foodName' in fields) return fields.foodName;
  if ('medicationName' in fields) return fields.medicationName;
  return 'analyte' in fields ? fields.analyte : null;
}

export function describeUnsentItem(item: UnsentItem): string {
  if (item.collection === 'research-consent') return translate('sync.status.withdrawal');
  const collectionName = translate(`sync.collections.${item.collection}`);
  const recordName = getRecordName(item);
  const title = recordName ? `${collectionName}: ${recordName}` : collectionName;
  return item.operation === 'delete' ? translate('sync.status.deletion', { title }) : title;
}

export function describeFailure({ code, fields }: SyncFailure): string {
  // The forms apply the server's rules, so a refused date usually means a wrong clock.
  const hasRefusedDate = Object.keys(fields).some((fieldName) =>
    DATE_FIELD_PATTERN.test(fieldName),
  );
  return hasRefusedDate ? translate('sync.status.refusedDate') : describeErrorCode(code);
}

import type { ProfileFields } from '../../../domain/profiles/profile.ts';
import type { CollectionFields } from '../../../domain/records/collections.ts';
import type { ApiClient } from '../../api/apiTypes';
import { unwrapResponse } from '../../api/unwrapResponse';
import type { OutboxItem } from '../../storage/outbox';
import type { ServerCopy, ServerProfile } from '../../storage/recordTypes';
import { toProfileCopy } from '../../storage/serverCopies';

type WriteOptions = Partial<Pick<OutboxItem, 'idempotencyKey' | 'recoveredVersion'>>;

/** openapi-fetch omits a header whose value is null or undefined. */
function buildWriteHeaders({ idempotencyKey, recoveredVersion }: WriteOptions) {
  return { 'Idempotency-Key': idempotencyKey, 'Recovered-Version': recoveredVersion };
}

export function putProfile(
  api: ApiClient,
  profileId: string,
  fields: object | null,
  options: WriteOptions,
): Promise<ServerProfile> {
  const headers = buildWriteHeaders(options);
  const params = { path: { profileId } };
  const body = fields as ProfileFields;
  return unwrapResponse(api.PUT('/profiles/{profileId}', { params, headers, body }));
}

/** Sends one outbox item, and returns the record as the server now holds it. */
export async function sendOutboxItem(api: ApiClient, item: OutboxItem): Promise<ServerCopy> {
  const { profileId, collection, id, fields } = item;
  const headers = buildWriteHeaders(item);

  if (collection === 'profiles') return toProfileCopy(await putProfile(api, id, fields, item));

  if (collection === 'research-consent') {
    const request = api.DELETE('/profiles/{profileId}/research-consent', {
      params: { path: { profileId } },
      headers,
    });
    return toProfileCopy(await unwrapResponse(request));
  }

  // Every collection has the same routes, so the types of one stand for all.
  const path = `/profiles/{profileId}/${collection as 'diagnoses'}/{recordId}` as const;
  const body = fields as CollectionFields['diagnoses'] | null;
  const options = { params: { path: { profileId, recordId: id } }, headers };
  const record = await (body
    ? unwrapResponse(api.PUT(path, { ...options, body }))
    : unwrapResponse(api.DELETE(path, options)));
  return { collection, id, version: record.version, record: 'deleted' in record ? null : record };
}

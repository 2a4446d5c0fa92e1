import { ApiError } from '../../api/ApiError';
import type { SyncError } from '../../state/accountState';

const NO_RESPONSE_STATUS = 0;

/** These statuses say nothing about the request's content, and would recur for every profile. */
const CONNECTION_STATUSES = [NO_RESPONSE_STATUS, 401, 429];

export function isConnectionError(error: unknown): error is ApiError {
  return error instanceof ApiError && CONNECTION_STATUSES.includes(error.status);
}

/** A 4xx from a proxy or a captive portal is not the API's decision about the request. */
function isApiRefusal({ code, status }: ApiError): boolean {
  return code !== 'unexpected_response' && status >= 400 && status < 500;
}

export function isForbidden(error: ApiError): boolean {
  return isApiRefusal(error) && error.status === 403;
}

/** Returns whether the server would refuse the same request again. */
export function isPermanentRefusal(error: ApiError): boolean {
  return isApiRefusal(error) && !isForbidden(error) && !isConnectionError(error);
}

export function toSyncError(error: unknown): SyncError {
  if (!(error instanceof ApiError)) return 'storage';
  return isForbidden(error) ? 'forbidden' : 'server';
}

import type { ServerErrorCode } from './apiTypes';

/** `unexpected_response` is an HTTP error that is not the API's own, such as a proxy's. */
export type ApiErrorCode = ServerErrorCode | 'network' | 'timeout' | 'unexpected_response';

type ApiErrorDetails = {
  code: ApiErrorCode;
  status?: number;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
};

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  /** 0 when no response arrived. */
  readonly status: number;
  /** Maps the path of each invalid field to its error. Empty unless `status` is 400. */
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number;

  constructor({ code, status = 0, fields = {}, retryAfterSeconds = 0, cause }: ApiErrorDetails) {
    super(`API request failed with code ${code} and status ${status}`, { cause });
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

import { ApiError } from './ApiError';
import type { components } from './schema';

type ErrorBody = components['schemas']['Error'];

type ApiResult = { data?: unknown; error?: unknown; response: Response };

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function toApiError({ error, response }: ApiResult): ApiError {
  const { code, fields } = isErrorBody(error)
    ? error
    : { code: 'unexpected_response' as const, fields: {} };
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
  return new ApiError({ code, fields, status: response.status, retryAfterSeconds });
}

/** Returns the data of a successful request, and throws `ApiError` for every kind of failure. */
export async function unwrapResponse<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<NonNullable<Result['data']>> {
  const result = await request.catch((cause: unknown) => {
    throw cause instanceof ApiError ? cause : new ApiError({ code: 'network', cause });
  });
  if (!result.response.ok) throw toApiError(result);
  return result.data as NonNullable<Result['data']>;
}

import { setTimeout as delay } from 'node:timers/promises';
import type { z } from 'zod';
import type { GoogleHealthSettings } from '../googleHealthSettings.ts';
import { GoogleHealthError, REQUEST_TIMEOUT_MS } from './GoogleHealthError.ts';
import { requestAccessToken } from './oauth.ts';
import { errorResponseSchema } from './responseSchemas.ts';

const RETRIED_STATUSES = [429, 503, 504];
/** Short, since a user can be waiting. A job that still fails is retried by the queue. */
const BACKOFF_DELAYS_SECONDS = [1, 3];
const MAX_RETRY_AFTER_SECONDS = 5;

/** `path` is relative to `users/me`. A request with a `body` is a POST. */
export type HealthRequest = { path: string; query?: Record<string, string>; body?: object };

export type HealthApi = <Result>(
  request: HealthRequest,
  responseSchema: z.ZodType<Result>,
) => Promise<Result>;

/** Returns a function that calls the API for one account. Call it sequentially. */
export async function openHealthApi(
  settings: GoogleHealthSettings,
  refreshToken: string,
): Promise<HealthApi> {
  let accessToken = await requestAccessToken(settings, refreshToken);

  function sendOnce({ path, query, body }: HealthRequest): Promise<Response> {
    const url = new URL(`/v4/users/me/${path}`, settings.apiUrl);
    url.search = new URLSearchParams(query).toString();
    return fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => {
      throw new GoogleHealthError(path, 'no response');
    });
  }

  async function sendWithBackoff(request: HealthRequest): Promise<Response> {
    let response = await sendOnce(request);
    for (const defaultDelaySeconds of BACKOFF_DELAYS_SECONDS) {
      const delaySeconds = Number(response.headers.get('Retry-After') ?? defaultDelaySeconds);
      const canRetry = delaySeconds <= MAX_RETRY_AFTER_SECONDS;
      if (!RETRIED_STATUSES.includes(response.status) || !canRetry) break;
      await response.body?.cancel();
      await delay(delaySeconds * 1000);
      response = await sendOnce(request);
    }
    return response;
  }

  return async (request, responseSchema) => {
    let response = await sendWithBackoff(request);
    if (response.status === 401) {
      await response.body?.cancel();
      accessToken = await requestAccessToken(settings, refreshToken);
      response = await sendWithBackoff(request);
    }

    const body: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      const details = errorResponseSchema.safeParse(body).data?.error.details;
      const reason = details?.find((detail) => detail.reason)?.reason;
      throw new GoogleHealthError(request.path, reason ?? `HTTP ${response.status}`);
    }
    const result = responseSchema.safeParse(body);
    if (!result.success) throw new GoogleHealthError(request.path, 'an invalid response body');
    return result.data;
  };
}

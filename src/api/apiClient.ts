import createClient from 'openapi-fetch';

import { ApiError } from './ApiError';
import type { ApiClient, Fetch } from './apiTypes';
import type { paths } from './schema';
import type { TokenSource } from './tokenSource';

export type NetworkServices = { apiUrl: string; fetch: Fetch };

const REQUEST_TIMEOUT_MS = 30_000;

async function fetchWithTimeout(fetch: Fetch, url: string, init: RequestInit): Promise<Response> {
  // The signal also covers reading the body, which happens after this function returns.
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const signal = init.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;
  try {
    return await fetch(url, { ...init, signal });
  } catch (cause) {
    throw new ApiError({ code: timeoutSignal.aborted ? 'timeout' : 'network', cause });
  }
}

/**
 * With `tokenSource`, every request carries that account's token and is repeated once after a 401.
 * This is a custom `fetch` because openapi-fetch's response middleware rejects Expo's `Response`.
 */
export function createApiClient(
  { apiUrl, fetch }: NetworkServices,
  tokenSource?: TokenSource,
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const { url, method, signal } = request;
    const body = (await request.text()) || undefined;

    function sendWithToken(accessToken?: string): Promise<Response> {
      const headers = new Headers(request.headers);
      if (accessToken) headers.set('Authorization', `Bearer ${accessToken}`);
      return fetchWithTimeout(fetch, url, { method, headers, body, signal });
    }

    if (!tokenSource) return sendWithToken();

    const accessToken = tokenSource.getAccessToken();
    const response = await sendWithToken(accessToken);
    if (response.status !== 401) return response;

    await tokenSource.refreshAccessToken(accessToken);
    return sendWithToken(tokenSource.getAccessToken());
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

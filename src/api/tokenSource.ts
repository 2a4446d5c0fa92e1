import { ApiError } from './ApiError';
import type { ApiClient, Credentials, Tokens } from './apiTypes';
import { unwrapResponse } from './unwrapResponse';

export type TokenSource = {
  /** Throws once the session has ended, so that no request outlives its account. */
  getAccessToken(): string;
  /** Resolves when a token newer than `rejectedToken` is available. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
};

type TokenSourceOptions = {
  publicApi: ApiClient;
  /** Returns null once the session has ended. */
  getTokens(): Tokens | null;
  onRefreshed(credentials: Credentials): Promise<void>;
  onRefused(): Promise<void>;
};

export function createTokenSource(options: TokenSourceOptions): TokenSource {
  let sharedRefresh: Promise<void> | null = null;

  function requireTokens(): Tokens {
    const tokens = options.getTokens();
    if (!tokens) throw new ApiError({ code: 'unauthenticated', status: 401 });
    return tokens;
  }

  async function refreshTokens(): Promise<void> {
    const { refreshToken } = requireTokens();
    // A password change can replace the tokens while the request is in flight.
    const isCurrent = () => options.getTokens()?.refreshToken === refreshToken;
    try {
      const credentials = await unwrapResponse(
        options.publicApi.POST('/auth/refresh', { body: { refreshToken } }),
      );
      if (isCurrent()) await options.onRefreshed(credentials);
    } catch (error) {
      const isRefused = error instanceof ApiError && error.code === 'invalid_refresh_token';
      if (isRefused && isCurrent()) await options.onRefused();
      throw error;
    }
  }

  return {
    getAccessToken: () => requireTokens().accessToken,

    async refreshAccessToken(rejectedToken) {
      if (requireTokens().accessToken !== rejectedToken) return;
      sharedRefresh ??= refreshTokens().finally(() => {
        sharedRefresh = null;
      });
      await sharedRefresh;
    },
  };
}

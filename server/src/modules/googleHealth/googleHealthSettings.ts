import { OperatorError } from '../../cli/OperatorError.ts';
import type { Config } from '../../config/config.ts';

export type GoogleHealthSettings = {
  clientId: string;
  clientSecret: string;
  redirectUri: string;
  tokenKey: Buffer;
  apiUrl: string;
  endpoints: { oauth2AuthBaseUrl: string; oauth2TokenUrl: string; oauth2RevokeUrl: string };
};

/** Returns null without `GOOGLE_HEALTH_CLIENT_ID`. Throws if the other variables are missing. */
export function readGoogleHealthSettings(config: Config): GoogleHealthSettings | null {
  const clientId = config.GOOGLE_HEALTH_CLIENT_ID;
  if (!clientId) return null;

  function requireVariable(suffix: 'CLIENT_SECRET' | 'REDIRECT_URL' | 'TOKEN_KEY'): string {
    const name = `GOOGLE_HEALTH_${suffix}` as const;
    const value = config[name];
    if (value) return value;
    throw new OperatorError(
      `Invalid configuration. ${name}: is required with GOOGLE_HEALTH_CLIENT_ID`,
    );
  }

  return {
    clientId,
    clientSecret: requireVariable('CLIENT_SECRET'),
    redirectUri: requireVariable('REDIRECT_URL'),
    tokenKey: Buffer.from(requireVariable('TOKEN_KEY'), 'hex'),
    apiUrl: config.GOOGLE_HEALTH_API_URL,
    endpoints: {
      oauth2AuthBaseUrl: config.GOOGLE_HEALTH_AUTHORIZATION_URL,
      oauth2TokenUrl: config.GOOGLE_HEALTH_TOKEN_URL,
      oauth2RevokeUrl: config.GOOGLE_HEALTH_REVOCATION_URL,
    },
  };
}

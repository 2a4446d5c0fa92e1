import { CodeChallengeMethod, gaxios, OAuth2Client } from 'google-auth-library';
import {
  ACTIVITY_METRICS,
  type ActivityMetric,
} from '../../../../../domain/activity/dailyActivity.ts';
import type { GoogleHealthSettings } from '../googleHealthSettings.ts';
import { GoogleHealthError, hasErrorReason, REQUEST_TIMEOUT_MS } from './GoogleHealthError.ts';

const SCOPE_PREFIX = 'https://www.googleapis.com/auth/googlehealth.';

const SCOPES_BY_METRIC: Record<ActivityMetric, string> = {
  steps: `${SCOPE_PREFIX}activity_and_fitness.readonly`,
  restingHr: `${SCOPE_PREFIX}health_metrics_and_measurements.readonly`,
  sleepMinutes: `${SCOPE_PREFIX}sleep.readonly`,
};

export type Grant = { refreshToken: string; grantedMetrics: ActivityMetric[] };

// `OAuth2Client` calls only `endpoints`. `GoogleAuth` would also probe the metadata server.
function createOAuthClient(settings: GoogleHealthSettings): OAuth2Client {
  const { clientId, clientSecret, redirectUri, endpoints } = settings;
  const transporterOptions = { timeout: REQUEST_TIMEOUT_MS };
  return new OAuth2Client({ clientId, clientSecret, redirectUri, endpoints, transporterOptions });
}

async function sendOAuthRequest<Result>(
  operation: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
    const code: unknown = response?.data?.error;
    const fallbackReason = response ? `HTTP ${response.status}` : 'no response';
    throw new GoogleHealthError(operation, typeof code === 'string' ? code : fallbackReason);
  }
}

export async function createAuthorizationRequest(
  settings: GoogleHealthSettings,
  state: string,
): Promise<{ url: string; codeVerifier: string }> {
  const client = createOAuthClient(settings);
  const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
  const url = client.generateAuthUrl({
    access_type: 'offline',
    prompt: 'consent',
    scope: Object.values(SCOPES_BY_METRIC),
    state,
    code_challenge: codeChallenge,
    code_challenge_method: CodeChallengeMethod.S256,
  });
  return { url, codeVerifier };
}

export async function exchangeCode(
  settings: GoogleHealthSettings,
  options: { code: string; codeVerifier: string },
): Promise<Grant> {
  const request = createOAuthClient(settings).getToken(options);
  const { tokens } = await sendOAuthRequest('exchangeCode', request);
  if (!tokens.refresh_token) throw new GoogleHealthError('exchangeCode', 'no refresh_token');

  const scopes = tokens.scope?.split(' ') ?? [];
  return {
    refreshToken: tokens.refresh_token,
    grantedMetrics: ACTIVITY_METRICS.filter((metric) => scopes.includes(SCOPES_BY_METRIC[metric])),
  };
}

export async function requestAccessToken(
  settings: GoogleHealthSettings,
  refreshToken: string,
): Promise<string> {
  const client = createOAuthClient(settings);
  client.setCredentials({ refresh_token: refreshToken });
  const { token } = await sendOAuthRequest('refreshToken', client.getAccessToken());
  if (!token) throw new GoogleHealthError('refreshToken', 'no access_token');
  return token;
}

/** Succeeds also for a token that is already revoked. */
export async function revokeToken(settings: GoogleHealthSettings, token: string): Promise<void> {
  try {
    await sendOAuthRequest('revokeToken', createOAuthClient(settings).revokeToken(token));
  } catch (error) {
    if (!hasErrorReason(error, 'invalid_token')) throw error;
  }
}

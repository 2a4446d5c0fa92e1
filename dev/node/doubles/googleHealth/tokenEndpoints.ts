import { createHash, randomUUID } from 'node:crypto';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  findAccountByToken,
  revokeGrant,
  type DoubleRequest,
  type DoubleResponse,
  type DoubleState,
  type GoogleAccount,
} from './doubleState.ts';

const INVALID_GRANT = { status: 400, body: { error: 'invalid_grant' } };

function issueTokens(account: GoogleAccount, hasRefreshToken: boolean): DoubleResponse {
  const accessToken = `access-${randomUUID()}`;
  const refreshToken = hasRefreshToken ? `refresh-${randomUUID()}` : undefined;
  account.accessTokens.push(accessToken);
  if (refreshToken) account.refreshTokens.push(refreshToken);
  const body = {
    access_token: accessToken,
    refresh_token: refreshToken,
    expires_in: 3599,
    scope: account.scopes.join(' '),
    token_type: 'Bearer',
  };
  return { status: 200, body };
}

function exchangeCode({ pendingCodes }: DoubleState, form: URLSearchParams): DoubleResponse {
  const code = form.get('code') ?? '';
  const pendingCode = pendingCodes.get(code);
  pendingCodes.delete(code);
  if (!pendingCode) return INVALID_GRANT;

  const { account, parameters } = pendingCode;
  const codeChallenge = createHash('sha256')
    .update(form.get('code_verifier') ?? '')
    .digest('base64url');
  const isValid =
    codeChallenge === parameters.get('code_challenge') &&
    form.get('redirect_uri') === parameters.get('redirect_uri');
  return isValid
    ? issueTokens(account, parameters.get('access_type') === 'offline')
    : INVALID_GRANT;
}

export function handleTokenRequest(state: DoubleState, request: DoubleRequest): DoubleResponse {
  const form = new URLSearchParams(request.body);
  if (form.get('client_id') !== CLIENT_ID || form.get('client_secret') !== CLIENT_SECRET) {
    return { status: 401, body: { error: 'invalid_client' } };
  }
  if (form.get('grant_type') === 'authorization_code') return exchangeCode(state, form);

  const account = findAccountByToken(state, 'refreshTokens', form.get('refresh_token'));
  return account ? issueTokens(account, false) : INVALID_GRANT;
}

export function handleRevocation(state: DoubleState, { url }: DoubleRequest): DoubleResponse {
  const account = findAccountByToken(state, 'refreshTokens', url.searchParams.get('token'));
  if (!account) return { status: 400, body: { error: 'invalid_token' } };
  revokeGrant(account);
  return { status: 200, body: {} };
}

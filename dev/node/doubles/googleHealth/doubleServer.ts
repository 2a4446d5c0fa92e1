import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { handleConsent } from './consentPage.ts';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  getOrCreateAccount,
  revokeGrant,
  type DoubleRequest,
  type DoubleResponse,
  type DoubleState,
} from './doubleState.ts';
import { handleHealthRequest, HEALTH_API_PATH } from './healthEndpoints.ts';
import { handleRevocation, handleTokenRequest } from './tokenEndpoints.ts';

type Exchange = { request: DoubleRequest; response: DoubleResponse };

type GoogleHealthDouble = { httpServer: Server; state: DoubleState; exchanges: Exchange[] };

/** `GET /grant?account=` reports the grant. `DELETE` ends it, as a user can at Google. */
function handleGrantRequest(state: DoubleState, { method, url }: DoubleRequest): DoubleResponse {
  const account = getOrCreateAccount(state, url.searchParams.get('account') ?? '');
  if (method === 'DELETE') revokeGrant(account);
  return { status: 200, body: { isActive: account.refreshTokens.length > 0 } };
}

function routeRequest(state: DoubleState, request: DoubleRequest): DoubleResponse {
  const { pathname } = request.url;
  if (pathname === '/authorize') return handleConsent(state, request);
  if (pathname === '/token') return handleTokenRequest(state, request);
  if (pathname === '/revoke') return handleRevocation(state, request);
  if (pathname === '/grant') return handleGrantRequest(state, request);
  if (pathname.startsWith(HEALTH_API_PATH)) return handleHealthRequest(state, request);
  return { status: 404 };
}

/** Returns a stand-in for Google's OAuth endpoints and Health API. The caller makes it listen. */
export function createGoogleHealthDouble(): GoogleHealthDouble {
  const state: DoubleState = { accounts: new Map(), pendingCodes: new Map() };
  const exchanges: Exchange[] = [];

  async function sendResponse(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const request = {
      method: incoming.method ?? '',
      url: new URL(incoming.url ?? '', 'http://localhost'),
      body: await text(incoming),
      accessToken: incoming.headers.authorization?.replace('Bearer ', ''),
    };
    const response = routeRequest(state, request);
    exchanges.push({ request, response });

    const { status, headers, body } = response;
    const isHtml = typeof body === 'string';
    outgoing
      .writeHead(status, { 'Content-Type': isHtml ? 'text/html' : 'application/json', ...headers })
      .end(isHtml ? body : JSON.stringify(body));
  }

  const httpServer = createServer((incoming, outgoing) => {
    sendResponse(incoming, outgoing).catch((error: Error) =>
      outgoing.writeHead(400).end(error.message),
    );
  });
  return { httpServer, state, exchanges };
}

/** Returns the server settings that replace every Google endpoint with the double's. */
export function createDoubleEnvironment(doubleUrl: string, apiUrl: string): Record<string, string> {
  return {
    GOOGLE_HEALTH_CLIENT_ID: CLIENT_ID,
    GOOGLE_HEALTH_CLIENT_SECRET: CLIENT_SECRET,
    GOOGLE_HEALTH_REDIRECT_URL: `${apiUrl}/google-health/callback`,
    GOOGLE_HEALTH_TOKEN_KEY: 'de'.repeat(32),
    GOOGLE_HEALTH_AUTHORIZATION_URL: `${doubleUrl}/authorize`,
    GOOGLE_HEALTH_TOKEN_URL: `${doubleUrl}/token`,
    GOOGLE_HEALTH_REVOCATION_URL: `${doubleUrl}/revoke`,
    GOOGLE_HEALTH_API_URL: doubleUrl,
  };
}

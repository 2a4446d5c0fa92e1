import { v4 as createUuid } from 'uuid';

import type { Credentials, RegisterBody, SignInBody, User } from '../../../src/api/apiTypes';
import {
  createJsonResponse,
  createRoute,
  InMemoryError,
  type InMemoryRequest,
  type Route,
} from './routing';

export type Accounts = {
  routes: Route[];
  createUser(body: RegisterBody): User;
  /** Returns the user of the request's bearer token, or answers 401. */
  authenticateRequest(request: InMemoryRequest): User;
  expireAccessTokens(): void;
  endSessions(): void;
};

export function createAccounts(): Accounts {
  const accountsByEmail = new Map<string, { user: User; password: string }>();
  const usersByAccessToken = new Map<string, User>();
  const sessionsByRefreshToken = new Map<string, Credentials>();

  function createUser({ email, password, birthDate, name }: RegisterBody): User {
    if (accountsByEmail.has(email.toLowerCase())) throw new InMemoryError(409, 'email_taken');
    const createdAt = new Date().toISOString();
    const user = { id: createUuid(), email, name: name ?? null, birthDate, createdAt };
    accountsByEmail.set(email.toLowerCase(), { user, password });
    return user;
  }

  function issueCredentials(user: User): Credentials {
    const credentials = { accessToken: createUuid(), refreshToken: createUuid(), user };
    usersByAccessToken.set(credentials.accessToken, user);
    sessionsByRefreshToken.set(credentials.refreshToken, credentials);
    return credentials;
  }

  function readRefreshToken({ body }: InMemoryRequest): string {
    return (body as Credentials).refreshToken;
  }

  const routes = [
    createRoute('POST /auth/register', ({ body }) =>
      createJsonResponse(issueCredentials(createUser(body as RegisterBody)), 201),
    ),

    createRoute('POST /auth/login', ({ body }) => {
      const { email, password } = body as SignInBody;
      const account = accountsByEmail.get(email.toLowerCase());
      if (account?.password !== password) throw new InMemoryError(401, 'invalid_credentials');
      return issueCredentials(account.user);
    }),

    createRoute('POST /auth/refresh', (request) => {
      const session = sessionsByRefreshToken.get(readRefreshToken(request));
      if (!session) throw new InMemoryError(401, 'invalid_refresh_token');
      return issueCredentials(session.user);
    }),

    createRoute('POST /auth/logout', (request) => {
      const session = sessionsByRefreshToken.get(readRefreshToken(request));
      sessionsByRefreshToken.delete(readRefreshToken(request));
      if (session) usersByAccessToken.delete(session.accessToken);
      return new Response(null, { status: 204 });
    }),
  ];

  return {
    routes,
    createUser,

    authenticateRequest({ headers }) {
      const accessToken = headers.get('Authorization')?.replace('Bearer ', '');
      const user = usersByAccessToken.get(accessToken ?? '');
      if (!user) throw new InMemoryError(401, 'unauthenticated');
      return user;
    },

    expireAccessTokens: () => usersByAccessToken.clear(),

    endSessions() {
      usersByAccessToken.clear();
      sessionsByRefreshToken.clear();
    },
  };
}

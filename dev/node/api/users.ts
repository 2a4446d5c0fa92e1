import { randomUUID } from 'node:crypto';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { sendRequest } from './sendRequest.ts';

export type Credentials = { email: string; password: string };
export type Registration = Credentials & { name: string; birthDate: LocalDate };

type SessionResponse = {
  accessToken: string;
  refreshToken: string;
  user: { id: string; email: string; name: string | null; birthDate: LocalDate };
};

/** A signed-in account. It is also the `ApiCaller` of that account's requests. */
export type ApiUser = Credentials & SessionResponse & { apiUrl: string };

/** Registers an adult with a unique email address, unless `overrides` says otherwise. */
export async function registerUser(
  apiUrl: string,
  overrides: Partial<Registration> = {},
): Promise<ApiUser> {
  const registration: Registration = {
    email: `${randomUUID()}@example.com`,
    password: 'plum-orchard-ladder',
    name: 'Dana',
    birthDate: '1988-04-12',
    ...overrides,
  };
  const session = await sendRequest<SessionResponse>(
    { apiUrl },
    'POST',
    '/auth/register',
    registration,
  );
  return { apiUrl, email: registration.email, password: registration.password, ...session };
}

export async function signInUser(
  apiUrl: string,
  { email, password }: Credentials,
): Promise<ApiUser> {
  const credentials = { email, password };
  const session = await sendRequest<SessionResponse>(
    { apiUrl },
    'POST',
    '/auth/login',
    credentials,
  );
  return { apiUrl, ...credentials, ...session };
}

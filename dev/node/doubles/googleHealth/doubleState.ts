import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { addDays, listDates, toLocalDate } from '../../../../domain/dates/localDate.ts';
import {
  getSampleActivity,
  type SampleActivity,
} from '../../../app/sampleActivity/sampleActivity.ts';

const HISTORY_DAY_COUNT = 100;

export const CLIENT_ID = 'double-client-id';
export const CLIENT_SECRET = 'double-client-secret';
export const SCOPE_PREFIX = 'https://www.googleapis.com/auth/googlehealth.';

export type DoubleRequest = { method: string; url: URL; body: string; accessToken?: string };

/** `body` is sent as HTML if it is a string, and as JSON otherwise. */
export type DoubleResponse = { status: number; body?: unknown; headers?: Record<string, string> };

export type GoogleAccount = {
  id: string;
  hasHealthProfile: boolean;
  scopes: string[];
  refreshTokens: string[];
  accessTokens: string[];
  days: Map<LocalDate, Partial<SampleActivity> & { napMinutes?: number }>;
  /** The next data requests fail with these statuses, in order. */
  failureStatuses: number[];
};

export type DoubleState = {
  accounts: Map<string, GoogleAccount>;
  /** Keyed by the authorization code. `parameters` are those of the consent page's URL. */
  pendingCodes: Map<string, { account: GoogleAccount; parameters: URLSearchParams }>;
};

export function getOrCreateAccount({ accounts }: DoubleState, id: string): GoogleAccount {
  const today = toLocalDate(new Date());
  const dates = listDates({ from: addDays(today, -HISTORY_DAY_COUNT), to: today });
  const account = accounts.get(id) ?? {
    id,
    hasHealthProfile: true,
    scopes: [],
    refreshTokens: [],
    accessTokens: [],
    days: new Map(dates.map((date) => [date, getSampleActivity(date)])),
    failureStatuses: [],
  };
  accounts.set(id, account);
  return account;
}

export function findAccountByToken(
  { accounts }: DoubleState,
  tokenList: 'accessTokens' | 'refreshTokens',
  token: string | null | undefined,
): GoogleAccount | undefined {
  return [...accounts.values()].find((account) => token && account[tokenList].includes(token));
}

/** Ends every token of the account, as Google does. */
export function revokeGrant(account: GoogleAccount): void {
  account.refreshTokens = [];
  account.accessTokens = [];
}

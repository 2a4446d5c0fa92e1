import { createStore } from 'zustand/vanilla';

import type { Fetch, ServerErrorCode } from '../../../src/api/apiTypes';
import { createAccounts, type Accounts } from './accounts';
import { createProfileRoutes } from './profileRoutes';
import {
  createJsonResponse,
  createRoute,
  dispatchRequest,
  type InMemoryRequest,
  type RouteHandler,
} from './routing';
import type { StoredProfile } from './storedProfile';

const REFUSAL_CODES = {
  400: 'invalid_request',
  403: 'forbidden',
  429: 'rate_limited',
  500: 'internal_error',
} satisfies Record<number, ServerErrorCode>;

type Switches = {
  /** Requests wait until this is switched off, so that a test needs no timer. */
  slow: boolean;
  /** Requests fail without a response. */
  offline: boolean;
  /** Requests outside `/auth` are answered with this status. */
  refuse: keyof typeof REFUSAL_CODES | false;
};

/** Implements the session and sync routes. It validates no body. */
type InMemoryServer = {
  apiUrl: string;
  fetch: Fetch;
  accounts: Accounts;
  profiles: Map<string, StoredProfile>;
  /** Every request that has arrived, oldest first. */
  requests: Omit<InMemoryRequest, 'params'>[];
  setSwitches(switches: Partial<Switches>): void;
  /** Adds a route such as `GET /foods`, ahead of the existing ones. */
  addRoute(signature: string, handler: RouteHandler): void;
};

export function createInMemoryServer(): InMemoryServer {
  const switches = createStore<Switches>(() => ({ slow: false, offline: false, refuse: false }));
  const accounts = createAccounts();
  const profiles = new Map<string, StoredProfile>();
  const routes = [...accounts.routes, ...createProfileRoutes(accounts, profiles)];
  const requests: InMemoryServer['requests'] = [];

  function waitForSwitchChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = switches.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    apiUrl: 'https://in-memory.invalid',
    accounts,
    profiles,
    requests,
    setSwitches: switches.setState,
    addRoute: (signature, handler) => void routes.unshift(createRoute(signature, handler)),

    async fetch(url, { method = 'GET', headers, body }) {
      while (switches.getState().slow) await waitForSwitchChange();
      const { offline, refuse } = switches.getState();
      if (offline) throw new TypeError('Network request failed');

      const { pathname: path, searchParams: query } = new URL(url);
      const json = typeof body === 'string' ? JSON.parse(body) : undefined;
      const request = { method, path, query, headers: new Headers(headers), body: json };
      requests.push(request);

      if (refuse && !path.startsWith('/auth/')) {
        return createJsonResponse({ code: REFUSAL_CODES[refuse], message: 'refused' }, refuse);
      }
      return dispatchRequest(routes, request);
    },
  };
}

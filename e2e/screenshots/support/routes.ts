import type { Page, Route } from '@playwright/test';

/** Resolves with the first request that matches `urlPattern`. Every match stays pending. */
export function holdRequests(page: Page, urlPattern: string): Promise<Route> {
  return new Promise((resolve) => void page.route(urlPattern, resolve));
}

export function sendServerError(route: Route): Promise<void> {
  return route.fulfill({ status: 500, json: { code: 'internal_error', message: 'injected' } });
}

export const REQUEST_TIMEOUT_MS = 10_000;

/** Holds no URL, body or cause, since those can contain a token or health data. */
export class GoogleHealthError extends Error {
  override name = 'GoogleHealthError';
  /** Google's code, such as `invalid_grant` or `ACCOUNT_NOT_LINKED`, or ours for a failure. */
  readonly reason: string;

  constructor(operation: string, reason: string) {
    super(`Google request ${operation} failed with ${reason}`);
    this.reason = reason;
  }
}

export function hasErrorReason(error: unknown, reason: string): boolean {
  return error instanceof GoogleHealthError && error.reason === reason;
}

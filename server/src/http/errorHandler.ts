import type { NextFunction, Request, Response } from 'express';
import { createValidationError, HttpError } from './HttpError.ts';

export const MAX_BODY_BYTES = 512 * 1024;

/** Express and its body parser mark the errors that the client caused with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const hasStatus = error instanceof Error && 'status' in error && typeof error.status === 'number';
  const status = hasStatus ? Number(error.status) : 500;
  return status >= 400 && status < 500 ? status : null;
}

/** Converts the errors of `express.json`, whose messages can quote the body. */
export function convertBodyError(
  error: unknown,
  _request: Request,
  _response: Response,
  next: NextFunction,
): void {
  const status = getClientErrorStatus(error);
  if (status === null) return next(error);
  next(
    status === 413
      ? new HttpError('body_too_large', `body must be at most ${MAX_BODY_BYTES} bytes`)
      : createValidationError({ body: 'must be a JSON object in UTF-8' }),
  );
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) return createValidationError({ path: 'has an invalid escape' });
  return new HttpError('internal_error', 'The server failed to process the request');
}

export function sendErrorResponse(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const { status, code, message, details } = toHttpError(error);
  // The request logger reads `response.err`.
  if (status >= 500 && error instanceof Error) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ code, message, fields: details.fields });
}

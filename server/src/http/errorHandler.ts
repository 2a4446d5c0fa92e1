import type { NextFunction, Request, Response } from 'express';
import { createValidationError, HttpError } from './HttpError.ts';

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

import express, { type RequestHandler } from 'express';
import type { BodyType } from './defineRoute.ts';
import { createValidationError, HttpError } from './HttpError.ts';

const MAX_BODY_BYTES = 512 * 1024;

export function createBodyParser(bodyType: BodyType): RequestHandler {
  const createParser = bodyType === 'application/json' ? express.json : express.urlencoded;
  const parseBody = createParser({ limit: MAX_BODY_BYTES });

  // Replaces the parser's errors, whose messages can quote the body.
  return (request, response, next) =>
    parseBody(request, response, (error?: { status?: number }) => {
      if (!error) return next();
      next(
        error.status === 413
          ? new HttpError('body_too_large', `body must be at most ${MAX_BODY_BYTES} bytes`)
          : createValidationError({ body: `must be well-formed ${bodyType} in UTF-8` }),
      );
    });
}

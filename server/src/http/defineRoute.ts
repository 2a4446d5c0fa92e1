import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Access, CallerByAccess } from './authorize.ts';
import { createValidationError } from './HttpError.ts';

const MAX_REPORTED_FIELD_COUNT = 20;

type FileResult = {
  content: Buffer | string;
  /** Makes the response a download. */
  fileName?: string;
  /** Replaces the declared status, as when an HTML page reports a refusal. */
  status?: number;
  /** The target of a redirect. */
  location?: string;
};

export type BodyType = 'application/json' | 'application/x-www-form-urlencoded';

/** A schema for a JSON body, a content type for a file, or null for 204 No Content. */
type ResponseDeclaration = z.ZodType | { contentType: string } | null;

/** For a schema, a `Buffer` holds JSON that is already serialized. */
type HandlerResult<Declaration> = Declaration extends z.ZodType
  ? z.output<Declaration> | Buffer
  : Declaration extends null
    ? void
    : FileResult;

type RouteDeclaration<Level, Params, Query, Headers, Body, Declaration> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax. The levels `member` and `owner` need a `:profileId` segment. */
  path: string;
  summary: string;
  access: Level;
  /** Declares the path parameters other than `profileId`. */
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** Keys are lowercase header names. */
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  /** Defaults to JSON. */
  bodyType?: BodyType;
  response: Declaration;
  /** Defaults to 200, or to 204 when `response` is null. */
  status?: number;
  /** Fills a cache once the server listens, so that the first request does not wait for it. */
  warmUp?: () => Promise<unknown>;
};

type RouteInput<Level extends Access, Params, Query, Headers, Body> = {
  caller: CallerByAccess[Level];
  clientAddress: string;
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
};

export type Route<Level extends Access = Access> = RouteDeclaration<
  Level,
  unknown,
  unknown,
  unknown,
  unknown,
  ResponseDeclaration
> & {
  bodyType: BodyType;
  status: number;
  respond(request: Request, response: Response, caller: CallerByAccess[Level]): Promise<void>;
};

export function parseInput<Value>(schema: z.ZodType<Value> | undefined, input: unknown): Value {
  // A part without a schema has the type `unknown`, so the handler cannot use it.
  if (!schema) return undefined as Value;

  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELD_COUNT);
  throw createValidationError(
    Object.fromEntries(issues.map(({ path, message }) => [path.join('.') || 'body', message])),
  );
}

function sendResult(response: Response, declaration: ResponseDeclaration, result: unknown): void {
  if (declaration === null) {
    response.end();
  } else if ('contentType' in declaration) {
    const { content, fileName, status, location } = result as FileResult;
    if (status) response.status(status);
    if (location) response.location(location);
    if (fileName) response.attachment(fileName);
    response.type(declaration.contentType).send(content);
  } else if (Buffer.isBuffer(result)) {
    response.type('json').send(result);
  } else {
    response.json(result);
  }
}

/** One declaration gives a route its access check, validation, handler types and OpenAPI entry. */
export function defineRoute<
  Level extends Access,
  Params,
  Query,
  Headers,
  Body,
  Declaration extends ResponseDeclaration,
>(
  declaration: RouteDeclaration<Level, Params, Query, Headers, Body, Declaration>,
  handleRequest: (
    input: RouteInput<Level, Params, Query, Headers, Body>,
  ) => Promise<HandlerResult<Declaration>>,
): Route<Level> {
  const status = declaration.status ?? (declaration.response === null ? 204 : 200);
  return {
    bodyType: 'application/json',
    ...declaration,
    status,
    async respond(request, response, caller) {
      const result = await handleRequest({
        caller,
        clientAddress: request.ip ?? '',
        params: parseInput(declaration.params, request.params),
        query: parseInput(declaration.query, declaration.query && request.query),
        headers: parseInput(declaration.headers, request.headers),
        // An absent body is read as an empty one, so that the error names each required field.
        body: parseInput(declaration.body, request.body ?? {}),
      });
      sendResult(response.status(status), declaration.response, result);
    },
  };
}

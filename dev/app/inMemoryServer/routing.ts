import type { ServerErrorCode } from '../../../src/api/apiTypes';

export type InMemoryRequest = {
  method: string;
  path: string;
  /** The groups that the route's pattern captured. */
  params: string[];
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
};

/** Returns a `Response`, or the JSON body of a 200 response. */
export type RouteHandler = (request: InMemoryRequest) => unknown;

export type Route = { method: string; pattern: RegExp; handler: RouteHandler };

/** Thrown by a handler to answer with the API's error body. */
export class InMemoryError extends Error {
  readonly status: number;
  readonly code: ServerErrorCode;

  constructor(status: number, code: ServerErrorCode) {
    super(`request failed with code ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** `signature` is a method and a path with `:name` parameters, such as `GET /profiles/:id`. */
export function createRoute(signature: string, handler: RouteHandler): Route {
  const [method = '', path = ''] = signature.split(' ');
  return { method, pattern: new RegExp(`^${path.replace(/:\w+/g, '([^/]+)')}$`), handler };
}

export function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export async function dispatchRequest(
  routes: readonly Route[],
  request: Omit<InMemoryRequest, 'params'>,
): Promise<Response> {
  try {
    const route = routes.find(
      ({ method, pattern }) => method === request.method && pattern.test(request.path),
    );
    if (!route) throw new InMemoryError(404, 'not_found');

    const params = route.pattern.exec(request.path)?.slice(1) ?? [];
    const result = await route.handler({ ...request, params });
    return result instanceof Response ? result : createJsonResponse(result);
  } catch (error) {
    if (!(error instanceof InMemoryError)) throw error;
    return createJsonResponse({ code: error.code, message: error.message }, error.status);
  }
}

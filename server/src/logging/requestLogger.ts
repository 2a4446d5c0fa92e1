import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from './logger.ts';

function describeRequest(request: Request, response: Response, durationMs: number): object {
  // The route pattern stands for the URL, which can hold a search text, barcode or location.
  const route: string | undefined = request.route?.path;
  return { method: request.method, route, status: response.statusCode, durationMs };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // Without a serializer, each request is stringified with its socket, although it is never logged.
    serializers: { err: serializeError, req: () => undefined },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, response, { responseTime }) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, error, { responseTime }) => ({
      ...describeRequest(request, response, responseTime),
      err: error,
    }),
  });
}

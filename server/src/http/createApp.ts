import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config/config.ts';
import type { Dependencies } from '../dependencies.ts';
import { createRequestLogger } from '../logging/requestLogger.ts';
import { createRoutes } from '../routes.ts';
import { authorizeRequest } from './authorize.ts';
import { createBodyParser } from './bodyParser.ts';
import type { Route } from './defineRoute.ts';
import { sendErrorResponse } from './errorHandler.ts';
import { HttpError } from './HttpError.ts';
import { createInstanceRateLimiter } from './rateLimits.ts';

const COMPRESSION_OPTIONS = {
  // Below this size, compressing costs the server more time than it saves the phone.
  threshold: 64 * 1024,
  // These levels shrink a full pull page to under a tenth, in a third of the time of the defaults.
  level: 2,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

/** Allows browser pages on loopback and on the development host, such as the app's preview. */
function createDevelopmentCors(): RequestHandler {
  return cors<express.Request>((request, applyOptions) => {
    const originHostname = URL.parse(request.headers.origin ?? '')?.hostname;
    const allowedHostnames = ['localhost', '127.0.0.1', request.hostname];
    applyOptions(null, {
      origin: originHostname !== undefined && allowedHostnames.includes(originHostname),
      exposedHeaders: ['Retry-After', 'Content-Disposition'],
      maxAge: 600,
    });
  });
}

function createRequestLimiter(config: Config): RequestHandler {
  const consumeAttempt = createInstanceRateLimiter({
    name: 'request',
    limit: config.API_RATE_LIMIT_PER_MINUTE,
    windowSeconds: 60,
  });
  return async (request, _response, next) => {
    await consumeAttempt(request.ip ?? '');
    next();
  };
}

export function createApp(
  dependencies: Dependencies,
  routes: Route[] = createRoutes(dependencies),
): Express {
  const { config, logger, pool } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(logger), helmet());
  if (config.NODE_ENV !== 'production') app.use(createDevelopmentCors());
  app.use(createRequestLimiter(config), compression(COMPRESSION_OPTIONS));

  for (const route of routes) {
    const bodyParsers = route.body ? [createBodyParser(route.bodyType)] : [];
    app[route.method](route.path, ...bodyParsers, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      await route.respond(request, response, await authorizeRequest(pool, request, route.access));
    });
  }

  app.use(() => {
    throw new HttpError('not_found', 'No route matches the method and path');
  });
  app.use(sendErrorResponse);
  return app;
}

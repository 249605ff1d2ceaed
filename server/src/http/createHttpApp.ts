import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from '../runtime/logger.js';
import { ApiError } from './ApiError.js';
import { createErrorHandler } from './errorHandler.js';

interface HttpAppOptions {
  logger: Logger;
  /** A hop count, or a comma-separated list of proxy addresses and ranges. */
  trustProxy: string | undefined;
  leadingMiddleware: readonly RequestHandler[];
  /** Undefined while this instance is the standby. */
  getRouter: () => RequestHandler | undefined;
}

function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    // The query string and the headers are left out, because they hold tokens.
    const { method, path } = request;
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}

export function createHttpApp({ logger, trustProxy, leadingMiddleware, getRouter }: HttpAppOptions): Express {
  const app = express();
  app.set('etag', false);
  if (trustProxy) app.set('trust proxy', /^\d+$/.test(trustProxy) ? Number(trustProxy) : trustProxy);

  app.use(...leadingMiddleware, createRequestLogger(logger), helmet(), compression({ level: 1 }));
  app.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    const router = getRouter();
    if (!router) throw new ApiError(503, 'standby', 'This server is on standby. Try again shortly.');
    return router(request, response, next);
  });
  app.use(() => {
    throw new ApiError(404, 'notFound', 'The server has no such address.');
  });
  app.use(createErrorHandler(logger));
  return app;
}

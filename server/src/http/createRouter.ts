import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response, Router } from 'express';
import type { Services } from '../services.js';
import { createNotFoundError } from './ApiError.js';
import { getBearerToken, getSuccessStatus, type Route } from './defineRoute.js';
import { parseInput } from './parseInput.js';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

function createBodyReader(route: Route): (request: Request, response: Response) => Promise<void> {
  return promisify(
    route.maxFileBytes
      ? express.raw({ type: () => true, limit: route.maxFileBytes })
      : express.json({ limit: MAX_JSON_BODY_BYTES }),
  );
}

function createHandler(route: Route, services: Services): RequestHandler {
  const readBody = createBodyReader(route);
  return async (request, response) => {
    const actor =
      route.authentication === 'session'
        ? await services.sessions.requireActor(getBearerToken(request))
        : undefined;
    // The handler checks the key again, since it can be revoked while the body arrives.
    if (route.authentication === 'deviceKey') services.gatewayKeys.requireDevice(getBearerToken(request));
    await readBody(request, response);

    const params = route.params?.safeParse(request.params);
    if (params?.error) throw createNotFoundError('item');
    const query = route.query && parseInput(route.query, request.query);
    const body = route.body && parseInput(route.body, request.body ?? {});

    response.status(getSuccessStatus(route));
    const result = await route.handle({
      params: params?.data,
      query,
      body,
      actor,
      services,
      request,
      response,
    });
    if (route.isCsv) return;
    if (route.result) response.json(result);
    else response.end();
  };
}

export function createRouter(routes: readonly Route[], services: Services): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, createHandler(route, services));
  }
  return router;
}

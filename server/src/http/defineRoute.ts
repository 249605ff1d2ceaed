import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Actor } from '../access/permissions.js';
import type { Services } from '../services.js';

type OptionalSchema = z.ZodType | undefined;
type OptionalObjectSchema = z.ZodObject | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type HandlerResult<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

/** The single source of a route's validation, handler types and OpenAPI entry. */
interface RouteDeclaration<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/sites/:siteId`. */
  path: string;
  operationId: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Set for an upload: the handler finds the file's bytes in `request.body`, as a Buffer. */
  maxFileBytes?: number;
  /** Omitted for 204 and for CSV. */
  result?: Result;
  /** Set if the handler streams CSV to `response` itself. */
  isCsv?: boolean;
  successStatus?: 200 | 201 | 202;
}

interface RouteContext<Params, Query, Body> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  services: Services;
  request: Request;
  response: Response;
}

type Handler<Context, Result> = (context: Context) => HandlerResult<Result> | Promise<HandlerResult<Result>>;

export interface Route extends RouteDeclaration<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  authentication: 'session' | 'deviceKey' | 'none';
  handle(context: Record<keyof RouteContext<never, never, never> | 'actor', unknown>): unknown;
}

/** Declares a route that needs a session. Its handler must still authorise `actor`. */
export function defineRoute<
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>(
  route: RouteDeclaration<Params, Query, Body, Result> & {
    handle: Handler<RouteContext<Params, Query, Body> & { actor: Actor }, NoInfer<Result>>;
  },
): Route {
  return { ...route, authentication: 'session' };
}

/** Declares a route without a session. With `deviceKey`, its handler checks the bearer token. */
export function defineSessionlessRoute<
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>(
  route: RouteDeclaration<Params, Query, Body, Result> & {
    authentication: 'deviceKey' | 'none';
    handle: Handler<RouteContext<Params, Query, Body>, NoInfer<Result>>;
  },
): Route {
  return route as Route;
}

export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function getSuccessStatus(route: Route): number {
  return route.successStatus ?? (route.result || route.isCsv ? 200 : 204);
}

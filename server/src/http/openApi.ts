import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { refusalSchema } from './commonSchemas.js';
import { getSuccessStatus, type Route } from './defineRoute.js';

function describeBody(route: Route): ZodRequestBody | undefined {
  if (route.maxFileBytes) {
    return {
      required: true,
      content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
    };
  }
  return (
    route.body && {
      required: !route.body.safeParse({}).success,
      content: { 'application/json': { schema: route.body } },
    }
  );
}

function describeSuccess(route: Route): ResponseConfig {
  if (route.isCsv) return { description: 'CSV', content: { 'text/csv': { schema: { type: 'string' } } } };
  if (!route.result) return { description: 'No content' };
  return { description: 'Success', content: { 'application/json': { schema: route.result } } };
}

function describeRoute(route: Route): RouteConfig {
  const refusal = { description: 'Refusal', content: { 'application/json': { schema: refusalSchema } } };
  return {
    method: route.method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: route.authentication === 'none' ? [] : [{ [route.authentication]: [] }],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: { [getSuccessStatus(route)]: describeSuccess(route), '4XX': refusal, '5XX': refusal },
  };
}

/** `componentSchemas` are published although no route refers to them. */
export function createOpenApiDocument(
  routes: readonly Route[],
  componentSchemas: readonly z.ZodType[],
): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'deviceKey', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31([...registry.definitions, ...componentSchemas]).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Gaugehouse API',
      version: '1.0.0',
      description: 'The WebSocket at /ws?token= exchanges ClientMessage and ServerMessage.',
    },
  });
}

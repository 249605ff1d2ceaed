import { readFileSync } from 'node:fs';
import type { SampleAccount, SamplePlant, SampleRequest } from './SamplePlant.js';
import { SAMPLE_REQUESTS } from './sampleRequests.js';

export interface Operation {
  operationId: string;
  method: string;
  path: string;
  security: object[];
  parameters?: { name: string; in: string; schema: object }[];
  requestBody?: { content: Record<string, { schema: object }> };
}

export const openApiDocument: { paths: Record<string, Record<string, Operation>> } = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS: Operation[] = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

export function needsDeviceKey(operation: Operation): boolean {
  return operation.security.some((requirement) => 'deviceKey' in requirement);
}

export async function createSampleRequest(
  plant: SamplePlant,
  operation: Operation,
  caller: SampleAccount,
): Promise<SampleRequest> {
  const request = (await SAMPLE_REQUESTS[operation.operationId]?.(plant, caller)) ?? {};
  return { ...request, params: { ...plant.ids, ...request.params } };
}

export async function sendOperation(
  serverUrl: string,
  { method, path }: Operation,
  { params, query, body }: SampleRequest,
  token: string,
): Promise<{ status: number; text: string }> {
  const filledPath = path.replaceAll(/\{(\w+)\}/g, (_placeholder, name: string) => params?.[name] ?? '');
  const response = await fetch(`${serverUrl}${filledPath}?${new URLSearchParams(query)}`, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return { status: response.status, text: await response.text() };
}

import { z } from 'zod';
import { ApiError, createDatabaseUnavailableError } from '../../http/ApiError.js';
import { createListSchema, idSchema } from '../../http/commonSchemas.js';
import { defineSessionlessRoute, getBearerToken } from '../../http/defineRoute.js';
import {
  commandReportSchema,
  gatewayBatchSchema,
  gatewayCommandSchema,
  gatewayReceiptSchema,
  MAX_BATCH_READING_COUNT,
  pollQuerySchema,
} from './gatewaySchemas.js';

export const gatewayRoutes = [
  defineSessionlessRoute({
    method: 'post',
    path: '/gateway/readings',
    operationId: 'sendGatewayReadings',
    summary: 'Store a batch of readings. A repeated batchId stores nothing',
    authentication: 'deviceKey',
    body: gatewayBatchSchema,
    result: gatewayReceiptSchema,
    async handle({ body, request, services }) {
      const device = services.gatewayKeys.requireDevice(getBearerToken(request));
      if (body.readings.length > MAX_BATCH_READING_COUNT) {
        const limit = MAX_BATCH_READING_COUNT.toLocaleString('en-GB');
        throw new ApiError(413, 'tooLarge', `Send at most ${limit} readings in one request.`);
      }
      const link = services.gatewayHub.recordCall(device);
      const receipt = await services.gatewayBatches.storeBatch(device, body);
      if (!receipt.isDuplicate) link.cacheReadings(body.readings);
      return receipt;
    },
  }),
  defineSessionlessRoute({
    method: 'get',
    path: '/gateway/commands',
    operationId: 'pollGatewayCommands',
    summary: 'Wait for commands. Each is returned at most once, and never after it has timed out',
    authentication: 'deviceKey',
    query: pollQuerySchema,
    result: createListSchema(gatewayCommandSchema),
    async handle({ query, request, response, services }) {
      const device = services.gatewayKeys.requireDevice(getBearerToken(request));
      const { commandQueue } = services.gatewayHub.recordCall(device);
      if (!services.plantLock.isHeld()) throw createDatabaseUnavailableError();
      // Express also routes HEAD here, whose response has no body in which to carry a command.
      if (request.method !== 'GET' || request.socket.destroyed) return { items: [], nextCursor: null };

      const connectionController = new AbortController();
      response.once('close', () => connectionController.abort());
      const items = await commandQueue.waitForCommands(query.waitSeconds * 1000, connectionController.signal);
      return { items, nextCursor: null };
    },
  }),
  defineSessionlessRoute({
    method: 'post',
    path: '/gateway/commands/:commandId/state',
    operationId: 'reportGatewayCommand',
    summary: 'Report what became of a command',
    authentication: 'deviceKey',
    params: z.object({ commandId: idSchema }),
    body: commandReportSchema,
    handle({ params, body, request, services }) {
      const device = services.gatewayKeys.requireDevice(getBearerToken(request));
      services.gatewayHub.recordCall(device);
      services.events.emit('commandReported', { commandId: params.commandId, deviceId: device.id, ...body });
    },
  }),
];

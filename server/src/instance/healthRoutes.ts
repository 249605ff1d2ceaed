import { z } from 'zod';
import { createDatabaseUnavailableError } from '../http/ApiError.js';
import { defineSessionlessRoute } from '../http/defineRoute.js';

const healthSchema = z
  .object({
    status: z.literal('ready'),
    bufferedReadingCount: z.int(),
    droppedReadingCount: z.int().describe('Readings lost to buffer overflow since the start'),
  })
  .meta({ id: 'Health' });

export const healthRoutes = [
  defineSessionlessRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether this instance is active and reaches its database',
    authentication: 'none',
    result: healthSchema,
    handle({ services }) {
      if (!services.plantLock.isHeld()) throw createDatabaseUnavailableError();
      return { status: 'ready' as const, ...services.history.getBufferStatus() };
    },
  }),
];

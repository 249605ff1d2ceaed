import { z } from 'zod';
import { idSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { commandRequestSchema, commandSchema } from './commandSchemas.js';

export const commandRoutes = [
  defineRoute({
    method: 'post',
    path: '/commands',
    operationId: 'sendCommand',
    summary: 'Write a value to a device, at most once',
    body: commandRequestSchema,
    result: commandSchema,
    successStatus: 201,
    handle: ({ actor, body, services }) => services.commands.submitCommand(actor, body),
  }),
  defineRoute({
    method: 'get',
    path: '/commands/:commandId',
    operationId: 'getCommand',
    summary: 'Get a command. A 404 after its expiry time means that it was never written',
    params: z.object({ commandId: idSchema }),
    result: commandSchema,
    handle: ({ actor, params, services }) => services.commands.getCommand(actor, params.commandId),
  }),
];

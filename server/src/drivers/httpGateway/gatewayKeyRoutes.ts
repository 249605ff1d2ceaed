import { ApiError } from '../../http/ApiError.js';
import { defineRoute } from '../../http/defineRoute.js';
import { deviceParamsSchema } from '../../plant/plantSchemas.js';
import { gatewayKeyStateSchema, issuedGatewayKeySchema } from './gatewaySchemas.js';

export const gatewayKeyRoutes = [
  defineRoute({
    method: 'get',
    path: '/devices/:deviceId/gateway-key',
    operationId: 'getDeviceKey',
    summary: 'Get whether an HTTP gateway has a key, and since when',
    params: deviceParamsSchema,
    result: gatewayKeyStateSchema,
    handle({ actor, params, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canConfigure');
      return { issuedAt: services.gatewayKeys.getIssueTime(device.id) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/devices/:deviceId/gateway-key',
    operationId: 'issueDeviceKey',
    summary: 'Issue an HTTP gateway’s key, and revoke its previous one',
    params: deviceParamsSchema,
    result: issuedGatewayKeySchema,
    successStatus: 201,
    handle({ actor, params, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canConfigure');
      if (device.driver !== 'httpGateway') {
        throw new ApiError(409, 'notGateway', 'Only an HTTP gateway has a key.');
      }
      return services.gatewayKeys.issueKey(actor, device);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/devices/:deviceId/gateway-key',
    operationId: 'revokeDeviceKey',
    summary: 'Revoke an HTTP gateway’s key',
    params: deviceParamsSchema,
    handle({ actor, params, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canConfigure');
      return services.gatewayKeys.revokeKey(actor, device);
    },
  }),
];

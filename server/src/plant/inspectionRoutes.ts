import { z } from 'zod';
import { DeviceError, type DriverDevice } from '../drivers/driver.js';
import { convertToDriverDevice } from '../drivers/driverInputs.js';
import { tagOptionsSchema } from '../drivers/driverOptions.js';
import { browsedNodeSchema, connectionTestSchema, testReadSchema } from '../drivers/inspectionSchemas.js';
import { driverRegistry } from '../drivers/registry.js';
import { ApiError, assertNoFieldErrors } from '../http/ApiError.js';
import { createListSchema, idSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import type { Services } from '../services.js';
import { dataTypeSchema } from '../telemetry/readingSchemas.js';
import type { CatalogDevice } from './catalogTypes.js';
import { checkDeviceSettings } from './checkDeviceSettings.js';
import { addressSchema, connectionSettingsSchema } from './plantInputSchemas.js';
import { deviceParamsSchema, sectionParamsSchema } from './plantSchemas.js';
import { UNSAVED_ID } from './tagRules.js';

/** Runs `inspect` on a saved device, and turns the device's failure into a refusal with its cause. */
async function inspectDevice<Result>(
  { settings }: Services,
  device: CatalogDevice,
  inspect: (device: DriverDevice) => Promise<Result>,
): Promise<Result> {
  try {
    return await inspect(convertToDriverDevice(device, settings.SECRET_KEY));
  } catch (error) {
    throw error instanceof DeviceError ? new ApiError(409, 'deviceUnavailable', error.message) : error;
  }
}

export const inspectionRoutes = [
  defineRoute({
    method: 'post',
    path: '/sections/:sectionId/connection-tests',
    operationId: 'testConnection',
    summary: 'Try to connect with device settings that need not be saved',
    params: sectionParamsSchema,
    body: z.object({
      ...connectionSettingsSchema.shape,
      deviceId: idSchema
        .optional()
        .describe('The device being edited. Its stored credentials are used if the address is unchanged'),
    }),
    result: connectionTestSchema,
    async handle({ actor, params, body, services }) {
      const { authorizer, supervisor } = services;
      authorizer.requireSection(actor, params.sectionId, 'canConfigure');
      const storedDevice = body.deviceId
        ? authorizer.requireDevice(actor, body.deviceId, 'canConfigure')
        : undefined;
      return supervisor.testConnection(await checkDeviceSettings(services, actor, body, storedDevice));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/devices/:deviceId/test-reads',
    operationId: 'testRead',
    summary: 'Read once with tag settings that need not be saved. Stores nothing',
    params: deviceParamsSchema,
    body: z.object({
      address: addressSchema.min(1, 'Enter the address to read.'),
      dataType: dataTypeSchema,
      options: tagOptionsSchema.optional(),
    }),
    result: testReadSchema,
    handle({ actor, params, body, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canConfigure');
      const tag = { ...body, id: UNSAVED_ID, writable: false, options: body.options ?? {} };
      assertNoFieldErrors(driverRegistry[device.driver].validateTag(tag, device));
      return inspectDevice(services, device, (target) => services.supervisor.inspectTag(target, tag));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/devices/:deviceId/nodes',
    operationId: 'browseNodes',
    summary: 'List one level of an OPC UA server’s address space',
    params: deviceParamsSchema,
    query: z.object({ parentAddress: addressSchema.min(1).optional() }),
    result: createListSchema(browsedNodeSchema),
    async handle({ actor, params, query, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canConfigure');
      const items = await inspectDevice(services, device, (target) =>
        services.supervisor.browseNodes(target, query.parentAddress),
      );
      return { items, nextCursor: null };
    },
  }),
];

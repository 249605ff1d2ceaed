import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { encryptCredentials } from '../drivers/credentials.js';
import { assertNoFieldErrors } from '../http/ApiError.js';
import { defineRoute } from '../http/defineRoute.js';
import type { CatalogDevice } from './catalogTypes.js';
import { checkDeviceSettings } from './checkDeviceSettings.js';
import { assertCurrentVersion, commitPlantChange } from './commitPlantChange.js';
import { flattenDeviceSettings, keepsStoredCredentials, validateStoredTags } from './deviceSettings.js';
import { assertNotUsedAsFeedback } from './feedbackRules.js';
import { type DeviceInput, deviceInputSchema, versionShape } from './plantInputSchemas.js';
import { archiveDevices, selectNextSortOrder, updateVersionedRow } from './plantQueries.js';
import { deviceParamsSchema, deviceSchema, sectionParamsSchema } from './plantSchemas.js';
import { describeDevice } from './plantViews.js';

type DeviceRow = Pick<CatalogDevice, 'name' | 'protocol' | 'address' | 'options' | 'encryptedCredentials'>;

function createDeviceRow(input: DeviceInput, secretKey: Buffer, storedDevice?: CatalogDevice): DeviceRow {
  const { credentials, ...options } = input.options;
  const keptCredentials =
    storedDevice && keepsStoredCredentials(input, storedDevice) ? storedDevice.encryptedCredentials : null;
  return {
    name: input.name,
    protocol: input.protocol,
    address: input.address,
    options,
    encryptedCredentials: credentials ? encryptCredentials(credentials, secretKey) : keptCredentials,
  };
}

export const deviceRoutes = [
  defineRoute({
    method: 'post',
    path: '/sections/:sectionId/devices',
    operationId: 'createDevice',
    summary: 'Add a device to a section',
    params: sectionParamsSchema,
    body: deviceInputSchema,
    result: deviceSchema,
    successStatus: 201,
    async handle({ actor, params: { sectionId }, body, services }) {
      const { siteId } = services.authorizer.requireSection(actor, sectionId, 'canConfigure');
      const { approvedEndpoint } = await checkDeviceSettings(services, actor, body, undefined);
      const row = createDeviceRow(body, services.settings.SECRET_KEY);
      const deviceId = randomUUID();

      await commitPlantChange(services, {
        siteId,
        changedDeviceIds: [deviceId],
        async applyChange(transaction) {
          await transaction
            .insertInto('devices')
            .values({
              ...row,
              approvedEndpoint,
              id: deviceId,
              sectionId,
              sortOrder: selectNextSortOrder('devices', sectionId),
            })
            .execute();
          const target = { id: deviceId, name: row.name };
          const after = flattenDeviceSettings(row);
          return [{ actor, scope: { siteId, sectionId }, action: 'device.created', target, after }];
        },
      });
      return describeDevice(services, actor, services.authorizer.requireDevice(actor, deviceId));
    },
  }),
  defineRoute({
    method: 'put',
    path: '/devices/:deviceId',
    operationId: 'updateDevice',
    summary: 'Edit a device. Changing its address erases its stored credentials',
    params: deviceParamsSchema,
    body: z.object({ ...deviceInputSchema.shape, ...versionShape }),
    result: deviceSchema,
    async handle({ actor, params: { deviceId }, body, services }) {
      const device = services.authorizer.requireDevice(actor, deviceId, 'canConfigure');
      assertCurrentVersion(device, body.version, 'device');
      const candidate = await checkDeviceSettings(services, actor, body, device);
      assertNoFieldErrors(validateStoredTags(candidate, device));
      const row = createDeviceRow(body, services.settings.SECRET_KEY, device);

      await commitPlantChange(services, {
        siteId: device.siteId,
        changedDeviceIds: [deviceId],
        async applyChange(transaction) {
          await updateVersionedRow(transaction, 'devices', device, {
            ...row,
            approvedEndpoint: candidate.approvedEndpoint,
          });
          const target = { id: deviceId, name: row.name };
          const before = flattenDeviceSettings(device);
          const after = {
            ...flattenDeviceSettings(row),
            ...(body.options.credentials && { credentialsChanged: true }),
          };
          return [{ actor, scope: device, action: 'device.updated', target, before, after }];
        },
      });
      return describeDevice(services, actor, services.authorizer.requireDevice(actor, deviceId));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/devices/:deviceId',
    operationId: 'deleteDevice',
    summary: 'Archive a device and its tags',
    params: deviceParamsSchema,
    async handle({ actor, params: { deviceId }, services }) {
      const device = services.authorizer.requireDevice(actor, deviceId, 'canConfigure');
      assertNotUsedAsFeedback(services.catalog, device.sectionId, device.tags);
      services.commands.assertNoRunningPulse(device.tags);
      await commitPlantChange(services, {
        siteId: device.siteId,
        changedDeviceIds: [deviceId],
        async applyChange(transaction) {
          const archivedAt = new Date(services.clock.getTimeMs());
          await updateVersionedRow(transaction, 'devices', device, {});
          await archiveDevices(transaction, [device], archivedAt);
          const before = { ...flattenDeviceSettings(device), tagCount: device.tags.length };
          return [{ actor, scope: device, action: 'device.deleted', target: device, before }];
        },
      });
    },
  }),
];

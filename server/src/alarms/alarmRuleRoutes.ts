import { z } from 'zod';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { assertNoFieldErrors, createValidationError, createVersionConflictError } from '../http/ApiError.js';
import { versionSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { assertCurrentVersion, commitPlantChange, commitTagChange } from '../plant/commitPlantChange.js';
import { updateVersionedRow } from '../plant/plantQueries.js';
import { deviceParamsSchema, siteParamsSchema, tagParamsSchema, tagSchema } from '../plant/plantSchemas.js';
import { describeTag } from '../plant/plantViews.js';
import { alarmSettingsSchema, selectAlarmSettings } from './alarmSettings.js';
import { saveTagRules, validateTagRules } from './saveTagRules.js';
import {
  alarmRuleSchema,
  communicationRuleSchema,
  DEFAULT_COMMUNICATION_RULE,
  levelSchema,
  thresholdInputSchema,
} from './thresholdSchemas.js';

const versionedCommunicationRuleSchema = communicationRuleSchema
  .extend({ version: versionSchema.describe('The device’s version') })
  .meta({ id: 'CommunicationRule' });

export const alarmRuleRoutes = [
  defineRoute({
    method: 'put',
    path: '/tags/:tagId/thresholds',
    operationId: 'setThresholds',
    summary: 'Replace a tag’s thresholds, and its state or deviation rule',
    params: tagParamsSchema,
    body: z.object({
      thresholds: z.array(thresholdInputSchema).max(levelSchema.options.length),
      alarmRule: z
        .union([alarmRuleSchema, z.null()])
        .optional()
        .describe('Omitted keeps the rule; null removes it'),
      version: versionSchema.optional().describe('The tag’s version. The answer is 409 if it has changed'),
    }),
    result: tagSchema,
    async handle({ actor, params, body, services }) {
      const { authorizer, catalog } = services;
      const tag = authorizer.requireTag(actor, params.tagId, 'canConfigure');
      if (body.version !== undefined) assertCurrentVersion(tag, body.version, 'tag');
      assertNoFieldErrors(validateTagRules(catalog, tag, body));
      await commitTagChange(services, tag, (transaction) => saveTagRules(transaction, actor, tag, body));
      return describeTag(services, actor, authorizer.requireTag(actor, tag.id));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/devices/:deviceId/communication-rule',
    operationId: 'getCommunicationRule',
    summary: 'Get the rule for a device’s offline alarm',
    params: deviceParamsSchema,
    result: versionedCommunicationRuleSchema,
    handle({ actor, params, services }) {
      const { communicationRule = DEFAULT_COMMUNICATION_RULE, version } = services.authorizer.requireDevice(
        actor,
        params.deviceId,
      );
      return { ...communicationRule, version };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/devices/:deviceId/communication-rule',
    operationId: 'setCommunicationRule',
    summary: 'Set the rule for a device’s offline alarm',
    params: deviceParamsSchema,
    body: versionedCommunicationRuleSchema,
    result: versionedCommunicationRuleSchema,
    async handle({ actor, params, body: { version, ...rule }, services }) {
      const device = services.authorizer.requireDevice(actor, params.deviceId, 'canConfigure');
      assertCurrentVersion(device, version, 'device');
      await commitPlantChange(services, {
        siteId: device.siteId,
        async applyChange(transaction) {
          await updateVersionedRow(transaction, 'devices', device, {
            communicationRule: JSON.stringify(rule),
          });
          const before = device.communicationRule ?? DEFAULT_COMMUNICATION_RULE;
          return [
            {
              actor,
              scope: device,
              action: 'communicationRule.updated',
              target: device,
              before,
              after: rule,
            },
          ];
        },
      });
      return { ...rule, version: version + 1 };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/alarm-settings',
    operationId: 'getAlarmSettings',
    summary: 'Get a site’s repeat and escalation times',
    params: siteParamsSchema,
    result: alarmSettingsSchema,
    async handle({ actor, params, services }) {
      const site = services.authorizer.requireSite(actor, params.siteId);
      const getSettings = await selectAlarmSettings(services.database);
      return getSettings(site.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/sites/:siteId/alarm-settings',
    operationId: 'setAlarmSettings',
    summary: 'Set a site’s repeat and escalation times',
    params: siteParamsSchema,
    body: alarmSettingsSchema,
    result: alarmSettingsSchema,
    async handle({ actor, params, body: { version, ...times }, services }) {
      const site = services.authorizer.requireSite(actor, params.siteId, 'canConfigure');
      if (times.escalationMinutes <= times.repeatMinutes) {
        throw createValidationError({ escalationMinutes: 'Must be later than the repeat.' });
      }
      const settings = { ...times, version: version + 1 };
      await services.database.transaction().execute(async (transaction) => {
        // Serialises concurrent edits, also while the site has no settings row yet.
        await transaction
          .selectFrom('sites')
          .select('id')
          .where('id', '=', site.id)
          .forNoKeyUpdate()
          .execute();
        const getSettings = await selectAlarmSettings(transaction);
        const { version: storedVersion, ...before } = getSettings(site.id);
        if (storedVersion !== version) throw createVersionConflictError('setting');
        await transaction
          .insertInto('siteAlarmSettings')
          .values({ siteId: site.id, ...settings })
          .onConflict((conflict) => conflict.column('siteId').doUpdateSet(settings))
          .execute();
        const scope = { siteId: site.id, sectionId: null };
        await writeAuditEntry(transaction, {
          actor,
          scope,
          action: 'alarmSettings.updated',
          target: site,
          before,
          after: times,
        });
      });
      return settings;
    },
  }),
];

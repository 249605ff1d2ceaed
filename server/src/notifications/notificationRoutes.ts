import { z } from 'zod';
import { ApiError, createValidationError } from '../http/ApiError.js';
import { idSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { tagParamsSchema } from '../plant/plantSchemas.js';
import type { Services } from '../services.js';
import { filterNotifiedAlarms } from './filterNotifiedAlarms.js';
import {
  deviceTokenSchema,
  type NotificationSettings,
  notificationSettingsSchema,
  notifyPrefSchema,
  phoneTokenSchema,
  quietHoursSchema,
  tagPreferenceSchema,
  testResultSchema,
} from './notificationSchemas.js';
import { selectRecipient } from './recipientQueries.js';

const MAX_FILTERED_ALARM_COUNT = 1000;

const alarmIdsSchema = z.object({ alarmIds: z.array(idSchema).max(MAX_FILTERED_ALARM_COUNT) });

async function describeSettings(
  { database, notifications, pushSender }: Services,
  userId: string,
): Promise<NotificationSettings> {
  const recipient = await selectRecipient(database, userId);
  return {
    quietHours: recipient?.quietHours ?? null,
    channel: notifications.sender.getChannel(userId),
    isPushConfigured: pushSender !== undefined,
    phoneCount: notifications.phones.countPhones(userId),
  };
}

export const notificationRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/phone',
    operationId: 'registerPhone',
    summary: 'Register this session’s phone for push. Sign-out unregisters it; session expiry does not',
    body: deviceTokenSchema,
    handle: ({ actor, body, services }) => services.notifications.phones.registerPhone(actor, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/phone/unregister',
    operationId: 'unregisterPhone',
    summary: 'Unregister this session’s phone, for example when notifications were declined',
    body: z.object({
      token: phoneTokenSchema.optional().describe('Also removes what an earlier session registered'),
    }),
    handle: ({ actor, body, services }) => services.notifications.phones.unregisterPhone(actor, body.token),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Get the user’s quiet hours, and the channel that reaches them',
    result: notificationSettingsSchema,
    handle: ({ actor, services }) => describeSettings(services, actor.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/quiet-hours',
    operationId: 'setQuietHours',
    summary: 'Set or remove the user’s quiet hours',
    body: z.object({ quietHours: quietHoursSchema.or(z.null()) }),
    result: notificationSettingsSchema,
    async handle({ actor: { userId }, body: { quietHours }, services }) {
      if (quietHours) {
        const columns = {
          startTime: quietHours.quietStart,
          endTime: quietHours.quietEnd,
          timeZone: quietHours.timezone,
        };
        await services.database
          .insertInto('quietHours')
          .values({ userId, ...columns })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
          .execute();
      } else {
        await services.database.deleteFrom('quietHours').where('userId', '=', userId).execute();
      }
      return describeSettings(services, userId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/test-notification',
    operationId: 'sendTestNotification',
    summary: 'Send the user a test notification, and report what happened to it',
    result: testResultSchema,
    async handle({ actor, services: { notifications } }) {
      await notifications.testLimiter.consume(actor.userId).catch(() => {
        throw new ApiError(429, 'rateLimited', 'That’s a lot of tests. Try again in a minute.');
      });
      return notifications.sender.sendTestNotification(actor);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/notified-alarms',
    operationId: 'filterNotifiedAlarms',
    summary: 'Keep those of the listed alarms that would notify the user now, for an app that missed them',
    body: alarmIdsSchema,
    result: alarmIdsSchema,
    handle: async ({ actor, body, services }) => ({
      alarmIds: await filterNotifiedAlarms(services, actor.userId, body.alarmIds),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/tags/:tagId/notify-pref',
    operationId: 'getNotifyPref',
    summary: 'Get the user’s notification switch and personal limits for a tag',
    params: tagParamsSchema,
    result: notifyPrefSchema,
    async handle({ actor, params, services }) {
      const tag = services.authorizer.requireTag(actor, params.tagId);
      const preference = await services.database
        .selectFrom('tagPreferences')
        .select(['isEnabled as enabled', 'aboveLimit as above', 'belowLimit as below'])
        .where('userId', '=', actor.userId)
        .where('tagId', '=', tag.id)
        .executeTakeFirst();
      return { userId: actor.userId, tagId: tag.id, enabled: true, above: null, below: null, ...preference };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/tags/:tagId/notify-pref',
    operationId: 'setNotifyPref',
    summary: 'Set the user’s notification switch and personal limits for a tag',
    params: tagParamsSchema,
    body: tagPreferenceSchema,
    result: notifyPrefSchema,
    async handle({ actor, params, body, services }) {
      const tag = services.authorizer.requireTag(actor, params.tagId);
      const { above, below } = body;
      if (tag.dataType === 'bool' && (above !== null || below !== null)) {
        throw createValidationError({ above: 'An on/off tag can’t have limits.' });
      }
      if (above !== null && below !== null && above <= below) {
        throw createValidationError({ above: `Must be higher than your lower limit (${below}).` });
      }
      await services.notifications.personalLimits.savePreference(actor.userId, tag, body);
      return { userId: actor.userId, tagId: tag.id, ...body };
    },
  }),
];

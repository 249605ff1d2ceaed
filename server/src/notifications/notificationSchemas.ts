import { z } from 'zod';
import { limitSchema } from '../alarms/thresholdSchemas.js';
import { idSchema, timeOfDaySchema, timeZoneSchema } from '../http/commonSchemas.js';

export const notificationSchema = z
  .object({
    id: idSchema.describe('The same in the socket message and in the push, so that the app presents it once'),
    title: z.string(),
    body: z.string(),
    isCritical: z.boolean(),
    siteId: idSchema.optional().describe('Absent for a test notification'),
    deviceId: idSchema.optional().describe('Absent for a flood summary, which opens the site’s alarms'),
    tagId: idSchema.optional().describe('Absent for a communication alarm, which opens the device'),
    alarmId: idSchema.optional(),
  })
  .meta({ id: 'AlarmNotification' });
export type Notification = z.infer<typeof notificationSchema>;

export const phoneTokenSchema = z.string().regex(/^[!-~]{1,1024}$/);
export const deviceTokenSchema = z.object({ token: phoneTokenSchema, platform: z.enum(['ios', 'android']) });
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const quietHoursSchema = z
  .object({ quietStart: timeOfDaySchema, quietEnd: timeOfDaySchema, timezone: timeZoneSchema })
  .refine(({ quietStart, quietEnd }) => quietStart !== quietEnd, {
    path: ['quietEnd'],
    error: 'The end must differ from the start.',
  })
  .describe('From `quietStart`, inclusive, to `quietEnd`, exclusive; possibly across midnight')
  .meta({ id: 'QuietHours' });
export type QuietHours = z.infer<typeof quietHoursSchema>;

const channelSchema = z
  .enum(['push', 'email', 'appOnly'])
  .describe('What reaches the user while the app is closed. Email carries critical alarms only')
  .meta({ id: 'NotificationChannel' });
export type Channel = z.infer<typeof channelSchema>;

export const notificationSettingsSchema = z
  .object({
    quietHours: quietHoursSchema.or(z.null()),
    channel: channelSchema,
    isPushConfigured: z.boolean().describe('Whether the server has a push relay'),
    phoneCount: z.int(),
  })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const testResultSchema = z
  .object({
    channel: channelSchema,
    isSent: z
      .boolean()
      .describe('False if the relay or the mail server did not accept it, or neither applies'),
    message: z.string().describe('What happened, for the user'),
  })
  .meta({ id: 'TestNotificationResult' });
export type TestResult = z.infer<typeof testResultSchema>;

export const tagPreferenceSchema = z
  .object({
    enabled: z.boolean().describe('False silences the tag’s alarms and personal limits for this user'),
    above: limitSchema.nullable(),
    below: limitSchema.nullable(),
  })
  .meta({ id: 'NotifyPrefInput' });
export type TagPreference = z.infer<typeof tagPreferenceSchema>;

export const notifyPrefSchema = z
  .object({ userId: idSchema, tagId: idSchema, ...tagPreferenceSchema.shape })
  .meta({ id: 'NotifyPref' });

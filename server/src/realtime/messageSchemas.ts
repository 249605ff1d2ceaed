import { z } from 'zod';
import { alarmSchema } from '../alarms/alarmSchemas.js';
import { commandSchema } from '../commands/commandSchemas.js';
import { idSchema, refusalSchema, timeSchema } from '../http/commonSchemas.js';
import { notificationSchema } from '../notifications/notificationSchemas.js';
import { deviceStatusSchema, liveReadingSchema } from '../telemetry/readingSchemas.js';

const MAX_SUBSCRIBED_TAG_COUNT = 20_000;

export const clientMessageSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('subscribe'),
      siteId: idSchema,
      tagIds: z
        .array(idSchema)
        .max(MAX_SUBSCRIBED_TAG_COUNT)
        .optional()
        .describe('Omitted: every visible tag'),
    }),
    z.object({ type: z.literal('unsubscribe') }),
  ])
  .meta({ id: 'ClientMessage' });
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const deviceStatusEntrySchema = z.object({ deviceId: idSchema, ...deviceStatusSchema.shape });

export const serverMessageSchema = z
  .discriminatedUnion('type', [
    z
      .object({
        type: z.literal('snapshot'),
        siteId: idSchema,
        serverTime: timeSchema,
        readings: z.array(liveReadingSchema),
        devices: z.array(deviceStatusEntrySchema).optional(),
        alarms: z.array(alarmSchema).optional(),
        commands: z.array(commandSchema).optional(),
      })
      .describe('Follows each subscribe. One that only changes `tagIds` omits devices, alarms and commands')
      .meta({ id: 'SnapshotMessage' }),
    z.object({ type: z.literal('reading'), readings: z.array(liveReadingSchema) }),
    z.object({ type: z.literal('alarm.raised'), alarm: alarmSchema }),
    z.object({ type: z.literal('alarm.updated'), alarm: alarmSchema }),
    z.object({ type: z.literal('alarm.cleared'), alarm: alarmSchema }),
    z
      .object({ type: z.literal('notification'), notification: notificationSchema })
      .describe('For this user, from any site. The app presents it'),
    z.object({ type: z.literal('command.state'), command: commandSchema }),
    z.object({ type: z.literal('device.online'), ...deviceStatusEntrySchema.shape }),
    z.object({
      type: z.literal('configuration.changed'),
      siteId: idSchema,
      tagId: idSchema.optional().describe('Set if only this tag was added, edited or deleted'),
    }),
    z.object({
      type: z.literal('heartbeat'),
      serverTime: timeSchema,
      isDatabaseAvailable: z.boolean().describe('While false, alarms are delayed and commands are refused'),
    }),
    z.object({ type: z.literal('refusal'), ...refusalSchema.shape }),
  ])
  .meta({ id: 'ServerMessage' });
export type ServerMessage = z.infer<typeof serverMessageSchema>;

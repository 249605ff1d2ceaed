import type { DeviceToken } from './notificationSchemas.js';

/** What a tap opens, and the id under which the socket announced the same notification. */
export interface PushIds {
  readonly notificationId: string;
  readonly siteId?: string;
  readonly deviceId?: string;
  readonly tagId?: string;
  readonly alarmId?: string;
}

/** The push service refused every phone of the user, so a retry would not help. */
export class PushRejectedError extends Error {}

/** A transport only: `isDeliveryAllowed` has passed before `send`, and `PhoneRegistry` stores the registrations. */
export interface PushSender {
  /** Moves the token if another user holds it. */
  register(deviceToken: DeviceToken, userId: string): void;
  unregisterDevice(deviceToken: DeviceToken): void;
  send(userId: string, title: string, body: string, critical: boolean, ids?: PushIds): Promise<void>;
}

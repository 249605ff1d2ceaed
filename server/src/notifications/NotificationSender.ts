import { randomUUID } from 'node:crypto';
import type { Actor } from '../access/permissions.js';
import { selectAlarmRecords } from '../alarms/alarmQueries.js';
import type { Database } from '../database/database.js';
import type { MailSender } from '../mail/MailSender.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import type { ServerEvents } from '../serverEvents.js';
import { isStillRelevant } from './announcements.js';
import { type Announcement, isDeliveryAllowed } from './deliveryRules.js';
import { type Delivery, enqueueDeliveries } from './notificationJobs.js';
import type { Channel, Notification, TestResult } from './notificationSchemas.js';
import type { PhoneRegistry } from './PhoneRegistry.js';
import { PushRejectedError, type PushSender } from './PushSender.js';
import { selectRecipient } from './recipientQueries.js';

export interface NotificationSenderDependencies {
  database: Database;
  pushSender: PushSender | undefined;
  mailSender: MailSender | undefined;
  clock: Clock;
  events: ServerEvents;
  logger: Logger;
}

/** Chooses a user's channels, and sends one notification over one of them. */
export class NotificationSender {
  constructor(
    private readonly phones: PhoneRegistry,
    private readonly dependencies: NotificationSenderDependencies,
  ) {}

  getChannel(userId: string): Channel {
    const { pushSender, mailSender } = this.dependencies;
    if (pushSender && this.phones.countPhones(userId) > 0) return 'push';
    return mailSender ? 'email' : 'appOnly';
  }

  createDeliveries(userId: string, announcements: readonly Announcement[]): Delivery[] {
    const hasPush = this.getChannel(userId) === 'push';
    return announcements.flatMap((announcement) => {
      const needsEmail =
        announcement.trigger === 'escalated' || (announcement.notification.isCritical && !hasPush);
      const channels: Delivery['channel'][] = hasPush ? ['push'] : [];
      if (needsEmail && this.dependencies.mailSender) channels.push('email');
      return channels.map((channel) => ({ ...announcement, userId, channel }));
    });
  }

  /** Checks the delivery rule again, because a retry may come hours later. Rejects if a retry may help. */
  async deliverNotification(delivery: Delivery): Promise<void> {
    const { database, clock, mailSender, logger } = this.dependencies;
    const { notification, userId, trigger } = delivery;
    const [record] = notification.alarmId ? await selectAlarmRecords(database, [notification.alarmId]) : [];
    if (record && !isStillRelevant(record, trigger)) return;
    const recipient = await selectRecipient(database, userId);
    if (!recipient || !isDeliveryAllowed(recipient, delivery, clock.getTimeMs())) return;
    if (delivery.channel === 'email') return this.sendEmail(recipient.email, notification);

    try {
      await this.sendPush(userId, notification);
    } catch (error) {
      const isRetryable = !(error instanceof PushRejectedError);
      // No phone is reachable now. An escalation has its own email already.
      const needsEmail = notification.isCritical && trigger !== 'escalated' && !delivery.hasFallbackEmail;
      if (mailSender && needsEmail) {
        // A new job takes over the retries, because a failed job cannot record that the email is enqueued.
        const retries = isRetryable ? [{ ...delivery, hasFallbackEmail: true }] : [];
        await enqueueDeliveries(database, [{ ...delivery, channel: 'email' }, ...retries]);
      } else if (isRetryable) {
        throw error;
      }
      logger.warn({ err: error, userId }, 'Push failed');
    }
  }

  /** Takes the route of a critical alarm, without the job queue, so that the outcome is known at once. */
  async sendTestNotification({ userId, email }: Actor): Promise<TestResult> {
    const body = 'Critical alarms reach you this way, also during quiet hours.';
    const notification = { id: randomUUID(), title: 'Test notification', body, isCritical: true };
    this.dependencies.events.emit('notificationDue', { userId, scope: null, notification });

    const channel = this.getChannel(userId);
    if (channel === 'appOnly') {
      const message =
        'Shown in the app only. With no push and no email, nothing reaches you while the app is closed.';
      return { channel, isSent: false, message };
    }
    try {
      await (channel === 'push' ? this.sendPush(userId, notification) : this.sendEmail(email, notification));
      const message =
        channel === 'push'
          ? 'The push relay accepted it. It should arrive in a few seconds.'
          : `Sent by email to ${email}.`;
      return { channel, isSent: true, message };
    } catch (error) {
      this.dependencies.logger.warn({ err: error, userId, channel }, 'Test notification failed');
      return { channel, isSent: false, message: describeTestFailure(channel, error) };
    }
  }

  private async sendPush(
    userId: string,
    { id, title, body, isCritical, ...targetIds }: Notification,
  ): Promise<void> {
    const { pushSender } = this.dependencies;
    if (!pushSender || this.phones.countPhones(userId) === 0)
      throw new PushRejectedError(`User ${userId} has no registered phone`);
    await pushSender.send(userId, title, body, isCritical, { notificationId: id, ...targetIds });
  }

  private async sendEmail(address: string, { title, body }: Notification): Promise<void> {
    await this.dependencies.mailSender?.sendMail({
      to: address,
      subject: title,
      text: `${body}\n\nSent by Gaugehouse.`,
    });
  }
}

function describeTestFailure(channel: Delivery['channel'], error: unknown): string {
  if (error instanceof PushRejectedError)
    return 'The push service doesn’t recognise your phone. Sign out and in again.';
  return `The ${channel === 'push' ? 'push relay' : 'mail server'} didn’t accept it. Tell your administrator.`;
}

import type { Actor } from '../access/permissions.js';
import type { Database } from '../database/database.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import type { ServerEvents } from '../serverEvents.js';
import type { DeviceToken } from './notificationSchemas.js';
import type { PushSender } from './PushSender.js';

type Phone = DeviceToken & { userId: string; sessionId: string };

/** Stores each session's phone, and keeps the push sender's registrations equal to the stored ones. */
export class PhoneRegistry {
  private readonly phonesByToken = new Map<string, Phone>();
  private readonly writeQueue = new SerialQueue();

  constructor(
    private readonly dependencies: {
      database: Database;
      events: ServerEvents;
      pushSender: PushSender | undefined;
    },
  ) {}

  async start(): Promise<void> {
    const { database, events } = this.dependencies;
    for (const phone of await database.selectFrom('phones').selectAll().execute()) this.addPhone(phone);
    // The rows were deleted with the sessions.
    events.on('sessionsEnded', ({ sessionIds }) =>
      this.removePhones(({ sessionId }) => sessionIds.includes(sessionId)),
    );
  }

  /** The sender outlives this object, and another instance may change the rows before the next start. */
  stop(): void {
    this.removePhones(() => true);
  }

  countPhones(userId: string): number {
    return [...this.phonesByToken.values()].filter((phone) => phone.userId === userId).length;
  }

  /** Replaces the session's previous token, and takes this one from whoever used the phone before. */
  registerPhone({ userId, sessionId }: Actor, deviceToken: DeviceToken): Promise<void> {
    const phone = { ...deviceToken, userId, sessionId };
    return this.writeQueue.runTask(async () => {
      await this.dependencies.database.transaction().execute(async (transaction) => {
        await deletePhones(transaction, sessionId, phone.token);
        await transaction.insertInto('phones').values(phone).execute();
      });
      this.removePhones((other) => other.sessionId === sessionId);
      this.addPhone(phone);
    });
  }

  /** `token` also removes a registration that an expired session left on this phone. */
  unregisterPhone({ sessionId }: Actor, token = ''): Promise<void> {
    return this.writeQueue.runTask(async () => {
      await deletePhones(this.dependencies.database, sessionId, token);
      this.removePhones((phone) => phone.sessionId === sessionId || phone.token === token);
    });
  }

  private addPhone(phone: Phone): void {
    this.phonesByToken.set(phone.token, phone);
    this.dependencies.pushSender?.register({ token: phone.token, platform: phone.platform }, phone.userId);
  }

  private removePhones(isRemoved: (phone: Phone) => boolean): void {
    for (const phone of [...this.phonesByToken.values()].filter(isRemoved)) {
      this.phonesByToken.delete(phone.token);
      this.dependencies.pushSender?.unregisterDevice(phone);
    }
  }
}

async function deletePhones(database: Database, sessionId: string, token: string): Promise<void> {
  await database
    .deleteFrom('phones')
    .where((where) => where('sessionId', '=', sessionId).or('token', '=', token))
    .execute();
}

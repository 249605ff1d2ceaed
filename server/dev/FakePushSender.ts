import type { DeviceToken } from '../src/notifications/notificationSchemas.js';
import type { PushIds, PushSender } from '../src/notifications/PushSender.js';

interface SentPush extends Partial<PushIds> {
  userId: string;
  tokens: string[];
  title: string;
  body: string;
  critical: boolean;
}

/** Records sends in memory. Like every sender, it receives only what the delivery rule has passed. */
export class FakePushSender implements PushSender {
  readonly sentPushes: SentPush[] = [];
  /** While set, `send` rejects with it. */
  failure: Error | undefined;
  private readonly userIdsByToken = new Map<string, string>();

  constructor(private readonly onSend?: (push: SentPush) => void) {}

  register({ token }: DeviceToken, userId: string): void {
    this.userIdsByToken.set(token, userId);
  }

  unregisterDevice({ token }: DeviceToken): void {
    this.userIdsByToken.delete(token);
  }

  send(userId: string, title: string, body: string, critical: boolean, ids?: PushIds): Promise<void> {
    if (this.failure) return Promise.reject(this.failure);
    const tokens = [...this.userIdsByToken]
      .filter(([, ownerId]) => ownerId === userId)
      .map(([token]) => token);
    const push = { userId, tokens, title, body, critical, ...ids };
    this.sentPushes.push(push);
    this.onSend?.(push);
    return Promise.resolve();
  }
}

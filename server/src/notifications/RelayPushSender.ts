import { z } from 'zod';
import { groupBy } from '../runtime/collections.js';
import type { Settings } from '../settings.js';
import type { DeviceToken } from './notificationSchemas.js';
import { type PushIds, PushRejectedError, type PushSender } from './PushSender.js';

const RELAY_TIMEOUT_MS = 4000;
const PUSH_PATH = '/api/push';
const GORUSH_PLATFORMS = { ios: 1, android: 2 } as const;
/** How APNs and FCM report a token that will never work again. */
const INVALID_TOKEN_PATTERN =
  /unregistered|not.?registered|BadDeviceToken|InvalidRegistration|not a valid|not found/i;

/** gorush fills `logs` with its failures in synchronous mode only. */
const relayResponseSchema = z.object({ logs: z.array(z.object({ error: z.string() })) });

/** The app creates these Android notification channels. */
function getChannelId(isCritical: boolean): string {
  return isCritical ? 'critical-alarms' : 'alarms';
}

function getPushUrl(relayUrl: URL): string {
  const path = relayUrl.pathname.replace(/\/$/, '');
  return `${relayUrl.origin}${path.endsWith(PUSH_PATH) ? path : path + PUSH_PATH}${relayUrl.search}`;
}

/** `fetch` refuses credentials inside a URL. */
function createHeaders({ username, password }: URL): Record<string, string> {
  const credentials = Buffer.from(`${decodeURIComponent(username)}:${decodeURIComponent(password)}`);
  return {
    'content-type': 'application/json',
    ...(username && { authorization: `Basic ${credentials.toString('base64')}` }),
  };
}

/** Posts to the organisation's own relay, in the request format of gorush. */
export class RelayPushSender implements PushSender {
  private readonly phonesByToken = new Map<string, DeviceToken & { userId: string }>();

  constructor(
    private readonly relayUrl: URL,
    private readonly iosBundleId?: string,
  ) {}

  register(deviceToken: DeviceToken, userId: string): void {
    this.phonesByToken.set(deviceToken.token, { ...deviceToken, userId });
  }

  unregisterDevice({ token }: DeviceToken): void {
    this.phonesByToken.delete(token);
  }

  async send(userId: string, title: string, body: string, critical: boolean, ids?: PushIds): Promise<void> {
    const phones = [...this.phonesByToken.values()].filter((phone) => phone.userId === userId);
    if (phones.length === 0) throw new PushRejectedError(`User ${userId} has no registered phone`);
    const notifications = [...groupBy(phones, ({ platform }) => platform)].map(
      ([platform, platformPhones]) => ({
        tokens: platformPhones.map(({ token }) => token),
        platform: GORUSH_PLATFORMS[platform],
        title,
        message: body,
        priority: critical ? 'high' : 'normal',
        // FCM accepts only strings here.
        data: {
          ...ids,
          isCritical: String(critical),
          channelId: getChannelId(critical),
          title,
          message: body,
        },
        ...this.getPlatformFields(platform, critical),
      }),
    );

    const response = await fetch(getPushUrl(this.relayUrl), {
      method: 'POST',
      headers: createHeaders(this.relayUrl),
      body: JSON.stringify({ notifications }),
      redirect: 'error',
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    const responseBody: unknown = await response.json().catch(() => undefined);
    if (!response.ok) throw new Error(`The push relay answered with status ${response.status}`);

    const errors =
      relayResponseSchema.safeParse(responseBody).data?.logs.flatMap(({ error }) => error || []) ?? [];
    if (errors.length < phones.length) return;
    const message = `The push service refused every phone: ${errors.join('; ')}`;
    throw errors.every((error) => INVALID_TOKEN_PATTERN.test(error))
      ? new PushRejectedError(message)
      : new Error(message);
  }

  private getPlatformFields(platform: DeviceToken['platform'], critical: boolean): object {
    if (platform === 'ios') {
      return {
        topic: this.iosBundleId,
        sound: 'default',
        interruption_level: critical ? 'time-sensitive' : 'active',
      };
    }
    return {
      android: {
        priority: critical ? 'high' : 'normal',
        notification: { channel_id: getChannelId(critical) },
      },
    };
  }
}

/** Undefined if the settings name no relay. */
export function createRelayPushSender({
  PUSH_RELAY_URL,
  PUSH_IOS_BUNDLE_ID,
}: Settings): PushSender | undefined {
  return PUSH_RELAY_URL ? new RelayPushSender(new URL(PUSH_RELAY_URL), PUSH_IOS_BUNDLE_ID) : undefined;
}

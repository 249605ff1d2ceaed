import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { PushRejectedError } from '../../src/notifications/PushSender.js';
import { RelayPushSender } from '../../src/notifications/RelayPushSender.js';

/** A stand-in for gorush on loopback, and a sender that has one iPhone registered for user `anna`. */
async function arrangeRelay({ status = 200, errors = [] as string[], credentials = '' } = {}) {
  const requests: { url?: string; authorization?: string; body: unknown }[] = [];
  const relay = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      authorization: request.headers.authorization,
      body: await json(request),
    });
    const logs = errors.map((error) => ({ type: 'failed-push', error }));
    response
      .writeHead(status, { connection: 'close' })
      .end(JSON.stringify({ counts: 1, logs, success: 'ok' }));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const url = new URL(`http://${credentials}127.0.0.1:${(relay.address() as AddressInfo).port}`);
  const sender = new RelayPushSender(url, 'com.example.gaugehouse');
  sender.register({ token: 'iphone', platform: 'ios' }, 'anna');
  return { sender, requests };
}

describe('RelayPushSender', () => {
  test('posts the user’s tokens by platform, in the format of gorush', async () => {
    const { sender, requests } = await arrangeRelay();
    sender.register({ token: 'pixel', platform: 'android' }, 'anna');
    sender.register({ token: 'other', platform: 'android' }, 'ben');

    await sender.send('anna', 'Title', 'Body', true, { notificationId: 'n1', tagId: 't1' });

    const common = {
      title: 'Title',
      message: 'Body',
      priority: 'high',
      data: { notificationId: 'n1', tagId: 't1', isCritical: 'true' },
    };
    const notifications = [
      { ...common, tokens: ['iphone'], platform: 1, topic: 'com.example.gaugehouse' },
      {
        ...common,
        tokens: ['pixel'],
        platform: 2,
        android: { notification: { channel_id: 'critical-alarms' } },
      },
    ];
    expect(requests).toMatchObject([{ url: '/api/push', body: { notifications } }]);
  });

  test('sends the URL’s credentials as basic authentication', async () => {
    const { sender, requests } = await arrangeRelay({ credentials: 'plant:p%40ss@' });

    await sender.send('anna', 'Title', 'Body', false);

    expect(requests[0].authorization).toBe(`Basic ${btoa('plant:p@ss')}`);
  });

  test.each([{ status: 503 }, { errors: ['ServiceUnavailable'] }])(
    'rejects with a retryable error for %j',
    async (answer) => {
      const { sender } = await arrangeRelay(answer);

      const error = await sender.send('anna', 'Title', 'Body', false).catch((reason: unknown) => reason);

      expect(error).toBeInstanceOf(Error);
      expect(error).not.toBeInstanceOf(PushRejectedError);
    },
  );

  test('rejects permanently when every token is invalid', async () => {
    const { sender } = await arrangeRelay({ errors: ['BadDeviceToken'] });

    await expect(sender.send('anna', 'Title', 'Body', false)).rejects.toThrow(PushRejectedError);
  });

  test('succeeds when one of two phones was reached', async () => {
    const { sender } = await arrangeRelay({ errors: ['Unregistered'] });
    sender.register({ token: 'pixel', platform: 'android' }, 'anna');

    await expect(sender.send('anna', 'Title', 'Body', false)).resolves.toBeUndefined();
  });
});

import { describe, expect, test } from 'vitest';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../src/auth/SessionService.js';
import { startTestServer } from '../support/startTestServer.js';
import { TestSocket } from '../support/TestSocket.js';

async function arrangeOperatorSocket() {
  const server = await startTestServer();
  const plant = await server.createPlant();
  const operator = await server.createUserWithRole('operator', plant.section);
  return { server, ...plant, operator, socket: await operator.connectSocket() };
}

describe('readings', () => {
  test('responds to a subscription with the latest reading', async () => {
    const { server, site, tag, socket } = await arrangeOperatorSocket();
    server.publishValue(tag, 4.8);

    const snapshot = await socket.subscribeToSite(site.id);

    expect(snapshot.readings).toMatchObject([{ tagId: tag.id, value: 4.8, quality: 'good' }]);
  });

  test('marks a reading older than 60 s as stale in the snapshot', async () => {
    const { server, site, tag, socket } = await arrangeOperatorSocket();
    server.publishValue(tag, 4.8);
    server.clock.advanceTime(60_001);

    const snapshot = await socket.subscribeToSite(site.id);

    expect(snapshot.readings).toMatchObject([{ quality: 'stale' }]);
  });

  test('sends the first and the last reading of a burst', async () => {
    const { server, site, tag, socket } = await arrangeOperatorSocket();
    await socket.subscribeToSite(site.id);

    for (const value of [1, 2, 3, 4]) server.publishValue(tag, value);

    await expect.poll(() => socket.listReadings().map(({ value }) => value)).toEqual([1, 4]);
  });

  test('sends only the subscribed tags', async () => {
    const { server, site, device, tag, socket } = await arrangeOperatorSocket();
    const otherTag = await server.createTag(device, { name: 'Outlet flow' });
    await socket.subscribeToSite(site.id, [tag.id]);

    server.publishValue(otherTag, 412);
    server.publishValue(tag, 4.8);

    await expect.poll(() => socket.listReadings()).toMatchObject([{ tagId: tag.id }]);
  });

  test('withholds a subscribed tag of another section', async () => {
    const { server, site, tag, socket } = await arrangeOperatorSocket();
    const hiddenTag = await server.createTag(
      await server.createDevice(await server.createSection(site, 'Dosing room')),
    );
    await socket.subscribeToSite(site.id, [hiddenTag.id, tag.id]);

    server.publishValue(hiddenTag, 0.8);
    server.publishValue(tag, 4.8);

    await expect.poll(() => socket.listReadings()).toMatchObject([{ tagId: tag.id }]);
  });
});

describe('access', () => {
  test('refuses an unknown token', async () => {
    const server = await startTestServer();

    await expect(TestSocket.connect(server.url, 'unknown')).rejects.toThrow('401');
  });

  test('refuses a subscription to another site', async () => {
    const { server, socket } = await arrangeOperatorSocket();
    const otherSite = await server.createSite();

    socket.webSocket.send(JSON.stringify({ type: 'subscribe', siteId: otherSite.id }));

    expect(await socket.waitForMessage('refusal')).toMatchObject({ code: 'notFound' });
  });

  test('responds to malformed JSON with a refusal', async () => {
    const { socket } = await arrangeOperatorSocket();

    socket.webSocket.send('{');

    expect(await socket.waitForMessage('refusal')).toMatchObject({ code: 'invalid' });
  });

  test('closes on sign-out', async () => {
    const { operator, socket } = await arrangeOperatorSocket();

    await operator.api.post('/auth/sign-out');

    expect(await socket.closeCode).toBe(4401);
  });

  test('closes when the access token expires', async () => {
    const { server, socket } = await arrangeOperatorSocket();

    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expect(await socket.closeCode).toBe(4401);
  });

  test('keeps the token out of the log', async () => {
    const { server, operator } = await arrangeOperatorSocket();

    await server.api.get(`/ws?token=${operator.accessToken}`);

    await expect.poll(() => server.logLines.join()).toContain('"path":"/ws"');
    expect(server.logLines.join()).not.toContain(operator.accessToken);
  });
});

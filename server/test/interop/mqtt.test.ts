import { connectAsync } from 'mqtt';
import { expect, onTestFinished, test } from 'vitest';
import { encryptCredentials } from '../../src/drivers/credentials.js';
import { describeDriverContract } from '../drivers/contract/describeDriverContract.js';
import { createMqttPeer } from '../drivers/mqtt/createMqttPeer.js';
import { createUnsavedDevice } from '../support/deviceActions.js';
import { recordReadings } from '../support/recordReadings.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitForDeviceState } from '../support/waitForDevice.js';
import { MOSQUITTO_CREDENTIALS, startMosquitto } from './support/startMosquitto.js';

describeDriverContract('MQTT against mosquitto', async () => createMqttPeer(await startMosquitto()));

describeDriverContract('MQTT against mosquitto, with TLS, a password and QoS 1', async (server) => {
  const broker = await startMosquitto();
  const peer = await createMqttPeer(broker, broker.tlsPort);
  const device = {
    protocol: 'mqtt',
    address: peer.device.address.replace('mqtt://127.0.0.1', 'mqtts://localhost'),
    options: { caCertificate: broker.caCertificate, qos: 1 },
    encryptedCredentials: encryptCredentials(MOSQUITTO_CREDENTIALS, server.services.settings.SECRET_KEY),
  } as const;
  return { ...peer, device };
});

test.each([
  ['an unknown issuer', 'mqtts://localhost', { options: {} }, 'isn’t trusted'],
  ['a certificate for another host name', 'mqtts://127.0.0.1', {}, 'another host name'],
  [
    'a wrong password',
    'mqtts://localhost',
    { credentials: { username: 'plant', password: 'wrong' } },
    'user name or password',
  ],
  ['plain MQTT on the TLS port', 'mqtt://localhost', {}, 'closed the connection'],
])('does not connect with %s, and says why', async (_title, origin, fields, cause) => {
  const { tlsPort, caCertificate } = await startMosquitto();
  const server = await startTestServer();
  const device = createUnsavedDevice({
    driver: 'mqtt',
    address: `${origin}:${tlsPort}`,
    options: { caCertificate },
    credentials: MOSQUITTO_CREDENTIALS,
    ...fields,
  });

  const result = await server.services.supervisor.testConnection(device);

  expect(result).toMatchObject({ isConnected: false, cause: expect.stringContaining(cause) });
});

test('goes offline when mosquitto publishes the device’s last will', async () => {
  const address = `mqtt://127.0.0.1:${(await startMosquitto()).port}`;
  const sensor = await connectAsync(address, {
    reconnectPeriod: 0,
    will: { topic: 'status', payload: 'offline' },
  });
  onTestFinished(() => sensor.endAsync(true));
  const server = await startTestServer();
  const { device } = await server.createPlant({
    device: { protocol: 'mqtt', address, options: { availabilityTopic: 'status' } },
  });
  await waitForDeviceState(server, device, 'online');

  sensor.stream.destroy();

  expect(await waitForDeviceState(server, device, 'offline')).toMatchObject({
    cause: 'The device has lost its connection to the broker.',
  });
});

test('reads a message on each of 10,000 topics of one device, once', async () => {
  const address = `mqtt://127.0.0.1:${(await startMosquitto()).port}`;
  const publisher = await connectAsync(address, { reconnectPeriod: 0 });
  onTestFinished(() => publisher.endAsync(true));
  const server = await startTestServer();
  const { device } = await server.createPlant({ device: { protocol: 'mqtt', address } });
  const seeds = Array.from({ length: 10_000 }, (_, index) => ({
    name: `Tag ${index}`,
    address: `plant/${index}`,
  }));
  await server.createTags(device, seeds);
  // After a restart, the device is online only once all of its topics are subscribed.
  await server.restart();
  await waitForDeviceState(server, device, 'online');
  const readings = recordReadings(server);

  for (const [index, seed] of seeds.entries()) publisher.publish(seed.address, String(index));

  await expect.poll(() => readings.length).toBe(10_000);
  expect(readings.filter(({ tag, value }) => tag.address !== `plant/${value}`)).toEqual([]);
});

import { describe, expect, onTestFinished, test } from 'vitest';
import type { Reading } from '../../../src/telemetry/reading.js';
import { editDevice, editTag, writeTag } from '../../support/deviceActions.js';
import { startTestServer } from '../../support/startTestServer.js';
import type { TestServer } from '../../support/TestServer.js';
import { waitForDeviceState, waitForReading, waitForValue } from '../../support/waitForDevice.js';
import { INITIAL_PEER_VALUES, type PeerStarter } from './ContractPeer.js';

const CLOCK_STEP_MS = 2000;
const CLOCK_STEP_INTERVAL_MS = 100;

/** Runs the server's clock fast until `condition` settles, to pass backoff delays and silence timeouts. */
async function advanceClockUntil<Result>(server: TestServer, condition: Promise<Result>) {
  const timer = setInterval(() => server.clock.advanceTime(CLOCK_STEP_MS), CLOCK_STEP_INTERVAL_MS);
  try {
    return await condition;
  } finally {
    clearInterval(timer);
  }
}

async function startDevice(startPeer: PeerStarter) {
  const server = await startTestServer();
  const peer = await startPeer(server);
  onTestFinished(() => peer.stop());
  const section = await server.createSection(await server.createSite());
  const options = { pollIntervalMs: 100, ...peer.device.options };
  const device = await server.createDevice(section, { ...peer.device, options });
  const [measureTag, invalidTag, setpointTag, switchTag] = await server.createTags(device, [
    { name: 'Measure', ...peer.tags.measure },
    { name: 'Invalid', ...peer.tags.invalid },
    { name: 'Setpoint', kind: 'setpoint', writable: true, minWrite: 0, maxWrite: 80, ...peer.tags.setpoint },
    { name: 'Switch', dataType: 'bool', kind: 'runCommand', writable: true, ...peer.tags.switch },
  ]);
  await peer.attachToDevice?.(device);
  await waitForValue(server, measureTag, INITIAL_PEER_VALUES.measure);
  await waitForValue(server, setpointTag, INITIAL_PEER_VALUES.setpoint);
  await waitForValue(server, switchTag, INITIAL_PEER_VALUES.switch);
  await waitForDeviceState(server, device, 'online');

  const waitUntilOffline = () => advanceClockUntil(server, waitForDeviceState(server, device, 'offline'));

  /** Ends with a write that the device applies, so a write left over from the outage would have arrived. */
  async function waitUntilRecovered() {
    await peer.setValue('measure', 7.5);
    await waitForValue(server, measureTag, 7.5);
    await waitForDeviceState(server, device, 'online');
    await writeTag(server, switchTag, false);
    await waitForValue(server, switchTag, false);
  }

  const tags = { measureTag, invalidTag, setpointTag, switchTag };
  return { server, peer, device, ...tags, waitUntilOffline, waitUntilRecovered };
}

/** What every driver must do, tested through the real catalog, supervisor and telemetry. */
export function describeDriverContract(title: string, startPeer: PeerStarter) {
  describe(`driver contract: ${title}`, () => {
    test('follows a changing value, without binary residue', async () => {
      const { server, peer, measureTag } = await startDevice(startPeer);

      await peer.setValue('measure', 5.8);

      const reading = await waitForReading(
        server,
        measureTag,
        ({ value }) => value !== INITIAL_PEER_VALUES.measure,
      );
      expect(reading).toMatchObject({ value: 5.8, quality: 'good' });
    });

    test.each([40.5, 0])('writes the number %d and reads it back', async (value) => {
      const { server, peer, setpointTag } = await startDevice(startPeer);

      const outcome = await writeTag(server, setpointTag, value);

      expect(outcome).toEqual({ status: 'accepted' });
      await waitForValue(server, setpointTag, value);
      expect(await peer.getValue('setpoint')).toBe(value);
    });

    test('writes false and then true, and reads each back', async () => {
      const { server, peer, switchTag } = await startDevice(startPeer);

      for (const value of [false, true]) {
        const outcome = await writeTag(server, switchTag, value);

        expect(outcome).toEqual({ status: 'accepted' });
        await waitForValue(server, switchTag, value);
        expect(await peer.getValue('switch')).toBe(value);
      }
    });

    test('marks one bad address bad, with a cause, and keeps the rest good and the device online', async () => {
      const { server, peer, device, invalidTag, measureTag } = await startDevice(startPeer);

      const reading = await waitForReading(server, invalidTag);
      await peer.setValue('measure', 7.5);

      await waitForValue(server, measureTag, 7.5);
      expect(reading).toMatchObject({ quality: 'bad', cause: expect.any(String) });
      expect(server.services.deviceStatuses.getStatus(device.id).state).toBe('online');
    });

    test('takes a silent peer offline with a cause, and recovers by itself', async () => {
      const { peer, waitUntilOffline, waitUntilRecovered } = await startDevice(startPeer);

      await peer.freeze();
      const status = await waitUntilOffline();
      await peer.unfreeze();

      await waitUntilRecovered();
      expect(status).toMatchObject({ cause: expect.stringMatching(/\w+ .*\.$/) });
    });

    test('resumes reading and writing after the peer restarts', async () => {
      const { peer, waitUntilOffline, waitUntilRecovered } = await startDevice(startPeer);

      await peer.stop();
      await waitUntilOffline();
      await peer.restart();

      await waitUntilRecovered();
      expect(await peer.getValue('switch')).toBe(false);
    });

    test('decodes no reading with the old settings after a tag is edited', async () => {
      const { server, measureTag } = await startDevice(startPeer);
      const readings: Reading[] = [];

      await editTag(server, measureTag, { options: { ...measureTag.options, scale: 10 } });
      server.services.events.on('liveReadings', (liveReadings) => readings.push(...liveReadings));

      await waitForValue(server, measureTag, 63);
      expect(readings.filter(({ tag, value }) => tag.id === measureTag.id && value !== 63)).toEqual([]);
    });

    test('resumes after the device is edited', async () => {
      const { server, peer, device, waitUntilRecovered } = await startDevice(startPeer);

      await editDevice(server, device, { options: { ...device.options, pollIntervalMs: 150 } });

      await waitUntilRecovered();
      expect(await peer.getValue('switch')).toBe(false);
    });

    test('never delivers a write that was issued during an outage', async () => {
      const { server, peer, setpointTag, waitUntilOffline, waitUntilRecovered } =
        await startDevice(startPeer);
      await peer.stop();
      await waitUntilOffline();

      const outcome = await writeTag(server, setpointTag, 55);
      await peer.restart();
      await waitUntilRecovered();

      expect(outcome.status).toBe('refused');
      expect(await peer.getValue('setpoint')).toBe(INITIAL_PEER_VALUES.setpoint);
    });

    test('never delivers, after an outage, a write that was issued before the outage was noticed', async () => {
      const { server, peer, setpointTag, waitUntilOffline, waitUntilRecovered } =
        await startDevice(startPeer);
      await peer.freeze();

      const outcome = writeTag(server, setpointTag, 55);
      await waitUntilOffline();
      await advanceClockUntil(server, outcome);
      await peer.unfreeze();
      await waitUntilRecovered();

      expect(await peer.getValue('setpoint')).toBe(INITIAL_PEER_VALUES.setpoint);
    });
  });
}

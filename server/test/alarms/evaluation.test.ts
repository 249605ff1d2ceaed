import { describe, expect, test } from 'vitest';
import { arrangeAlarmPlant, HIGH_HIGH_THRESHOLD, HIGH_THRESHOLD } from '../support/alarmFixtures.js';

describe('limit alarms', () => {
  test('raises one alarm while the value stays above the limit', async () => {
    const { publishValues, tag } = await arrangeAlarmPlant();

    const alarms = await publishValues(6, 6.3, 6.4, 6.5);

    expect(alarms).toMatchObject([
      {
        tagId: tag.id,
        level: 'H',
        value: 6.3,
        limit: 6,
        state: 'active',
        summary: 'High · 6.3 bar, limit 6',
      },
    ]);
  });

  test('keeps the alarm active inside the deadband', async () => {
    const { publishValues } = await arrangeAlarmPlant();

    expect(await publishValues(6.3, 5.9)).toMatchObject([{ state: 'active' }]);
  });

  test('clears the alarm at limit − deadband', async () => {
    const { publishValues } = await arrangeAlarmPlant();
    await publishValues(6.3);

    expect(await publishValues(5.8)).toMatchObject([{ state: 'cleared', clearReason: null, isOpen: true }]);
  });

  test('raises H and HH for a jump past both', async () => {
    const { publishValues } = await arrangeAlarmPlant();

    expect(await publishValues(7.5)).toMatchObject([{ level: 'H' }, { level: 'HH' }]);
  });

  test('raises a low alarm below the limit', async () => {
    const { publishValues } = await arrangeAlarmPlant({ thresholds: [{ level: 'L', limit: 1 }] });

    expect(await publishValues(1, 0)).toMatchObject([{ level: 'L', value: 0 }]);
  });

  test('raises nothing for a bad value', async () => {
    const { server, tag, listStoredAlarms } = await arrangeAlarmPlant({
      thresholds: [{ level: 'L', limit: 1 }],
    });

    server.publishValue(tag, -2_147_483_648, { quality: 'bad' });

    expect(await listStoredAlarms()).toEqual([]);
  });

  test('clears nothing for a bad value', async () => {
    const { server, tag, publishValues, listStoredAlarms } = await arrangeAlarmPlant();
    await publishValues(6.3);

    server.publishValue(tag, 0, { quality: 'bad' });

    expect(await listStoredAlarms()).toMatchObject([{ state: 'active' }]);
  });

  test('raises nothing for a reading that is older than the latest', async () => {
    const { server, tag, listStoredAlarms } = await arrangeAlarmPlant();

    server.publishValue(tag, 5, { deviceTimeMs: Date.now() - 1000 });
    server.publishValue(tag, 6.3, { deviceTimeMs: Date.now() - 300_000 });

    expect(await listStoredAlarms()).toEqual([]);
  });

  test('raises an alarm for an excursion inside one batch of readings', async () => {
    const { server, tag, listStoredAlarms } = await arrangeAlarmPlant();

    server.services.telemetry.ingestReadings(
      [5, 6.3, 5].map((value) => ({ tagId: tag.id, value, quality: 'good' })),
    );

    expect(await listStoredAlarms()).toMatchObject([{ value: 6.3, state: 'cleared' }]);
  });

  test('sends the raise and the clearance to the socket, in order', async () => {
    const { site, operator, publishValues } = await arrangeAlarmPlant();
    const socket = await operator.connectSocket();
    await socket.subscribeToSite(site.id);

    await publishValues(6.3, 5);

    await socket.waitForMessage('alarm.cleared');
    expect(socket.messages.filter(({ type }) => type.startsWith('alarm.'))).toMatchObject([
      { type: 'alarm.raised', alarm: { state: 'active' } },
      { type: 'alarm.cleared', alarm: { state: 'cleared' } },
    ]);
  });
});

describe('delay', () => {
  const delayedTag = { thresholds: [{ ...HIGH_THRESHOLD, delaySeconds: 50 }] };

  test('raises nothing before the delay has passed', async () => {
    const { publishValues } = await arrangeAlarmPlant(delayedTag);

    expect(await publishValues(6.3, 6.4)).toEqual([]);
  });

  test('raises after the delay without a further reading', async () => {
    const { server, publishValues, listStoredAlarms } = await arrangeAlarmPlant(delayedTag);
    await publishValues(6.3);

    server.clock.advanceTime(50_000);

    expect(await listStoredAlarms()).toMatchObject([{ value: 6.3 }]);
  });

  test('starts the delay again after a normal value', async () => {
    const { server, publishValues, listStoredAlarms } = await arrangeAlarmPlant(delayedTag);
    await publishValues(6.3);
    server.clock.advanceTime(25_000);
    await publishValues(5.9, 6.3);

    server.clock.advanceTime(25_000);

    expect(await listStoredAlarms()).toEqual([]);
  });

  test('raises nothing from a value that went stale during the delay', async () => {
    const thresholds = [{ ...HIGH_HIGH_THRESHOLD, delaySeconds: 120 }];
    const { server, publishValues, listStoredAlarms } = await arrangeAlarmPlant({ thresholds });
    await publishValues(7.5);

    server.clock.advanceTime(120_000);

    expect(await listStoredAlarms()).toEqual([]);
  });
});

describe('communication alarms', () => {
  test('raises one critical alarm for an offline device, whatever its causes', async () => {
    const { server, section, listStoredAlarms } = await arrangeAlarmPlant();
    const device = await server.createDevice(section, { name: 'Dosing PLC' });

    server.services.deviceStatuses.markOffline(device.id, 'No answer\u0000.');
    server.services.deviceStatuses.markConnecting(device.id);
    server.services.deviceStatuses.markOffline(device.id, 'Connection refused.');

    expect(await listStoredAlarms()).toMatchObject([
      {
        kind: 'communication',
        tagId: null,
        severity: 'critical',
        state: 'active',
        summary: 'Offline · No answer .',
      },
    ]);
  });

  test('clears the alarm when the device is online again', async () => {
    const { server, section, listStoredAlarms } = await arrangeAlarmPlant();
    const device = await server.createDevice(section, { name: 'Dosing PLC' });
    server.services.deviceStatuses.markOffline(device.id, 'No answer.');

    server.services.deviceStatuses.markOnline(device.id);

    expect(await listStoredAlarms()).toMatchObject([{ state: 'cleared' }]);
  });
});

describe('pulse reset alarms', () => {
  test('keeps one alarm across repeated raises and a restart', async () => {
    const { server, tag, listStoredAlarms } = await arrangeAlarmPlant();
    server.services.alarms.raisePulseResetAlarm(tag);
    await server.restart();

    server.services.alarms.raisePulseResetAlarm(tag);

    expect(await listStoredAlarms()).toMatchObject([
      { kind: 'pulseReset', severity: 'critical', state: 'active' },
    ]);
  });

  test('clears an alarm that was raised before a restart', async () => {
    const { server, tag, listStoredAlarms } = await arrangeAlarmPlant();
    server.services.alarms.raisePulseResetAlarm(tag);
    await server.restart();

    server.services.alarms.clearPulseResetAlarm(tag);

    expect(await listStoredAlarms()).toMatchObject([{ state: 'cleared' }]);
  });
});

import { describe, expect, test } from 'vitest';
import type { TagSeed } from '../../dev/insertPlant.js';
import { arrangeAlarmPlant, HIGH_THRESHOLD } from '../support/alarmFixtures.js';
import { listAuditEntries } from '../support/listAuditEntries.js';

const STATE_RULE = { kind: 'state', alarmValue: true, severity: 'critical', delaySeconds: 0 };
const DEVIATION_RULE = {
  kind: 'deviation',
  maxDeviation: 0.2,
  deadband: 0.1,
  severity: 'warning',
  delaySeconds: 0,
};

async function arrangeEngineer(tagSeed?: Partial<TagSeed>) {
  const plant = await arrangeAlarmPlant(tagSeed);
  const engineer = await plant.server.createUserWithRole('engineer', plant.site);
  const putRules = (body: object) =>
    engineer.api.put(`/tags/${plant.tag.id}/thresholds`).send({ thresholds: [], ...body });
  return { ...plant, engineer, putRules };
}

describe('PUT /tags/:id/thresholds', () => {
  test('stores the thresholds, and audits the values before and after', async () => {
    const { server, putRules } = await arrangeEngineer({ thresholds: [HIGH_THRESHOLD] });

    const response = await putRules({ thresholds: [{ ...HIGH_THRESHOLD, limit: 8 }] }).expect(200);

    expect(response.body.thresholds).toMatchObject([{ level: 'H', limit: 8, delaySeconds: 0 }]);
    expect(await listAuditEntries(server, 'thresholds.updated')).toMatchObject([
      { before: { thresholds: [{ limit: 6 }] }, after: { thresholds: [{ limit: 8 }] } },
    ]);
  });

  test('refuses H = 6 with HH = 5, on the field', async () => {
    const { putRules } = await arrangeEngineer();

    const response = await putRules({
      thresholds: [HIGH_THRESHOLD, { ...HIGH_THRESHOLD, level: 'HH', limit: 5 }],
    }).expect(400);

    expect(response.body.fieldErrors).toEqual({
      'thresholds.1.limit': 'High-high must be above High (6 bar)',
    });
  });

  test('refuses an operator', async () => {
    const { tag, operator } = await arrangeEngineer();

    await operator.api.put(`/tags/${tag.id}/thresholds`).send({ thresholds: [] }).expect(403);
  });

  test('accepts one of two concurrent edits of the same version', async () => {
    const { tag, putRules } = await arrangeEngineer();

    const responses = await Promise.all([
      putRules({ version: tag.version }),
      putRules({ version: tag.version }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('refuses limits on a bool tag', async () => {
    const { putRules } = await arrangeEngineer({ dataType: 'bool', thresholds: [] });

    await putRules({ thresholds: [HIGH_THRESHOLD] }).expect(400);
  });
});

describe('re-evaluation', () => {
  test('raises an alarm when the limit is lowered below the latest value', async () => {
    const { putRules, publishValues, listStoredAlarms } = await arrangeEngineer();
    await publishValues(5);

    await putRules({ thresholds: [{ ...HIGH_THRESHOLD, limit: 4 }] }).expect(200);

    expect(await listStoredAlarms()).toMatchObject([{ value: 5, limit: 4, state: 'active' }]);
  });

  test('clears an alarm, with the reason, when the limit is moved above the value', async () => {
    const { putRules, publishValues, listStoredAlarms } = await arrangeEngineer();
    await publishValues(6.3);

    await putRules({ thresholds: [{ ...HIGH_THRESHOLD, limit: 9 }] }).expect(200);

    expect(await listStoredAlarms()).toMatchObject([
      { state: 'cleared', clearReason: 'The alarm rule was changed' },
    ]);
  });

  test('keeps the severity and the limit that an alarm was raised with', async () => {
    const { putRules, publishValues, listStoredAlarms } = await arrangeEngineer();
    await publishValues(6.3);

    await putRules({ thresholds: [{ ...HIGH_THRESHOLD, limit: 5, severity: 'critical' }] }).expect(200);

    expect(await listStoredAlarms()).toMatchObject([{ state: 'active', limit: 6, severity: 'warning' }]);
  });

  test('clears the alarm of a removed threshold', async () => {
    const { putRules, publishValues, listStoredAlarms } = await arrangeEngineer();
    await publishValues(6.3);

    await putRules({ thresholds: [] }).expect(200);

    expect(await listStoredAlarms()).toMatchObject([
      { state: 'cleared', clearReason: 'The threshold was removed' },
    ]);
  });

  test.each([
    { target: 'tag', clearReason: 'The tag was deleted' },
    { target: 'device', clearReason: 'The device was deleted' },
    { target: 'section', clearReason: 'The device was deleted' },
  ] as const)(
    'clears the alarm when its $target is deleted, and keeps it in history',
    async ({ target, clearReason }) => {
      const plant = await arrangeEngineer();
      await plant.publishValues(6.3);

      await plant.engineer.api.delete(`/${target}s/${plant[target].id}`).expect(204);

      expect(await plant.listStoredAlarms()).toMatchObject([{ state: 'cleared', clearReason }]);
    },
  );
});

describe('state rules', () => {
  test('raises while the tag has the given value, and clears on the other', async () => {
    const options = { trueLabel: 'Tripped' };
    const { putRules, publishValues } = await arrangeEngineer({ dataType: 'bool', thresholds: [], options });
    await putRules({ alarmRule: STATE_RULE }).expect(200);

    const alarms = await publishValues(false, true, true, false);

    expect(alarms).toMatchObject([
      { kind: 'state', value: true, summary: 'State · Tripped', state: 'cleared' },
    ]);
  });

  test('keeps the rule when a request omits it', async () => {
    const { putRules } = await arrangeEngineer({ dataType: 'bool', thresholds: [] });
    await putRules({ alarmRule: STATE_RULE }).expect(200);

    const response = await putRules({}).expect(200);

    expect(response.body.alarmRule).toEqual(STATE_RULE);
  });
});

describe('deviation rules', () => {
  async function arrangeDeviation() {
    const plant = await arrangeEngineer({ thresholds: [] });
    const controller = await plant.server.createDevice(plant.section, { name: 'Controller' });
    const setpointTag = await plant.server.createTag(controller, { name: 'Pressure setpoint' });
    await plant.putRules({ alarmRule: { ...DEVIATION_RULE, setpointTagId: setpointTag.id } }).expect(200);
    plant.server.publishValue(setpointTag, 6);
    return { ...plant, setpointTag };
  }

  test('raises nothing at exactly the allowed difference', async () => {
    const { publishValues } = await arrangeDeviation();

    expect(await publishValues(6.2, 5.8)).toEqual([]);
  });

  test('raises when the setpoint moves away from the measure', async () => {
    const { server, setpointTag, publishValues, listStoredAlarms } = await arrangeDeviation();
    await publishValues(6);

    server.publishValue(setpointTag, 7);

    expect(await listStoredAlarms()).toMatchObject([
      { kind: 'deviation', summary: 'Off setpoint · 6 bar, setpoint 7' },
    ]);
  });

  test('clears only past the deadband', async () => {
    const { publishValues } = await arrangeDeviation();

    expect(await publishValues(6.3, 6.15, 6.3, 6.1)).toMatchObject([{ state: 'cleared' }]);
  });

  test('clears when the setpoint tag on another device is deleted', async () => {
    const { engineer, setpointTag, publishValues, listStoredAlarms } = await arrangeDeviation();
    await publishValues(9);

    await engineer.api.delete(`/tags/${setpointTag.id}`).expect(204);

    expect(await listStoredAlarms()).toMatchObject([
      { state: 'cleared', clearReason: 'The alarm rule was removed' },
    ]);
  });

  test('forgets the setpoint when its device gets another address', async () => {
    const { server, site, setpointTag, publishValues } = await arrangeDeviation();
    const { database, catalog } = server.services;
    await database
      .updateTable('devices')
      .set({ address: 'Another gateway', version: 2 })
      .where('id', '=', setpointTag.deviceId)
      .execute();

    // As the reload of a concurrent edit, which precedes the device's own and does not list it.
    await catalog.reloadSite(site.id);

    expect(await publishValues(9)).toEqual([]);
  });

  test('resumes when its setpoint tag is a number again', async () => {
    const { server, device, engineer, putRules, publishValues } = await arrangeEngineer({ thresholds: [] });
    const setpointTag = await server.createTag(device, { name: 'Pressure setpoint' });
    await putRules({ alarmRule: { ...DEVIATION_RULE, setpointTagId: setpointTag.id } }).expect(200);
    const { name } = setpointTag;
    await engineer.api
      .put(`/tags/${setpointTag.id}`)
      .send({ name, dataType: 'bool', version: 1 })
      .expect(200);

    await engineer.api
      .put(`/tags/${setpointTag.id}`)
      .send({ name, dataType: 'number', version: 2 })
      .expect(200);
    server.publishValue(setpointTag, 6);

    expect(await publishValues(9)).toMatchObject([{ kind: 'deviation' }]);
  });

  test('refuses a setpoint tag in another section', async () => {
    const { server, site, putRules } = await arrangeEngineer();
    const otherTag = await server.createTag(
      await server.createDevice(await server.createSection(site, 'Dosing room')),
    );

    const response = await putRules({ alarmRule: { ...DEVIATION_RULE, setpointTagId: otherTag.id } }).expect(
      400,
    );

    expect(Object.keys(response.body.fieldErrors)).toEqual(['alarmRule.setpointTagId']);
  });
});

describe('communication rules', () => {
  test('clears the alarm of an offline device when its rule is switched off', async () => {
    const { server, section, engineer, listStoredAlarms } = await arrangeEngineer();
    const device = await server.createDevice(section, { name: 'Dosing PLC' });
    server.services.deviceStatuses.markOffline(device.id, 'No answer.');
    const path = `/devices/${device.id}/communication-rule`;
    const { body: rule } = await engineer.api.get(path).expect(200);

    await engineer.api
      .put(path)
      .send({ ...rule, isEnabled: false })
      .expect(200);

    expect(await listStoredAlarms()).toMatchObject([
      { state: 'cleared', clearReason: 'The alarm rule was removed' },
    ]);
  });

  test('gives 409 for an outdated version', async () => {
    const { device, engineer } = await arrangeEngineer();
    const rule = { isEnabled: true, severity: 'warning', delaySeconds: 30, version: device.version };
    await engineer.api.put(`/devices/${device.id}/communication-rule`).send(rule).expect(200);

    await engineer.api.put(`/devices/${device.id}/communication-rule`).send(rule).expect(409);
  });
});

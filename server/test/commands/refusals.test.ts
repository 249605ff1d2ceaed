import { describe, expect, test } from 'vitest';
import type { TagSeed } from '../../dev/insertPlant.js';
import { waitForDeviceState, waitForValue } from '../support/waitForDevice.js';
import { RUN_COMMAND, startCommandPlant } from './commandFixtures.js';

type Plant = Awaited<ReturnType<typeof startCommandPlant>>;

const SETPOINT = { name: 'Extra', kind: 'setpoint', writable: true, minWrite: 0, maxWrite: 100 } as const;
/** One poll at the start, so that a test decides the age and quality of the latest reading. */
const SINGLE_POLL = { device: { options: { pollIntervalMs: 3_600_000 } } };

function postSetpoint(plant: Plant, overrides: object) {
  return plant.postRequest({ ...plant.createRequest(plant.setpointTag, 40, 30), ...overrides });
}

function formatServerTime(plant: Plant, offsetMs: number) {
  return new Date(plant.server.clock.getTimeMs() + offsetMs).toISOString();
}

async function postToNewTag(plant: Plant, seed: Partial<TagSeed>, requested: number | boolean) {
  const tag = await plant.server.createTag(plant.device, seed);
  const previous = typeof requested === 'number' ? 0 : false;
  if (tag.address) await waitForValue(plant.server, tag, previous);
  return plant.postRequest(plant.createRequest(tag, requested, previous));
}

interface RefusalCase {
  title: string;
  status: number;
  reason: string;
  send(plant: Plant): PromiseLike<{ status: number; body: { reason: string } }>;
}

const REFUSAL_CASES: RefusalCase[] = [
  {
    title: 'a manager',
    status: 403,
    reason: 'operator or engineer role',
    async send({ server, site, setpointTag, createRequest }) {
      const manager = await server.createUserWithRole('manager', site);
      return manager.api.post('/commands').send(createRequest(setpointTag, 40, 30));
    },
  },
  {
    title: 'an operator of another section',
    status: 404,
    reason: 'doesn’t exist',
    async send({ server, site, setpointTag, createRequest }) {
      const otherSectionUser = await server.createUserWithRole(
        'operator',
        await server.createSection(site, 'Dosing'),
      );
      return otherSectionUser.api.post('/commands').send(createRequest(setpointTag, 40, 30));
    },
  },
  {
    title: 'a value out of range',
    status: 400,
    reason: 'Must be between 10 and 80 bar',
    send: (plant) => postSetpoint(plant, { requested: 95 }),
  },
  {
    title: 'a bool for a number',
    status: 400,
    reason: 'Enter a number',
    send: (plant) => postSetpoint(plant, { requested: false }),
  },
  {
    title: 'a number for a bool',
    status: 400,
    reason: 'started or stopped',
    send: (plant) => plant.postRequest(plant.createRequest(plant.pumpTag, 1)),
  },
  {
    title: 'a value between two raw steps',
    status: 400,
    reason: 'steps of 1',
    send: (plant) => postToNewTag(plant, { ...SETPOINT, address: '40011' }, 12.7),
  },
  {
    title: 'a request that was delayed by 40 s',
    status: 409,
    reason: 'took too long',
    send: (plant) => postSetpoint(plant, { expiresAt: formatServerTime(plant, 5000 - 40_000) }),
  },
  {
    title: 'an expiry time far ahead',
    status: 400,
    reason: 'over 15 s ahead',
    send: (plant) => postSetpoint(plant, { expiresAt: formatServerTime(plant, 60_000) }),
  },
  {
    title: 'a setpoint that has changed since the user saw it',
    status: 409,
    reason: 'changed to 30 bar',
    send: (plant) => postSetpoint(plant, { previous: 35 }),
  },
  {
    title: 'a read-only tag',
    status: 409,
    reason: 'read-only',
    send: (plant) => plant.postRequest(plant.createRequest(plant.pressureTag, 6, 5)),
  },
  {
    title: 'a tag without an address',
    status: 409,
    reason: 'not connected yet',
    send: (plant) => postToNewTag(plant, SETPOINT, 40),
  },
  {
    title: 'Stop on an offline device',
    status: 409,
    reason: 'offline',
    async send({ server, simulator, device, pumpTag, createRequest, postRequest }) {
      await simulator.stop();
      await waitForDeviceState(server, device, 'offline');
      return postRequest(createRequest(pumpTag, false));
    },
  },
  {
    title: 'a setpoint whose value is stale',
    status: 409,
    reason: 'stale or bad',
    send(plant) {
      plant.server.clock.advanceTime(61_000);
      return postSetpoint(plant, {});
    },
  },
  {
    title: 'Start with a bad value',
    status: 409,
    reason: 'stale or bad',
    send({ server, pumpTag, createRequest, postRequest }) {
      server.publishValue(pumpTag, null, { quality: 'bad' });
      return postRequest(createRequest(pumpTag, true));
    },
  },
  {
    title: 'Start without a feedback value',
    status: 409,
    reason: 'feedback tag',
    async send(plant) {
      const { id } = await plant.server.createTag(plant.device, { name: 'Running', dataType: 'bool' });
      const seed = { ...RUN_COMMAND, name: 'Run', address: '00002', options: { feedbackTagId: id } };
      return postToNewTag(plant, seed, true);
    },
  },
  {
    title: 'Stop on a start pulse',
    status: 400,
    reason: 'can only start',
    send(plant) {
      const options = { feedbackTagId: plant.pumpTag.id, pulseDurationMs: 100 };
      return postToNewTag(plant, { ...RUN_COMMAND, name: 'Start', address: '00002', options }, false);
    },
  },
];

describe('is audited and writes nothing', () => {
  test.each(REFUSAL_CASES)('the refusal of $title', async ({ send, status, reason }) => {
    const plant = await startCommandPlant(SINGLE_POLL);

    const response = await send(plant);

    expect([response.status, response.body.reason]).toEqual([status, expect.stringContaining(reason)]);
    expect(await plant.listAuditEntries()).toMatchObject([
      { action: 'command.refused', siteId: plant.site.id, after: { reason: response.body.reason } },
    ]);
    expect(plant.simulator.requests.filter((request) => request.words)).toEqual([]);
  });
});

test('allows Stop while the value is stale', async () => {
  const { server, simulator, pumpTag, sendCommand, waitForState } = await startCommandPlant(SINGLE_POLL);
  server.clock.advanceTime(61_000);

  await waitForState(await sendCommand(pumpTag, false), 'applied');

  expect(simulator.writes).toHaveLength(1);
});

test('hides a command from a user who cannot see its section', async () => {
  const { server, site, setpointTag, sendCommand } = await startCommandPlant();
  const outsider = await server.createUserWithRole('engineer', await server.createSection(site, 'Dosing'));

  const command = await sendCommand(setpointTag, 40, 30);

  await outsider.api.get(`/commands/${command.id}`).expect(404);
});

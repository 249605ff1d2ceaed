import { describe, expect, test } from 'vitest';
import { arrangeSamplePlant } from '../support/samples/arrangeSamplePlant.js';
import { createSampleRequest, OPERATIONS, sendOperation } from '../support/samples/operations.js';
import { ACCESS_RULES, CALLER_NAMES, OK } from './routeAccessTable.js';

const ALL_ROLES = ['operator', 'engineer', 'manager'] as const;

async function arrangeCallers() {
  const { server, site, section, plant } = await arrangeSamplePlant();
  const otherSection = await server.createSection(site, 'Dosing room');
  const otherSite = await server.createSite({ name: 'Riverside Treatment Works' });
  const createUserWithAllRoles = (siteId, sectionId) =>
    server.createUser({ grants: ALL_ROLES.map((role) => ({ siteId, sectionId, role })) });

  const callers = {
    noSession: { ...(await server.createUser()), accessToken: 'none' },
    otherSite: await createUserWithAllRoles(otherSite.id, null),
    otherSection: await createUserWithAllRoles(site.id, otherSection.id),
    operator: await server.createUserWithRole('operator', site),
    manager: await server.createUserWithRole('manager', site),
    administrator: await server.createUser({ organizationRole: 'administrator' }),
    engineer: await server.createUserWithRole('engineer', site),
    gateway: { ...(await server.createUser()), accessToken: plant.gatewayKey },
  };
  async function callOperation(operation, callerName) {
    const caller = callers[callerName];
    return sendOperation(
      server.url,
      operation,
      await createSampleRequest(plant, operation, caller),
      caller.accessToken,
    );
  }
  return { callOperation, sectionMarkers: [section.id, section.name, plant.ids.deviceId, plant.ids.tagId] };
}

describe('the access table', () => {
  test('lists every route of openapi.json once', () => {
    const listedIds = ACCESS_RULES.flatMap(({ operationIds }) => operationIds);

    expect(listedIds.sort()).toEqual(OPERATIONS.map(({ operationId }) => operationId).sort());
  });

  test.each(OPERATIONS)('holds for $method $path', async (operation) => {
    const { callOperation } = await arrangeCallers();
    const rule = ACCESS_RULES.find(({ operationIds }) => operationIds.includes(operation.operationId));

    const statuses = {};
    for (const name of CALLER_NAMES) {
      const { status } = await callOperation(operation, name);
      statuses[name] = status < 300 ? OK : status;
    }

    expect(statuses).toEqual(
      Object.fromEntries(CALLER_NAMES.map((name, index) => [name, rule?.statuses[index]])),
    );
  });
});

describe('a caller outside the section', () => {
  test.each(['otherSection', 'otherSite'])(
    'finds no trace of it in any GET response as %s',
    async (callerName) => {
      const { callOperation, sectionMarkers } = await arrangeCallers();

      const leakingPaths = [];
      for (const operation of OPERATIONS.filter(({ method }) => method === 'GET')) {
        const { text } = await callOperation(operation, callerName);
        if (sectionMarkers.some((marker) => text.includes(marker))) leakingPaths.push(operation.path);
      }

      expect(leakingPaths).toEqual([]);
    },
  );
});

import { expect, test } from 'vitest';
import { validateFeedbackTag } from '../../src/plant/feedbackRules.js';
import { startTestServer } from '../support/startTestServer.js';

test('refuses a feedback tag of another device that reads the command topic', async () => {
  const server = await startTestServer();
  const { section, tag } = await server.createPlant({ tag: { address: 'pump/set' } });
  const device = await server.createDevice(section, { name: 'Pump' });
  const options = { commandTopic: 'pump/set', feedbackTagId: tag.id };

  const fieldErrors = validateFeedbackTag(server.services.catalog, device, {
    storedTag: undefined,
    settings: { ...tag, address: 'pump/state', options },
  });

  expect(fieldErrors).toEqual({ 'options.feedbackTagId': expect.stringContaining('confirm itself') });
});

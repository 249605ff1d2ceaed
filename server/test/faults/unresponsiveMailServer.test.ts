import { expect, test } from 'vitest';
import { startLoadedPlant, TAG_COUNT } from './startLoadedPlant.js';

const ALARM_COUNT = 20;

test('stores readings and alarms while the mail server hangs, and sends each email afterwards', async () => {
  let releaseMailServer;
  const mailServerRelease = new Promise((resolve) => (releaseMailServer = resolve));
  const sentSubjects = [];
  const mailSender = {
    sendMail: ({ subject }) => mailServerRelease.then(() => void sentSubjects.push(subject)),
  };
  const { publishRounds, watchRounds, countStoredReadings } = await startLoadedPlant({
    overrides: { mailSender },
  });
  const { socket } = await watchRounds();

  const roundCount = await publishRounds(20, ALARM_COUNT);
  await expect.poll(countStoredReadings).toBe(roundCount * TAG_COUNT);
  await expect.poll(() => socket.listMessages('alarm.raised').length).toBe(ALARM_COUNT);
  releaseMailServer();

  await expect.poll(() => new Set(sentSubjects).size).toBe(ALARM_COUNT);
  expect(sentSubjects).toHaveLength(ALARM_COUNT);
});

import { expect, test } from 'vitest';
import { arrangeAlarmPlant } from '../support/alarmFixtures.js';

test.each([
  {
    title: 'an active alarm',
    values: [6.3],
    isAcknowledged: false,
    countedAs: ['warning', 'unacknowledged'],
  },
  { title: 'an acknowledged alarm', values: [6.3], isAcknowledged: true, countedAs: ['warning'] },
  {
    title: 'an alarm that cleared unseen',
    values: [6.3, 5],
    isAcknowledged: false,
    countedAs: ['unacknowledged'],
  },
  { title: 'a closed alarm', values: [6.3, 5], isAcknowledged: true, countedAs: [] },
])('$title is counted as $countedAs', async ({ values, isAcknowledged, countedAs }) => {
  const { operator, publishValues, listStoredAlarms } = await arrangeAlarmPlant();
  const [alarm] = await publishValues(...values);
  if (isAcknowledged) await operator.api.post(`/alarms/${alarm.id}/acknowledge`).send({}).expect(200);

  expect(await listStoredAlarms()).toMatchObject([{ countedAs }]);
});

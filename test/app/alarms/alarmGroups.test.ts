import { EMPTY_ALARM_FILTER, groupAlarms, type AlarmFilter } from '../../../src/app/alarms/alarmGroups';
import type { Alarm } from '../../../src/protocol/generated';
import { buildAlarm } from '../../fakes/builders';

const TIME = '2027-01-10T02:00:00.000Z';

function listGroupedIds(alarms: Alarm[], filter: AlarmFilter = EMPTY_ALARM_FILTER) {
  return groupAlarms(alarms, filter).map((group) => [group.name, ...group.alarms.map(({ id }) => id)]);
}

describe('groupAlarms', () => {
  test('orders the groups by the attention that they need', () => {
    const alarms = [
      buildAlarm({ id: 'a', shelvedUntil: TIME }),
      buildAlarm({ id: 'b', state: 'acknowledged', ackAt: TIME }),
      buildAlarm({ id: 'c', state: 'cleared', clearedAt: TIME }),
      buildAlarm({ id: 'd' }),
    ];

    expect(listGroupedIds(alarms)).toEqual([
      ['toAcknowledge', 'd'],
      ['clearedUnseen', 'c'],
      ['acknowledged', 'b'],
      ['shelved', 'a'],
    ]);
  });

  test('lists an older critical alarm above a newer warning', () => {
    const alarms = [buildAlarm({ id: 'newer' }), buildAlarm({ id: 'older', severity: 'critical' })];

    expect(listGroupedIds(alarms)).toEqual([['toAcknowledge', 'older', 'newer']]);
  });

  test('applies the severity and the section together', () => {
    const alarms = [
      buildAlarm({ id: 'a' }),
      buildAlarm({ id: 'b', severity: 'info' }),
      buildAlarm({ id: 'c', sectionId: 'other' }),
    ];

    expect(listGroupedIds(alarms, { severity: 'warning', sectionId: 'section-1' })).toEqual([
      ['toAcknowledge', 'a'],
    ]);
  });
});

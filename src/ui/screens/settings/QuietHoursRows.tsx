import type { ReactElement } from 'react';
import { useConnection } from '../../../app';
import { formatTimeZoneName, getPhoneTimeZone } from '../../../app/formatting';
import { useQuietHoursUpdate } from '../../../app/settings/notificationSettings';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { QuietHours } from '../../../protocol/generated';
import { ChoiceRow, Fieldset, RowGroup, SwitchRow, ValueRow, type ChoiceOption } from '../../components';

const DEFAULT_TIMES = { quietStart: '22:00', quietEnd: '06:00' };
const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`,
);

/** The API accepts any minute, so the stored time may lie between the half hours. */
function listTimeOptions(currentTime: string): ChoiceOption<string>[] {
  return [...new Set([...HALF_HOURS, currentTime])].sort().map((time) => ({ value: time, label: time }));
}

/** Each change is saved at once. A failed save shows its reason, and the stored hours again. */
export function QuietHoursRows({ stored }: { readonly stored: QuietHours | null }): ReactElement {
  const { isOnline } = useConnection();
  const update = useQuietHoursUpdate();
  const quietHours = update.isPending ? update.variables : stored;
  const phoneTimeZone = getPhoneTimeZone();
  const zoneNote = quietHours ? ` Times are in ${formatTimeZoneName(quietHours.timezone)}.` : '';
  return (
    <Fieldset isDisabled={!isOnline || update.isPending}>
      <RowGroup note={`High-high, low-low and critical alarms always notify you.${zoneNote}`}>
        <SwitchRow
          label="Quiet hours"
          value={quietHours !== null}
          error={update.error ? getErrorMessage(update.error) : undefined}
          onChange={(isOn) => update.mutate(isOn ? { ...DEFAULT_TIMES, timezone: phoneTimeZone } : null)}
        />
        {quietHours && (
          <>
            <ChoiceRow
              label="From"
              options={listTimeOptions(quietHours.quietStart)}
              value={quietHours.quietStart}
              onChange={(quietStart) => update.mutate({ ...quietHours, quietStart })}
            />
            <ChoiceRow
              label="Until"
              options={listTimeOptions(quietHours.quietEnd)}
              value={quietHours.quietEnd}
              onChange={(quietEnd) => update.mutate({ ...quietHours, quietEnd })}
            />
            {quietHours.timezone !== phoneTimeZone && (
              <ValueRow
                label={`Switch to ${formatTimeZoneName(phoneTimeZone)}`}
                labelColor="actionText"
                hasChevron={false}
                isDisabled={!isOnline}
                onPress={() => update.mutate({ ...quietHours, timezone: phoneTimeZone })}
              />
            )}
          </>
        )}
      </RowGroup>
    </Fieldset>
  );
}

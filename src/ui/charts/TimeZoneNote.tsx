import { memo, type ReactElement } from 'react';
import { useServerTime, useSite } from '../../app';
import { getTimeZoneNote, HOUR_MS } from '../../app/formatting';
import { AppText } from '../components';

/** Names the site's time zone when its clock differs from the phone's. */
export const TimeZoneNote = memo(function TimeZoneNote(): ReactElement | null {
  const note = getTimeZoneNote(useServerTime(HOUR_MS), useSite().timezone);
  if (note === null) return null;
  return (
    <AppText variant="caption" align="right">
      Times are in {note}
    </AppText>
  );
});

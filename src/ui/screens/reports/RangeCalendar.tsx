import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { Icon } from '../../components';
import { colors, metrics, opacities, typography } from '../../theme';

/** Six weeks of touch targets. */
const CALENDAR_HEIGHT = 6 * metrics.touchTarget;
const LABEL_STYLE = { ...typography.body, color: colors.text };
const SELECTOR_LABEL_STYLE = { ...typography.bodyStrong, color: colors.text };
const SELECTED_STYLE = { backgroundColor: colors.actionFill, borderRadius: metrics.radius };
const BUTTON_STYLE = {
  minWidth: metrics.touchTarget,
  minHeight: metrics.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const CALENDAR_STYLES: ComponentProps<typeof DateTimePicker>['styles'] = {
  button_prev: BUTTON_STYLE,
  button_next: BUTTON_STYLE,
  month_selector: BUTTON_STYLE,
  year_selector: BUTTON_STYLE,
  month_selector_label: SELECTOR_LABEL_STYLE,
  year_selector_label: SELECTOR_LABEL_STYLE,
  weekday_label: { ...typography.caption, color: colors.label },
  day_label: LABEL_STYLE,
  month_label: LABEL_STYLE,
  year_label: LABEL_STYLE,
  selected: SELECTED_STYLE,
  selected_month: SELECTED_STYLE,
  selected_year: SELECTED_STYLE,
  range_fill: { backgroundColor: colors.actionEdge },
  range_middle: { backgroundColor: colors.transparent },
  disabled: { opacity: opacities.disabled },
};

const CALENDAR_ICONS = { IconPrev: <Icon icon={ChevronLeft} />, IconNext: <Icon icon={ChevronRight} /> };

/** Dates are `YYYY-MM-DD`. */
interface RangeCalendarProps {
  readonly firstDate: string;
  readonly lastDate: string | null;
  readonly maxDate: string;
  readonly onChange: (firstDate: string, lastDate: string | null) => void;
}

/** The picker works in the phone's time zone, so only the calendar date of its result has meaning. */
function formatPickedDate(pickedDate: NonNullable<DateType>): string {
  const date = new Date(pickedDate.valueOf());
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

export function RangeCalendar({ firstDate, lastDate, maxDate, onChange }: RangeCalendarProps): ReactElement {
  return (
    <DateTimePicker
      mode="range"
      containerHeight={CALENDAR_HEIGHT}
      firstDayOfWeek={1}
      startDate={firstDate}
      endDate={lastDate ?? undefined}
      minDate="1971-01-01"
      maxDate={maxDate}
      styles={CALENDAR_STYLES}
      components={CALENDAR_ICONS}
      onChange={({ startDate, endDate }) =>
        onChange(
          startDate ? formatPickedDate(startDate) : firstDate,
          endDate ? formatPickedDate(endDate) : null,
        )
      }
    />
  );
}

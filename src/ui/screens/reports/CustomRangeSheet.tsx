import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServerTime, useSite } from '../../../app';
import { formatDate, formatTime, MINUTE_MS } from '../../../app/formatting';
import type { TimeRange } from '../../../app/history/trendPoints';
import {
  convertToTimeRange,
  createCustomRangeForm,
  customRangeSchema,
  DAY_MINUTES,
  getSiteDate,
} from '../../../app/reports/customRangeForm';
import { resolveRange, type ReportRange } from '../../../app/reports/reportRange';
import { TimeZoneNote } from '../../charts/TimeZoneNote';
import { BottomSheet, FormChoiceRow, RaisedButton, RowGroup, type ChoiceOption } from '../../components';
import { RangeCalendar } from './RangeCalendar';

const TIME_STEP_MINUTES = 15;

function listTimeOptions(firstMinute: number): ChoiceOption<number>[] {
  return Array.from({ length: DAY_MINUTES / TIME_STEP_MINUTES }, (_, index) => {
    const minute = firstMinute + index * TIME_STEP_MINUTES;
    return { value: minute, label: minute === DAY_MINUTES ? '24:00' : formatTime(minute * MINUTE_MS, 'UTC') };
  });
}

interface CustomRangeSheetProps {
  readonly range: ReportRange;
  readonly onChange: (range: TimeRange) => void;
  readonly onClose: () => void;
}

/** Open while it is mounted. */
export function CustomRangeSheet({ range, onChange, onClose }: CustomRangeSheetProps): ReactElement {
  const { timezone } = useSite();
  const nowMs = useServerTime(MINUTE_MS);
  const initialRange = resolveRange(typeof range === 'string' ? 'yesterday' : range, '15m', nowMs, timezone);
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: zodResolver(customRangeSchema),
    defaultValues: createCustomRangeForm(initialRange, timezone),
  });
  const [firstDate, lastDate] = useWatch({ control, name: ['firstDate', 'lastDate'] });

  const applyRange = handleSubmit((form) => {
    onChange(convertToTimeRange(form, timezone));
    onClose();
  });

  function changeDates(nextFirstDate: string, nextLastDate: string | null): void {
    setValue('firstDate', nextFirstDate);
    setValue('lastDate', nextLastDate);
    clearErrors();
  }

  return (
    <BottomSheet
      isOpen
      title="Custom range"
      subtitle="Tap the first day, then the last"
      onClose={onClose}
      footer={<RaisedButton label="Apply range" onPress={() => void applyRange()} />}
    >
      <RangeCalendar
        firstDate={firstDate}
        lastDate={lastDate}
        maxDate={getSiteDate(nowMs, timezone)}
        onChange={changeDates}
      />
      <RowGroup isInset>
        <FormChoiceRow
          control={control}
          name="startMinute"
          label={`From ${formatDate(firstDate, 'UTC')}`}
          options={listTimeOptions(0)}
        />
        <FormChoiceRow
          control={control}
          name="endMinute"
          label={`To ${formatDate(lastDate ?? firstDate, 'UTC')}`}
          options={listTimeOptions(TIME_STEP_MINUTES)}
        />
      </RowGroup>
      <TimeZoneNote />
    </BottomSheet>
  );
}

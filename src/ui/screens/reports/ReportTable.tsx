import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime, useSite } from '../../../app';
import { formatRelativeDate, formatTime, formatTimeWithSeconds } from '../../../app/formatting';
import { listCells, listColumnTitles, type TableFormat } from '../../../app/reports/tableCells';
import type { HistoryReading } from '../../../protocol/generated';
import { AppText } from '../../components';
import { colors, metrics, spacing, type ColorName } from '../../theme';

/** Midnight falls on a quarter of an hour in every time zone. */
const DATE_RESOLUTION_MS = 15 * 60_000;
/** Longer values get smaller type, so that three of them fit a narrow phone. */
const MAX_FULL_SIZE_LENGTH = 7;

interface CellsProps {
  readonly isRaw: boolean;
  readonly time: string;
  readonly cells: readonly string[];
  readonly color: ColorName;
  readonly accessibilityLabel?: string;
}

function Cells({ isRaw, time, cells, color, accessibilityLabel }: CellsProps): ReactElement {
  const isLong = cells.length > 2 && cells.some((cell) => cell.length > MAX_FULL_SIZE_LENGTH);
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.cells}>
      <AppText color={color} style={isRaw ? styles.cell : styles.time}>
        {time}
      </AppText>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={isLong ? 'caption' : 'body'}
          color={color}
          align="right"
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

export function ReportTableHeader({ format }: { readonly format: TableFormat }): ReactElement {
  return (
    <View style={styles.header}>
      <Cells isRaw={format.isRaw} time="Time" cells={listColumnTitles(format)} color="label" />
    </View>
  );
}

interface ReportTableRowProps {
  readonly format: TableFormat;
  readonly row: HistoryReading;
  /** The time of the row above. A date heading separates rows of different days. */
  readonly previousTime: string | undefined;
  readonly isLast: boolean;
}

export const ReportTableRow = memo(function ReportTableRow({
  row,
  previousTime,
  isLast,
  format,
}: ReportTableRowProps): ReactElement {
  const { timezone } = useSite();
  const nowMs = useServerTime(DATE_RESOLUTION_MS);
  const date = formatRelativeDate(row.ts, timezone, nowMs);
  const startsDate = date !== formatRelativeDate(previousTime ?? nowMs, timezone, nowMs);
  const time = (format.isRaw ? formatTimeWithSeconds : formatTime)(row.ts, timezone);
  const cells = listCells(format, row);
  const titles = listColumnTitles(format);
  const spokenCells =
    cells.length === titles.length ? cells.map((cell, index) => `${titles[index]} ${cell}`) : cells;
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      {startsDate && (
        <AppText variant="heading" style={styles.date}>
          {date}
        </AppText>
      )}
      <Cells
        isRaw={format.isRaw}
        time={time}
        cells={cells}
        color={row.quality === 'good' ? 'text' : 'secondary'}
        accessibilityLabel={[time, ...spokenCells].join(', ')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    borderTopLeftRadius: metrics.radius,
    borderTopRightRadius: metrics.radius,
    backgroundColor: colors.surface,
  },
  row: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  lastRow: { borderBottomLeftRadius: metrics.radius, borderBottomRightRadius: metrics.radius },
  date: { paddingHorizontal: spacing.md, paddingVertical: 6, backgroundColor: colors.surfaceSelected },
  cells: {
    minHeight: 35,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  time: { minWidth: 44 },
  cell: { flex: 1 },
});

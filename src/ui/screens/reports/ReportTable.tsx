import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServerTime, useSite } from '../../../app';
import { formatRelativeDate, formatTime, formatTimeWithSeconds } from '../../../app/formatting';
import { listCells, listColumnTitles, type TableFormat } from '../../../app/reports/tableCells';
import type { HistoryReading } from '../../../protocol/generated';
import { AppText } from '../../components';
import {
  colors,
  DIGIT_WIDTH,
  metrics,
  spacing,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

/** Midnight falls on a quarter of an hour in every time zone. */
const DATE_RESOLUTION_MS = 15 * 60_000;
const TIME_WIDTH = 44;
/** The screen's and the row's padding, and the gaps between cells. */
const UNUSABLE_WIDTH = 2 * metrics.screenPadding + 2 * spacing.md + 3 * spacing.xs;

/** The largest type in which the values fit side by side, or null if they need a line each. */
function useCellVariant({ isRaw, maxValueLength }: TableFormat): 'body' | 'caption' | null {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = (width - UNUSABLE_WIDTH - (isRaw ? 0 : TIME_WIDTH * fontScale)) / 3;
  const maxFontSize = cellWidth / (maxValueLength * DIGIT_WIDTH * fontScale);
  return (['body', 'caption'] as const).find((name) => typography[name].fontSize <= maxFontSize) ?? null;
}

interface CellsProps {
  readonly isRaw: boolean;
  readonly time: string;
  readonly cells: readonly string[];
  readonly variant: TextVariant;
  readonly color: ColorName;
  readonly accessibilityLabel?: string;
}

function Cells({ isRaw, time, cells, variant, color, accessibilityLabel }: CellsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.cells}>
      <AppText
        variant={variant}
        color={color}
        style={isRaw ? styles.cell : { minWidth: TIME_WIDTH * fontScale }}
      >
        {time}
      </AppText>
      {cells.map((cell, index) => (
        <AppText key={index} variant={variant} color={color} align="right" style={styles.cell}>
          {cell}
        </AppText>
      ))}
    </View>
  );
}

export function ReportTableHeader({ format }: { readonly format: TableFormat }): ReactElement {
  const titles = useCellVariant(format) ? listColumnTitles(format) : [];
  return (
    <View style={styles.header}>
      <Cells isRaw={format.isRaw} time="Time" cells={titles} variant="detail" color="label" />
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
  const variant = useCellVariant(format);
  const labelledCells =
    cells.length === titles.length ? cells.map((cell, index) => `${titles[index]} ${cell}`) : cells;
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      {startsDate && (
        <AppText variant="heading" style={styles.date}>
          {date}
        </AppText>
      )}
      <Cells
        isRaw={format.isRaw && variant !== null}
        time={time}
        cells={variant ? cells : [labelledCells.join('\n')]}
        variant={variant ?? 'caption'}
        color={row.quality === 'good' ? 'text' : 'secondary'}
        accessibilityLabel={[time, ...labelledCells].join(', ')}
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
    paddingVertical: spacing.xs,
  },
  cell: { flex: 1 },
});

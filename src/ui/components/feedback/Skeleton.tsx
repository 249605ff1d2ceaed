import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, metrics, spacing } from '../../theme';

interface SkeletonProps {
  /** The number of placeholder blocks. */
  readonly count?: number;
  /** The height of each block. */
  readonly height?: number;
  readonly label?: string;
}

/** Placeholder blocks in the shape of the content that is loading. */
export function Skeleton({ count = 4, height = 72, label = 'Loading' }: SkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height, opacity: 1 - index / (count + 1) }]}>
          <View style={[styles.line, styles.longLine]} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  block: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: metrics.radius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.divider },
  longLine: { width: '60%' },
  shortLine: { width: '35%' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, metrics } from '../../theme';

interface CardSegmentProps {
  readonly isFirst?: boolean;
  readonly isLast?: boolean;
  readonly children: ReactNode;
}

/** One item of a virtualised list that looks like a `RowGroup`. */
export function CardSegment({ isFirst = false, isLast = false, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.segment, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  first: { borderTopLeftRadius: metrics.radius, borderTopRightRadius: metrics.radius },
  last: { borderBottomLeftRadius: metrics.radius, borderBottomRightRadius: metrics.radius },
});

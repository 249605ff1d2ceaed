import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, metrics, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import type { TextLinkProps } from '../basics/TextLink';
import { GroupHeading } from '../layout/GroupHeading';

interface RowGroupProps {
  readonly children: ReactNode;
  readonly title?: string;
  readonly action?: TextLinkProps;
  /** Help text below the rows. */
  readonly note?: string;
  /** Uses the page colour as the fill, for a group inside a sheet. */
  readonly isInset?: boolean;
}

export function RowGroup({ children, title, action, note, isInset = false }: RowGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && <GroupHeading title={title} action={action} />}
      <View style={[styles.surface, isInset && styles.inset]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {note !== undefined && (
        <AppText variant="caption" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: metrics.radius, backgroundColor: colors.surface, overflow: 'hidden' },
  inset: { backgroundColor: colors.background },
  // Every row draws a divider above itself; this offset clips the first one.
  rows: { marginTop: -1 },
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { ErrorText } from '../feedback/ErrorText';

export interface RowMessages {
  readonly error?: string;
  /** Shown while there is no `error`. */
  readonly hint?: string;
}

interface RowProps extends RowMessages {
  readonly children: ReactNode;
  /** Pass false when the child is pressable and must reach the edges. */
  readonly isPadded?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** One entry of a `RowGroup`: its divider, any content, and an error or hint below. */
export function Row({ children, error, hint, isPadded = true, style }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[isPadded && styles.padded, style]}>{children}</View>
      {(error ?? hint) !== undefined && (
        <View style={styles.message}>
          {error === undefined ? <AppText variant="caption">{hint}</AppText> : <ErrorText message={error} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  padded: { padding: spacing.md, gap: spacing.sm },
  message: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

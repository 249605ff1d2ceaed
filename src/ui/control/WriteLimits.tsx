import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCommandValueWithUnit } from '../../app/control/controlRules';
import type { Tag } from '../../protocol/generated';
import { AppText } from '../components';
import { spacing } from '../theme';

/** The labels under a slider or a range bar that spans the tag's write limits. */
export function WriteLimits({ tag }: { readonly tag: Tag }): ReactElement {
  return (
    <View style={styles.labels}>
      <AppText variant="caption" style={styles.label}>
        Min {formatCommandValueWithUnit(tag, tag.minWrite)}
      </AppText>
      <AppText variant="caption" align="right" style={styles.label}>
        Max {formatCommandValueWithUnit(tag, tag.maxWrite)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});

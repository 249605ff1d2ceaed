import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, spacing, type ColorName } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon, type IconComponent } from '../basics/Icon';

export interface RowLabelProps {
  readonly label: string;
  /** A second line below the label. */
  readonly description?: string;
  readonly labelColor?: ColorName;
  readonly icon?: IconComponent;
  /** Replaces `icon`, for example with a `SeverityIcon`. */
  readonly leading?: ReactNode;
}

/** The layout that all rows share: icon and label on the left, `children` on the right. */
export function RowContent({
  label,
  description,
  labelColor,
  icon,
  leading,
  children,
}: RowLabelProps & { readonly children?: ReactNode }): ReactElement {
  return (
    <View style={styles.content}>
      {leading ?? (icon && <Icon icon={icon} color={labelColor} />)}
      <View style={styles.labels}>
        <AppText color={labelColor}>{label}</AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});

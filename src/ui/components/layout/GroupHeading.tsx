import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { TextLink, type TextLinkProps } from '../basics/TextLink';

interface GroupHeadingProps {
  readonly title: string;
  readonly action?: TextLinkProps;
}

export function GroupHeading({ title, action }: GroupHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {action && (
        <View style={styles.action}>
          <TextLink {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1, paddingVertical: 6 },
  // The 48-point target overlaps the gaps around the heading, so that an action does not change its height.
  action: { marginVertical: -spacing.sm },
});

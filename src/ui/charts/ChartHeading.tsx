import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components';
import { spacing } from '../theme';

interface ChartHeadingProps {
  readonly title: string;
  readonly note?: string;
}

export function ChartHeading({ title, note }: ChartHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="label" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" aria-live="polite">
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});

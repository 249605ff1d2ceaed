import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_HEADER_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';

export interface PageHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Without it the header has no back button and a larger title. */
  readonly onBack?: () => void;
  /** `IconButton`s, or a `TextLink`. */
  readonly actions?: ReactNode;
}

export function PageHeader({ title, subtitle, onBack, actions }: PageHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" color="text" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.rootTitles]}>
        <AppText
          role="heading"
          variant={onBack ? 'title' : 'headline'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1, minHeight: 48, justifyContent: 'center', paddingRight: spacing.sm },
  rootTitles: { paddingLeft: spacing.md },
});

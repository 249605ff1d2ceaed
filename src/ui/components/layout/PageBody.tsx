import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, metrics, spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';

export interface PageBodyProps {
  readonly children: ReactNode;
  /** Stays above the content, such as the offline banner. */
  readonly banner?: ReactNode;
  /** Stays below the content, above the home bar and the keyboard. */
  readonly footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls itself; it then gets no padding (see `useListPadding`). */
  readonly isScrollable?: boolean;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
  readonly contentStyle?: StyleProp<ViewStyle>;
}

interface ListPadding {
  readonly paddingTop: number;
  readonly paddingHorizontal: number;
  readonly paddingBottom: number;
}

/** The `contentContainerStyle` of a list that reaches the bottom of the screen. */
export function useListPadding(): ListPadding {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: metrics.screenPadding,
    paddingHorizontal: metrics.screenPadding,
    paddingBottom: metrics.screenPadding + insets.bottom,
  };
}

/** The content of a screen without a header. A tab uses it directly; a stack screen uses `PageFrame`. */
export function PageBody({
  children,
  banner,
  footer,
  isScrollable = true,
  refreshControl,
  contentStyle,
}: PageBodyProps): ReactElement {
  const { paddingBottom } = useListPadding();
  return (
    <View style={styles.body}>
      {banner}
      {isScrollable ? (
        <FormScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: metrics.screenPadding, gap: spacing.md },
  footer: { paddingHorizontal: metrics.screenPadding, paddingTop: spacing.sm, gap: spacing.sm },
});

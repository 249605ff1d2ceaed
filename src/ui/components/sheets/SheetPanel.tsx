import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_HEADER_FONT_SCALE, metrics, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';
import { FormScrollView } from '../layout/FormScrollView';

export interface SheetPanelProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
  /** Stays below the content, above the home bar and the keyboard. */
  readonly footer?: ReactNode;
  /** Fills the screen and neither scrolls nor pads `children`, for a list that scrolls itself. */
  readonly isFullHeight?: boolean;
}

const SLIDE_DISTANCE = 64;
const SLIDE_DURATION_MS = 180;
const DRAG_START_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 80;

export function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  useEffect(() => {
    translateY.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [translateY]);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      // The panel returns in every case, because the owner may keep it open.
      translateY.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
      if (isCompleted && translationY > DRAG_CLOSE_DISTANCE) onClose();
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isFullHeight && styles.fill,
        { paddingBottom: insets.bottom + spacing.lg },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.fill}>
              {/* Never truncated: the end of a name can be all that tells two machines apart. */}
              <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon={X} label="Dismiss" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <FormScrollView bounces={false} style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.sm },
});

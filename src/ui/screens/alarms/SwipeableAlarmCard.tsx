import Check from 'lucide-react-native/icons/check';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Alarm } from '../../../protocol/generated';
import { AppText, Icon } from '../../components';
import { colors, metrics, spacing } from '../../theme';
import { AlarmCard, type AlarmCardProps } from './AlarmCard';

const ACTION_WIDTH = 112;
/** Most of the action must be uncovered, so that scrolling does not acknowledge by accident. */
const SWIPE_THRESHOLD = 80;

interface SwipeableAlarmCardProps extends Omit<AlarmCardProps, 'onAcknowledge'> {
  /** Settles when the server has responded. */
  readonly onAcknowledge: (alarm: Alarm) => Promise<void>;
}

function renderAction(): ReactElement {
  return (
    <View aria-hidden style={styles.action}>
      <Icon icon={Check} color="text" />
      <AppText variant="captionStrong">Acknowledge</AppText>
    </View>
  );
}

/** Key it by the alarm's id: a recycled row would otherwise keep its swipe position. */
export const SwipeableAlarmCard = memo(function SwipeableAlarmCard({
  onAcknowledge,
  onPress,
  onShowDetails,
  ...cardProps
}: SwipeableAlarmCardProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe with a mouse ends in a press, which must not count as a tap.
  const isSwiping = useRef(false);
  const acknowledgeAndClose = (): void =>
    void onAcknowledge(cardProps.alarm).then(() => swipeable.current?.close());

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={acknowledgeAndClose}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      <AlarmCard
        {...cardProps}
        onPress={(alarm) => !isSwiping.current && onPress(alarm)}
        onShowDetails={(alarm) => !isSwiping.current && onShowDetails(alarm)}
        onAcknowledge={acknowledgeAndClose}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  // It extends under the card's rounded corners.
  action: {
    width: ACTION_WIDTH + metrics.radius,
    marginLeft: -metrics.radius,
    marginBottom: metrics.tileEdge,
    paddingLeft: metrics.radius,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderTopRightRadius: metrics.radius,
    borderBottomRightRadius: metrics.radius,
    backgroundColor: colors.actionFill,
  },
});

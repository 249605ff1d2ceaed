import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useCommonValuesContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Covers a sortable item until react-native-sortables has laid the items out. The library ignores a touch that
 * begins earlier, so a held tile would look pressed and give its haptic, but never lift.
 */
export function TouchGuard(): ReactElement | null {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const [isLaidOut, setIsLaidOut] = useState(false);
  useAnimatedReaction(
    () => usesAbsoluteLayout.value,
    (value) => scheduleOnRN(setIsLaidOut, value),
  );
  return isLaidOut ? null : <View style={StyleSheet.absoluteFill} />;
}

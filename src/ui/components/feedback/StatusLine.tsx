import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { AppText } from '../basics/AppText';

interface StatusLineProps {
  readonly status: 'online' | 'offline' | 'unknown';
  readonly text: string;
  readonly numberOfLines?: number;
}

/** A dot and a caption, for the connection state of a device or of the app. */
export function StatusLine({ status, text, numberOfLines = 1 }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.dot, styles[status]]} />
      <AppText
        variant="caption"
        color={status === 'offline' ? 'criticalText' : 'secondary'}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  online: { backgroundColor: colors.running },
  offline: { borderWidth: 1.5, borderColor: colors.criticalText },
  unknown: { backgroundColor: colors.outline },
  text: { flexShrink: 1 },
});

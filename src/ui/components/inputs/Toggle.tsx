import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, metrics } from '../../theme';
import { useIsDisabled } from '../basics/Fieldset';
import { Touchable } from '../basics/Touchable';

export interface ToggleProps {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

/** The graphic of a switch, for a parent that has the switch role. */
export function ToggleTrack({ isOn }: { readonly isOn: boolean }): ReactElement {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** A switch without a visible label. `SwitchRow` has one. */
export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={useIsDisabled(isDisabled)}
      onPress={() => {
        onChange(!value);
      }}
      style={styles.target}
    >
      <ToggleTrack isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 46, height: 28, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.actionFill },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.text },
});

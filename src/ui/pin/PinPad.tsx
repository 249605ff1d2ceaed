import Delete from 'lucide-react-native/icons/delete';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PIN_LENGTH } from '../../app/pin/PinVault';
import type { BiometricMethod } from '../../platform/PlatformAdapters';
import { AppText, ErrorText, RaisedButton } from '../components';
import { colors, spacing } from '../theme';

const DIGIT_ROWS = ['123', '456', '789'];
/** Below this window height the gaps shrink, so that the values being confirmed stay in view. */
const COMPACT_WINDOW_HEIGHT = 700;

interface PinPadProps {
  readonly prompt: string;
  readonly error?: string;
  /** The pad ignores keys until the result settles, and then clears. */
  readonly onComplete: (pin: string) => Promise<void>;
  readonly biometrics?: { readonly method: BiometricMethod; readonly onPress: () => void };
}

function KeyRow({ keys }: { readonly keys: readonly ReactNode[] }): ReactElement {
  return (
    <View style={styles.keyRow}>
      {keys.map((key, index) => (
        <View key={index} style={styles.key}>
          {key}
        </View>
      ))}
    </View>
  );
}

export function PinPad({ prompt, error, onComplete, biometrics }: PinPadProps): ReactElement {
  // Two quick presses can arrive before a render, so the digits are not read from state.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  function setDigits(text: string): void {
    digits.current = text;
    setDigitCount(text.length);
  }

  function appendDigit(digit: string): void {
    if (digits.current.length === PIN_LENGTH) return;
    setDigits(digits.current + digit);
    if (digits.current.length === PIN_LENGTH) void onComplete(digits.current).finally(() => setDigits(''));
  }

  function deleteDigit(): void {
    if (digits.current.length < PIN_LENGTH) setDigits(digits.current.slice(0, -1));
  }

  const renderDigitKey = (digit: string): ReactElement => (
    <RaisedButton label={digit} variant="secondary" labelVariant="title" onPress={() => appendDigit(digit)} />
  );
  const biometricsKey = biometrics && (
    <RaisedButton
      isLabelHidden
      label={`Use ${biometrics.method.name}`}
      icon={biometrics.method.kind === 'face' ? ScanFace : Fingerprint}
      variant="secondary"
      onPress={biometrics.onPress}
    />
  );
  const deleteKey = (
    <RaisedButton
      isLabelHidden
      label="Delete digit"
      icon={Delete}
      variant="secondary"
      onPress={deleteDigit}
    />
  );

  return (
    <View style={{ gap: isCompact ? spacing.xs : spacing.sm }}>
      <AppText align="center">{prompt}</AppText>
      <View
        accessible
        role="img"
        aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
        style={[styles.dots, !isCompact && styles.spacedDots]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </View>
      {error !== undefined && <ErrorText message={error} hasIcon />}
      {DIGIT_ROWS.map((row) => (
        <KeyRow key={row} keys={[...row].map(renderDigitKey)} />
      ))}
      <KeyRow keys={[biometricsKey, renderDigitKey('0'), deleteKey]} />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 14, paddingBottom: spacing.xs },
  spacedDots: { paddingBottom: spacing.md },
  dot: { width: 13, height: 13, borderRadius: 7, borderWidth: 1, borderColor: colors.label },
  filledDot: { borderColor: colors.text, backgroundColor: colors.text },
  keyRow: { flexDirection: 'row', gap: 10 },
  key: { flex: 1 },
});

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type ScaledSize,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, DIGIT_WIDTH, metrics, opacities, spacing, typography } from '../../theme';
import { AppText } from '../basics/AppText';
import { useIsDisabled } from '../basics/Fieldset';
import { Icon, type IconComponent } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const PROPS_BY_KIND = {
  text: {},
  /** Addresses, topics and codes, which the keyboard must not correct. */
  code: VERBATIM_PROPS,
  email: { ...VERBATIM_PROPS, keyboardType: 'email-address', autoComplete: 'email' },
  url: { ...VERBATIM_PROPS, keyboardType: 'url' },
  password: VERBATIM_PROPS,
  // The iOS decimal pad has no minus sign.
  number: { ...VERBATIM_PROPS, keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
  /** Non-negative integers. */
  digits: { ...VERBATIM_PROPS, keyboardType: 'number-pad' },
} as const satisfies Record<string, TextInputProps>;

export interface InputBoxProps extends Omit<
  TextInputProps,
  'style' | 'editable' | 'value' | 'onBlur' | 'onFocus'
> {
  /** The accessible name. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly onBlur?: () => void;
  readonly kind?: keyof typeof PROPS_BY_KIND;
  readonly unit?: string;
  readonly icon?: IconComponent;
  readonly trailing?: ReactNode;
  /** Outlines the box. The parent shows the text. */
  readonly error?: string;
  readonly isDisabled?: boolean;
  /** Uses the page colour as the fill, for a box on a surface. */
  readonly isInset?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInput>;
}

export function isNumericKind(kind: InputBoxProps['kind']): boolean {
  return kind === 'number' || kind === 'digits';
}

/** The padding of the screen and of a row, and a switch beside the box. */
const RESERVED_WIDTH = 108;

/** The width in which a number and its unit show whole. A number that scrolls inside its box is misread. */
function getFittingWidth(text: string, unit: string, { width, fontScale }: ScaledSize): number {
  const fontSizeSum = text.length * typography.body.fontSize + unit.length * typography.caption.fontSize;
  return Math.min(fontSizeSum * DIGIT_WIDTH * fontScale + 3 * spacing.md, width - RESERVED_WIDTH);
}

/** The outlined text input inside `TextField`, `InputRow` and `SearchField`. */
export function InputBox({
  label,
  kind = 'text',
  unit,
  icon,
  trailing,
  error,
  isDisabled,
  isInset = false,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isReadOnly = useIsDisabled(isDisabled);
  const dimensions = useWindowDimensions();
  const hasButton = kind === 'password' || Boolean(trailing);
  return (
    <View
      aria-disabled={isReadOnly}
      style={[
        styles.box,
        isNumericKind(kind) && { minWidth: getFittingWidth(inputProps.value, unit ?? '', dimensions) },
        isInset && styles.inset,
        hasButton && styles.boxWithButton,
        isFocused && styles.focused,
        error !== undefined && styles.invalid,
        isReadOnly && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={18} />}
      <TextInput
        aria-label={label}
        aria-disabled={isReadOnly}
        accessibilityHint={error ?? unit}
        readOnly={isReadOnly}
        secureTextEntry={kind === 'password' && !isPasswordVisible}
        keyboardAppearance="dark"
        placeholderTextColor={colors.secondary}
        selectionColor={colors.actionText}
        {...PROPS_BY_KIND[kind]}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, inputProps.multiline === true && styles.multiline]}
      />
      {unit ? (
        <AppText variant="caption" numberOfLines={1} style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {kind === 'password' && (
        <IconButton
          icon={isPasswordVisible ? EyeOff : Eye}
          label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => {
            setIsPasswordVisible(!isPasswordVisible);
          }}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: metrics.radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.background },
  boxWithButton: { paddingRight: 0 },
  focused: { borderColor: colors.actionText },
  invalid: { borderColor: colors.criticalText },
  disabled: { opacity: opacities.disabled },
  // No line height: it shifts the text of a single-line input on iOS. The box's border is the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 192, paddingVertical: spacing.md, textAlignVertical: 'top' },
  unit: { maxWidth: '45%' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { InputBox, isNumericKind, type InputBoxProps } from '../inputs/InputBox';
import { useIsNarrowWindow } from '../layout/useScaledWindowWidth';
import { Row, type RowMessages } from './Row';

export interface InputRowProps extends Omit<InputBoxProps, 'style' | 'isInset'>, RowMessages {
  /** Puts the input below the label at full width, for long text. The default for `multiline`. */
  readonly isStacked?: boolean;
}

export function InputRow({ hint, isStacked, ...inputProps }: InputRowProps): ReactElement {
  const { label, kind, error, multiline } = inputProps;
  const isNumeric = isNumericKind(kind);
  // In a narrow window, a text input beside its label would hide most of an address or a name.
  const isNarrow = useIsNarrowWindow();
  const hasLabelAbove = (isStacked ?? multiline === true) || (isNarrow && !isNumeric);
  const inlineStyle = isNumeric ? styles.numberInput : styles.textInput;
  return (
    <Row isPadded={false} error={error} hint={hint} style={hasLabelAbove ? styles.stacked : styles.inline}>
      <AppText style={!hasLabelAbove && styles.label}>{label}</AppText>
      <InputBox isInset {...inputProps} style={!hasLabelAbove && inlineStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  stacked: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  // A box that has grown to fit a long number moves below the label.
  label: { flexGrow: 1, flexBasis: '33%' },
  textInput: { width: '62%' },
  numberInput: { width: '46%' },
});

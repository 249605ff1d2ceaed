import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../basics/AppText';
import { ErrorText } from '../feedback/ErrorText';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends InputBoxProps {
  /** Shown while there is no `error`. */
  readonly hint?: string;
}

/** A full-width input with its label above it. `kind="password"` adds the button that reveals the text. */
export function TextField({ hint, style, ...inputProps }: TextFieldProps): ReactElement {
  const { label, error } = inputProps;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <InputBox {...inputProps} />
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { Row, type RowMessages } from './Row';
import { RowContent, type RowLabelProps } from './RowContent';

interface ValueRowProps extends RowLabelProps, RowMessages {
  readonly value?: string;
  readonly valueColor?: ColorName;
  /** Gives `value` two thirds of the row. Only for a label that fits the rest with large text. */
  readonly hasWideValue?: boolean;
  /** Shown after `value`. It must not be pressable when the row is. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** Pass false for a row that performs an action instead of opening a screen or a sheet. */
  readonly hasChevron?: boolean;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
}

export function ValueRow({
  value,
  valueColor = 'secondary',
  hasWideValue = false,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  accessibilityLabel,
  isDisabled,
  error,
  hint,
  ...labelProps
}: ValueRowProps): ReactElement {
  const content = (
    <RowContent {...labelProps}>
      {value !== undefined && (
        <AppText
          color={valueColor}
          align="right"
          numberOfLines={2}
          style={[styles.value, hasWideValue && styles.wideValue]}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </RowContent>
  );
  return (
    <Row isPadded={false} error={error} hint={hint}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          aria-label={accessibilityLabel}
          onPress={onPress}
          isDisabled={isDisabled}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', paddingVertical: 4 },
  wideValue: { maxWidth: '66%' },
});

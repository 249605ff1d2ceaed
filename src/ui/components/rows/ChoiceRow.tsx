import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { AppText } from '../basics/AppText';
import { useIsDisabled } from '../basics/Fieldset';
import { Badge } from '../feedback/Badge';
import type { ChoiceOption, ChoiceValue } from '../inputs/choiceOption';
import { SegmentedControl, type SingleChoiceProps } from '../inputs/SegmentedControl';
import { ChoiceSheet, MultiChoiceSheet } from '../sheets/ChoiceSheet';
import { useDisclosure } from '../sheets/useDisclosure';
import { Row, type RowMessages } from './Row';
import { ValueRow } from './ValueRow';

const MAX_SEGMENT_COUNT = 4;

interface ListRowProps extends RowMessages {
  /** Shown while nothing is selected. */
  readonly placeholder?: string;
  /** Shown in the sheet when there are no options. */
  readonly emptyText?: string;
}

export interface ChoiceRowProps<Value extends ChoiceValue> extends SingleChoiceProps<Value>, ListRowProps {
  /** The default is `segments` for two to four options. Pass `list` when the labels are long or user-defined. */
  readonly presentation?: 'segments' | 'list';
}

export function ChoiceRow<Value extends ChoiceValue>({
  presentation,
  placeholder = 'Choose',
  emptyText,
  error,
  hint,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactElement {
  const { label, options, value, onChange } = choiceProps;
  const sheet = useDisclosure();
  const isDisabled = useIsDisabled(choiceProps.isDisabled);
  const fitsSegments = options.length > 1 && options.length <= MAX_SEGMENT_COUNT;
  if (presentation === undefined ? fitsSegments : presentation === 'segments') {
    return (
      <Row error={error} hint={hint}>
        <AppText>{label}</AppText>
        <SegmentedControl {...choiceProps} />
      </Row>
    );
  }
  const valueText = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <>
      <ValueRow
        label={label}
        value={valueText}
        error={error}
        hint={hint}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <ChoiceSheet
        isOpen={sheet.isOpen && !isDisabled}
        title={label}
        options={options}
        value={value}
        emptyText={emptyText}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

export interface MultiChoiceRowProps<Value extends ChoiceValue> extends ListRowProps {
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly values: readonly Value[];
  readonly onChange: (values: Value[]) => void;
  readonly maxCount?: number;
  /** Replaces the default summary of `values`, `Flow and 2 more`. */
  readonly valueText?: string;
  readonly valueColor?: ColorName;
  readonly isDisabled?: boolean;
}

export function MultiChoiceRow<Value extends ChoiceValue>({
  label,
  placeholder = 'Choose',
  error,
  hint,
  isDisabled,
  valueText,
  valueColor,
  ...sheetProps
}: MultiChoiceRowProps<Value>): ReactElement {
  const { options, values } = sheetProps;
  const sheet = useDisclosure();
  const isUnavailable = useIsDisabled(isDisabled);
  const firstLabel = options.find((option) => option.value === values[0])?.label ?? placeholder;
  return (
    <>
      <ValueRow
        label={label}
        value={valueText ?? firstLabel}
        valueColor={valueColor}
        trailing={valueText === undefined && values.length > 1 && <Badge label={`+${values.length - 1}`} />}
        error={error}
        hint={hint}
        isDisabled={isUnavailable}
        onPress={sheet.open}
      />
      <MultiChoiceSheet
        {...sheetProps}
        isOpen={sheet.isOpen && !isUnavailable}
        title={label}
        onClose={sheet.close}
      />
    </>
  );
}

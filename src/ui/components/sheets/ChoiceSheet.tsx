import type { ReactElement } from 'react';

import { RaisedButton } from '../basics/RaisedButton';
import { toggleValue, type ChoiceOption, type ChoiceValue } from '../inputs/choiceOption';
import { BottomSheet } from './BottomSheet';
import { MAX_UNSEARCHED_OPTION_COUNT, OptionList } from './OptionList';

interface OptionSheetProps<Value extends ChoiceValue> {
  readonly isOpen: boolean;
  readonly title: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly onClose: () => void;
  /** Shown when `options` is empty. */
  readonly emptyText?: string;
}

export interface ChoiceSheetProps<Value extends ChoiceValue> extends OptionSheetProps<Value> {
  readonly value: Value | null | undefined;
  readonly onChange: (value: Value) => void;
}

/** Selects one option, then calls `onClose`. */
export function ChoiceSheet<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  emptyText,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  const selectOption = (selectedValue: Value): void => {
    sheetProps.onClose();
    onChange(selectedValue);
  };
  return (
    <BottomSheet {...sheetProps} isFullHeight={options.length > MAX_UNSEARCHED_OPTION_COUNT}>
      <OptionList
        role="radio"
        options={options}
        selectedValues={[value]}
        onPressOption={selectOption}
        emptyText={emptyText}
      />
    </BottomSheet>
  );
}

interface MultiChoiceSheetProps<Value extends ChoiceValue> extends OptionSheetProps<Value> {
  readonly values: readonly Value[];
  /** Called on every toggle, with the values in selection order. */
  readonly onChange: (values: Value[]) => void;
  readonly maxCount?: number;
}

export function MultiChoiceSheet<Value extends ChoiceValue>({
  options,
  values,
  onChange,
  maxCount,
  emptyText,
  ...sheetProps
}: MultiChoiceSheetProps<Value>): ReactElement {
  const limitText = maxCount === undefined ? '' : ` · up to ${maxCount}`;
  return (
    <BottomSheet
      {...sheetProps}
      subtitle={`${values.length} selected${limitText}`}
      isFullHeight={options.length > MAX_UNSEARCHED_OPTION_COUNT}
      footer={<RaisedButton label="Done" onPress={sheetProps.onClose} />}
    >
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={values}
        isAtLimit={maxCount !== undefined && values.length >= maxCount}
        onPressOption={(value) => {
          onChange(toggleValue(values, value));
        }}
        emptyText={emptyText}
      />
    </BottomSheet>
  );
}

import type { ReactElement } from 'react';

import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { useDisclosure } from '../sheets/useDisclosure';
import type { ChoiceOption, ChoiceValue } from './choiceOption';
import { FilterChip } from './FilterChip';

interface ChoiceChipProps<Value extends ChoiceValue> {
  readonly title: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly isDisabled?: boolean;
}

/** A `FilterChip` with its sheet. The option whose value is null excludes nothing. */
export function ChoiceChip<Value extends ChoiceValue>(props: ChoiceChipProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const label = props.options.find(({ value }) => value === props.value)?.label ?? props.title;
  return (
    <>
      <FilterChip
        label={label}
        isActive={props.value !== null}
        isDisabled={props.isDisabled}
        onPress={sheet.open}
      />
      <ChoiceSheet {...props} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

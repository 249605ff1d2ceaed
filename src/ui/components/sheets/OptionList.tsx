import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSearchMatcher } from '../../../app/formatting';
import { spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import type { ChoiceOption, ChoiceValue } from '../inputs/choiceOption';
import { SearchField } from '../inputs/SearchField';
import { VirtualList } from '../layout/VirtualList';
import { RowContent } from '../rows/RowContent';

/** A longer list gets a search field and is virtualised, which needs a full-height sheet. */
export const MAX_UNSEARCHED_OPTION_COUNT = 7;

const INDICATORS = {
  radio: { checked: CircleDot, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
} as const;

interface OptionListProps<Value extends ChoiceValue> {
  readonly role: keyof typeof INDICATORS;
  readonly options: readonly ChoiceOption<Value>[];
  readonly selectedValues: readonly (Value | null | undefined)[];
  readonly onPressOption: (value: Value) => void;
  /** Disables the options that are not selected. */
  readonly isAtLimit?: boolean;
  readonly emptyText?: string;
}

export function OptionList<Value extends ChoiceValue>({
  role,
  options,
  selectedValues,
  onPressOption,
  isAtLimit = false,
  emptyText = 'There is nothing to choose from yet.',
}: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return options.filter(({ label, description = '' }) => isMatch(`${label} ${description}`));
  }, [options, query]);

  const renderOption = ({ value, label, description }: ChoiceOption<Value>): ReactElement => {
    const isChecked = selectedValues.includes(value);
    return (
      <Touchable
        role={role}
        feedback="highlight"
        aria-checked={isChecked}
        isDisabled={isAtLimit && !isChecked}
        onPress={() => {
          onPressOption(value);
        }}
        style={styles.option}
      >
        <RowContent label={label} description={description}>
          <Icon
            icon={INDICATORS[role][isChecked ? 'checked' : 'unchecked']}
            color={isChecked ? 'actionText' : 'secondary'}
          />
        </RowContent>
      </Touchable>
    );
  };

  if (options.length === 0) return <AppText color="label">{emptyText}</AppText>;
  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <View style={styles.shortList}>
        {options.map((option) => (
          <View key={String(option.value)}>{renderOption(option)}</View>
        ))}
      </View>
    );
  }
  return (
    <>
      <SearchField isInset label="Search" value={query} onChangeText={setQuery} style={styles.search} />
      <VirtualList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText color="label" align="center" style={styles.noMatch}>
            Nothing matches “{query.trim()}”.
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -spacing.lg },
  option: { paddingHorizontal: spacing.xs },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  noMatch: { padding: spacing.xl },
});

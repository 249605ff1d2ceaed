import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useSiteState } from '../../../app';
import {
  MAX_SYMBOL_LABEL_LENGTH,
  SELECTABLE_DATA_TYPES,
  SHAPE_LABELS,
  symbolFormSchema,
} from '../../../app/dashboard/widgetForm';
import type { FlowSymbol } from '../../../protocol/generated';
import {
  AppText,
  FormInputRow,
  FormSheet,
  RaisedButton,
  RowGroup,
  TextLink,
  Touchable,
} from '../../components';
import { TagPickerRow } from '../../tags/TagPicker';
import { colors, metrics, spacing } from '../../theme';
import { ShapeIcon } from './ShapeIcon';

type Shape = FlowSymbol['shape'];

const SHAPES = Object.keys(SHAPE_LABELS) as Shape[];

interface SymbolSheetProps {
  readonly title: string;
  /** Undefined for a new symbol. */
  readonly symbol: FlowSymbol | undefined;
  readonly defaultShape: Shape;
  /** Called with null to remove the symbol. */
  readonly onSubmit: (symbol: FlowSymbol | null) => void;
  readonly onClose: () => void;
}

export function SymbolSheet({
  title,
  symbol,
  defaultShape,
  onSubmit,
  onClose,
}: SymbolSheetProps): ReactElement {
  const tagsById = useSiteState((state) => state.tagsById);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(symbolFormSchema),
    defaultValues: symbol ?? { shape: defaultShape, tagId: '', label: '' },
  });
  const [shape, tagId] = useWatch({ control, name: ['shape', 'tagId'] });
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const getDefaultLabel = (id: string): string =>
    tagsById.get(id)?.name.slice(0, MAX_SYMBOL_LABEL_LENGTH) ?? '';

  const selectTag = (selectedTagId: string): void => {
    if (['', getDefaultLabel(tagId)].includes(getValues('label')))
      setValue('label', getDefaultLabel(selectedTagId), options);
    setValue('tagId', selectedTagId, options);
  };
  const selectShape = (selectedShape: Shape): void => {
    const dataType = SELECTABLE_DATA_TYPES[selectedShape];
    if (dataType && tagsById.get(tagId)?.dataType !== dataType) selectTag('');
    setValue('shape', selectedShape, options);
  };

  const footer = (
    <>
      <RaisedButton
        label={symbol ? 'Apply' : 'Add'}
        onPress={() => void handleSubmit((values) => onSubmit(values))()}
      />
      {symbol && <TextLink label="Remove symbol" color="criticalText" onPress={() => onSubmit(null)} />}
    </>
  );
  return (
    <FormSheet isDirty={formState.isDirty} title={title} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label="Symbol" style={styles.shapes}>
        {SHAPES.map((candidate) => (
          <Touchable
            key={candidate}
            role="radio"
            aria-checked={candidate === shape}
            onPress={() => selectShape(candidate)}
            style={[styles.shape, candidate === shape && styles.selectedShape]}
          >
            <ShapeIcon shape={candidate} color={candidate === shape ? 'actionText' : 'label'} />
            <AppText variant="label" color={candidate === shape ? 'text' : 'label'}>
              {SHAPE_LABELS[candidate]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <RowGroup isInset>
        <TagPickerRow
          label="Tag"
          dataType={SELECTABLE_DATA_TYPES[shape]}
          value={tagId}
          error={formState.errors.tagId?.message}
          onChange={selectTag}
        />
        <FormInputRow
          control={control}
          name="label"
          label="Label"
          maxLength={MAX_SYMBOL_LABEL_LENGTH}
          hint="Keep it short, such as P-101."
        />
      </RowGroup>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  shapes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shape: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: metrics.radius,
    borderColor: colors.divider,
  },
  selectedShape: { borderColor: colors.actionText, backgroundColor: colors.surfaceSelected },
});

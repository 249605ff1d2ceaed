import { useCallback, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { TagOptionField } from '../../../app/plant/driverProfiles';
import { FEEDBACK_FIELD } from '../../../app/plant/tagFields';
import { hasWriteLimits, type TagFormValues } from '../../../app/plant/tagForm';
import type { Tag } from '../../../protocol/generated';
import { FormChoiceRow, FormInputRow, FormSwitchRow, RowGroup } from '../../components';
import { useTagChoices } from '../../tags/TagPicker';
import { OptionRow } from './OptionRows';

const USE_CHOICES = {
  number: [
    { value: false, label: 'Measurement' },
    { value: true, label: 'Setpoint' },
  ],
  bool: [
    { value: false, label: 'Status' },
    { value: true, label: 'Start/stop' },
  ],
};

interface FeedbackRowProps {
  readonly control: Control<TagFormValues>;
  readonly sectionId: string;
  readonly tagId: string | undefined;
}

function FeedbackRow({ control, sectionId, tagId }: FeedbackRowProps): ReactElement {
  const dataType = useWatch({ control, name: 'dataType' });
  const isSelectable = useCallback(
    (tag: Tag) => tag.sectionId === sectionId && tag.id !== tagId,
    [sectionId, tagId],
  );
  const { options } = useTagChoices({ dataType, isSelectable });
  return (
    <FormChoiceRow
      control={control}
      name="options.feedbackTagId"
      label={FEEDBACK_FIELD.label}
      hint={FEEDBACK_FIELD.hint}
      presentation="list"
      options={[{ value: '', label: 'This tag itself' }, ...options]}
    />
  );
}

export function TagControlRows({
  fields,
  ...feedbackProps
}: FeedbackRowProps & { readonly fields: readonly TagOptionField[] }): ReactElement {
  const { control } = feedbackProps;
  const [dataType, isControl, unit] = useWatch({ control, name: ['dataType', 'isControl', 'unit'] });
  return (
    <RowGroup title="Control">
      <FormChoiceRow control={control} name="isControl" label="Used as" options={USE_CHOICES[dataType]} />
      {isControl && (
        <FormSwitchRow
          control={control}
          name="writable"
          label="Allow control"
          description="Operators and engineers can send commands to it."
        />
      )}
      {hasWriteLimits({ dataType, isControl }) && (
        <>
          <FormInputRow control={control} name="minWrite" label="Lowest allowed" kind="number" unit={unit} />
          <FormInputRow control={control} name="maxWrite" label="Highest allowed" kind="number" unit={unit} />
        </>
      )}
      {fields.map((field) =>
        field === FEEDBACK_FIELD ? (
          <FeedbackRow key={field.name} {...feedbackProps} />
        ) : (
          <OptionRow key={field.name} control={control} field={field} />
        ),
      )}
    </RowGroup>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { ThresholdFormValues } from '../../../app/alarms/thresholdForm';
import type { Tag } from '../../../protocol/generated';
import { FormInputRow, FormSwitchRow, RowGroup } from '../../components';

interface PersonalRowsProps {
  readonly control: Control<ThresholdFormValues>;
  readonly tag: Tag;
}

export function PersonalRows({ control, tag }: PersonalRowsProps): ReactElement {
  const isEnabled = useWatch({ control, name: 'personal.enabled' });
  const hasLimits = tag.dataType === 'number';
  const limitProps = { control, kind: 'number', unit: tag.unit, placeholder: 'Not set' } as const;
  return (
    <RowGroup
      title="For you"
      note={hasLimits ? 'Your own limits notify only you, and raise no plant alarm.' : undefined}
    >
      <FormSwitchRow
        control={control}
        name="personal.enabled"
        icon={Bell}
        label="Notify me about this tag"
        hint={isEnabled ? undefined : 'You get no notifications about this tag, not even critical ones.'}
      />
      {hasLimits && <FormInputRow {...limitProps} name="personal.above" label="Tell me above" />}
      {hasLimits && <FormInputRow {...limitProps} name="personal.below" label="Tell me below" />}
    </RowGroup>
  );
}

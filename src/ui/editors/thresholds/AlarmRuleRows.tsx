import { useCallback, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { ThresholdFormValues } from '../../../app/alarms/thresholdForm';
import { formatTagValue } from '../../../app/formatting';
import type { Tag } from '../../../protocol/generated';
import { FormChoiceRow, FormInputRow, FormSwitchRow, RowGroup } from '../../components';
import { useTagChoices } from '../../tags/TagPicker';
import { SeverityAndDelayRows } from './SeverityAndDelayRows';

interface AlarmRuleRowsProps {
  readonly control: Control<ThresholdFormValues>;
  readonly tag: Tag;
}

function DeviationRows({ control, tag }: AlarmRuleRowsProps): ReactElement {
  const isSelectable = useCallback(
    ({ id, sectionId }: Tag) => sectionId === tag.sectionId && id !== tag.id,
    [tag],
  );
  const { options } = useTagChoices({ dataType: 'number', isSelectable });
  return (
    <>
      <FormChoiceRow
        control={control}
        name="alarmRule.setpointTagId"
        label="Setpoint"
        presentation="list"
        options={options}
        emptyText="This section has no other number tag."
      />
      <FormInputRow
        control={control}
        name="alarmRule.maxDeviation"
        label="Allowed difference"
        kind="number"
        unit={tag.unit}
      />
      <FormInputRow
        control={control}
        name="alarmRule.deadband"
        label="Deadband"
        kind="number"
        unit={tag.unit}
      />
    </>
  );
}

/** The state rule of a bool tag, or the deviation rule of a number tag. */
export function AlarmRuleRows({ control, tag }: AlarmRuleRowsProps): ReactElement {
  const isEnabled = useWatch({ control, name: 'alarmRule.isEnabled' });
  const isBoolTag = tag.dataType === 'bool';
  const stateOptions = [true, false].map((value) => ({ value, label: formatTagValue(tag, value) }));
  return (
    <RowGroup title={isBoolTag ? 'State' : 'Deviation'}>
      <FormSwitchRow
        control={control}
        name="alarmRule.isEnabled"
        label={isBoolTag ? 'Alarm on a state' : 'Alarm when off its setpoint'}
      />
      {isEnabled && (
        <>
          {isBoolTag ? (
            <FormChoiceRow
              control={control}
              name="alarmRule.alarmValue"
              label="Raise when it is"
              options={stateOptions}
            />
          ) : (
            <DeviationRows control={control} tag={tag} />
          )}
          <SeverityAndDelayRows
            control={control}
            severityName="alarmRule.severity"
            delayName="alarmRule.delaySeconds"
          />
        </>
      )}
    </RowGroup>
  );
}

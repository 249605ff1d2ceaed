import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { SEVERITY_LABELS } from '../../../app/formatting';
import { FormChoiceRow, FormInputRow, type FieldBinding } from '../../components';

const SEVERITY_OPTIONS = (['info', 'warning', 'critical'] as const).map((value) => ({
  value,
  label: SEVERITY_LABELS[value],
}));

interface RuleRowsProps<Values extends FieldValues> {
  readonly control: FieldBinding<Values, Values>['control'];
  readonly severityName: FieldPath<Values>;
  readonly delayName: FieldPath<Values>;
}

/** The two settings that every kind of alarm rule has. */
export function SeverityAndDelayRows<Values extends FieldValues>({
  control,
  severityName,
  delayName,
}: RuleRowsProps<Values>): ReactElement {
  return (
    <>
      <FormChoiceRow control={control} name={severityName} label="Severity" options={SEVERITY_OPTIONS} />
      <FormInputRow
        control={control}
        name={delayName}
        label="Delay"
        kind="digits"
        unit="s"
        hint="The alarm is raised only if the condition lasts this long."
      />
    </>
  );
}

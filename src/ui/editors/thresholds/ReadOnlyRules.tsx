import type { ReactElement } from 'react';
import { useTag } from '../../../app';
import { describeRuleSettings, type ThresholdFormValues } from '../../../app/alarms/thresholdForm';
import { LEVELS_DESCENDING } from '../../../app/alarms/thresholdRules';
import { appendUnit, formatTagValue, LEVEL_LABELS } from '../../../app/formatting';
import type { Tag } from '../../../protocol/generated';
import { RowGroup, SeverityIcon, ValueRow } from '../../components';

interface ReadOnlyRulesProps {
  readonly tag: Tag;
  readonly values: ThresholdFormValues;
}

/** The plant's rules as text, for a user who may not edit them. */
export function ReadOnlyRules({ tag, values: { levels, alarmRule } }: ReadOnlyRulesProps): ReactElement {
  const setpointName = useTag(alarmRule.setpointTagId)?.name ?? 'its setpoint';
  const isBoolTag = tag.dataType === 'bool';
  const levelRules = LEVELS_DESCENDING.map((level) => ({
    label: LEVEL_LABELS[level],
    valueText: appendUnit(levels[level].limit, tag.unit),
    values: levels[level],
  }));
  const stateRule = {
    label: 'Raise when it is',
    valueText: formatTagValue(tag, alarmRule.alarmValue),
    values: alarmRule,
  };
  const deviationRule = {
    label: `Off ${setpointName} by`,
    valueText: appendUnit(alarmRule.maxDeviation, tag.unit),
    values: alarmRule,
  };
  const rules = (isBoolTag ? [stateRule] : [...levelRules, deviationRule]).filter(
    ({ values }) => values.isEnabled,
  );

  return (
    <RowGroup title="Plant alarms" note="Only an engineer can change these.">
      {rules.map(({ label, valueText, values }) => (
        <ValueRow
          key={label}
          leading={<SeverityIcon severity={values.severity} />}
          label={label}
          description={describeRuleSettings(values, isBoolTag ? null : tag.unit)}
          value={valueText}
          valueColor="text"
        />
      ))}
      {rules.length === 0 && <ValueRow label="None set for this tag" labelColor="secondary" />}
    </RowGroup>
  );
}

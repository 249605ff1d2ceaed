import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeRuleSettings, type ThresholdFormValues } from '../../../app/alarms/thresholdForm';
import { LEVEL_LABELS } from '../../../app/formatting';
import type { Level } from '../../../protocol/generated';
import {
  AppText,
  ErrorText,
  FormInputRow,
  Icon,
  InputBox,
  Row,
  SeverityIcon,
  Toggle,
  Touchable,
  useTextBinding,
} from '../../components';
import { metrics, spacing } from '../../theme';
import { SeverityAndDelayRows } from './SeverityAndDelayRows';

interface LevelRowProps {
  readonly control: Control<ThresholdFormValues>;
  readonly level: Level;
  readonly unit: string;
}

/** One of LL, L, H and HH: its switch and limit, with its other settings collapsed below. */
export function LevelRow({ control, level, unit }: LevelRowProps): ReactElement {
  const path = `levels.${level}` as const;
  const label = LEVEL_LABELS[level];
  const values = useWatch({ control, name: path });
  const { field: switchField } = useController({ control, name: `${path}.isEnabled` });
  const limitBinding = useTextBinding({ control, name: `${path}.limit` });
  const errors = useFormState({ control }).errors.levels?.[level];
  const [isExpanded, setIsExpanded] = useState(false);
  const { isEnabled } = values;
  const collapsedError = isExpanded ? undefined : (errors?.deadband ?? errors?.delaySeconds)?.message;
  const error = limitBinding.error ?? collapsedError;

  return (
    <View role="group" aria-label={label}>
      <Row isPadded={false}>
        <View style={[styles.mainLine, isEnabled && styles.enabledLine]}>
          <View style={styles.name}>
            <SeverityIcon severity={values.severity} color={isEnabled ? undefined : 'secondary'} />
            <AppText variant={isEnabled ? 'bodyStrong' : 'body'} color={isEnabled ? 'text' : 'secondary'}>
              {label}
            </AppText>
          </View>
          <View style={styles.inputs}>
            {isEnabled && (
              <InputBox
                isInset
                {...limitBinding}
                label={`${label} limit`}
                kind="number"
                unit={unit}
                style={styles.input}
              />
            )}
            <Toggle label={`${label} alarm`} value={isEnabled} onChange={switchField.onChange} />
          </View>
        </View>
        {error !== undefined && (
          <View style={styles.error}>
            <ErrorText message={error} />
          </View>
        )}
        {isEnabled && (
          <Touchable
            aria-label={`${label} settings: ${describeRuleSettings(values, unit)}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.settingsLine}
          >
            <AppText variant="caption" style={styles.label}>
              {describeRuleSettings(values, unit)}
            </AppText>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
          </Touchable>
        )}
      </Row>
      {isEnabled && isExpanded && (
        <View style={styles.settings}>
          <FormInputRow
            control={control}
            name={`${path}.deadband`}
            label="Deadband"
            kind="number"
            unit={unit}
            hint="Clears only once the value is this far back inside the limit."
          />
          <SeverityAndDelayRows
            control={control}
            severityName={`${path}.severity`}
            delayName={`${path}.delaySeconds`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mainLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  enabledLine: { paddingTop: spacing.sm },
  name: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  // These move below the name together when a long limit or large text leaves no room beside it.
  inputs: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { width: 104 },
  error: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  settingsLine: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  settings: { marginLeft: spacing.lg },
});

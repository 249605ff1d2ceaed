import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useConnection, useTag } from '../../../app';
import { useNotifyPref } from '../../../app/alarms/ruleQueries';
import {
  createThresholdFormSchema,
  createThresholdFormValues,
  parseThresholdForm,
  saveThresholdForm,
  type ThresholdFormValues,
} from '../../../app/alarms/thresholdForm';
import { LEVELS_DESCENDING } from '../../../app/alarms/thresholdRules';
import { useEditedObject } from '../../../app/plant/useEditedObject';
import type { Tag } from '../../../protocol/generated';
import { ThresholdPreview } from '../../charts/ThresholdPreview';
import { RetryRow, RowGroup, Skeleton } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantEditorFrame } from '../plant/PlantEditorFrame';
import { UnavailablePage } from '../plant/UnavailablePage';
import { AlarmRuleRows } from './AlarmRuleRows';
import { LevelRow } from './LevelRow';
import { PersonalRows } from './PersonalRows';
import { ReadOnlyRules } from './ReadOnlyRules';

interface ThresholdFormProps {
  readonly tag: Tag;
  readonly canConfigure: boolean;
  readonly onLoadLatest: () => void;
}

/** A component of its own, so that a keystroke re-renders the preview and not the form. */
function EditedLimitsPreview({
  control,
  tag,
}: {
  readonly control: Control<ThresholdFormValues>;
  readonly tag: Tag;
}): ReactElement {
  const [levels, alarmRule, personal] = useWatch({ control, name: ['levels', 'alarmRule', 'personal'] });
  const { thresholds, errors } = parseThresholdForm(tag, { levels, alarmRule, personal });
  return (
    <ThresholdPreview
      tagId={tag.id}
      thresholds={thresholds.filter(({ level }) => !(`levels.${level}.limit` in errors))}
    />
  );
}

function ThresholdForm({ tag, canConfigure, onLoadLatest }: ThresholdFormProps): ReactElement {
  const { isOffline } = useConnection();
  const preference = useNotifyPref(tag.id);
  const initialValues = useMemo(
    () => createThresholdFormValues(tag, preference.data),
    [tag, preference.data],
  );
  const form = useForm({
    resolver: zodResolver(createThresholdFormSchema(tag)),
    values: initialValues,
    // The user may already be typing when their preference arrives.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control, subscribe, trigger } = form;
  // One field can invalidate another, so every change validates the whole form.
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && void trigger() }),
    [subscribe, trigger],
  );
  const isNumberTag = tag.dataType === 'number';

  return (
    <PlantEditorFrame
      objectName={isNumberTag ? 'Thresholds' : 'Alarm rule'}
      title={isNumberTag ? 'Thresholds' : 'Alarm rule'}
      subtitle={tag.name}
      form={form}
      isSaveDisabled={Object.keys(form.formState.errors).length > 0}
      sendRequest={(client, values) =>
        saveThresholdForm(client, tag, { initialValues, values }).then(() => ({ data: null }))
      }
      onLoadLatest={onLoadLatest}
    >
      {isNumberTag && <EditedLimitsPreview control={control} tag={tag} />}
      {canConfigure && isNumberTag && (
        <RowGroup title="Limits">
          {LEVELS_DESCENDING.map((level) => (
            <LevelRow key={level} control={control} level={level} unit={tag.unit} />
          ))}
        </RowGroup>
      )}
      {canConfigure ? (
        <AlarmRuleRows control={control} tag={tag} />
      ) : (
        <ReadOnlyRules tag={tag} values={initialValues} />
      )}
      {preference.isSuccess && <PersonalRows control={control} tag={tag} />}
      {preference.isPending && <Skeleton count={1} label="Loading your settings" />}
      {preference.isError && (
        <RowGroup title="For you">
          <RetryRow
            description={
              isOffline ? 'Your own settings need a connection.' : 'Your own settings couldn’t be loaded.'
            }
            onPress={() => void preference.refetch()}
          />
        </RowGroup>
      )}
    </PlantEditorFrame>
  );
}

export function ThresholdEditorScreen({ route }: RootScreenProps<'ThresholdEditor'>): ReactElement {
  const tag = useTag(route.params.tagId);
  const { original, loadLatest } = useEditedObject(tag);
  if (!tag || !original) return <UnavailablePage objectName="Tag" cause="missing" />;
  return (
    <ThresholdForm
      key={original.version}
      tag={original}
      canConfigure={tag.permissions.canConfigure}
      onLoadLatest={loadLatest}
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { createSetpointSchema } from '../../app/control/setpointRules';
import { formatExactNumber, parseNumber } from '../../app/formatting';
import type { Tag } from '../../protocol/generated';
import { ErrorText, FormTextField, RaisedButton } from '../components';
import { SetpointSlider } from './SetpointSlider';
import { ValueComparison } from './ValueComparison';
import { WriteLimits } from './WriteLimits';

interface ValueEntryStepProps {
  readonly tag: Tag;
  readonly current: number | null;
  /** A value that the server refused, and its reason. */
  readonly refused: { readonly requested?: number; readonly notice?: string };
  readonly disabledReason: string | null;
  readonly onSubmit: (requested: number) => void;
}

export function ValueEntryStep({
  tag,
  current,
  refused,
  disabledReason,
  onSubmit,
}: ValueEntryStepProps): ReactElement {
  const [errors] = useState(() =>
    refused.notice === undefined ? undefined : { requested: { type: 'server', message: refused.notice } },
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ requested: createSetpointSchema(tag) })),
    defaultValues: { requested: formatExactNumber(refused.requested) },
    errors,
  });
  const requested = parseNumber(useWatch({ control, name: 'requested' }));
  const submitValue = (): void =>
    void handleSubmit((values) => {
      Keyboard.dismiss();
      onSubmit(values.requested);
    })();

  return (
    <>
      <ValueComparison tag={tag} current={current} requested={requested} />
      <FormTextField
        isInset
        control={control}
        name="requested"
        label="New value"
        kind="number"
        unit={tag.unit}
        returnKeyType="next"
        onSubmitEditing={submitValue}
      />
      <View>
        <SetpointSlider
          tag={tag}
          value={requested ?? current}
          onChange={(value) => setValue('requested', formatExactNumber(value), { shouldValidate: true })}
        />
        <WriteLimits tag={tag} />
      </View>
      {disabledReason !== null && <ErrorText message={disabledReason} hasIcon />}
      <RaisedButton label="Review" isDisabled={disabledReason !== null} onPress={submitValue} />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatCommandTitle,
  formatCommandValueWithUnit,
  getActionOfValue,
  type TagValue,
} from '../../app/control/controlRules';
import type { Pin } from '../../app/pin/usePin';
import type { Tag } from '../../protocol/generated';
import { ErrorText, RangeBar, Skeleton } from '../components';
import { PinConfirmationPad } from '../pin/PinConfirmationPad';
import { PinSetupSteps } from '../pin/PinSetupSteps';
import { ValueComparison } from './ValueComparison';
import { WriteLimits } from './WriteLimits';

interface ConfirmationStepProps {
  readonly tag: Tag;
  readonly current: TagValue | null;
  readonly requested: TagValue;
  readonly pinState: Pin['state'];
  readonly notice: string | undefined;
  readonly disabledReason: string | null;
  readonly onConfirmed: () => void;
}

export function ConfirmationStep(props: ConfirmationStepProps): ReactElement {
  const { tag, current, requested, pinState, disabledReason, onConfirmed } = props;
  const [initialValue] = useState(current);
  if (pinState && pinState.status !== 'ready') return <PinSetupSteps status={pinState.status} />;

  const isSetpoint = typeof requested === 'number';
  const notice =
    isSetpoint && current !== initialValue
      ? `The value has changed to ${formatCommandValueWithUnit(tag, current)}. Nothing was sent.`
      : props.notice;
  const title = formatCommandTitle(tag, getActionOfValue(requested));
  return (
    <>
      <ValueComparison tag={tag} current={current} requested={requested} />
      {isSetpoint && (
        <View>
          <RangeBar value={requested} min={tag.minWrite} max={tag.maxWrite} markerColor="actionText" />
          <WriteLimits tag={tag} />
        </View>
      )}
      {(disabledReason ?? notice) !== undefined && (
        <ErrorText message={disabledReason ?? notice ?? ''} hasIcon />
      )}
      {!pinState && <Skeleton count={1} height={280} />}
      {pinState && disabledReason === null && (
        // A change of the setpoint, like a lost connection, discards the digits and any check in progress.
        <PinConfirmationPad
          key={isSetpoint ? String(current) : undefined}
          biometricMethod={pinState.isBiometricsEnabled ? pinState.biometricMethod : null}
          biometricPrompt={`${title}: ${formatCommandValueWithUnit(tag, requested)}`}
          onConfirmed={onConfirmed}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useDevice, useLiveReading, useSection, useSite } from '../../app';
import { useCommandProgress, useControlConditions } from '../../app/control/controlHooks';
import { findDisabledReason, formatCommandTitle, getStateTagId } from '../../app/control/controlRules';
import type { ControlFlow, ControlStep } from '../../app/control/useControlFlow';
import { usePin, type Pin } from '../../app/pin/usePin';
import type { Tag } from '../../protocol/generated';
import { BottomSheet, RaisedButton } from '../components';
import { CommandTimeline } from './CommandTimeline';
import { ConfirmationStep } from './ConfirmationStep';
import { ValueComparison } from './ValueComparison';
import { ValueEntryStep } from './ValueEntryStep';

interface ControlSheetProps {
  readonly tag: Tag;
  readonly flow: ControlFlow;
}

interface StepContentProps extends ControlSheetProps {
  readonly step: ControlStep;
  readonly pinState: Pin['state'];
}

function StepContent({ tag, flow, step, pinState }: StepContentProps): ReactElement {
  const conditions = useControlConditions(tag);
  const progress = useCommandProgress(step.name === 'tracking' ? step.commandId : null);
  const disabledReason = findDisabledReason(flow.action, conditions);
  const reading = useLiveReading(getStateTagId(tag));
  const current = reading?.quality === 'good' ? reading.value : null;

  switch (step.name) {
    case 'value':
      return (
        <ValueEntryStep
          tag={tag}
          current={typeof current === 'number' ? current : null}
          refused={step}
          disabledReason={disabledReason}
          onSubmit={(requested) => flow.goToStep({ name: 'confirm', requested })}
        />
      );
    case 'confirm':
      return (
        <ConfirmationStep
          tag={tag}
          current={current}
          requested={step.requested}
          pinState={pinState}
          notice={step.notice}
          disabledReason={disabledReason}
          onConfirmed={() => flow.sendCommand(step.requested, current)}
        />
      );
    case 'tracking':
      return (
        <>
          <ValueComparison
            tag={tag}
            current={conditions.isOnline ? current : null}
            requested={step.requested}
          />
          {progress && <CommandTimeline tag={tag} progress={progress} />}
        </>
      );
  }
}

/** One sheet for the whole command: the value, its confirmation, then its progress. */
export function ControlSheet({ tag, flow }: ControlSheetProps): ReactElement {
  const path = [useSite().name, useSection(tag.sectionId)?.name, useDevice(tag.deviceId)?.name];
  const { step, action, close } = flow;
  // Read while the sheet is closed, so that the pad is there as soon as it opens.
  const pinState = usePin().state;
  return (
    <BottomSheet
      isOpen={step !== null}
      title={formatCommandTitle(tag, action)}
      subtitle={path.filter(Boolean).join(' › ')}
      onClose={close}
      footer={step?.name === 'tracking' && <RaisedButton label="Close" variant="secondary" onPress={close} />}
    >
      {step && <StepContent tag={tag} flow={flow} step={step} pinState={pinState} />}
    </BottomSheet>
  );
}

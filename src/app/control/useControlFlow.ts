import { useState } from 'react';
import type { Tag } from '../../protocol/generated';
import { useServices } from '../useServices';
import { getOutcome, type CommandProgress } from './commandProgress';
import { getActionOfValue, type ControlAction, type TagValue } from './controlRules';

/** `notice` is the server's reason for sending the user back to the step. */
export type ControlStep =
  | { readonly name: 'value'; readonly requested?: number; readonly notice?: string }
  | { readonly name: 'confirm'; readonly requested: TagValue; readonly notice?: string }
  | { readonly name: 'tracking'; readonly requested: TagValue; readonly commandId: string };

export interface ControlFlow {
  /** Null while the sheet is closed. */
  readonly step: ControlStep | null;
  readonly action: ControlAction;
  readonly beginAction: (action: ControlAction) => void;
  readonly goToStep: (step: ControlStep) => void;
  readonly sendCommand: (requested: TagValue, previous: TagValue | null) => void;
  readonly close: () => void;
}

/** A refusal that the user can correct reopens the step in which to do so. */
function findCorrectionStep(progress: CommandProgress): ControlStep | undefined {
  const { requested } = progress;
  if (progress.phase !== 'notSent' || typeof requested !== 'number') return undefined;
  if (progress.code === 'invalid') return { name: 'value', requested, notice: progress.reason };
  if (progress.code !== 'valueChanged') return undefined;
  return { name: 'confirm', requested, notice: `${progress.reason} Nothing was sent.` };
}

/** `onOutcome` is called when a command sent from here ends, also if the screen has closed by then. */
export function useControlFlow(tag: Tag, onOutcome: (progress: CommandProgress) => void): ControlFlow {
  const { commandMonitor, adapters } = useServices();
  const [step, setStep] = useState<ControlStep | null>(null);

  function handleOutcome(progress: CommandProgress): void {
    if (getOutcome(progress) === 'applied') adapters.haptics.signalSuccess();
    else adapters.haptics.signalFailure();
    setStep((current) => {
      const isShown = current?.name === 'tracking' && current.commandId === progress.id;
      return (isShown && findCorrectionStep(progress)) || current;
    });
    onOutcome(progress);
  }

  return {
    step,
    action: step?.requested === undefined ? 'set' : getActionOfValue(step.requested),
    beginAction: (action) =>
      setStep(action === 'set' ? { name: 'value' } : { name: 'confirm', requested: action === 'start' }),
    goToStep: setStep,
    sendCommand(requested, previous) {
      adapters.haptics.signalSelection();
      const commandId = commandMonitor.sendCommand({ tagId: tag.id, requested, previous }, handleOutcome);
      setStep({ name: 'tracking', requested, commandId });
    },
    close: () => setStep(null),
  };
}

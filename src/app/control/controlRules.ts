import type { Tag } from '../../protocol/generated';
import { appendUnit, formatExactNumber, formatMinusSigns, formatTagValue } from '../formatting';
import type { LiveValue } from '../live/liveValue';

export type TagValue = number | boolean;

export type ControlAction = 'set' | 'start' | 'stop';

export interface ControlConditions {
  readonly tag: Tag;
  readonly isOnline: boolean;
  readonly isDatabaseAvailable: boolean;
  readonly isDeviceOnline: boolean;
  readonly isBusy: boolean;
  readonly reading: LiveValue | null;
  readonly feedbackReading: LiveValue | null;
}

/** Empty for a user who may not operate the tag: their controls are hidden, not disabled. */
export function listControlActions({ writable, permissions, dataType, options }: Tag): ControlAction[] {
  if (!writable || !permissions.canOperate) return [];
  if (dataType === 'number') return ['set'];
  return options.pulseDurationMs === undefined ? ['start', 'stop'] : [options.pulseAction ?? 'start'];
}

/** A command bit only repeats the last command, and a pulse rests at false. The feedback says what runs. */
export function getStateTagId(tag: Tag): string {
  return (tag.dataType === 'bool' ? tag.options.feedbackTagId : undefined) ?? tag.id;
}

function describeUnusableReading(reading: LiveValue | null): string | null {
  if (!reading) return 'unknown';
  return reading.quality === 'good' ? null : reading.quality;
}

/** Why `action` is disabled, as a sentence for the user. The server checks all of it again. */
export function findDisabledReason(action: ControlAction, conditions: ControlConditions): string | null {
  const { tag, reading, feedbackReading } = conditions;
  if (!listControlActions(tag).includes(action)) return 'You can no longer control this tag.';
  if (!conditions.isOnline) return 'Controls need a live connection to the server.';
  if (!conditions.isDatabaseAvailable) return 'The server is refusing commands for now.';
  if (tag.address === null) return 'This tag is not connected yet.';
  if (!conditions.isDeviceOnline) return 'The device is offline, so it can’t take commands.';
  if (conditions.isBusy) return 'Wait for the current command to finish.';
  if (action === 'stop') return null;

  const valueState = describeUnusableReading(reading);
  const feedbackState = tag.options.feedbackTagId ? describeUnusableReading(feedbackReading) : null;
  if (valueState === null && feedbackState === null) return null;
  const cause = valueState ? `The value is ${valueState}` : `The feedback is ${feedbackState}`;
  return `${cause}, so it can’t be ${action === 'set' ? 'changed' : 'started'}.`;
}

export function getActionLabel(tag: Tag, action: ControlAction): string {
  if (action === 'set') return 'Set value';
  if (tag.kind === 'runCommand') return action === 'start' ? 'Start' : 'Stop';
  return `Set to ${formatTagValue(tag, action === 'start')}`;
}

export function getActionOfValue(requested: TagValue): ControlAction {
  if (typeof requested === 'number') return 'set';
  return requested ? 'start' : 'stop';
}

/** `Set pressure setpoint`, `Start P-101` */
export function formatCommandTitle(tag: Tag, action: ControlAction): string {
  const name = tag.name.replace(/^[A-Z](?=[a-z]+(\s|$))/, (letter) => letter.toLowerCase());
  return `${tag.kind === 'runCommand' && action !== 'set' ? getActionLabel(tag, action) : 'Set'} ${name}`;
}

/** Never rounded to the tag's `decimals`: the user must confirm exactly what is written. */
export function formatCommandValue(tag: Tag, value: TagValue | null): string {
  return typeof value === 'number' ? formatMinusSigns(formatExactNumber(value)) : formatTagValue(tag, value);
}

/** For use inside a sentence: `40 bar`, `“Running”`. */
export function quoteCommandValue(tag: Tag, value: TagValue): string {
  const text = formatCommandValueWithUnit(tag, value);
  return typeof value === 'boolean' ? `“${text}”` : text;
}

export function formatCommandValueWithUnit(tag: Tag, value: TagValue | null): string {
  return appendUnit(formatCommandValue(tag, value), typeof value === 'number' ? tag.unit : '');
}

import type { DriverDevice, DriverTag } from '../drivers/driver.js';
import { driverRegistry } from '../drivers/registry.js';
import type { FieldErrors } from '../http/ApiError.js';
import type { TagSettings } from './tagSettings.js';

/** Stands for the id of a device or tag that is validated or tested before it is saved. */
export const UNSAVED_ID = '00000000-0000-0000-0000-000000000000';

function validateKind({ kind, dataType, writable }: TagSettings): FieldErrors {
  if (kind === 'setpoint' && dataType !== 'number') return { kind: 'A setpoint must be a number.' };
  if (kind === 'runCommand' && dataType !== 'bool') return { kind: 'Start/stop needs an on/off tag.' };
  if (kind === 'measure' && writable) {
    return { writable: 'A measurement is read-only. Make the tag a setpoint or start/stop to control it.' };
  }
  return {};
}

function validateWriteLimits({ dataType, writable, minWrite, maxWrite }: TagSettings): FieldErrors {
  const fieldErrors: FieldErrors = {};
  if (dataType !== 'number') return fieldErrors;
  if (writable && minWrite === null) fieldErrors.minWrite = 'Enter the lowest value that may be sent.';
  if (writable && maxWrite === null) fieldErrors.maxWrite = 'Enter the highest value that may be sent.';
  if (minWrite !== null && maxWrite !== null && minWrite >= maxWrite) {
    fieldErrors.maxWrite = 'Must be above the lowest value.';
  }
  return fieldErrors;
}

function validateCommonOptions({ kind, options }: TagSettings): FieldErrors {
  const fieldErrors: FieldErrors = {};
  const { rangeMin, rangeMax, pulseDurationMs, feedbackTagId } = options;
  if (rangeMin !== undefined && rangeMax !== undefined && rangeMin >= rangeMax) {
    fieldErrors['options.rangeMax'] = 'Must be above the start of the range.';
  }
  if (pulseDurationMs === undefined) return fieldErrors;
  if (kind !== 'runCommand') fieldErrors['options.pulseDurationMs'] = 'Only start/stop can send a pulse.';
  else if (!feedbackTagId) {
    fieldErrors['options.feedbackTagId'] = 'A pulse needs a feedback tag that shows the result.';
  }
  return fieldErrors;
}

function validateWithDriver(settings: TagSettings, device: DriverDevice): FieldErrors {
  const definition = driverRegistry[device.driver];
  if (settings.address === null) return {};
  const tag: DriverTag = { ...settings, id: UNSAVED_ID, address: settings.address };
  const fieldErrors = { ...definition.validateTag(tag, device) };
  if (Object.keys(fieldErrors).length > 0 || !tag.writable || tag.dataType !== 'number') return fieldErrors;

  for (const field of ['minWrite', 'maxWrite'] as const) {
    const limit = settings[field];
    const problem = limit === null ? undefined : definition.findWriteProblem(tag, limit);
    if (problem) fieldErrors[field] = problem;
  }
  return fieldErrors;
}

/** The rules that depend on nothing but the tag and its device. */
export function validateTagSettings(settings: TagSettings, device: DriverDevice): FieldErrors {
  return {
    ...validateWithDriver(settings, device),
    ...validateCommonOptions(settings),
    ...validateWriteLimits(settings),
    ...validateKind(settings),
  };
}

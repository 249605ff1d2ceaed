import Big from 'big.js';
import { isWithinWriteTolerance } from '../drivers/values/encodeValue.js';
import { ApiError, createValidationError } from '../http/ApiError.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import { type DeviceStatus, getCurrentQuality, type Reading } from '../telemetry/reading.js';
import type { TagValue } from '../telemetry/readingSchemas.js';
import type { CommandRequest } from './commandSchemas.js';

const MAX_EXPIRY_LEAD_MS = 15_000;

type SetpointLimits = Pick<CatalogTag, 'minWrite' | 'maxWrite' | 'unit'>;

/** The state of the plant that decides whether a command may be sent. */
interface CommandConditions {
  readonly tag: CatalogTag;
  readonly deviceStatus: DeviceStatus;
  readonly reading: Reading | undefined;
  readonly feedbackReading: Reading | undefined;
  readonly nowMs: number;
}

function formatQuantity(value: number, unit: string): string {
  return `${new Big(value).toFixed()} ${unit}`.trim();
}

/** The app applies the same rule before sending. Both are tested with `test/commands/setpointRangeCases.json`. */
export function findRangeProblem(value: number, limits: SetpointLimits): string | undefined {
  const { minWrite, maxWrite, unit } = limits;
  if (minWrite === null || maxWrite === null) return 'This tag has no limits yet, so it can’t be set';
  if (value >= minWrite && value <= maxWrite) return undefined;
  return `Must be between ${formatQuantity(minWrite, '')} and ${formatQuantity(maxWrite, unit)}`;
}

/** A number matches within 0.5 % of `requested`, inclusive, so 0 matches only 0. */
export function isMatchingValue(value: TagValue, requested: TagValue): boolean {
  if (typeof value === 'boolean' || typeof requested === 'boolean') return value === requested;
  return isWithinWriteTolerance(value, requested);
}

export function isPulseTag(tag: CatalogTag): boolean {
  return tag.dataType === 'bool' && tag.options.pulseDurationMs !== undefined;
}

function findValueProblem(tag: CatalogTag, requested: TagValue): string | undefined {
  if (tag.dataType === 'number') {
    return typeof requested === 'number' ? findRangeProblem(requested, tag) : 'Enter a number';
  }
  if (typeof requested !== 'boolean') return 'This tag can only be started or stopped';
  // A pulse presses one button. Pulsing a start button in response to Stop would start the machine.
  const pulseAction = tag.options.pulseAction ?? 'start';
  if (isPulseTag(tag) && requested !== (pulseAction === 'start')) return `This tag can only ${pulseAction}`;
  return undefined;
}

function findRequestRefusal(
  request: CommandRequest,
  { tag, nowMs }: CommandConditions,
): ApiError | undefined {
  if (request.expiresAt < nowMs) {
    return new ApiError(409, 'expired', 'The command took too long to reach the server.');
  }
  if (request.expiresAt > nowMs + MAX_EXPIRY_LEAD_MS) {
    return createValidationError({
      expiresAt: 'The command’s expiry time is over 15 s ahead of the server.',
    });
  }
  if (!tag.writable) return new ApiError(409, 'notWritable', 'This tag is read-only.');
  if (tag.address === null) return new ApiError(409, 'notWritable', 'This tag is not connected yet.');
  const valueProblem = findValueProblem(tag, request.requested);
  return valueProblem ? createValidationError({ requested: valueProblem }) : undefined;
}

function findPlantRefusal(request: CommandRequest, conditions: CommandConditions): ApiError | undefined {
  const { tag, deviceStatus, reading, feedbackReading, nowMs } = conditions;
  if (deviceStatus.state !== 'online') return new ApiError(409, 'deviceOffline', 'The device is offline.');
  // Stop is allowed whatever the readings say.
  if (request.requested === false) return undefined;

  if (!reading || getCurrentQuality(reading, nowMs) !== 'good') {
    return new ApiError(409, 'valueNotGood', 'The tag’s current value is stale or bad.');
  }
  const hasGoodFeedback = feedbackReading && getCurrentQuality(feedbackReading, nowMs) === 'good';
  if (tag.options.feedbackTagId && !hasGoodFeedback) {
    return new ApiError(409, 'valueNotGood', 'The value of the feedback tag is stale or bad.');
  }
  if (typeof reading.value === 'number' && reading.value !== request.previous) {
    return new ApiError(
      409,
      'valueChanged',
      `The value has changed to ${formatQuantity(reading.value, tag.unit)}.`,
    );
  }
  return undefined;
}

export function findRefusal(request: CommandRequest, conditions: CommandConditions): ApiError | undefined {
  return findRequestRefusal(request, conditions) ?? findPlantRefusal(request, conditions);
}

import Big from 'big.js';
import type { CatalogDevice, CatalogTag } from '../plant/catalogTypes.js';
import { type DeviceStatus, getCurrentQuality, type Reading } from '../telemetry/reading.js';
import type { AlarmRecord, AlarmSource } from './alarmRecord.js';
import {
  LEVEL_NAMES,
  summarizeDeviation,
  summarizeLimit,
  summarizeOffline,
  summarizeState,
} from './alarmSummaries.js';
import { type CompiledLimit, compileLimit, isLimitViolated } from './limitRules.js';
import { type AlarmRule, DEFAULT_COMMUNICATION_RULE, type Threshold } from './thresholdSchemas.js';
import type { AlarmDetails } from './transitions.js';

/** One configured rule, with its latest inputs. */
export interface Condition {
  readonly source: AlarmSource;
  readonly delayMs: number;
  readonly inputTags: readonly CatalogTag[];
  recordReading?(reading: Reading): void;
  /** Undefined while an input is missing, bad or stale, which neither raises nor clears. */
  isViolated(isRaised: boolean, nowMs: number): boolean | undefined;
  /** Valid only while violated. */
  describeViolation(): AlarmDetails;
}

function getUsableValue(reading: Reading | undefined, nowMs: number): Reading['value'] {
  return reading && getCurrentQuality(reading, nowMs) === 'good' ? reading.value : null;
}

export function createTagSource(
  tag: CatalogTag,
  kind: AlarmRecord['kind'],
  level: AlarmRecord['level'] = null,
): AlarmSource {
  return { siteId: tag.siteId, sectionId: tag.sectionId, deviceId: tag.deviceId, tagId: tag.id, kind, level };
}

class LimitCondition implements Condition {
  readonly source: AlarmSource;
  readonly delayMs: number;
  readonly inputTags: readonly CatalogTag[];
  private readonly limit: CompiledLimit;
  private reading: Reading | undefined;

  constructor(
    private readonly tag: CatalogTag,
    private readonly threshold: Threshold,
  ) {
    this.source = createTagSource(tag, 'limit', threshold.level);
    this.delayMs = threshold.delaySeconds * 1000;
    this.inputTags = [tag];
    this.limit = compileLimit(threshold);
  }

  recordReading(reading: Reading): void {
    this.reading = reading;
  }

  isViolated(isRaised: boolean, nowMs: number): boolean | undefined {
    const value = getUsableValue(this.reading, nowMs);
    return typeof value === 'number' ? isLimitViolated(this.limit, value, isRaised) : undefined;
  }

  describeViolation(): AlarmDetails {
    const { level, limit, severity } = this.threshold;
    const value = Number(this.reading?.value);
    const summary = summarizeLimit(this.tag, LEVEL_NAMES[level], value, limit);
    return { sourceName: this.tag.name, unit: this.tag.unit, severity, value, limit, summary };
  }
}

function createStateCondition(tag: CatalogTag, rule: Extract<AlarmRule, { kind: 'state' }>): Condition {
  const { alarmValue, severity } = rule;
  let latestReading: Reading | undefined;
  return {
    source: createTagSource(tag, 'state'),
    delayMs: rule.delaySeconds * 1000,
    inputTags: [tag],
    recordReading(reading) {
      latestReading = reading;
    },
    isViolated(_isRaised, nowMs) {
      const value = getUsableValue(latestReading, nowMs);
      return value === null ? undefined : value === alarmValue;
    },
    describeViolation() {
      const summary = summarizeState(tag, alarmValue);
      return { sourceName: tag.name, unit: tag.unit, severity, value: alarmValue, limit: null, summary };
    },
  };
}

interface DeviationBand {
  readonly setpoint: number;
  readonly upper: CompiledLimit;
  readonly lower: CompiledLimit;
}

type DeviationRule = Extract<AlarmRule, { kind: 'deviation' }>;

function compileBand({ maxDeviation, deadband }: DeviationRule, setpoint: number): DeviationBand {
  return {
    setpoint,
    upper: compileLimit({ level: 'H', limit: Big(setpoint).plus(maxDeviation).toNumber(), deadband }),
    lower: compileLimit({ level: 'L', limit: Big(setpoint).minus(maxDeviation).toNumber(), deadband }),
  };
}

function createDeviationCondition(tag: CatalogTag, setpointTag: CatalogTag, rule: DeviationRule): Condition {
  let measureReading: Reading | undefined;
  let setpointReading: Reading | undefined;
  let band = compileBand(rule, 0);
  return {
    source: createTagSource(tag, 'deviation'),
    delayMs: rule.delaySeconds * 1000,
    inputTags: [tag, setpointTag],
    recordReading(reading) {
      if (reading.tag.key === tag.key) measureReading = reading;
      else setpointReading = reading;
    },
    isViolated(isRaised, nowMs) {
      const value = getUsableValue(measureReading, nowMs);
      const setpoint = getUsableValue(setpointReading, nowMs);
      if (typeof value !== 'number' || typeof setpoint !== 'number') return undefined;
      if (setpoint !== band.setpoint) band = compileBand(rule, setpoint);
      return isLimitViolated(band.upper, value, isRaised) || isLimitViolated(band.lower, value, isRaised);
    },
    describeViolation() {
      const value = Number(measureReading?.value);
      const summary = summarizeDeviation(tag, value, band.setpoint);
      return {
        sourceName: tag.name,
        unit: tag.unit,
        severity: rule.severity,
        value,
        limit: rule.maxDeviation,
        summary,
      };
    },
  };
}

/** The same section is required, because the alarm shows the setpoint's value to everyone who sees `tag`. */
export function canBeSetpointOf(tag: CatalogTag, candidate: CatalogTag | undefined): candidate is CatalogTag {
  return candidate?.dataType === 'number' && candidate.sectionId === tag.sectionId && candidate.id !== tag.id;
}

/** Leaves out the rules that no longer fit the tag's data type, or whose setpoint tag is gone. */
export function createTagConditions(
  tag: CatalogTag,
  getTag: (tagId: string) => CatalogTag | undefined,
): Condition[] {
  const rule = tag.alarmRule;
  if (tag.dataType === 'bool') return rule?.kind === 'state' ? [createStateCondition(tag, rule)] : [];

  const conditions: Condition[] = tag.thresholds.map((threshold) => new LimitCondition(tag, threshold));
  if (rule?.kind === 'deviation') {
    const setpointTag = getTag(rule.setpointTagId);
    if (canBeSetpointOf(tag, setpointTag)) conditions.push(createDeviationCondition(tag, setpointTag, rule));
  }
  return conditions;
}

export function createCommunicationConditions(
  device: CatalogDevice,
  getStatus: () => DeviceStatus,
): Condition[] {
  const { isEnabled, severity, delaySeconds } = device.communicationRule ?? DEFAULT_COMMUNICATION_RULE;
  if (!isEnabled) return [];
  const { id: deviceId, siteId, sectionId, name } = device;
  const condition: Condition = {
    source: { siteId, sectionId, deviceId, tagId: null, kind: 'communication', level: null },
    delayMs: delaySeconds * 1000,
    inputTags: [],
    isViolated() {
      const { state } = getStatus();
      return state === 'connecting' ? undefined : state === 'offline';
    },
    describeViolation() {
      const status = getStatus();
      const summary = summarizeOffline(status.state === 'offline' ? status.cause : '');
      return { sourceName: name, unit: '', severity, value: null, limit: null, summary };
    },
  };
  return [condition];
}

import { isDeepStrictEqual } from 'node:util';
import type { DriverReading } from '../../../telemetry/reading.js';
import type { TagValue } from '../../../telemetry/readingSchemas.js';
import type { DriverTag } from '../../driver.js';
import { createBadReading, createValueDecoder, type ValueDecoder } from '../../values/decodeValue.js';
import { createBooleanParser, isGoodQuality, parseNumberField, parseTimeField } from './fieldValues.js';
import {
  type CompiledPath,
  compilePath,
  isKeyFilter,
  type PathStep,
  searchDocument,
  selectMember,
} from './jsonPath.js';

const MAX_QUOTED_LENGTH = 40;

/** Selects a value's quality or timestamp. */
type CompanionSelector = (document: unknown, entry: unknown) => unknown;

function splitAfterLastFilter(steps: readonly PathStep[]): { prefix: PathStep[]; keys: (string | number)[] } {
  const prefixLength = steps.findLastIndex(isKeyFilter) + 1;
  const keys = steps.slice(prefixLength).filter((step) => typeof step !== 'object');
  return { prefix: steps.slice(0, prefixLength), keys };
}

function describeField(field: unknown): string {
  if (typeof field === 'object') return field === null ? 'no value' : 'a group of fields';
  return `“${JSON.stringify(field).replaceAll('"', '').slice(0, MAX_QUOTED_LENGTH)}”`;
}

/** Turns the field that a tag's path selects, or a whole plain payload, into a reading. */
export class FieldDecoder {
  readonly tagId: string;
  /** Undefined if the payload itself is the value. */
  readonly valuePath: CompiledPath | undefined;
  /** How many of the tag's paths need their own pass over the message. */
  searchCount = 0;
  private readonly parseField: (field: unknown) => TagValue | undefined;
  private readonly decodeValue: ValueDecoder;
  private readonly expectation: string;
  private readonly selectQuality: CompanionSelector | undefined;
  private readonly selectTime: CompanionSelector | undefined;

  constructor(tag: DriverTag) {
    const { valuePath, qualityPath, timestampPath } = tag.options;
    const isBool = tag.dataType === 'bool';
    this.tagId = tag.id;
    this.parseField = isBool ? createBooleanParser(tag.options) : parseNumberField;
    this.decodeValue = createValueDecoder(tag);
    this.expectation = isBool ? 'is neither on nor off' : 'isn’t a number';
    this.valuePath = valuePath ? compilePath(valuePath) : undefined;
    if (this.valuePath && !this.valuePath.steps) this.searchCount++;
    this.selectQuality = qualityPath ? this.createSelector(compilePath(qualityPath)) : undefined;
    this.selectTime = timestampPath ? this.createSelector(compilePath(timestampPath)) : undefined;
  }

  /** `entry` is the one that the value path's key filter selected, if the caller knows it. */
  decodeField(field: unknown, document?: unknown, entry?: unknown): DriverReading {
    const timeMs = this.selectTime && parseTimeField(this.selectTime(document, entry));
    const rawValue = this.parseField(field);
    if (rawValue === undefined) {
      const cause = `The device sent ${describeField(field)}, which ${this.expectation}.`;
      return createBadReading(this.tagId, cause, timeMs);
    }
    const reading = this.decodeValue(rawValue, timeMs);
    if (!this.selectQuality || isGoodQuality(this.selectQuality(document, entry))) return reading;
    return { ...reading, quality: 'bad', cause: 'The device reports this value as bad.' };
  }

  private createSelector(path: CompiledPath): CompanionSelector {
    const { prefix, keys } = splitAfterLastFilter(path.steps ?? []);
    if (path.steps && prefix.length === 0) return (document) => selectMember(document, keys);

    // With the value path's filter, it must read the same entry: a message can hold several for one id.
    const valuePrefix = splitAfterLastFilter(this.valuePath?.steps ?? []).prefix;
    const isInSameEntry = path.steps !== undefined && isDeepStrictEqual(prefix, valuePrefix);
    if (!isInSameEntry) this.searchCount++;
    return (document, entry) =>
      isInSameEntry && entry !== undefined ? selectMember(entry, keys) : searchDocument(path, document)[0];
  }
}

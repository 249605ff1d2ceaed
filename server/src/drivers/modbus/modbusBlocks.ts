import { groupBy } from '../../runtime/collections.js';
import type { DriverReading } from '../../telemetry/reading.js';
import type { DriverTag } from '../driver.js';
import { groupRanges } from '../polling/groupRanges.js';
import { createValueDecoder } from '../values/decodeValue.js';
import { readRawNumber } from '../values/rawBytes.js';
import { isBitArea } from './modbusAddress.js';
import { getRawType, locateTag, type ModbusRange } from './modbusTag.js';

const MAX_REGISTER_COUNT = 125;
const MAX_BIT_COUNT = 2000;

interface ModbusBlock extends ModbusRange {
  readonly tags: readonly DriverTag[];
  /** `bytes` is the data of the response to this range. */
  readonly decodeResponse: (bytes: Buffer) => DriverReading[];
}

/** Decodes `tag` from a response whose data starts at `startOffset`. */
export function createTagDecoder(tag: DriverTag, startOffset: number): (bytes: Buffer) => DriverReading {
  const { area, offset } = locateTag(tag);
  const index = offset - startOffset;
  const { bitIndex, byteOrder } = tag.options;
  const rawType = getRawType(tag);
  const decodeValue = createValueDecoder(tag, rawType);

  if (isBitArea(area)) return (bytes) => decodeValue((bytes.readUInt8(index >> 3) >> (index & 7)) & 1);
  return (bytes) => {
    const rawValue = readRawNumber(bytes.subarray(2 * index), rawType, byteOrder);
    if (bitIndex === undefined) return decodeValue(rawValue);
    // An invalid raw value is that of the whole register.
    const reading = decodeValue(rawValue);
    return reading.quality === 'good' ? { ...reading, value: ((rawValue >> bitIndex) & 1) === 1 } : reading;
  };
}

/** `maxGap` is how many unused registers or bits a request may span. */
export function planModbusBlocks(tags: readonly DriverTag[], maxGap: number): ModbusBlock[] {
  const locatedTags = tags.map((tag) => ({ tag, ...locateTag(tag) }));
  return [...groupBy(locatedTags, ({ area }) => area)].flatMap(([area, ranges]) => {
    const maxLength = isBitArea(area) ? MAX_BIT_COUNT : MAX_REGISTER_COUNT;
    return groupRanges(ranges, { maxLength, maxGap }).map(({ offset, length, members }) => {
      const decoders = members.map(({ tag }) => createTagDecoder(tag, offset));
      return {
        area,
        offset,
        length,
        tags: members.map(({ tag }) => tag),
        decodeResponse: (bytes: Buffer) => decoders.map((decodeTag) => decodeTag(bytes)),
      };
    });
  });
}

import { groupBy } from '../../runtime/collections.js';
import type { DriverReading } from '../../telemetry/reading.js';
import type { DriverDevice, DriverTag } from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import { formatEndpoint } from '../network/hostAndPort.js';
import { groupRanges } from '../polling/groupRanges.js';
import type { PolledProtocol, ReadBlock, TagWrite } from '../polling/PolledProtocol.js';
import { requireRawValue } from '../polling/requireRawValue.js';
import { convertToTestRead, createValueDecoder } from '../values/decodeValue.js';
import { listDecodings } from '../values/listDecodings.js';
import { NUMERIC_TYPES } from '../values/numericTypes.js';
import { createRawBytes, readRawNumber, splitIntoWords } from '../values/rawBytes.js';
import { type CpuPosition, S7Session } from './S7Session.js';
import { locateS7Tag } from './s7Tag.js';

/** Fits the smallest PDU, of 240 bytes, so that no value is split across two requests. */
const MAX_BYTE_COUNT = 220;

/** The default is that of an S7-1200 or S7-1500. */
function getCpuPosition({ options }: DriverDevice): CpuPosition {
  return { rack: options.rack ?? 0, slot: options.slot ?? 1 };
}

/** Decodes `tag` from bytes that were read from `startOffset`. */
function createTagDecoder(tag: DriverTag, startOffset: number): (bytes: Buffer) => DriverReading {
  const { offset, bitIndex, numericType } = locateS7Tag(tag);
  const decodeValue = createValueDecoder(tag, numericType);
  return (bytes) => {
    const rawValue = readRawNumber(bytes.subarray(offset - startOffset), numericType, tag.options.byteOrder);
    return decodeValue(bitIndex === undefined ? rawValue : (rawValue >> bitIndex) & 1);
  };
}

/** An S7 area has no holes, so a request may span any gap. */
function planReads(_device: DriverDevice, tags: readonly DriverTag[]): ReadBlock<S7Session>[] {
  const locatedTags = tags.map((tag) => ({ tag, ...locateS7Tag(tag) }));
  return [...groupBy(locatedTags, ({ area }) => area)].flatMap(([area, ranges]) =>
    groupRanges(ranges, { maxLength: MAX_BYTE_COUNT, maxGap: MAX_BYTE_COUNT }).map(
      ({ offset, length, members }) => {
        const decoders = members.map(({ tag }) => createTagDecoder(tag, offset));
        return {
          tags: members.map(({ tag }) => tag),
          async readTags(session: S7Session) {
            const bytes = await session.readBytes({ area, offset, length });
            return decoders.map((decodeTag) => decodeTag(bytes));
          },
        };
      },
    ),
  );
}

async function probeDevice(session: S7Session): Promise<void> {
  await session.readBytes({ area: 'M', offset: 0, length: 1 });
}

async function writeTag(session: S7Session, _device: DriverDevice, { tag, value }: TagWrite): Promise<void> {
  const location = locateS7Tag(tag);
  if (location.bitIndex !== undefined) return session.writeBit(location, value === true);
  const rawValue = requireRawValue(value, tag.options, location.numericType);
  return session.writeBytes(location, createRawBytes(rawValue, location.numericType, tag.options.byteOrder));
}

async function inspectTag(session: S7Session, _device: DriverDevice, tag: DriverTag): Promise<TestRead> {
  const location = locateS7Tag(tag);
  const bytes = await session.readBytes(location);
  const testRead = convertToTestRead(createTagDecoder(tag, location.offset)(bytes));
  if (bytes.length === 1) return testRead;
  // The address fixes the width, so only the types of that width can be chosen.
  const decodings = listDecodings(bytes, tag.options).filter(
    ({ rawType }) => NUMERIC_TYPES[rawType].byteCount === bytes.length,
  );
  return { ...testRead, rawWords: splitIntoWords(bytes), decodings };
}

export const s7Protocol: PolledProtocol<S7Session> = {
  maxUnansweredCount: 1,
  getLinkKey: (device, endpoint) => JSON.stringify([formatEndpoint(endpoint), getCpuPosition(device)]),
  openSession: (device, endpoint, lifetime) => S7Session.open(endpoint, getCpuPosition(device), lifetime),
  planReads,
  probeDevice,
  writeTag,
  inspectTag,
};

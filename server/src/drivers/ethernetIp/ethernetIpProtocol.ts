import { getOrCreate } from '../../runtime/collections.js';
import type { DriverReading } from '../../telemetry/reading.js';
import type { DriverDevice, DriverTag } from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import { formatEndpoint } from '../network/hostAndPort.js';
import type { PolledProtocol, ReadBlock, TagWrite } from '../polling/PolledProtocol.js';
import { isRefusal, RequestError } from '../polling/RequestError.js';
import { requireRawValue } from '../polling/requireRawValue.js';
import {
  convertToTestRead,
  createBadReading,
  createValueDecoder,
  type ValueDecoder,
} from '../values/decodeValue.js';
import { NUMERIC_TYPES, type NumericType } from '../values/numericTypes.js';
import { createRawBytes } from '../values/rawBytes.js';
import {
  createBatchRequest,
  createBitWriteRequest,
  createIdentityRequest,
  createReadRequest,
  createWriteRequest,
  isTruncatedResponse,
  readResponseData,
  splitBatchResponse,
} from './cipMessages.js';
import { EthernetIpSession } from './EthernetIpSession.js';
import { type LogixAddress, parseLogixAddress } from './logixAddress.js';
import { BOOL_TYPE_CODE, LITTLE_ENDIAN, parseLogixValue } from './logixValues.js';

/** An unconnected message holds about 500 bytes each way. A response takes up to 16 bytes a tag. */
const MAX_BATCH_TAG_COUNT = 25;
const MAX_BATCH_BYTE_COUNT = 400;

interface TagReader {
  readonly tag: DriverTag;
  readonly request: Buffer;
  decodeData(data: Buffer): DriverReading;
}

function getSlot({ options }: DriverDevice): number {
  return options.slot ?? 0;
}

function requireAddress({ address: text }: DriverTag): LogixAddress {
  const address = parseLogixAddress(text);
  if (!address) throw new TypeError(`tag.address "${text}" is not a Logix tag name`);
  return address;
}

function createTagReader(tag: DriverTag): TagReader {
  const address = requireAddress(tag);
  const decoders = new Map<NumericType, ValueDecoder>();
  return {
    tag,
    request: createReadRequest(address),
    decodeData(data) {
      const { numericType, rawValue } = parseLogixValue(data, address.bitIndex);
      return getOrCreate(decoders, numericType, () => createValueDecoder(tag, numericType))(rawValue);
    },
  };
}

async function readBatch(
  session: EthernetIpSession,
  readers: readonly TagReader[],
): Promise<DriverReading[]> {
  const responses = splitBatchResponse(
    await session.sendRequest(createBatchRequest(readers.map(({ request }) => request))),
  );
  return readers.map((reader, index) => {
    const response = responses[index];
    if (!response) throw new RangeError(`${readers.length} requests got ${responses.length} responses`);
    try {
      return reader.decodeData(readResponseData(reader.request, response));
    } catch (error) {
      // A structure can fill the message and truncate the responses after it. Throwing has the batch split.
      if (!isRefusal(error) || isTruncatedResponse(response)) throw error;
      return createBadReading(reader.tag.id, error.message);
    }
  });
}

async function readTag(session: EthernetIpSession, reader: TagReader): Promise<DriverReading> {
  return reader.decodeData(await session.sendRequest(reader.request));
}

function planReads(_device: DriverDevice, tags: readonly DriverTag[]): ReadBlock<EthernetIpSession>[] {
  const batches: { readers: [TagReader, ...TagReader[]]; byteCount: number }[] = [];
  for (const reader of tags.map(createTagReader)) {
    const batch = batches.at(-1);
    const byteCount = reader.request.length;
    if (
      batch &&
      batch.readers.length < MAX_BATCH_TAG_COUNT &&
      batch.byteCount + byteCount <= MAX_BATCH_BYTE_COUNT
    ) {
      batch.readers.push(reader);
      batch.byteCount += byteCount;
    } else {
      batches.push({ readers: [reader], byteCount });
    }
  }
  return batches.map(({ readers }) => ({
    tags: readers.map(({ tag }) => tag),
    // A controller that refuses batches ends up with single tags, since a refused block is split.
    readTags: async (session) =>
      readers.length > 1 ? readBatch(session, readers) : [await readTag(session, readers[0])],
  }));
}

async function probeDevice(session: EthernetIpSession): Promise<void> {
  await session.sendRequest(createIdentityRequest());
}

/** Reads the tag first, because a write must carry its type, and a download may have changed that. */
async function writeTag(
  session: EthernetIpSession,
  _device: DriverDevice,
  { tag, value, assertSendable }: TagWrite,
): Promise<void> {
  const address = requireAddress(tag);
  const { bitIndex } = address;
  const { typeCode, numericType } = parseLogixValue(
    await session.sendRequest(createReadRequest(address)),
    bitIndex,
  );
  assertSendable();

  if (bitIndex !== undefined) {
    const { byteCount } = NUMERIC_TYPES[numericType];
    await session.sendRequest(createBitWriteRequest(address, { byteCount, bitIndex, value: value === true }));
    return;
  }
  if (typeCode === BOOL_TYPE_CODE && typeof value !== 'boolean') {
    throw new RequestError('refused', 'The controller’s tag is a BOOL, which can’t hold a number.');
  }
  const bytes = createRawBytes(requireRawValue(value, tag.options, numericType), numericType, LITTLE_ENDIAN);
  await session.sendRequest(createWriteRequest(address, typeCode, bytes));
}

async function inspectTag(
  session: EthernetIpSession,
  _device: DriverDevice,
  tag: DriverTag,
): Promise<TestRead> {
  return convertToTestRead(await readTag(session, createTagReader(tag)));
}

export const ethernetIpProtocol: PolledProtocol<EthernetIpSession> = {
  maxUnansweredCount: 1,
  getLinkKey: (device, endpoint) => `${formatEndpoint(endpoint)}/${getSlot(device)}`,
  openSession: (device, endpoint, lifetime) => EthernetIpSession.open(endpoint, getSlot(device), lifetime),
  planReads,
  probeDevice,
  writeTag,
  inspectTag,
};

import type { DriverDevice, DriverTag } from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import { formatEndpoint } from '../network/hostAndPort.js';
import type { PolledProtocol, ReadBlock, TagWrite } from '../polling/PolledProtocol.js';
import { isRefusal } from '../polling/RequestError.js';
import { requireRawValue } from '../polling/requireRawValue.js';
import { convertToTestRead } from '../values/decodeValue.js';
import { listDecodings } from '../values/listDecodings.js';
import { createRawBytes, splitIntoWords } from '../values/rawBytes.js';
import { AREA_SIZE, isBitArea } from './modbusAddress.js';
import { createTagDecoder, planModbusBlocks } from './modbusBlocks.js';
import { ModbusSession } from './ModbusSession.js';
import { getRawType, locateTag } from './modbusTag.js';

/** The lengths of a float64 and of the 32-bit types. */
const WIDER_REGISTER_COUNTS = [2, 4];

function getUnitId(device: DriverDevice): number {
  return device.options.unitId ?? 1;
}

function planReads(device: DriverDevice, tags: readonly DriverTag[]): ReadBlock<ModbusSession>[] {
  const unitId = getUnitId(device);
  return planModbusBlocks(tags, device.options.maxRegisterGap ?? 0).map((block) => ({
    tags: block.tags,
    readTags: async (session) => block.decodeResponse(await session.readRange({ ...block, unitId })),
  }));
}

async function probeDevice(session: ModbusSession, device: DriverDevice): Promise<void> {
  await session.readRange({ unitId: getUnitId(device), area: 'holding', offset: 0, length: 1 });
}

async function writeTag(
  session: ModbusSession,
  device: DriverDevice,
  { tag, value }: TagWrite,
): Promise<void> {
  const target = { ...locateTag(tag), unitId: getUnitId(device) };
  const { bitIndex, byteOrder } = tag.options;
  if (target.area === 'coil') return session.writeCoil(target, value === true);
  if (bitIndex !== undefined) {
    const bitMask = createRawBytes(1 << bitIndex, 'uint16', byteOrder).readUInt16BE();
    return session.writeRegisterBit(target, bitMask, value === true);
  }

  const rawType = getRawType(tag);
  const bytes = createRawBytes(requireRawValue(value, tag.options, rawType), rawType, byteOrder);
  return target.length === 1 && device.options.writeFunction !== 16
    ? session.writeRegister(target, bytes.readUInt16BE())
    : session.writeRegisters(target, bytes);
}

/** Also reads the following registers where the device has them, so that the wider types can be offered. */
async function inspectTag(session: ModbusSession, device: DriverDevice, tag: DriverTag): Promise<TestRead> {
  const range = { ...locateTag(tag), unitId: getUnitId(device) };
  const decodeTag = createTagDecoder(tag, range.offset);
  let bytes = await session.readRange(range);
  if (isBitArea(range.area)) return convertToTestRead(decodeTag(bytes));

  for (const length of WIDER_REGISTER_COUNTS) {
    if (length <= range.length || range.offset + length > AREA_SIZE) continue;
    try {
      bytes = await session.readRange({ ...range, length });
    } catch (error) {
      if (isRefusal(error)) break;
      throw error;
    }
  }
  return {
    ...convertToTestRead(decodeTag(bytes)),
    rawWords: splitIntoWords(bytes),
    decodings: listDecodings(bytes, tag.options),
  };
}

export const modbusProtocol: PolledProtocol<ModbusSession> = {
  // Transaction ids identify a late response, so one silent unit need not cost the others their connection.
  maxUnansweredCount: 3,
  getLinkKey: (_device, endpoint) => formatEndpoint(endpoint),
  openSession: (_device, endpoint, lifetime) => ModbusSession.open(endpoint, lifetime),
  planReads,
  probeDevice,
  writeTag,
  inspectTag,
};

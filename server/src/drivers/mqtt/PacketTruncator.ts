const MAX_HEADER_BYTES = 5;
const CONTINUATION_BIT = 0x80;
const NO_BYTES: Buffer = Buffer.alloc(0);

interface FixedHeader {
  readonly byteCount: number;
  readonly remainingLength: number;
}

/** Undefined until the whole header has arrived. See MQTT 3.1.1, section 2.2.3. */
function readFixedHeader(bytes: Buffer, offset: number): FixedHeader | undefined {
  let remainingLength = 0;
  for (let index = 1; index < MAX_HEADER_BYTES; index++) {
    const byte = bytes[offset + index];
    if (byte === undefined) return undefined;
    remainingLength |= (byte & ~CONTINUATION_BIT) << (7 * (index - 1));
    if (byte < CONTINUATION_BIT) return { byteCount: index + 1, remainingLength };
  }
  throw new RangeError('The remaining length of an MQTT packet has more than 4 bytes');
}

function createFixedHeader(typeAndFlags: number, remainingLength: number): Buffer {
  const bytes = [typeAndFlags];
  let rest = remainingLength;
  for (; rest >= CONTINUATION_BIT; rest >>= 7) bytes.push((rest % CONTINUATION_BIT) | CONTINUATION_BIT);
  return Buffer.from([...bytes, rest]);
}

/**
 * Shortens each MQTT packet of a byte stream to `maxRemainingLength`, and discards the rest as it arrives. The
 * library buffers a whole packet, which may have 256 MB, and MQTT 3.1.1 cannot ask the broker for a limit.
 */
export class PacketTruncator {
  discardedByteCount = 0;
  private partialHeader = NO_BYTES;
  /** What is left of the current packet: first the bytes to pass, then those to discard. */
  private passCount = 0;
  private discardCount = 0;

  constructor(private readonly maxRemainingLength: number) {}

  /** Gives the bytes to pass on. Throws if the stream is not MQTT. */
  truncatePackets(chunk: Buffer): Buffer[] {
    const bytes = this.partialHeader.length > 0 ? Buffer.concat([this.partialHeader, chunk]) : chunk;
    this.partialHeader = NO_BYTES;
    const parts: Buffer[] = [];
    let partOffset = 0;
    let offset = 0;
    const replaceBytes = (byteCount: number, replacement = NO_BYTES): void => {
      parts.push(bytes.subarray(partOffset, offset), replacement);
      offset += byteCount;
      partOffset = offset;
    };

    while (offset < bytes.length) {
      const availableCount = bytes.length - offset;
      if (this.passCount > 0) {
        const byteCount = Math.min(this.passCount, availableCount);
        this.passCount -= byteCount;
        offset += byteCount;
      } else if (this.discardCount > 0) {
        const byteCount = Math.min(this.discardCount, availableCount);
        this.discardCount -= byteCount;
        this.discardedByteCount += byteCount;
        replaceBytes(byteCount);
      } else {
        const header = readFixedHeader(bytes, offset);
        if (!header) {
          this.partialHeader = bytes.subarray(offset);
          break;
        }
        this.passCount = Math.min(header.remainingLength, this.maxRemainingLength);
        this.discardCount = header.remainingLength - this.passCount;
        if (this.discardCount === 0) offset += header.byteCount;
        else replaceBytes(header.byteCount, createFixedHeader(bytes.readUInt8(offset), this.passCount));
      }
    }
    return [...parts, bytes.subarray(partOffset, offset)].filter((part) => part.length > 0);
  }
}

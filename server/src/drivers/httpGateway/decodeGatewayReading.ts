import type { DriverReading } from '../../telemetry/reading.js';
import { createBadReading, type ValueDecoder } from '../values/decodeValue.js';
import type { GatewayReading } from './gatewaySchemas.js';

export interface TagDecoder {
  readonly tagId: string;
  readonly decodeValue: ValueDecoder;
}

export function decodeGatewayReading(
  { tagId, decodeValue }: TagDecoder,
  { value, ts, quality = 'good' }: GatewayReading,
): DriverReading {
  if (value === null) return createBadReading(tagId, 'The gateway sent no value.', ts);
  const reading = decodeValue(value, ts);
  if (quality === 'good') return reading;
  return { ...reading, quality: 'bad', cause: `The gateway reports this value as ${quality}.` };
}

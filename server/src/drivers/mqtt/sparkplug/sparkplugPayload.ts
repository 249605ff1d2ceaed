import protobuf from 'protobufjs';

// The part of Sparkplug B's schema that numbers and booleans use. The sparkplug-payload package cannot
// replace it: its decoder discards the value of a metric without a datatype, as data messages send them.
// The standard's unsigned 64-bit fields are signed here, which has the same encoding and keeps Int64 exact.
const payloadType = protobuf
  .parse(
    `
    syntax = "proto2";
    message PropertyValue {
      optional uint32 int_value = 3;
    }
    message PropertySet {
      repeated string keys = 1;
      repeated PropertyValue values = 2;
    }
    message Metric {
      optional string name = 1;
      optional int64 alias = 2;
      optional int64 timestamp = 3;
      optional uint32 datatype = 4;
      optional bool is_historical = 5;
      optional bool is_null = 7;
      optional PropertySet properties = 9;
      optional uint32 int_value = 10;
      optional int64 long_value = 11;
      optional float float_value = 12;
      optional double double_value = 13;
      optional bool boolean_value = 14;
    }
    message Payload {
      optional int64 timestamp = 1;
      repeated Metric metrics = 2;
      optional int64 seq = 3;
    }`,
  )
  .root.lookupType('Payload');

export interface Metric {
  readonly name?: string;
  /** Decimal text, since an alias can be a 64-bit hash. */
  readonly alias?: string;
  readonly timestamp?: string;
  readonly datatype?: number;
  readonly isHistorical?: boolean;
  readonly isNull?: boolean;
  readonly properties?: {
    readonly keys: readonly string[];
    readonly values: readonly { intValue?: number }[];
  };
  readonly intValue?: number;
  readonly longValue?: string;
  readonly floatValue?: number;
  readonly doubleValue?: number;
  readonly booleanValue?: boolean;
}

export interface Payload {
  readonly timestamp?: string;
  readonly metrics: readonly Metric[];
  readonly seq?: string;
}

/** Undefined if `bytes` is not a Sparkplug B payload. */
export function decodePayload(bytes: Buffer): Payload | undefined {
  try {
    return payloadType.toObject(payloadType.decode(bytes), { longs: String, arrays: true }) as Payload;
  } catch {
    return undefined;
  }
}

export function encodePayload(payload: Payload): Buffer {
  return Buffer.from(payloadType.encode(payloadType.fromObject(payload)).finish());
}

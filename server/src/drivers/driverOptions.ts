import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/commonSchemas.js';

export const DEFAULT_POLL_INTERVAL_MS = 1000;
export const DEFAULT_STALE_TIMEOUT_SECONDS = 60;
export const MAX_STALE_TIMEOUT_SECONDS = 86_400;

export const protocolSchema = z.enum(['modbus', 'mqtt', 'opc', 'proprietary']).meta({ id: 'Protocol' });
export type Protocol = z.infer<typeof protocolSchema>;

const proprietaryDriverSchema = z.enum(['s7', 'ethernetIp', 'httpGateway']);

export const driverNameSchema = z
  .enum(['modbus', 'mqtt', 'opc', ...proprietaryDriverSchema.options])
  .meta({ id: 'DriverName' });
export type DriverName = z.infer<typeof driverNameSchema>;

export const rawTypeSchema = z
  .enum(['int16', 'uint16', 'int32', 'uint32', 'float32', 'float64'])
  .meta({ id: 'RawType' });
export type RawType = z.infer<typeof rawTypeSchema>;

export const byteOrderSchema = z.enum(['ABCD', 'CDAB', 'BADC', 'DCBA']).meta({ id: 'ByteOrder' });
export type ByteOrder = z.infer<typeof byteOrderSchema>;

export const credentialsSchema = z
  .strictObject({ username: createTextSchema(256), password: z.string().max(1024) })
  .meta({ id: 'DeviceCredentials' });
export type DeviceCredentials = z.infer<typeof credentialsSchema>;

const topicSchema = createTextSchema(512);
const jsonPathSchema = createTextSchema(256);

// Both option objects are strict: a misspelt key such as `byteorder` would otherwise give a wrong value silently.

export const deviceOptionsSchema = z
  .strictObject({
    driver: proprietaryDriverSchema,
    pollIntervalMs: z.int().min(50).max(3_600_000),
    staleTimeoutSeconds: z.int().min(DEFAULT_STALE_TIMEOUT_SECONDS).max(MAX_STALE_TIMEOUT_SECONDS),

    // Modbus
    unitId: z.int().min(0).max(255),
    writeFunction: z.union([z.literal(6), z.literal(16)]),
    maxRegisterGap: z.int().min(0).max(123),

    // S7 and EtherNet/IP
    rack: z.int().min(0).max(7),
    slot: z.int().min(0).max(31),

    // MQTT
    availabilityTopic: topicSchema,
    qos: z.union([z.literal(0), z.literal(1), z.literal(2)]),
    caCertificate: z
      .string()
      .max(20_000)
      .regex(/^[\t\n\r -~]*$/, 'Paste the certificate in PEM format.'),
    sparkplugGroupId: topicSchema,
    sparkplugEdgeNodeId: topicSchema,
    sparkplugDeviceId: topicSchema,

    // OPC UA
    securityMode: z.enum(['SignAndEncrypt', 'Sign', 'None']),
    trustedFingerprint: createTextSchema(128),
  })
  .partial()
  .meta({ id: 'DeviceOptions' });
export type DeviceOptions = z.infer<typeof deviceOptionsSchema>;

export const tagOptionsSchema = z
  .strictObject({
    scale: z.number().refine((scale) => scale !== 0, 'The scale can’t be 0.'),
    offset: z.number(),
    decimals: z.int().min(0).max(10),
    rangeMin: z.number(),
    rangeMax: z.number(),
    invalidRawValues: z.array(z.number()).max(20),
    feedbackTagId: idSchema,
    pulseDurationMs: z.int().min(50).max(10_000),
    pulseAction: z.enum(['start', 'stop']).describe('What the pulse does to the machine. Default: start'),
    trueLabel: createTextSchema(20),
    falseLabel: createTextSchema(20),

    // Modbus and S7
    rawType: rawTypeSchema,
    byteOrder: byteOrderSchema,
    bitIndex: z.int().min(0).max(15),

    // MQTT
    valuePath: jsonPathSchema,
    qualityPath: jsonPathSchema,
    timestampPath: jsonPathSchema,
    trueValue: createTextSchema(80),
    falseValue: createTextSchema(80),
    commandTopic: topicSchema,
    commandTemplate: createTextSchema(1024),
  })
  .partial()
  .meta({ id: 'TagOptions' });
export type TagOptions = z.infer<typeof tagOptionsSchema>;

/** A proprietary device that names no driver is reached through the HTTP gateway. */
export function getDriverName(protocol: Protocol, options: DeviceOptions): DriverName {
  return protocol === 'proprietary' ? (options.driver ?? 'httpGateway') : protocol;
}

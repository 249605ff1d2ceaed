import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const SECRET_KEY_BYTE_COUNT = 32;

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);
const databaseUrlSchema = z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL');

const environmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    SECRET_KEY: z
      .base64(`is required, as ${SECRET_KEY_BYTE_COUNT} bytes in base64`)
      .transform((text) => Buffer.from(text, 'base64'))
      .refine((key) => key.length === SECRET_KEY_BYTE_COUNT, `must decode to ${SECRET_KEY_BYTE_COUNT} bytes`),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
    MAIL_FROM: z.string().optional(),
    PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
    PUSH_IOS_BUNDLE_ID: z.string().optional(),
    DEVICE_NETWORK_ALLOWLIST: z
      .string()
      .transform((list) => list.split(',').map((range) => range.trim()))
      .refine(
        (ranges) => ranges.every((range) => ipaddr.isValidCIDR(range)),
        'must be comma-separated CIDR ranges, such as 192.0.2.0/24',
      )
      .optional(),
    RAW_RETENTION_DAYS: z.coerce.number('must be a number of days').int().min(1).optional(),
    METRICS_PORT: portSchema.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((values) => !values.TLS_CERT_FILE === !values.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'and TLS_KEY_FILE must be set together',
  })
  .refine((values) => !values.SMTP_URL === !values.MAIL_FROM, {
    path: ['SMTP_URL'],
    error: 'and MAIL_FROM must be set together',
  });

export type Settings = z.output<typeof environmentSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(environmentSchema, environment);
}

/** For the commands that need the database and no other setting. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}

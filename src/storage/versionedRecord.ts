import { z } from 'zod';
import type { KeyValueStorage } from '../platform/PlatformAdapters';

/** `corrupt` covers everything that exists but cannot be used: unreadable, malformed, or of another version. */
type ReadResult<Value> =
  | { readonly status: 'present'; readonly value: Value }
  | { readonly status: 'absent' }
  | { readonly status: 'corrupt' };

export interface VersionedRecord<Value> {
  readonly read: () => Promise<ReadResult<Value>>;
  readonly write: (value: Value) => Promise<void>;
  readonly remove: () => Promise<void>;
}

interface VersionedRecordOptions<Value> {
  readonly storage: KeyValueStorage;
  readonly key: string;
  readonly version: number;
  readonly schema: z.ZodType<Value>;
}

export function createVersionedRecord<Value>({
  storage,
  key,
  version,
  schema,
}: VersionedRecordOptions<Value>): VersionedRecord<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });
  return {
    async read() {
      try {
        const text = await storage.getItem(key);
        if (text === null) return { status: 'absent' };
        return { status: 'present', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).value) };
      } catch {
        return { status: 'corrupt' };
      }
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: () => storage.removeItem(key),
  };
}

/** For records that can be recreated, where absent and corrupt need the same handling. */
export async function readValueOrNull<Value>(record: VersionedRecord<Value>): Promise<Value | null> {
  const result = await record.read();
  return result.status === 'present' ? result.value : null;
}

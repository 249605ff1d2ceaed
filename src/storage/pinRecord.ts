import { z } from 'zod';
import type { KeyValueStorage } from '../platform/PlatformAdapters';
import { createVersionedRecord, type VersionedRecord } from './versionedRecord';

const storedPinSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  failedAttemptCount: z.int().min(0),
  isBiometricsEnabled: z.boolean(),
});

export type StoredPin = z.infer<typeof storedPinSchema>;

/** One record per user, because a phone may be shared between shifts. */
export function createPinRecord(secureStorage: KeyValueStorage, userId: string): VersionedRecord<StoredPin> {
  return createVersionedRecord({
    storage: secureStorage,
    key: `pin.${userId}`,
    version: 1,
    schema: storedPinSchema,
  });
}

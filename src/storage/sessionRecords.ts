import { z } from 'zod';
import type { KeyValueStorage } from '../platform/PlatformAdapters';
import type { Session, User } from '../protocol/generated';
import { createVersionedRecord, type VersionedRecord } from './versionedRecord';

export interface StoredSession extends Session {
  readonly serverAddress: string;
}

/** A sign-out that its server has not confirmed. */
export type Revocation = Pick<StoredSession, 'serverAddress' | 'refreshToken'>;

const userIdentitySchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });

export function createSessionRecord(secureStorage: KeyValueStorage): VersionedRecord<StoredSession> {
  const schema = z.object({
    serverAddress: z.string(),
    accessToken: z.string(),
    refreshToken: z.string(),
    user: z.custom<User>((value) => userIdentitySchema.safeParse(value).success),
  });
  const record = createVersionedRecord({ storage: secureStorage, key: 'session', version: 1, schema });
  // The keychain can reject large values. The grant list is unbounded, and is fetched on each connection.
  return {
    ...record,
    write: (session) => record.write({ ...session, user: { ...session.user, grants: [] } }),
  };
}

export function createRevocationsRecord(
  secureStorage: KeyValueStorage,
): VersionedRecord<readonly Revocation[]> {
  const schema = z.array(z.object({ serverAddress: z.string(), refreshToken: z.string() })).readonly();
  return createVersionedRecord({ storage: secureStorage, key: 'revocations', version: 1, schema });
}

export function createServerAddressRecord(preferenceStorage: KeyValueStorage): VersionedRecord<string> {
  return createVersionedRecord({
    storage: preferenceStorage,
    key: 'server-address',
    version: 1,
    schema: z.string(),
  });
}

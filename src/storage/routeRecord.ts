import type { InitialState } from '@react-navigation/native';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/PlatformAdapters';
import { createVersionedRecord, type VersionedRecord } from './versionedRecord';

export interface UserRoute {
  readonly userId: string;
  readonly state: InitialState;
}

const stateOutlineSchema = z.object({ routes: z.array(z.object({ name: z.string() })) });

/** Increment `version` when a screen's parameters change incompatibly. */
export function createRouteRecord(preferenceStorage: KeyValueStorage): VersionedRecord<UserRoute> {
  const schema = z.object({
    userId: z.string(),
    state: z.custom<InitialState>((value) => stateOutlineSchema.safeParse(value).success),
  });
  return createVersionedRecord({ storage: preferenceStorage, key: 'route-at-expiry', version: 1, schema });
}

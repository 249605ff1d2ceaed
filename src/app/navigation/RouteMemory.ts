import type { InitialState } from '@react-navigation/native';
import type { KeyValueStorage, Unsubscribe } from '../../platform/PlatformAdapters';
import { createRouteRecord, type UserRoute } from '../../storage/routeRecord';
import { readValueOrNull, type VersionedRecord } from '../../storage/versionedRecord';
import type { SessionManager } from '../session/SessionManager';

/**
 * Holds the signed-in user's navigation state, so that they return to the same screen after a session expiry.
 * It is in storage only from the expiry to the next sign-in.
 */
export class RouteMemory {
  private entry: UserRoute | null = null;
  private readonly record: VersionedRecord<UserRoute>;

  constructor(
    preferenceStorage: KeyValueStorage,
    private readonly session: SessionManager,
  ) {
    this.record = createRouteRecord(preferenceStorage);
  }

  start(): Unsubscribe {
    return this.session.store.subscribe(({ user, expiredUser }, previous) => {
      if (user?.id === previous.user?.id) return;
      if (!user && !expiredUser) this.entry = null;
      const update = expiredUser && this.entry ? this.record.write(this.entry) : this.record.remove();
      // A storage failure loses the screen only if the app also restarts.
      update.catch(() => undefined);
    });
  }

  async restoreState(): Promise<void> {
    this.entry ??= await readValueOrNull(this.record);
  }

  saveState(userId: string, state: InitialState): void {
    this.entry = { userId, state };
  }

  getState(userId: string): InitialState | undefined {
    return this.entry?.userId === userId ? this.entry.state : undefined;
  }
}

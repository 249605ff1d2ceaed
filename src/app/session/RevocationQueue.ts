import type { PlatformAdapters, Unsubscribe } from '../../platform/PlatformAdapters';
import { createApiClient } from '../../protocol/createApiClient';
import { signOut } from '../../protocol/generated';
import { createRevocationsRecord, type Revocation } from '../../storage/sessionRecords';
import { readValueOrNull, type VersionedRecord } from '../../storage/versionedRecord';
import { DelayedTask } from '../DelayedTask';

const RETRY_INTERVAL_MS = 15_000;

/**
 * Keeps each sign-out, across restarts, until its server has confirmed it. The refresh token identifies one
 * session, so a late request cannot affect a later sign-in or its phone registration.
 */
export class RevocationQueue {
  private revocations: readonly Revocation[] = [];
  private isStarted = false;
  private readonly record: VersionedRecord<readonly Revocation[]>;
  private readonly retryTask = new DelayedTask(RETRY_INTERVAL_MS, () => void this.sendRevocations());

  constructor(private readonly adapters: PlatformAdapters) {
    this.record = createRevocationsRecord(adapters.secureStorage);
  }

  start(): Unsubscribe {
    const { network, appState } = this.adapters;
    this.isStarted = true;
    const unsubscribers = [
      network.subscribeToConnectivity((isConnected) => isConnected && this.retryTask.runNow()),
      appState.subscribeToForeground((isForeground) => isForeground && this.retryTask.runNow()),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.isStarted = false;
      this.retryTask.cancel();
    };
  }

  /** Must resolve before the first `addRevocation`. It does not wait for the server. */
  async restoreRevocations(): Promise<void> {
    this.revocations = (await readValueOrNull(this.record)) ?? [];
    this.retryTask.runNow();
  }

  /** Resolves after the first attempt, whether or not it succeeded. */
  async addRevocation(revocation: Revocation): Promise<void> {
    await this.saveRevocations([...this.revocations, revocation]);
    await this.sendRevocations();
  }

  private async sendRevocations(): Promise<void> {
    await Promise.allSettled(this.revocations.map((revocation) => this.sendRevocation(revocation)));
    if (this.isStarted && this.revocations.length > 0) this.retryTask.schedule();
  }

  private async sendRevocation(revocation: Revocation): Promise<void> {
    const { serverAddress, refreshToken } = revocation;
    const { httpAdapter } = this.adapters.network;
    const client = createApiClient({ httpAdapter, getServerAddress: () => serverAddress });
    await signOut({ client, body: { refreshToken } });
    await this.saveRevocations(this.revocations.filter((other) => other !== revocation));
  }

  /** After a storage failure the retries continue from memory. */
  private async saveRevocations(revocations: readonly Revocation[]): Promise<void> {
    this.revocations = revocations;
    await Promise.allSettled([
      revocations.length > 0 ? this.record.write(revocations) : this.record.remove(),
    ]);
  }
}

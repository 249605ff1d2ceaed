import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { createPinRecord, type StoredPin } from '../../storage/pinRecord';
import { readValueOrNull, type VersionedRecord } from '../../storage/versionedRecord';

export const PIN_LENGTH = 6;
const MAX_PIN_ATTEMPT_COUNT = 5;

export interface PinState {
  /** `unset` and `locked` both need the account password. */
  readonly status: 'unset' | 'ready' | 'locked';
  readonly isBiometricsEnabled: boolean;
}

export type PinCheck =
  { readonly isCorrect: true } | { readonly isCorrect: false; readonly remainingAttemptCount: number };

/** One user's PIN on this phone. It confirms intent; the server's permission check is the authority. */
export class PinVault {
  private readonly record: VersionedRecord<StoredPin>;

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'secureStorage' | 'crypto'>,
    userId: string,
  ) {
    this.record = createPinRecord(adapters.secureStorage, userId);
  }

  async readState(): Promise<PinState> {
    const stored = await readValueOrNull(this.record);
    if (!stored) return { status: 'unset', isBiometricsEnabled: false };
    const status = stored.failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT ? 'locked' : 'ready';
    return { status, isBiometricsEnabled: stored.isBiometricsEnabled };
  }

  /** Call only after the server has verified the account password. */
  async setPin(pin: string): Promise<void> {
    const { isBiometricsEnabled = true } = (await readValueOrNull(this.record)) ?? {};
    const salt = this.adapters.crypto.createUuid();
    const hash = await this.computeHash(salt, pin);
    await this.record.write({ salt, hash, failedAttemptCount: 0, isBiometricsEnabled });
  }

  async checkPin(pin: string): Promise<PinCheck> {
    const stored = await readValueOrNull(this.record);
    if (!stored || stored.failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT) {
      return { isCorrect: false, remainingAttemptCount: 0 };
    }
    // Counted before the comparison, so that closing the app during an attempt does not return it.
    const failedAttemptCount = stored.failedAttemptCount + 1;
    await this.record.write({ ...stored, failedAttemptCount });
    if ((await this.computeHash(stored.salt, pin)) !== stored.hash) {
      return { isCorrect: false, remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT - failedAttemptCount };
    }
    await this.record.write({ ...stored, failedAttemptCount: 0 });
    return { isCorrect: true };
  }

  async setBiometricsEnabled(isBiometricsEnabled: boolean): Promise<void> {
    const stored = await readValueOrNull(this.record);
    if (stored) await this.record.write({ ...stored, isBiometricsEnabled });
  }

  /** No key stretching: it cannot protect a million possible PINs. The secure store and the attempt limit do. */
  private computeHash(salt: string, pin: string): Promise<string> {
    return this.adapters.crypto.computeSha256(`${salt}:${pin}`);
  }
}

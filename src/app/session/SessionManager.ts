import { createStore } from 'zustand/vanilla';
import type { AppSettings } from '../../config/AppSettings';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { isRefusalWithStatus } from '../../protocol/apiErrors';
import { createApiClient, type AccessTokenSource, type ApiClient } from '../../protocol/createApiClient';
import { getCurrentUser, refreshSession, type Session, type User } from '../../protocol/generated';
import type { OfflineCache } from '../../storage/OfflineCache';
import {
  createServerAddressRecord,
  createSessionRecord,
  type StoredSession,
} from '../../storage/sessionRecords';
import { readValueOrNull, type VersionedRecord } from '../../storage/versionedRecord';
import type { RevocationQueue } from './RevocationQueue';

export interface SessionStoreState {
  readonly serverAddress: string | null;
  readonly user: User | null;
  /** The user whose session the server ended, until the next sign-in. */
  readonly expiredUser: User | null;
}

interface ActiveSession {
  stored: StoredSession;
  pendingRefresh: Promise<void> | null;
}

/** Owns the server address and the tokens. Only a refused refresh, or the user, ends a session. */
export class SessionManager implements AccessTokenSource {
  readonly store = createStore<SessionStoreState>(() => ({
    serverAddress: null,
    user: null,
    expiredUser: null,
  }));
  /** For routes that need a session. */
  readonly apiClient: ApiClient;
  /** For sign-in, invitations and password resets. */
  readonly publicApiClient: ApiClient;

  private session: ActiveSession | null = null;
  private readonly sessionRecord: VersionedRecord<StoredSession>;
  private readonly serverAddressRecord: VersionedRecord<string>;

  constructor(
    private readonly adapters: PlatformAdapters,
    private readonly settings: AppSettings,
    private readonly offlineCache: OfflineCache,
    private readonly revocationQueue: RevocationQueue,
  ) {
    this.apiClient = this.createClient(() => this.getServerAddress(), this);
    this.publicApiClient = this.createClient(() => this.getServerAddress());
    this.sessionRecord = createSessionRecord(adapters.secureStorage);
    this.serverAddressRecord = createServerAddressRecord(adapters.preferenceStorage);
  }

  async restoreSession(): Promise<void> {
    const [storedAddress, storedSession] = await Promise.all([
      readValueOrNull(this.serverAddressRecord),
      readValueOrNull(this.sessionRecord),
    ]);
    const serverAddress = storedAddress ?? this.settings.defaultServerAddress;
    // The iOS keychain outlives an uninstall and the preferences do not, so a fresh install starts signed out.
    if (storedSession?.serverAddress === serverAddress) await this.activateSession(storedSession);
    else if (storedSession) await this.persistSession();
    this.store.setState({ serverAddress, user: this.session?.stored.user ?? null });
  }

  getServerAddress(): string {
    const { serverAddress } = this.store.getState();
    if (serverAddress === null) throw new Error('serverAddress is null: no request can be sent');
    return serverAddress;
  }

  async setServerAddress(serverAddress: string): Promise<void> {
    if (this.session) throw new Error('serverAddress cannot change during a session');
    this.store.setState({ serverAddress });
    await this.serverAddressRecord.write(serverAddress);
  }

  async startSession({ accessToken, refreshToken, user }: Session): Promise<void> {
    const stored = { serverAddress: this.getServerAddress(), accessToken, refreshToken, user };
    await this.activateSession(stored);
    await this.persistSession();
    this.store.setState({ user, expiredUser: null });
  }

  /** Fetches the signed-in user, whose name and roles can change on the server. */
  async reloadUser(): Promise<void> {
    const { session } = this;
    const { data: user } = await getCurrentUser({ client: this.apiClient });
    if (!session || session !== this.session) return;
    if (JSON.stringify(user) === JSON.stringify(session.stored.user)) return;
    session.stored = { ...session.stored, user };
    this.store.setState({ user });
    await this.persistSession();
  }

  /** Erases the local session and cache at once, offline too. The server is told as soon as it is reachable. */
  async signOut(): Promise<void> {
    if (!this.session) return;
    const { serverAddress, refreshToken } = this.session.stored;
    this.session = null;
    this.store.setState({ user: null, expiredUser: null });
    await Promise.all([
      this.revocationQueue.addRevocation({ serverAddress, refreshToken }),
      this.persistSession(),
      this.offlineCache.eraseRecords(),
    ]);
  }

  /** Also for requests that bypass `apiClient`, such as a download; they must reject with `ApiRefusalError`. */
  runAuthorized<Result>(sendRequest: (accessToken: string) => Promise<Result>): Promise<Result> {
    if (!this.session) return Promise.reject(new Error('An authorised request needs a session'));
    return this.runWithSession(this.session, sendRequest);
  }

  private createClient(getServerAddress: () => string, tokenSource?: AccessTokenSource): ApiClient {
    return createApiClient({ httpAdapter: this.adapters.network.httpAdapter, getServerAddress, tokenSource });
  }

  private async runWithSession<Result>(
    session: ActiveSession,
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessToken } = session.stored;
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!isRefusalWithStatus(error, 401)) throw error;
      // A concurrent request may already have replaced the token that this one used.
      if (session.stored.accessToken === accessToken) {
        session.pendingRefresh ??= this.refreshTokens(session).finally(() => {
          session.pendingRefresh = null;
        });
        await session.pendingRefresh;
      }
      // After sign-out, using the new access token would invalidate the refresh token that is queued for revocation.
      if (session !== this.session) throw error;
    }
    return sendRequest(session.stored.accessToken);
  }

  private async refreshTokens(session: ActiveSession): Promise<void> {
    const client = this.createClient(() => session.stored.serverAddress);
    try {
      const { data } = await refreshSession({ client, body: { refreshToken: session.stored.refreshToken } });
      session.stored = { ...session.stored, accessToken: data.accessToken, refreshToken: data.refreshToken };
    } catch (error) {
      if (isRefusalWithStatus(error, 401) && session === this.session) {
        this.session = null;
        this.store.setState({ user: null, expiredUser: session.stored.user });
      }
      throw error;
    } finally {
      await this.persistSession();
    }
  }

  private async activateSession(stored: StoredSession): Promise<void> {
    await this.offlineCache.claimForAccount(`${stored.user.id} ${stored.serverAddress}`);
    this.session = { stored, pendingRefresh: null };
  }

  /** A storage failure must not end a session that works in memory; it only costs a sign-in at the next start. */
  private async persistSession(): Promise<void> {
    await Promise.allSettled([
      this.session ? this.sessionRecord.write(this.session.stored) : this.sessionRecord.remove(),
    ]);
  }
}

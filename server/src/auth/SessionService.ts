import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../access/permissions.js';
import type { Database } from '../database/database.js';
import { createSessionError } from '../http/ApiError.js';
import type { Clock } from '../runtime/clock.js';
import type { ServerEvents } from '../serverEvents.js';
import type { Session } from './authSchemas.js';
import { generateToken, hashToken } from './tokens.js';
import { selectUser } from './userQueries.js';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
/** Counted from the last refresh. */
export const SESSION_LIFETIME_MS = 30 * 24 * 3_600_000;
const MAX_CACHED_ACTOR_COUNT = 10_000;

interface IssuedTokens {
  tokens: { accessToken: string; refreshToken: string };
  columns: { accessTokenHash: string; accessExpiresAt: Date; refreshTokenHash: string; expiresAt: Date };
}

function hasRefreshTokenHash(tokenHash: string): RawBuilder<SqlBool> {
  return sql`${tokenHash} in (refresh_token_hash, previous_refresh_token_hash)`;
}

export class SessionService {
  /** By access token hash. It also keeps live values readable while the database is unreachable. */
  private readonly actorCache = new LRUCache<string, Actor>({ max: MAX_CACHED_ACTOR_COUNT });
  private invalidationCount = 0;

  constructor(private readonly dependencies: { database: Database; clock: Clock; events: ServerEvents }) {}

  start(): void {
    const { events } = this.dependencies;
    events.on('accessChanged', ({ userId }) => this.invalidateActors((actor) => actor.userId === userId));
    events.on('sessionsEnded', ({ sessionIds }) =>
      this.invalidateActors((actor) => sessionIds.includes(actor.sessionId)),
    );
  }

  async createSession(userId: string): Promise<Session> {
    const { database } = this.dependencies;
    const { tokens, columns } = this.issueTokens();
    await database
      .insertInto('sessions')
      .values({ userId, ...columns })
      .execute();
    return { ...tokens, user: await selectUser(database, userId) };
  }

  async refreshSession(refreshToken: string): Promise<Session> {
    const { database, clock } = this.dependencies;
    const presentedHash = hashToken(refreshToken);
    const { tokens, columns } = this.issueTokens();
    const session = await database
      .updateTable('sessions')
      .set({ ...columns, previousRefreshTokenHash: presentedHash })
      .where(hasRefreshTokenHash(presentedHash))
      .where('expiresAt', '>', new Date(clock.getTimeMs()))
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (!session) throw createSessionError();
    return { ...tokens, user: await selectUser(database, session.userId) };
  }

  async requireActor(accessToken: string): Promise<Actor> {
    const tokenHash = hashToken(accessToken);
    const actor = this.actorCache.get(tokenHash) ?? (await this.loadActor('accessTokenHash', tokenHash));
    if (!actor || actor.accessExpiresAtMs <= this.dependencies.clock.getTimeMs()) throw createSessionError();
    return actor;
  }

  /** The current permissions of an open socket's session. */
  reloadActor(sessionId: string): Promise<Actor | undefined> {
    return this.loadActor('id', sessionId);
  }

  async endSession(sessionId: string): Promise<void> {
    await this.dependencies.database.deleteFrom('sessions').where('id', '=', sessionId).execute();
    this.dependencies.events.emit('sessionsEnded', { sessionIds: [sessionId] });
  }

  /** Also ends an expired session, whose phone is still registered. An unknown token has no effect. */
  async endSessionByRefreshToken(refreshToken: string): Promise<void> {
    const session = await this.dependencies.database
      .selectFrom('sessions')
      .select('id')
      .where(hasRefreshTokenHash(hashToken(refreshToken)))
      .executeTakeFirst();
    if (session) await this.endSession(session.id);
  }

  async endUserSessions(userId: string, keptSessionId?: string): Promise<void> {
    let query = this.dependencies.database
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .returning('id');
    if (keptSessionId) query = query.where('id', '!=', keptSessionId);
    const sessions = await query.execute();
    this.dependencies.events.emit('sessionsEnded', { sessionIds: sessions.map(({ id }) => id) });
  }

  private issueTokens(): IssuedTokens {
    const nowMs = this.dependencies.clock.getTimeMs();
    const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
    const columns = {
      accessTokenHash: hashToken(tokens.accessToken),
      accessExpiresAt: new Date(nowMs + ACCESS_TOKEN_LIFETIME_MS),
      refreshTokenHash: hashToken(tokens.refreshToken),
      expiresAt: new Date(nowMs + SESSION_LIFETIME_MS),
    };
    return { tokens, columns };
  }

  private async loadActor(column: 'id' | 'accessTokenHash', value: string): Promise<Actor | undefined> {
    const { database } = this.dependencies;
    const initialInvalidationCount = this.invalidationCount;
    const session = await database
      .selectFrom('sessions')
      .selectAll()
      .where(column, '=', value)
      .executeTakeFirst();
    if (!session) return undefined;

    if (column === 'accessTokenHash' && session.previousRefreshTokenHash) {
      // The client has received the latest tokens, so the previous refresh token has served its purpose.
      await database
        .updateTable('sessions')
        .set({ previousRefreshTokenHash: null })
        .where(column, '=', value)
        .execute();
    }
    const {
      id: userId,
      displayName,
      email,
      organizationRole,
      grants,
    } = await selectUser(database, session.userId);
    // The rows may predate a change that was committed while they were being read.
    if (this.invalidationCount !== initialInvalidationCount) return this.loadActor(column, value);

    const accessExpiresAtMs = session.accessExpiresAt.getTime();
    const actor = {
      userId,
      displayName,
      email,
      organizationRole,
      grants,
      sessionId: session.id,
      accessExpiresAtMs,
    };
    if (column === 'accessTokenHash') this.actorCache.set(value, actor);
    return actor;
  }

  private invalidateActors(isAffected: (actor: Actor) => boolean): void {
    this.invalidationCount += 1;
    for (const [tokenHash, actor] of [...this.actorCache.entries()]) {
      if (isAffected(actor)) this.actorCache.delete(tokenHash);
    }
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../runtime/logger.js';

const LOCK_KEY = 1_195_463_239;
const POLL_INTERVAL_MS = 500;
const QUERY_TIMEOUT_MS = 3000;
/** PostgreSQL ends the session of a frozen or partitioned holder after this time, which frees the lock. */
const IDLE_SESSION_TIMEOUT_MS = 6000;
/** Shorter than the idle timeout, so that this instance stops writing before another one can start. */
const LEASE_DURATION_MS = 4000;

export interface PlantLockListener {
  /** `isContinuous` is true if no other instance has held the lock since this one last did. */
  onAcquired(isContinuous: boolean): Promise<void>;
  onHeldElsewhere(): Promise<void>;
}

/** The PostgreSQL advisory lock that lets one instance at a time connect to the plant. */
export class PlantLock {
  private client: pg.Client | undefined;
  private isAcquired = false;
  private isListenerCurrent = false;
  private leaseExpiryMs = 0;
  private lastTerm: { number: number; processId: number } | undefined;
  private readonly stopController = new AbortController();
  private pollLoop: Promise<void> | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** False while PostgreSQL is unreachable. Nothing may be written to a device then. */
  isHeld(): boolean {
    return this.isAcquired && performance.now() < this.leaseExpiryMs;
  }

  /** Resolves after the first attempt, as holder or as standby. */
  async start(listener: PlantLockListener): Promise<void> {
    await this.pollLock(listener);
    this.pollLoop = this.pollUntilStopped(listener);
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    await this.pollLoop;
    await this.disconnect();
  }

  private async pollUntilStopped(listener: PlantLockListener): Promise<void> {
    while (!this.stopController.signal.aborted) {
      try {
        await sleep(POLL_INTERVAL_MS, undefined, { signal: this.stopController.signal });
        await this.pollLock(listener);
      } catch (error) {
        if (this.stopController.signal.aborted) return;
        if (this.isAcquired)
          this.logger.error({ err: error }, 'Plant lock lost; device writes are suspended');
        await this.disconnect();
      }
    }
  }

  private async pollLock(listener: PlantLockListener): Promise<void> {
    const client = (this.client ??= await this.connect());
    if (this.isAcquired) await this.renewLease(client);
    else await this.tryAcquire(client, listener);
  }

  private async renewLease(client: pg.Client): Promise<void> {
    const requestTimeMs = performance.now();
    await client.query('select 1');
    this.leaseExpiryMs = requestTimeMs + LEASE_DURATION_MS;
  }

  /** Loading a large plant can outlast the idle timeout, and two instances would then take the lock in turn. */
  private async renewLeaseDuring(client: pg.Client, activation: Promise<void>): Promise<void> {
    const completion = activation.then(() => true);
    try {
      while (!(await Promise.race([completion, sleep(POLL_INTERVAL_MS, false, { ref: false })]))) {
        await this.renewLease(client);
      }
    } finally {
      await activation;
    }
  }

  private async tryAcquire(client: pg.Client, listener: PlantLockListener): Promise<void> {
    const requestTimeMs = performance.now();
    const { rows } = await client.query<{ number: number; processId: number }>(
      `select nextval('plant_lock_terms')::int as number, pg_backend_pid() as "processId"
       where (select pg_try_advisory_lock($1))`,
      [LOCK_KEY],
    );
    const [term] = rows;
    if (term) {
      const isContinuous = this.isListenerCurrent && term.number - 1 === this.lastTerm?.number;
      this.isAcquired = true;
      this.leaseExpiryMs = requestTimeMs + LEASE_DURATION_MS;
      this.lastTerm = term;
      this.isListenerCurrent = false;
      await this.renewLeaseDuring(client, listener.onAcquired(isContinuous));
      this.isListenerCurrent = true;
    } else if (!(await this.isHeldByOwnLostSession(client))) {
      await listener.onHeldElsewhere();
    }
  }

  /** After a network fault, PostgreSQL keeps this instance's previous session until the idle timeout. */
  private async isHeldByOwnLostSession(client: pg.Client): Promise<boolean> {
    const { rowCount } = await client.query(
      `select from pg_locks where locktype = 'advisory' and objid = $1 and pid = $2 and granted`,
      [LOCK_KEY, this.lastTerm?.processId],
    );
    return rowCount === 1;
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      options: `-c idle_session_timeout=${IDLE_SESSION_TIMEOUT_MS}`,
    });
    client.on('error', () => {
      if (client === this.client) this.leaseExpiryMs = 0;
    });
    await client.connect();
    return client;
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isAcquired = false;
    await client?.end();
  }
}

import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  runTaskList,
  type Task,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { createPool } from '../database/database.js';
import type { PlantLock } from '../instance/PlantLock.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import { PeriodicTask } from '../runtime/PeriodicTask.js';
import type { Settings } from '../settings.js';
import type { JobPayloads } from './notificationJobs.js';

const CONCURRENT_JOB_COUNT = 4;
/** One connection listens for new jobs. The pool is separate, so that jobs cannot starve ingestion. */
const POOL_SIZE = 3;
const POLL_INTERVAL_MS = 1000;
const SUPERVISION_INTERVAL_MS = 500;
/** Longer than one attempt to reach the relay or the mail server. */
const SHUTDOWN_TIMEOUT_MS = 10_000;
const MAX_REMEMBERED_JOB_COUNT = 1000;

type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void>;
};

export interface JobRunnerDependencies {
  settings: Pick<Settings, 'DATABASE_URL'>;
  plantLock: Pick<PlantLock, 'isHeld'>;
  clock: Clock;
  logger: Logger;
}

/** Runs graphile-worker, and replaces its worker pool after a database error, which would leave jobs locked for hours. */
export class JobRunner {
  private readonly connectionPool: pg.Pool;
  private readonly supervision: PeriodicTask;
  /** A job whose completion could not be stored is fetched again, and must not be delivered twice. */
  private readonly finishedJobIds = new LRUCache<string, true>({ max: MAX_REMEMBERED_JOB_COUNT });
  private workers: { pool: WorkerPool; hasFailed: boolean } | undefined;

  constructor(
    private readonly handlers: JobHandlers,
    private readonly dependencies: JobRunnerDependencies,
  ) {
    this.connectionPool = createPool(dependencies.settings.DATABASE_URL, dependencies.logger, POOL_SIZE);
    this.supervision = new PeriodicTask(dependencies, {
      name: 'Restarting the job workers',
      intervalMs: SUPERVISION_INTERVAL_MS,
      run: () => this.replaceFailedWorkers(),
    });
  }

  async start(): Promise<void> {
    await this.startWorkers();
    this.supervision.start();
  }

  async stop(): Promise<void> {
    await this.supervision.stop();
    await this.stopWorkers();
    await waitWithTimeout(this.connectionPool.end());
  }

  private async replaceFailedWorkers(): Promise<void> {
    if (this.workers?.hasFailed) {
      await this.stopWorkers();
      this.dependencies.logger.warn('Job workers stopped after a database error; restarting them');
    }
    if (!this.workers && this.dependencies.plantLock.isHeld()) await this.startWorkers();
  }

  private async startWorkers(): Promise<void> {
    // Only the holder of the plant lock runs jobs, so every lock that exists now belongs to workers that have ended.
    await this.connectionPool.query(
      'select graphile_worker.force_unlock_workers(array(select distinct locked_by from graphile_worker.jobs))',
    );
    const events = new EventEmitter() as WorkerEvents;
    const options = {
      events,
      concurrency: CONCURRENT_JOB_COUNT,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (_level, message) => this.dependencies.logger.debug(message)),
      // Unless batched, a completion that fails is an unhandled rejection, which would end the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    const tasks = Object.fromEntries(
      Object.keys(this.handlers).map((name) => [name, this.createTask(name as keyof JobPayloads)]),
    );
    const workers = { pool: runTaskList(options, tasks, this.connectionPool), hasFailed: false };
    const markFailed = (): void => void (workers.hasFailed = true);
    events.on('worker:getJob:error', markFailed);
    events.on('pool:listen:error', markFailed);
    workers.pool.promise.then(markFailed, markFailed);
    this.workers = workers;
  }

  private async stopWorkers(): Promise<void> {
    const pool = this.workers?.pool;
    this.workers = undefined;
    try {
      await waitWithTimeout(Promise.resolve(pool?.gracefulShutdown()));
    } catch (error) {
      this.dependencies.logger.warn({ err: error }, 'The job workers did not stop cleanly');
    }
  }

  private createTask(name: keyof JobPayloads): Task {
    return async (payload, { job }) => {
      if (this.finishedJobIds.has(job.id)) return;
      try {
        await this.handlers[name](payload as never);
        this.finishedJobIds.set(job.id, true);
      } catch (error) {
        const fields = { err: error, job: name, attemptCount: job.attempts };
        // Returning normally deletes the job; graphile-worker would keep a failed one for ever.
        if (job.attempts >= job.max_attempts) return this.dependencies.logger.error(fields, 'Job abandoned');
        this.dependencies.logger.warn(fields, 'Job failed; retrying');
        throw error;
      }
    };
  }
}

async function waitWithTimeout(task: Promise<unknown>): Promise<void> {
  await Promise.race([task, sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
}

import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { Crossing } from './announcements.js';
import type { Announcement, AnnouncementTrigger } from './deliveryRules.js';

/** With graphile-worker's exponential backoff, the last attempt comes after about ten hours. */
const MAX_ATTEMPT_COUNT = 11;
/** The lowest number runs first. */
export const JOB_PRIORITIES = { announcement: 0, criticalDelivery: 1, otherDelivery: 2 } as const;

export interface Delivery extends Announcement {
  readonly userId: string;
  readonly channel: 'push' | 'email';
  /** Set on the retry of a push whose failure has already been covered by an email. */
  readonly hasFallbackEmail?: boolean;
}

export interface JobPayloads {
  announceAlarms: { trigger: AnnouncementTrigger; alarmIds: readonly string[] };
  announceCrossing: { userId: string; tagId: string; crossing: Crossing };
  deliverNotification: Delivery;
}

export async function enqueueJobs<Name extends keyof JobPayloads>(
  transaction: Database,
  identifier: Name,
  jobs: readonly { payload: JobPayloads[Name]; priority: number }[],
): Promise<void> {
  if (jobs.length === 0) return;
  const specs = jobs.map((job) => ({ ...job, identifier, max_attempts: MAX_ATTEMPT_COUNT }));
  await sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}))
    )
  `.execute(transaction);
}

/** One job for all the alarms: the recipients are resolved later, outside the alarms' `transaction`. */
export async function enqueueAlarmAnnouncement(
  transaction: Database,
  trigger: AnnouncementTrigger,
  alarmIds: readonly string[],
): Promise<void> {
  if (alarmIds.length === 0) return;
  await enqueueJobs(transaction, 'announceAlarms', [
    { payload: { trigger, alarmIds }, priority: JOB_PRIORITIES.announcement },
  ]);
}

export function enqueueDeliveries(database: Database, deliveries: readonly Delivery[]): Promise<void> {
  const jobs = deliveries.map((payload) => ({
    payload,
    priority: payload.notification.isCritical
      ? JOB_PRIORITIES.criticalDelivery
      : JOB_PRIORITIES.otherDelivery,
  }));
  return enqueueJobs(database, 'deliverNotification', jobs);
}

import { sql } from 'kysely';
import type { Database } from '../database/database';

export interface JobOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
}

/** Enqueues a job. Pass the write's transaction as `db`, so that both are committed or neither is. */
export async function enqueueJob(
  db: Database,
  taskName: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${taskName}, ${JSON.stringify(payload)}::json,
    run_at => ${options.runAt ?? null}::timestamptz, job_key => ${options.jobKey ?? null}::text
  )`.execute(db);
}

/**
 * Makes the jobs of a runner that was killed, or lost the database, available again. The library does so only after
 * 4 hours. A job that is still running after 5 minutes starts a second time, which idempotent tasks allow.
 */
export async function releaseStaleJobs(db: Database): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
  ))`.execute(db);
}

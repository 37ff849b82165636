import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, runOnce } from 'graphile-worker';
import type pg from 'pg';
import type { ApiDependencies } from '../src/dependencies';
import { createTaskList } from '../src/jobRunner';
import { enqueueJob } from '../src/services/jobs';

const POLL_INTERVAL_MS = 5;

export function createJobHelpers(pool: pg.Pool, dependencies: ApiDependencies) {
  /** `runOnce` resolves before it has stored the outcome of the last job. */
  async function waitUntilJobsAreReleased() {
    while ((await pool.query('select from graphile_worker.jobs where locked_at is not null')).rowCount) {
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Runs the jobs that are due by the fake clock, and throws when one fails. */
  async function runJobs() {
    await pool.query(
      `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at <= $1), now())`,
      [dependencies.clock.getCurrentTime()],
    );
    const logger = new Logger(() => () => {});
    await runOnce({ pgPool: pool, taskList: createTaskList(dependencies), noHandleSignals: true, logger });
    await waitUntilJobsAreReleased();
    const { rows } = await pool.query(
      'select task_identifier, last_error from graphile_worker.jobs where last_error is not null',
    );
    if (rows[0]) throw new Error(`Job ${rows[0].task_identifier} failed: ${rows[0].last_error}`);
  }

  /** Runs the task `taskName` now, as its schedule would. */
  async function runTask(taskName: string, payload = {}) {
    await enqueueJob(dependencies.db, taskName, payload);
    await runJobs();
  }

  return { runJobs, runTask };
}

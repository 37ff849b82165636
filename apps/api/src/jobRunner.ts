import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { ApiDependencies } from './dependencies';
import { apiFeatures } from './featureList';
import { enqueueJob } from './services/jobs';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;

export interface JobRunner {
  /** Resolves when the running jobs have finished. */
  stop: () => Promise<void>;
}

export function createTaskList(dependencies: ApiDependencies): TaskList {
  return Object.assign({}, ...apiFeatures.map((feature) => feature.createTasks?.(dependencies)));
}

export async function enqueueStartupJobs({ db }: ApiDependencies): Promise<void> {
  for (const taskName of apiFeatures.flatMap((feature) => feature.startupTaskNames ?? [])) {
    await enqueueJob(db, taskName, {}, { jobKey: `startup:${taskName}` });
  }
}

async function startWorkers(pool: pg.Pool, dependencies: ApiDependencies): Promise<Runner> {
  await enqueueStartupJobs(dependencies);
  const runner = await run({
    pgPool: pool,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(apiFeatures.flatMap((feature) => feature.cronItems ?? [])),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // With batching, a failure to store a job's outcome stops the runner. Without, it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // The library's messages quote error text, which can hold personal data.
    logger: new WorkerLogger(() => () => {}),
  });
  runner.events.on('job:error', ({ job, error }) =>
    dependencies.logger.error({ err: error, task: job.task_identifier }, 'Job failed'),
  );
  return runner;
}

/**
 * Runs queued and recurring jobs until `stop` is called, and restarts the workers when a database outage has stopped
 * them. Any number of runners can share one database.
 */
export async function startJobRunner(pool: pg.Pool, dependencies: ApiDependencies): Promise<JobRunner> {
  const { logger } = dependencies;
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilStopped(runner: Runner): Promise<void> {
    // `stop` rejects when the runner has already stopped by itself.
    const stopRunner = () => void runner.stop().catch(() => {});
    if (signal.aborted) stopRunner();
    signal.addEventListener('abort', stopRunner);
    await runner.promise;
    signal.removeEventListener('abort', stopRunner);
  }

  async function superviseWorkers(firstRunner: Runner): Promise<void> {
    await runUntilStopped(firstRunner);
    while (!signal.aborted) {
      logger.warn('Restarting the job runner');
      await sleep(RESTART_DELAY_MS);
      await startWorkers(pool, dependencies).then(runUntilStopped, (error: unknown) =>
        logger.error({ err: error }, 'Restarting the job runner failed'),
      );
    }
  }

  const supervision = superviseWorkers(await startWorkers(pool, dependencies));
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

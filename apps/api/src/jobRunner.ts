import { Logger as WorkerLogger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { ApiDependencies } from './dependencies';
import { apiFeatures } from './featureList';
import { enqueueJob } from './services/jobs';

const JOB_CONCURRENCY = 3;

export function createTaskList(dependencies: ApiDependencies): TaskList {
  return Object.assign({}, ...apiFeatures.map((feature) => feature.createTasks?.(dependencies)));
}

export async function enqueueStartupJobs({ db }: ApiDependencies): Promise<void> {
  for (const taskName of apiFeatures.flatMap((feature) => feature.startupTaskNames ?? [])) {
    await enqueueJob(db, taskName, {}, { jobKey: `startup:${taskName}` });
  }
}

/** Runs queued and recurring jobs until `stop` is called. Any number of runners can share one database. */
export async function startJobRunner(pool: pg.Pool, dependencies: ApiDependencies): Promise<Runner> {
  const { logger } = dependencies;
  await enqueueStartupJobs(dependencies);
  const runner = await run({
    pgPool: pool,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(apiFeatures.flatMap((feature) => feature.cronItems ?? [])),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // The library's messages quote error text, which can hold personal data.
    logger: new WorkerLogger(() => () => {}),
  });
  runner.events.on('job:error', ({ job, error }) =>
    logger.error({ err: error, task: job.task_identifier }, 'Job failed'),
  );
  return runner;
}

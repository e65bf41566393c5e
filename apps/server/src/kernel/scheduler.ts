import type { RunnerOptions } from 'graphile-worker';
import { withSchemaLock } from '../database/migrate';
import type { Job } from './jobs';
import { PacedTask } from './paced-task';
import type { Services } from './services';
import { jobWanted } from './topics';

/** One more than there are jobs that call the payment provider, and so may all be waiting for it. */
const JOBS_AT_ONCE = 4;

/**
 * Only the worker that starts a job waits for it. Were another to wait each minute, one slow job
 * would soon hold them all.
 */
function onOneWorker(run: () => Promise<void>): () => Promise<void> {
  const task = new PacedTask(run);
  return async () => {
    if (task.request()) await task.finished();
  };
}

/**
 * Runs each job on its schedule, and sooner when it is wanted. graphile-worker gives each run to
 * one of the processes that share the database. Returns the function that stops it.
 */
export async function startScheduler(
  services: Services,
  jobs: Record<string, Job>,
): Promise<() => Promise<void>> {
  const { Logger, parseCronItems, run } = await import('graphile-worker');
  const reportAs = (source: string) => (error: unknown) => services.report(error, { source });
  const entries = Object.entries(jobs);

  const options: RunnerOptions = {
    pgPool: services.pool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    // Its messages quote errors whole, and ours are logged from an allow-list.
    logger: new Logger(() => () => {}),
    // A failed run is not queued again: its rows are still due at the next one.
    taskList: Object.fromEntries(
      entries.map(([name, job]) => [
        name,
        onOneWorker(() => job.run(services).catch(reportAs(name))),
      ]),
    ),
    parsedCronItems: parseCronItems(
      entries.map(([task, job]) => ({ task, match: job.schedule, options: { jobKey: task } })),
    ),
  };
  // It migrates its own tables as it starts.
  const runner = await withSchemaLock(services.db, () => run(options));
  runner.promise.catch(reportAs('scheduler'));

  const unsubscribe = services.events.subscribe(jobWanted, (name) => {
    runner.addJob(name, {}, { jobKey: name }).catch(reportAs('scheduler'));
  });

  return async () => {
    unsubscribe();
    await runner.stop();
  };
}

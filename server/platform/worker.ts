import {
  Logger as WorkerLogger,
  parseCronItems,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { Shop } from '../shop';
import type { Job, JobPayload } from './jobs';

const JOBS_AT_ONCE = 4;
/** One for each job, one that listens for new jobs, and one that fetches and ends them. */
export const JOB_CONNECTIONS = JOBS_AT_ONCE + 2;

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    log[level === 'error' ? 'warn' : 'debug'](message);
  });
}

function toTask(shop: Shop, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(shop, (payload as JobPayload).id);
    } catch (err) {
      shop.log.error({ err, job: job.name }, 'job failed');
      // The queue stores what is thrown, and a database error's text can hold a phone number.
      throw new Error(`${job.name} failed; see the server's log`);
    }
  };
}

export function workerOptions(shop: Shop, jobs: Job[]): RunnerOptions {
  return {
    pgPool: shop.pool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    logger: workerLogger(shop.log),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, toTask(shop, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap((job) => ('schedule' in job ? { task: job.name, match: job.schedule } : [])),
    ),
  };
}

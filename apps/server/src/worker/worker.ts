import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { ServerDependencies } from '../dependencies.ts';
import { jobs, scheduledJobs } from '../jobs.ts';
import { serializeError } from '../logger.ts';
import type { Job } from './job.ts';

// Most jobs wait on an external service and hold no database connection meanwhile.
const CONCURRENT_JOB_COUNT = 12;

export function startWorker(dependencies: ServerDependencies, pool: pg.Pool): Promise<Runner> {
  return run({
    ...createRunnerOptions(dependencies, pool),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(scheduledJobs.map((job) => ({ task: job.name, match: job.schedule }))),
  });
}

/** Runs the jobs that are due, one at a time, and resolves when none is left. */
export function runDueJobs(dependencies: ServerDependencies, pool: pg.Pool): Promise<void> {
  return runOnce(createRunnerOptions(dependencies, pool));
}

function createRunnerOptions(dependencies: ServerDependencies, pool: pg.Pool): RunnerOptions {
  const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;
  return {
    pgPool: pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      [...jobs, ...scheduledJobs].map((job) => [job.name, createTask(dependencies, job)]),
    ),
    logger: new Logger(() => (level, message) => dependencies.logger[logLevels[level]](message)),
  };
}

function createTask(dependencies: ServerDependencies, job: Job<unknown>): Task {
  return async (payload) => {
    try {
      await job.run(dependencies, payload);
    } catch (error) {
      // graphile-worker logs and stores the message, and a query error's message contains its parameters.
      throw new Error(JSON.stringify(serializeError(error)), { cause: error });
    }
  };
}

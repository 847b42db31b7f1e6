import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, runOnce, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { ServerDependencies } from '../dependencies.ts';
import { jobs, scheduledJobs } from '../jobs.ts';
import { serializeError } from '../logger.ts';
import type { Job } from './job.ts';

// Most jobs wait on an external service and hold no database connection meanwhile.
const CONCURRENT_JOB_COUNT = 12;
const RESTART_DELAY_MS = 1000;

export interface Worker {
  /** Takes no further job, and resolves when the running ones have finished. */
  stop(): Promise<void>;
}

export function startWorker(dependencies: ServerDependencies, pool: pg.Pool): Worker {
  const stopController = new AbortController();
  const supervision = superviseRunner(dependencies, pool, stopController.signal);
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

/** graphile-worker stops when it loses its connection while completing a job, so it is started again. */
async function superviseRunner(
  dependencies: ServerDependencies,
  pool: pg.Pool,
  stopSignal: AbortSignal,
): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  while (!stopSignal.aborted) {
    try {
      const runner = await run({
        ...createRunnerOptions(dependencies, pool),
        concurrency: CONCURRENT_JOB_COUNT,
        parsedCronItems: parseCronItems(
          scheduledJobs.map((job) => ({ task: job.name, match: job.schedule })),
        ),
      });
      const isStopRequested = await Promise.race([
        stopRequest.then(() => true),
        runner.promise.then(() => false),
      ]);
      if (isStopRequested) await runner.stop();
    } catch (error) {
      dependencies.logger.error({ err: error }, 'Job runner failed');
    }
    await Promise.race([stopRequest, setTimeout(RESTART_DELAY_MS)]);
  }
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
    // Without batching nothing awaits the write of a job's result: a runner can finish before it, and a lost
    // connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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

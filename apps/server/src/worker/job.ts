import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';

/** Background work. A job can run more than once, and its payload holds ids, never journal text. */
export interface Job<Payload> {
  name: string;
  /** A rejected `run` is retried with exponential backoff. The default is 25 attempts, over about 3 days. */
  maxAttemptCount?: number;
  /** Of the jobs that are due, the one with the lowest value starts first. The default is 0. */
  priority?: number;
  run(dependencies: ServerDependencies, payload: Payload): Promise<void>;
}

export interface ScheduledJob extends Job<unknown> {
  /** A cron expression, in UTC. */
  schedule: string;
}

export interface EnqueueOptions {
  runAt?: Date;
  /** A queued job with the same key is replaced. */
  jobKey?: string;
}

/** Pass the writing transaction as `database`, so that the job exists exactly when the write does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt?.toISOString() ?? null}::timestamptz,
      max_attempts => ${job.maxAttemptCount ?? null}::integer,
      priority => ${job.priority ?? null}::integer,
      job_key => ${jobKey ?? null}::text
    )`);
}

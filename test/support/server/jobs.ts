/** Runs the jobs whose last attempt failed, without waiting for their backoff. */
export async function retryFailedJobs(server): Promise<void> {
  await server.pool.query('update graphile_worker._private_jobs set run_at = now() where attempts > 0');
  await server.runJobs();
}

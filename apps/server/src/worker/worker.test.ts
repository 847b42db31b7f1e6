import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';

const DELAY_FAILURE_WRITES_SQL = `
  create function delay_write() returns trigger language plpgsql
    as $$ begin perform pg_sleep(0.3); return new; end $$;
  create trigger delay_failure_write before update on graphile_worker._private_jobs
    for each row when (new.last_error is not null) execute function delay_write()`;

const server = setUpTestServer();

test('running the due jobs resolves only after a failure is recorded', async () => {
  await server.pool.query(DELAY_FAILURE_WRITES_SQL);
  server.dependencies.mailer = { sendMail: () => Promise.reject(new Error('SMTP is unavailable')) };
  await server.createClient().callEndpoint('requestSignInMail', { email: 'ada@example.com' });

  await server.runJobs();

  const { rows } = await server.pool.query('select last_error from graphile_worker.jobs');
  expect(rows).toEqual([{ last_error: expect.any(String) }]);
});

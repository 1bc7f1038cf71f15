import { ClockStandIn } from '@halbeej/dev-server/standIns/clock';
import { SmsStandIn } from '@halbeej/dev-server/standIns/sms';
import { createServer, type ServerOptions } from '@halbeej/server/createServer';
import { createLog } from '@halbeej/server/platform/log';
import { workerOptions } from '@halbeej/server/platform/worker';
import type { Services } from '@halbeej/server/shop';
import { jobs } from '@halbeej/server/subjects';
import { runOnce } from 'graphile-worker';
import { apiClient } from './client';

/** The real server on stand-ins. Its jobs run only when a test asks. */
export async function startTestServer(
  databaseUrl: string,
  services: Partial<Services> = {},
  options: Partial<ServerOptions> = {},
) {
  const sms = new SmsStandIn();
  const clock = new ClockStandIn();
  const log = createLog(process.env.TEST_LOG ? 'warn' : 'silent');
  const server = await createServer(
    { databaseUrl, secret: 'a secret for tests', smsPerDay: 10_000, log, ...options },
    { sms, clock, ...services },
  );
  const sql = async (text: string, values?: unknown[]) =>
    (await server.shop.pool.query(text, values)).rows;
  // Only when it batches does a run wait until each job's outcome is stored.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  const runJobs = () => runOnce({ ...workerOptions(server.shop, jobs), concurrency: 1, preset });

  return {
    ...server,
    databaseUrl,
    sms,
    clock,
    sql,
    runJobs,
    guest: apiClient(server.app),
    /** Moves the clock and the queue on together, then runs what fell due. */
    async passTime(ms: number) {
      clock.advance(ms);
      await sql(
        `select graphile_worker.reschedule_jobs(array[id], run_at - $1 * interval '1 millisecond')
         from graphile_worker.jobs`,
        [ms],
      );
      await runJobs();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

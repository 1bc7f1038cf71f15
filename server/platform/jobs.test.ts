import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { expect, onTestFinished, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { addJob, enqueue } from './jobs';
import { workerOptions } from './worker';

const { shop, startJobs } = await emptyShop();

test('a job that can wait lets a later one go first', async () => {
  await shop.db.execute(sql`select ${addJob('errand', 'push', { canWait: true })}`);
  await shop.transaction((tx) => enqueue(tx, 'errand', 'delivery code'));

  const done = [];
  const errand = { name: 'errand', run: (_, id) => done.push(id) };
  await runOnce({ ...workerOptions(shop, [errand]), concurrency: 1 });
  expect(done).toEqual(['delivery code', 'push']);
});

test('jobs run while requests hold every connection', async () => {
  const held = await Promise.all(
    Array.from({ length: shop.pool.options.max }, () => shop.pool.connect()),
  );
  onTestFinished(() => held.forEach((client) => client.release()));
  await held[0].query(`select graphile_worker.add_job('sweep_expired', job_key => 'errand')`);

  await startJobs();
  const waiting = () => held[0].query(`select from graphile_worker.jobs where key = 'errand'`);
  await expect.poll(waiting, { timeout: 30_000 }).toMatchObject({ rowCount: 0 });
});

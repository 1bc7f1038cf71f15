import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { addJob, enqueue } from './jobs';
import { workerOptions } from './worker';

const { shop } = await emptyShop();

test('a job that can wait lets a later one go first', async () => {
  await shop.db.execute(sql`select ${addJob('errand', 'push', { canWait: true })}`);
  await shop.transaction((tx) => enqueue(tx, 'errand', 'delivery code'));

  const done = [];
  const errand = { name: 'errand', run: (_, id) => done.push(id) };
  await runOnce({ ...workerOptions(shop, [errand]), concurrency: 1 });
  expect(done).toEqual(['delivery code', 'push']);
});

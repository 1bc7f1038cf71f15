import { execFileSync } from 'node:child_process';
import { createLog } from '@halbeej/server/platform/log';
import { migrate } from '@halbeej/server/platform/migrate';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../support/databases';
import { placeOrder } from '../support/orders';
import { newPerson } from '../support/people';
import { startTestServer } from '../support/server';
import { demoShop } from './demoShop';

test('a dump restored into an empty database is the whole shop, pictures included', async () => {
  const original = await demoShop();
  const dump = execFileSync('pg_dump', ['--format=custom', original.databaseUrl], {
    maxBuffer: 2 ** 28,
  });
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  execFileSync('pg_restore', ['--exit-on-error', '--no-owner', '--dbname', database.url], {
    input: dump,
  });
  await migrate(database.url, createLog('warn'));
  const restored = await startTestServer(database.url);
  onTestFinished(restored.close);

  for (const table of await original.tablesWith()) {
    const digest = `select count(*), md5(string_agg(t::text, '' order by t::text)) from ${table} t`;
    expect(await restored.sql(digest), table).toEqual(await original.sql(digest));
  }

  const { items } = await restored.guest.get('/products?query=gehu&sort=price_asc');
  const seed = items.find(({ stock, callToOrder }) => stock > 0 && !callToOrder);
  expect(await restored.guest.get(seed.image)).toEqual(await original.guest.get(seed.image));
  expect(await placeOrder(await newPerson(restored), [seed])).toMatchObject({ status: 'placed' });
});

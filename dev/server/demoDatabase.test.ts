import { upsertUser } from '@halbeej/server/accounts/users';
import type { Server } from '@halbeej/server/createServer';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../test/support/databases';
import { prepareDemoDatabase } from './demoDatabase';
import { createDevServer } from './devServer';

async function scratch() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  async function sql(text: string) {
    const client = new pg.Client(database.url);
    await client.connect();
    return (await client.query(text).finally(() => client.end())).rows;
  }
  return { ...database, sql };
}

const fillWith =
  (phone: string) =>
  async ({ shop }: Server) =>
    void (await upsertUser(shop.db, phone, shop.now()));

test('a missing database is made and filled, and a restart keeps its data', async () => {
  const { url, sql, drop } = await scratch();
  await drop();
  await prepareDemoDatabase(url, fillWith('+919000000011'));
  await prepareDemoDatabase(url, fillWith('+919000000022'));
  expect(await sql('select phone from users')).toEqual([{ phone: '+919000000011' }]);
});

test('a fill that was cut short starts again from nothing', async () => {
  const { url, sql } = await scratch();
  const cutShort = prepareDemoDatabase(url, async (server) => {
    await fillWith('+919000000011')(server);
    throw new Error('Interrupted');
  });
  await expect(cutShort).rejects.toThrow('Interrupted');

  await prepareDemoDatabase(url, fillWith('+919000000022'));
  expect(await sql('select phone from users')).toEqual([{ phone: '+919000000022' }]);
});

test("someone else's database is refused and left as it was", async () => {
  const { url, sql } = await scratch();
  await sql('create table ledger (amount int)');
  await expect(prepareDemoDatabase(url)).rejects.toThrow('is not the demo shop');
  expect(await sql('select relname from pg_stat_user_tables')).toEqual([{ relname: 'ledger' }]);
});

test('sign-in codes can be read on this computer only, and by no web page', async () => {
  const { url } = await scratch();
  await prepareDemoDatabase(url, async () => {});
  const { app, close } = await createDevServer(url);
  onTestFinished(close);
  await app.inject({
    method: 'POST',
    url: '/auth/otp/request',
    payload: { phone: '+919876543210' },
  });

  const inbox = '/dev/sms?phone=+919876543210';
  const here = await app.inject({ url: inbox, headers: { origin: 'https://example.com' } });
  const [{ text, variables }] = here.json().items;
  expect(variables.code).toMatch(/^\d{6}$/);
  expect(text).toContain(variables.code);
  expect(here.headers['access-control-allow-origin']).toBeUndefined();
  expect((await app.inject({ url: inbox, remoteAddress: '192.0.2.7' })).statusCode).toBe(404);
});

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';

const { app, shop, guest } = await emptyShop();

const cutOwnConnection = sql`select pg_terminate_backend(pg_backend_pid())`;
app.get('/cut', () => shop.db.execute(cutOwnConnection));
app.get('/cut-in-transaction', () => shop.transaction((tx) => tx.execute(cutOwnConnection)));

test.each(['/cut', '/cut-in-transaction'])(
  'a request that loses its connection (%s) is told to try again, and the next is served',
  async (path) => {
    expect(await guest.try.get(path)).toMatchObject({ status: 503, code: 'busy' });
    expect((await guest.try.get('/health')).status).toBe(200);
  },
);

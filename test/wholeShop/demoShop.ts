import { testLogins } from '@halbeej/dev-server/demo/logins';
import { DEV_SECRET } from '@halbeej/dev-server/devServer';
import { createProviders } from '@halbeej/dev-server/standIns/providers';
import { startSession } from '@halbeej/server/accounts/sessions';
import { upsertUser } from '@halbeej/server/accounts/users';
import { inject, onTestFinished } from 'vitest';
import { apiClient } from '../support/client';
import { createScratchDatabase } from '../support/databases';
import { startTestServer } from '../support/server';

/** A server on its own copy of the demo shop, which holds some of every kind of record. */
export async function demoShop() {
  const database = await createScratchDatabase(inject('template'));
  const { services } = await createProviders(database.url);
  const server = await startTestServer(database.url, services, { secret: DEV_SECRET });
  onTestFinished(async () => {
    await server.close();
    await database.drop();
  });

  async function signIn(role: keyof typeof testLogins) {
    const { db, now } = server.shop;
    const user = await upsertUser(db, testLogins[role].phone, now(), { role });
    return { ...user, ...apiClient(server.app, await startSession(db, user.id, now())) };
  }

  async function tablesWith(...columns: string[]): Promise<string[]> {
    const rows = await server.sql(
      `select table_name from information_schema.columns where table_schema = 'public'
       group by 1 having array_agg(column_name::text) @> $1 order by 1`,
      [columns],
    );
    return rows.map((row) => row.table_name);
  }
  return { ...server, signIn, tablesWith };
}

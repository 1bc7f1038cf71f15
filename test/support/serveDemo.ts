// Run by the app's Jest tests, which cannot load the server into their own process.
import { testLogins } from '@halbeej/dev-server/demo/logins';
import { createDevServer } from '@halbeej/dev-server/devServer';
import { startSession } from '@halbeej/server/accounts/sessions';
import { upsertUser } from '@halbeej/server/accounts/users';
import { createScratchDatabase } from './databases';
import { demoTemplate } from './demoTemplate';

const template = await demoTemplate();
const database = await createScratchDatabase(template.name);
await template.drop();
const { app, shop, close } = await createDevServer(database.url);

const sessions: Record<string, object> = {};
for (const [role, { phone }] of Object.entries(testLogins)) {
  const user = await upsertUser(shop.db, phone, shop.now());
  sessions[role] = { user, token: await startSession(shop.db, user.id, shop.now()) };
}

process.once('disconnect', () => close().then(database.drop));
process.send?.({ origin: await app.listen({ port: 0, host: '127.0.0.1' }), sessions });

// Run by the app's Jest tests, which cannot load the server into their own process.
import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import { testLogins } from '@halbeej/dev-server/demo/logins';
import { createDevServer } from '@halbeej/dev-server/devServer';
import { startSession } from '@halbeej/server/accounts/sessions';
import { upsertUser } from '@halbeej/server/accounts/users';
import { apiClient } from './client';
import { createScratchDatabase } from './databases';
import { demoTemplate } from './demoTemplate';
import { placeOrder } from './orders';

const template = await demoTemplate();
const database = await createScratchDatabase(template.name);
await template.drop();
const { app, shop, close } = await createDevServer(database.url);

const sessions: Record<string, { user: object; token: string }> = {};
for (const [role, { phone }] of Object.entries(testLogins)) {
  const user = await upsertUser(shop.db, phone, shop.now());
  sessions[role] = { user, token: await startSession(shop.db, user.id, shop.now()) };
}

const buyer = apiClient(app, sessions.buyer.token);
const [seed] = (
  await buyer.get(`/products?query=${encodeURIComponent(demoProducts.seedAt150.name.en)}`)
).items;
await placeOrder(buyer, [seed]);

process.once('disconnect', () => close().then(database.drop));
process.send?.({ origin: await app.listen({ port: 0, host: '127.0.0.1' }), sessions });

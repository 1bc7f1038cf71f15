import { DAY, HOUR, MINUTE } from '@halbeej/core/values/time';
import { PushStandIn } from '@halbeej/dev-server/standIns/push';
import { beforeEach, describe, expect, it } from 'vitest';
import { apiClient } from '../../test/support/client';
import { advanceOrder, placeOrder } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson, type Person } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { startSession } from '../accounts/sessions';
import { newId } from '../platform/columns';
import { notify } from './notify';

const push = new PushStandIn();
const server = await payingShop({ push });
const { shop } = server;

let buyer: Person;
let token: string;
beforeEach(async () => {
  push.faults.clear();
  buyer = await newPerson(server);
  token = newId();
});

const aNotice = (en: string, id = newId()) => ({
  about: { kind: 'order' as const, id },
  title: { en, hi: 'खबर' },
  body: { en: 'Body', hi: 'ब्योरा' },
});
const tell = (who: Person, title = 'News', aboutId?: string) =>
  shop.transaction((tx) => notify(tx, who.id, aNotice(title, aboutId), shop.now()));
const unread = async (who = buyer) => (await who.get('/notifications/unread')).count;
const queued = () =>
  server.sql(`select from graphile_worker.jobs where task_identifier = 'send_push'`);

async function pushed(to = token) {
  await server.runJobs();
  return push.collect(to).map(({ title }) => title);
}

describe('the inbox', () => {
  it("marks what was seen, and neither later news nor anyone else's", async () => {
    const neighbour = await newPerson(server);
    await tell(neighbour);
    for (const title of ['First', 'Second']) await tell(buyer, title);
    const page = await buyer.get('/notifications?limit=1');
    expect(page.items).toMatchObject([{ title: { en: 'Second', hi: 'खबर' }, isRead: false }]);
    await tell(buyer, 'Third');
    await buyer.post('/notifications/read', { upToId: page.items[0].id });

    expect([await unread(), await unread(neighbour)]).toEqual([1, 1]);
    const rest = await buyer.get(`/notifications?cursor=${page.nextCursor}`);
    expect(rest.items).toMatchObject([{ title: { en: 'First' }, isRead: true }]);
  });

  it('marks all that is about one record', async () => {
    const aboutId = newId();
    for (const id of [aboutId, newId(), aboutId]) await tell(buyer, 'News', id);
    await buyer.post('/notifications/read', { aboutId });
    expect(await unread()).toBe(1);
  });

  it('stops counting at 100', async () => {
    await shop.transaction(async (tx) => {
      for (let n = 0; n < 101; n++) await notify(tx, buyer.id, aNotice('News'), shop.now());
    });
    expect(await unread()).toBe(100);
  });
});

describe('a push', () => {
  it("tells of each step in the buyer's language, and never holds the delivery code", async () => {
    await buyer.put('/me/device', { token });
    await buyer.patch('/me', { language: 'hi' });
    const placed = await placeOrder(buyer, [await newProduct(server)]);
    const order = await advanceOrder(buyer, server.staff, placed, 'out_for_delivery');
    await server.runJobs();

    const messages = push.collect(token);
    expect(messages).toHaveLength(4);
    expect(messages[3]).toMatchObject({
      title: `ऑर्डर ${order.number} डिलीवरी के लिए निकला`,
      about: { kind: 'order', id: order.id },
    });
    expect(messages[3].body).not.toContain(order.deliveryOtp);
  });

  it('is not even queued without a phone, with the toggle off, or for a change rolled back', async () => {
    await tell(buyer);
    await buyer.put('/me/device', { token });
    const undone = shop.transaction(async (tx) => {
      await notify(tx, buyer.id, aNotice('Undone'), shop.now());
      throw new Error('rolled back');
    });
    await expect(undone).rejects.toThrow('rolled back');
    await buyer.patch('/me', { notificationsOn: false });
    await tell(buyer);
    expect(await queued()).toEqual([]);
    expect(await unread()).toBe(2);

    await buyer.patch('/me', { notificationsOn: true });
    await tell(buyer);
    expect(await queued()).toHaveLength(1);
    expect(await pushed()).toEqual(['News']);
  });

  it.each([
    ['signs out', () => buyer.post('/auth/sign-out')],
    ['signed out with no signal', () => server.guest.post('/devices/forget', { token })],
    ['hands the phone on', async () => (await newPerson(server)).put('/me/device', { token })],
    ['turns notifications off', () => buyer.patch('/me', { notificationsOn: false })],
    ['has read it', () => buyer.post('/notifications/read', {})],
  ])('already queued is dropped when the buyer %s', async (_, change) => {
    await buyer.put('/me/device', { token });
    await tell(buyer);
    await change();
    expect(await pushed()).toEqual([]);
  });

  it('reaches each phone until its session expires', async () => {
    const second = apiClient(server.app, await startSession(shop.db, buyer.id, shop.now()));
    await buyer.put('/me/device', { token });
    await second.put('/me/device', { token: 'second' });
    await tell(buyer);
    expect([await pushed(), await pushed('second')]).toEqual([['News'], ['News']]);

    server.clock.advance(31 * DAY);
    await tell(buyer);
    expect([await pushed(), await pushed('second')]).toEqual([['News'], []]);
  });

  it('goes to the newer token when a phone registers two at once', async () => {
    const calls = ['older', token].map((each) => () => buyer.put('/me/device', { token: each }));
    await server.raceAt({ table: 'users', id: buyer.id }, calls);
    await tell(buyer);
    expect([await pushed('older'), await pushed()]).toEqual([[], ['News']]);
  });

  it('is tried again after an outage, unless it has grown stale', async () => {
    await buyer.put('/me/device', { token });
    push.faults.isDown = true;
    await tell(buyer, 'Old');
    await server.passTime(7 * HOUR);
    await tell(buyer, 'Fresh');
    expect(await pushed()).toEqual([]);

    push.faults.clear();
    await server.passTime(MINUTE);
    expect(await pushed()).toEqual(['Fresh']);
  });

  it('stops for a phone that no longer has the app', async () => {
    await buyer.put('/me/device', { token });
    push.uninstalled.add(token);
    await tell(buyer);
    await server.runJobs();
    await tell(buyer);
    expect(await queued()).toEqual([]);
  });
});

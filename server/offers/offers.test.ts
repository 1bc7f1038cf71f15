import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { anOffer } from '../../test/support/offers';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');

test('a deal of the day holds until midnight IST and not a second longer', async () => {
  server.clock.stopAt('2027-03-10T04:00:00Z');
  const { id } = await newProduct(server);
  const deal = await staff.post(
    '/staff/offers',
    anOffer(server, { productIds: [id], isDealOfDay: true, discountPct: 20 }),
  );
  expect(deal).toMatchObject({ endsAt: '2027-03-10T18:30:00.000Z', productIds: [id] });

  server.clock.stopAt('2027-03-10T18:29:59Z');
  expect((await server.guest.get('/deals')).items).toMatchObject([{ id, salePricePaise: 12_000 }]);
  expect((await server.guest.get('/offers')).items).toMatchObject([{ id: deal.id }]);

  server.clock.stopAt('2027-03-10T18:30:00Z');
  expect((await server.guest.get('/deals')).items).toEqual([]);
  expect((await server.guest.get(`/offers/${deal.id}/products`)).items).toMatchObject([
    { id, salePricePaise: 15_000, dealEndsAt: null },
  ]);
});

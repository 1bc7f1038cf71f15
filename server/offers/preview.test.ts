import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newOffer } from '../../test/support/offers';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();

test("an offer's preview knows the best other automatic offer on its first day", async () => {
  const staff = await newPerson(server, 'staff');
  const productIds = [(await newProduct(server)).id];
  const { id, startsAt, endsAt } = await newOffer(server, { productIds, discountPct: 30 });
  await newOffer(server, { shopWide: true, discountPct: 20, endsAt });
  await newOffer(server, { productIds, discountPct: 50, couponCode: 'HALF' });

  const rivalPct = async (scope) =>
    (await staff.post('/staff/offers/preview', { productIds, startsAt, ...scope })).items[0]
      .rivalPct;
  expect(await rivalPct({})).toBe(30);
  expect(await rivalPct({ offerId: id })).toBe(20);
  expect(await rivalPct({ startsAt: endsAt })).toBe(0);
});

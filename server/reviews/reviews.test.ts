import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { deliveredOrder, placeOrder } from '../../test/support/orders';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();
const { guest } = server;
const staff = await newPerson(server, 'staff');

async function buyerOf(product: { id: string }, name?: string) {
  const buyer = await newPerson(server, 'buyer', name);
  const { id: orderId } = await deliveredOrder(buyer, staff, [product]);
  const review = (stars: number, text = '') =>
    buyer.try.post('/reviews', { productId: product.id, orderId, stars, text });
  return { ...buyer, orderId, review };
}

async function ratingOf({ id }: { id: string }) {
  const { ratingAvg, ratingCount, starCounts } = await guest.get(`/products/${id}`);
  return [ratingAvg, ratingCount, starCounts];
}

test('the rating follows two buyers who review together, edit and delete', async () => {
  const seed = await newProduct(server);
  const [asha, ravi] = [await buyerOf(seed), await buyerOf(seed)];

  const [hers, his] = await Promise.all([asha.review(5), ravi.review(2)]);
  expect(await ratingOf(seed)).toEqual([3.5, 2, [0, 1, 0, 0, 1]]);

  await ravi.put(`/reviews/${his.body.id}`, { stars: 4 });
  expect(await ratingOf(seed)).toEqual([4.5, 2, [0, 0, 0, 1, 1]]);
  expect((await guest.get('/products?minRating=4.5')).items).toMatchObject([{ id: seed.id }]);

  await Promise.all([
    asha.delete(`/reviews/${hers.body.id}`),
    ravi.delete(`/reviews/${his.body.id}`),
  ]);
  expect(await ratingOf(seed)).toEqual([null, 0, [0, 0, 0, 0, 0]]);
});

test("a deleted account's review leaves the rating", async () => {
  const seed = await newProduct(server);
  const [stays, leaves] = [await buyerOf(seed), await buyerOf(seed)];
  await Promise.all([stays.review(5), leaves.review(1)]);
  await server.sql('delete from users where id = $1', [leaves.id]);
  expect(await ratingOf(seed)).toEqual([5, 1, [0, 0, 0, 0, 1]]);
});

test('a repeat buyer has one review, and may write another after deleting it', async () => {
  const seed = await newProduct(server);
  const buyer = await buyerOf(seed);
  const mine = () => buyer.get(`/products/${seed.id}/my-review`);
  expect(await mine()).toEqual({ review: null, orderId: buyer.orderId });

  const { body: first } = await buyer.review(4);
  const { id: orderId } = await deliveredOrder(buyer, staff, [seed]);
  const second = await buyer.try.post('/reviews', { productId: seed.id, orderId, stars: 1 });
  expect(second).toMatchObject({ status: 409, code: 'already_reviewed' });
  expect((await mine()).review).toEqual(first);

  await buyer.delete(`/reviews/${first.id}`);
  expect((await buyer.review(3)).status).toBe(200);
});

test("only a product delivered in the buyer's own order can be reviewed", async () => {
  const [seed, urea] = [await newProduct(server), await newProduct(server)];
  const [buyer, other] = [await buyerOf(urea), await buyerOf(seed)];
  const onItsWay = await placeOrder(buyer, [seed]);
  const refusal = async (orderId: string) =>
    (await buyer.try.post('/reviews', { productId: seed.id, orderId, stars: 5 })).code;

  expect(await refusal(onItsWay.id)).toBe('review_before_delivery');
  expect(await refusal(buyer.orderId)).toBe('review_before_delivery');
  expect(await refusal(other.orderId)).toBe('not_found');
  expect((await buyer.get(`/products/${seed.id}/my-review`)).orderId).toBeNull();
});

test('others see first names, newest first, and cannot change a review', async () => {
  const seed = await newProduct(server);
  const [asha, ravi] = [await buyerOf(seed, 'आशा देवी'), await buyerOf(seed, 'Ravi Kumar Singh')];
  const { body: hers } = await asha.review(5, 'अच्छा जमाव');
  await ravi.review(3);

  expect((await ravi.try.put(`/reviews/${hers.id}`, { stars: 1 })).status).toBe(404);
  expect((await ravi.try.delete(`/reviews/${hers.id}`)).status).toBe(404);

  const first = await guest.get(`/products/${seed.id}/reviews?limit=1`);
  expect(first.items).toMatchObject([{ firstName: 'Ravi' }]);
  const { id, productId, createdAt } = hers;
  expect(await guest.get(`/products/${seed.id}/reviews?cursor=${first.nextCursor}`)).toEqual({
    items: [{ id, productId, createdAt, firstName: 'आशा', stars: 5, text: 'अच्छा जमाव' }],
    nextCursor: null,
  });
});

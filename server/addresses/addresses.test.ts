import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { anAddress, newPerson } from '../../test/support/people';

const server = await emptyShop();
const defaultsOf = async (buyer) =>
  (await buyer.get('/addresses')).items
    .filter((address) => address.isDefault)
    .map(({ line }) => line);

test('a buyer with addresses always has exactly one default', async () => {
  const buyer = await newPerson(server);
  await Promise.all([1, 2, 3].map(() => buyer.post('/addresses', anAddress)));
  expect(await defaultsOf(buyer)).toEqual(['Rampur']);

  const farm = await buyer.post('/addresses', { ...anAddress, line: 'Farm', isDefault: true });
  expect(await defaultsOf(buyer)).toEqual(['Farm']);
  await buyer.delete(`/addresses/${farm.id}`);
  expect(await defaultsOf(buyer)).toEqual(['Rampur']);
});

test('a PIN and phone are taken as people type them', async () => {
  const buyer = await newPerson(server);
  const typed = { ...anAddress, pin: '२६१ ००१', phone: '098123-45678' };
  expect(await buyer.post('/addresses', typed)).toMatchObject(anAddress);
});

test('an address cut in the middle of an emoji is refused, naming the field', async () => {
  const buyer = await newPerson(server);
  const { status, body } = await buyer.try.post('/addresses', {
    ...anAddress,
    line: 'Rampur \ud83c',
  });
  expect([status, body.error.details.fields]).toEqual([
    400,
    [{ path: 'line', message: 'bad_characters' }],
  ]);
});

test('nobody can change or remove someone else’s address', async () => {
  const [owner, other] = [await newPerson(server), await newPerson(server)];
  const { id } = await owner.post('/addresses', anAddress);
  expect((await other.try.put(`/addresses/${id}`, anAddress)).status).toBe(404);
  expect((await other.try.delete(`/addresses/${id}`)).status).toBe(404);
  expect(await defaultsOf(owner)).toEqual(['Rampur']);
});

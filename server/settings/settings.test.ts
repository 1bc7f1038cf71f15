import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPerson } from '../../test/support/people';
import { aShop, saveShopDetails } from '../../test/support/shopDetails';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');

test('a new shop has blank details, and says which providers it lacks', async () => {
  expect(await server.guest.get('/shop')).toMatchObject({
    legalName: '',
    supportPhone: '',
    features: { onlinePayment: false, uic: false, push: false },
  });
});

test.each(['the first details', 'a later edit'])(
  'of two who save %s at once, one is refused',
  async () => {
    const { version } = await staff.get('/shop');
    const replies = await Promise.all(
      ['One', 'Two'].map((legalName) =>
        staff.try.put('/staff/shop', { ...aShop, legalName, version }),
      ),
    );
    expect(replies.map(({ code }) => code).sort()).toEqual(['stale_edit', undefined]);
    expect(await server.guest.get('/shop')).toEqual(replies.find(({ code }) => !code)?.body);
  },
);

test('guests see what staff saved, tidied', async () => {
  await saveShopDetails(staff, { gstin: '09 aaach1234a1zb', supportPhone: '1800 123 0000' });
  expect(await server.guest.get('/shop')).toMatchObject(aShop);
});

test.each([
  { gstin: '09AAACH1235A1ZB' },
  { supportPhone: '12345' },
  { legalName: 'a\0b' },
  { grievanceOfficer: { name: '', phone: '', email: 'meena' } },
])('refuses %j and keeps what was saved', async (mistake) => {
  const saved = await saveShopDetails(staff);
  expect((await staff.try.put('/staff/shop', { ...saved, ...mistake })).status).toBe(400);
  expect(await staff.get('/shop')).toEqual(saved);
});

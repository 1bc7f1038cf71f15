import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { emptyShop } from '../../../test/support/emptyShop';
import { advanceOrder, placeOrder } from '../../../test/support/orders';
import { newPerson } from '../../../test/support/people';
import { newProduct } from '../../../test/support/products';
import { aShop, saveShopDetails } from '../../../test/support/shopDetails';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');
await saveShopDetails(staff);
const taxed = { pricePaise: 11_800, hsn: '3808', gstRatePct: 18 };

async function ship(products: object[] = [{}]) {
  const buyer = await newPerson(server);
  const goods = await Promise.all(
    products.map((fields) => newProduct(server, { ...taxed, ...fields })),
  );
  return advanceOrder(buyer, staff, await placeOrder(buyer, goods), 'shipped');
}

/** The text of each page of the order's newest document. */
async function pagesOf(order: { id: string }) {
  const { items } = await staff.get(`/orders/${order.id}/invoices`);
  const pdf = await staff.get(`/invoices/${items.at(-1).id}/pdf`);
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

test('an invoice names the seller, the buyer, the place of supply and each tax', async () => {
  const [page] = await pagesOf(await ship());
  for (const words of [
    aShop.legalName,
    aShop.gstin,
    'Seed licence: UP/S/221',
    'Ramesh Yadav',
    'Place of supply: Uttar Pradesh (09)',
    '3808 1 100.00 9.00 9% 9.00 9% 118.00',
    '141.52 12.74 12.74 167.00',
  ]) {
    expect(page).toContain(words);
  }
  expect(page).not.toContain('Pesticide licence');
});

test('a credit note names its invoice', async () => {
  const order = await ship();
  await staff.post(`/staff/orders/${order.id}/status`, {
    status: 'cancelled',
    reason: 'duplicate',
  });
  expect((await pagesOf(order))[0]).toMatch(/No\. CN.* Against INV.* Total credited: ₹167\.00/);
});

test('the short i is drawn before its consonant, even in a word that starts in Latin letters', async () => {
  const [page] = await pagesOf(await ship([{ name: { en: 'Kit', hi: 'NPK(किट)' } }]));
  // A PDF holds glyphs in the order drawn, so shaped text reads back with the vowel sign first.
  expect(page).toMatch(/NPK \(\u093f ?कट\)/);
});

test('long names and many lines run over pages, each with its headings', async () => {
  const name = { en: 'Broad spectrum spray '.repeat(14), hi: 'कीटनाशक '.repeat(37) };
  const pages = await pagesOf(
    await ship(Array.from({ length: 12 }, (_, size) => ({ name, packSize: `${size + 1} ml` }))),
  );
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) => {
    expect(page).toContain('HSN Qty Taxable');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(pages.join().match(/118\.00/g)).toHaveLength(12);
  expect(pages.at(-1)).toContain('Invoice total: ₹1,416.00');
});

test('once the buyer is gone, the invoice keeps its amounts and state but not their name', async () => {
  const order = await ship();
  const blank = { name: '', phone: '', pin: '', line: '', district: '', state: 'Uttar Pradesh' };
  await server.sql('update orders set user_id = null, address_snapshot = $2 where id = $1', [
    order.id,
    blank,
  ]);
  const [page] = await pagesOf(order);
  expect(page).toMatch(/Account deleted Uttar Pradesh.*₹167\.00/);
  expect(page).not.toContain('Ramesh');
});

import { istDate, plusDays } from '@halbeej/core/values/time';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { advanceOrder, placeOrder } from '../../test/support/orders';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { saveShopDetails } from '../../test/support/shopDetails';
import { csvRecords, sheetForm } from '../../test/support/spreadsheets';

const [server, otherShop] = await Promise.all([emptyShop(), emptyShop()]);
const staff = await newPerson(server, 'staff');

test('the catalogue opens as text, imports unchanged, and fills another shop alike', async () => {
  await newProduct(server, {
    sku: '007',
    name: { en: '=1+1', hi: '@गेहूँ' },
    brand: "'+91 Seeds",
    description: { en: '- Sow early;=2+2\n- "Water" twice', hi: 'जल्दी बोएँ' },
    pricePaise: 1999,
    specs: [
      { key: { en: 'N:P:K' }, value: { en: '19:19:19' } },
      { key: { en: 'Days', hi: 'दिन' }, value: { en: '120' } },
    ],
    suitableCrops: ['wheat', 'pigeon_pea'],
    suitableSoils: ['black'],
    dosePerAcre: { amount: 2.5, unit: 'ml' },
    activeIngredient: { en: 'Neem', hi: 'नीम' },
    toxicity: 'green',
    hsn: '0713',
    gstRatePct: 0,
    callToOrder: true,
    active: false,
  });
  const file = await staff.get('/staff/products/export');
  expect(csvRecords(file)[0]).toMatchObject({
    sku: "'007",
    name_en: "'=1+1",
    name_hi: "'@गेहूँ",
    price: '19.99',
  });
  expect(await staff.post('/staff/products/import', sheetForm(file))).toMatchObject({
    created: 0,
    updated: 0,
    refused: [],
  });

  const otherStaff = await newPerson(otherShop, 'staff');
  await otherStaff.post('/staff/products/import', sheetForm(file));
  expect(csvRecords(await otherStaff.get('/staff/products/export'))).toEqual(csvRecords(file));
  expect((await otherStaff.get('/staff/products')).items).toMatchObject([
    { name: { en: '=1+1' }, brand: "'+91 Seeds" },
  ]);
});

test('namesakes without a SKU, and text that an import would tidy, come back unchanged', async () => {
  await newProduct(server, { description: { en: '<b>Why???</b>' } });
  await newProduct(server, { pricePaise: 900, description: { en: 'One\r\nTwo' } });
  const file = await staff.get('/staff/products/export');
  expect(await staff.post('/staff/products/import', sheetForm(file))).toMatchObject({
    created: 0,
    updated: 0,
    refused: [],
  });
});

test('orders are exported with their tax, and a credit note takes it back', async () => {
  await saveShopDetails(staff);
  const buyer = await newPerson(server);
  const urea = await newProduct(server, { pricePaise: 105_000, hsn: '3102', gstRatePct: 5 });
  const order = await placeOrder(buyer, [urea], { address: { name: '=1+1' } });
  await advanceOrder(buyer, staff, order, 'shipped');
  await staff.post(`/staff/orders/${order.id}/status`, {
    status: 'cancelled',
    reason: 'duplicate',
  });

  const today = istDate(server.shop.now());
  const exported = async (day) =>
    csvRecords(await staff.get(`/staff/orders/export?from=${day}&to=${day}`));
  const sale = {
    order_number: order.number,
    buyer: "'=1+1",
    phone: "'+919812345678",
    hsn: '3102',
    igst: '0',
  };
  expect(await exported(today)).toMatchObject([
    { ...sale, document: 'invoice', taxable_value: '1000', cgst: '25', sgst: '25', total: '1050' },
    { ...sale, document: 'credit_note', taxable_value: '-1000', cgst: '-25', total: '-1050' },
  ]);
  expect(await exported(plusDays(today, -1))).toEqual([]);
  expect(await exported(plusDays(today, 1))).toEqual([]);
});

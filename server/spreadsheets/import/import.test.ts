import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@halbeej/core/spreadsheets/api';
import { zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { emptyShop } from '../../../test/support/emptyShop';
import { placeOrder } from '../../../test/support/orders';
import { newPerson } from '../../../test/support/people';
import { newProduct } from '../../../test/support/products';
import { startTestServer } from '../../../test/support/server';
import { csvRecords, sheetForm, workbook } from '../../../test/support/spreadsheets';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');
const IMPORT = '/staff/products/import';
const defaults = { category: 'seeds', brand: 'Annapurna' };

const load = (file, options?) => staff.post(IMPORT, sheetForm(file, options));
const attempt = (file, options?) => staff.try.post(IMPORT, sheetForm(file, options));
const shelf = async (...columns) =>
  csvRecords(await staff.get('/staff/products/export')).map((row) =>
    columns.map((name) => row[name]),
  );
const causes = ({ refused }) => refused.map(({ row, cause }) => [row, cause]);

beforeEach(() => server.sql('truncate products, search_terms cascade').then(() => {}));

const table = [
  ['Item Code', 'PRODUCT NAME', 'Hindi name', 'Category', 'Company', 'Rate (Rs.)', 'Description'],
  ['W1', 'Wheat, early', 'गेहूँ', 'बीज', 'Annapurna', 'Rs. 450/-', 'Sow early;\nwater twice'],
  [],
  ['T1', '12" tiller', 'टिलर', 'FARM MACHINERY', 'Balram', '₹ १,२५,०००', ''],
];
const titled = [['Gupta Traders, Sitapur'], [], ...table];
const saved = (rows, delimiter, end = '\n') =>
  rows
    .map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(delimiter))
    .join('\n')
    .replaceAll('\n', end);

test.each([
  ['commas', saved(table, ',')],
  ['a byte-order mark, CRLF and semicolons', `\uFEFF${saved(table, ';', '\r\n')}`],
  ['tabs under a title', saved(titled, '\t')],
  ['UTF-16', Buffer.from(`\uFEFF${saved(titled, '\t', '\r\n')}`, 'utf16le')],
  ['a cover sheet', workbook({ Cover: [['Price list', 'March']], Rates: titled })],
])('a catalogue saved with %s gives the same products, once', async (_, file) => {
  expect(await load(await file)).toMatchObject({ created: 2, refused: [] });
  expect(await shelf('sku', 'name_en', 'name_hi', 'category', 'price', 'description_en')).toEqual([
    ['W1', 'Wheat, early', 'गेहूँ', 'seeds', '450', 'Sow early;\nwater twice'],
    ['T1', '12" tiller', 'टिलर', 'machinery', '125000', ''],
  ]);
  expect(await load(await file)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
});

test('an empty cell between tabs keeps its place', async () => {
  await load('sku\tname\tmrp\tprice\tstock\n\tPea\t\t40\t7', { defaults });
  expect(await shelf('name_en', 'price', 'stock')).toEqual([['Pea', '40', '7']]);
});

test('a doubtful price is refused with its row, never guessed', async () => {
  const report = await load(
    'Rates\n\nname,price\n"A\nB","1,25,000"\nC,19.99\nD,"2,4"\nE,1,250\nF,0\nTotal,9',
    { defaults },
  );
  expect(await shelf('price')).toEqual([['125000'], ['19.99']]);
  expect(causes(report)).toEqual([
    [6, 'doubtful_amount'],
    [7, 'extra_cells'],
    [8, 'doubtful_amount'],
  ]);
  expect(report.refused[0].reason).toContain('Price “2,4”');
});

const commaPrices = [
  ['name', 'price'],
  ['A', '2,4'],
  ['B', '1.250,50'],
  ['C', '300'],
];

test.each([
  ['CSV file', saved(commaPrices, ';')],
  ['workbook', workbook({ commaPrices })],
])('a %s with decimal commas throughout is read so', async (_, file) => {
  await load(await file, { defaults });
  expect(await shelf('price')).toEqual([['2.40'], ['1250.50'], ['300']]);
});

test("a workbook's numbers and rows are read as the sheet shows them", async () => {
  const rows = [
    [],
    ['name', 'price', 'GST', 'HSN'],
    ['Pea', 1.1 * 3, 0.05, 713],
    [],
    ['Gram', 'ask'],
  ];
  expect(causes(await load(await workbook({ rows }), { defaults }))).toEqual([
    [5, 'doubtful_amount'],
  ]);
  expect(await shelf('price', 'gst_rate', 'hsn')).toEqual([['3.30', '5%', "'0713"]]);
});

test.each([
  ['question marks', Buffer.from('???? ?? ???')],
  ['another encoding', Buffer.from([0xb5, 0xe1, 0xd8, 0xde])],
  ['text decoded twice', Buffer.from(Buffer.from('गेहूँ').toString('latin1'))],
  ['a typewriter font', Buffer.from('xsgwa dk cht')],
])('Hindi survives a file with %s', async (_, name) => {
  await newProduct(server, { sku: 'W1' });
  const report = await load(Buffer.concat([Buffer.from('sku,name_hi\nW1,'), name]));
  expect(report.refused).toMatchObject([{ row: 2, reason: expect.stringContaining('UTF-8') }]);
  expect(await shelf('name_hi')).toEqual([['गेहूँ का बीज']]);
});

test('a two-column price list changes only prices, and search and history follow', async () => {
  const { id } = await newProduct(server, { sku: 'W1' });
  await newProduct(server, { sku: 'W2' });
  const report = await load('sku,price\nw1,120\nW2,151\nW3,10', {
    defaults: { brand: 'Other', stock: 5 },
  });
  expect(causes(report)).toEqual([
    [3, 'price_above_mrp'],
    [4, 'unknown_sku'],
  ]);
  expect((await shelf('sku', 'brand', 'price', 'mrp', 'stock'))[0]).toEqual([
    'W1',
    'Annapurna',
    '120',
    '150',
    '100',
  ]);
  expect((await staff.get('/products?query=wheat&maxPricePaise=12000')).items).toMatchObject([
    { id },
  ]);
  expect((await staff.get(`/staff/history?productId=${id}&kind=price`)).items).toMatchObject([
    { before: '15000', after: '12000', by: staff.name },
  ]);
});

test('rows without a SKU match by name, brand and pack, and an unclear one is refused', async () => {
  await newProduct(server);
  await newProduct(server, { packSize: '5 kg' });
  expect(causes(await load('name,price\nWheat seed,150'))).toEqual([[2, 'several_matches']]);
  await load('name,brand,pack,price\nWHEAT  SEED,annapurna,5KG,99');
  expect(await shelf('name_en', 'pack_size', 'price')).toEqual([
    ['Wheat seed', '1 kg', '150'],
    ['Wheat seed', '5 kg', '99'],
  ]);
});

test('a list kept in Hindi, or a failed formula, leaves the English name alone', async () => {
  await newProduct(server, { sku: 'W1' });
  await load('कोड,नाम\nW1,गेहूँ HD-2967');
  expect(causes(await load('sku,name\nW1,#N/A'))).toEqual([[2, 'not_understood']]);
  expect(await shelf('name_en', 'name_hi')).toEqual([['Wheat seed', 'गेहूँ HD-2967']]);
});

test('a repeated row adds nothing, and one that disagrees is refused', async () => {
  const report = await load('name,price\nPea,10\nPea,10\nPea,12', { defaults });
  expect(report).toMatchObject({
    created: 1,
    unchanged: 1,
    repeated: 1,
    refused: [{ row: 4, otherRow: 2 }],
  });
});

test("the morning's export restores no sold units, unless it is a fresh count", async () => {
  const seed = await newProduct(server);
  const morning = await staff.get('/staff/products/export');
  await placeOrder(await newPerson(server), [{ ...seed, qty: 3 }]);
  expect(await load(morning)).toMatchObject({ unchanged: 1 });
  expect(await shelf('stock')).toEqual([['97']]);
  expect(await load(morning, { freshStockCount: true })).toMatchObject({ updated: 1 });
  expect(await shelf('stock')).toEqual([['100']]);
});

test("Shopify's variant rows become packs of one item, described in plain text", async () => {
  const file = `Handle,Title,Body (HTML),Vendor,Type,Option1 Value,Variant Price,Variant Compare At Price,Image Src
can,Rose can,<p>Tin &amp; <b>brass</b></p><script>x()</script>,Balram,Garden,5 L,300,350,
can,,,,,10 L,500,,
can,,,,,,,,can.jpg
hoe,Hoe,,Balram,Garden,Default Title,200,0.00,`;
  expect(await load(file, { categories: { garden: 'machinery' } })).toMatchObject({ refused: [] });
  expect(await shelf('name_en', 'family', 'pack_size', 'mrp', 'description_en')).toEqual([
    ['Rose can', 'can', '5 L', '350', 'Tin & brass'],
    ['Rose can', 'can', '10 L', '500', 'Tin & brass'],
    ['Hoe', 'hoe', '', '200', ''],
  ]);
});

test('a dry run shows how the file was read and what would change, and saves nothing', async () => {
  await newProduct(server, { sku: 'W1' });
  const file = 'code,maal,group,rate\nW1,,,140\nP1,Pea,Seed,40\nN1,Net,Misc,90';
  const options = { columns: { name_en: 'Maal' }, defaults: { brand: 'Balram' } };
  expect(await staff.post(`${IMPORT}?dryRun=true`, sheetForm(file, options))).toMatchObject({
    layout: {
      columns: { sku: 'code', name_en: 'maal', category: 'group', price: 'rate' },
      categories: [
        { name: 'Seed', ours: 'seeds' },
        { name: 'Misc', ours: null },
      ],
    },
    preview: {
      created: [{ row: 3, pricePaise: 4000 }],
      updated: [{ row: 2, changes: [{ column: 'price', before: '150', after: '140' }] }],
    },
    refused: [{ row: 4, cause: 'unknown_category' }],
  });
  expect(await shelf('price')).toEqual([['150']]);
});

test('another server shows the progress, and an edit made meanwhile undoes the whole import', async () => {
  await newProduct(server, { sku: 'W1' });
  const other = await startTestServer(server.databaseUrl);
  const editor = await other.shop.pool.connect();
  await editor.query('begin; update products set version = version + 1');

  const running = attempt('sku,name,price\nP1,Pea,40\nW1,,140', { defaults });
  const headers = { authorization: `Bearer ${staff.token}` };
  await expect
    .poll(() => other.guest.get(`${IMPORT}/progress`, undefined, headers), { timeout: 20_000 })
    .toEqual({ stage: 'saving', done: 1, total: 2 });
  expect((await attempt('sku,price\nW1,1')).code).toBe('import_running');
  await editor.query('commit');
  editor.release();
  await other.close();

  expect((await running).code).toBe('stale_edit');
  expect(await shelf('sku', 'price')).toEqual([['W1', '150']]);
});

test.each([
  ['too_many_rows', () => `sku,price\n${'a,1\n'.repeat(MAX_SHEET_ROWS + 1)}`],
  ['too_many_columns', () => `sku,price\na,1${','.repeat(600)}`],
  [
    'sheet_too_large',
    () => zipSync({ 'xl/a.xml': new Uint8Array(MAX_SHEET_BYTES + 1) }, { level: 1 }),
  ],
  ['unreadable_sheet', () => zipSync({ 'letter.txt': new Uint8Array(9) })],
  ['unreadable_sheet', () => Buffer.from('d0cf11e0a1b11ae100000000', 'hex')],
  ['unclosed_quote', () => 'sku,price\n"a,1\nb,2'],
  ['empty_sheet', () => ''],
  ['unmatched_columns', () => 'sku,price,price\na,1,2'],
])('a file is refused whole as %s', async (code, file) => {
  expect((await attempt(file())).code).toBe(code);
});

test.each([
  ['unknown_column', { columns: { price: 'cost' } }],
  ['bad_default', { defaults: { category: 'toys' } }],
  ['malformed', { dryRun: true }],
])('options are refused as %s', async (code, options) => {
  expect((await attempt('name,price\nPea,1', options)).code).toBe(code);
});

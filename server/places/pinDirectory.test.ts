import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { loadPinDirectory } from './pinDirectory';
import { villageOf } from './placeNames';

const server = await emptyShop();
const header = 'pincode,officename,district,statename';
const rampur = '261001,Rampur B.O,SITAPUR,UTTAR PRADESH';
const rampurArea = { district: 'Sitapur', state: 'Uttar Pradesh', villages: ['Rampur'] };

const load = (...lines: string[]) =>
  loadPinDirectory(server.shop, Readable.from([lines.join('\n')]));
const areasOf = async (pin: string) => (await server.guest.get(`/pins/${pin}`)).areas;

test.each([
  ['plain', [header, rampur]],
  [
    'in another order and case',
    [
      'StateName,CircleName,Office Name,Districtname,PIN Code',
      'uttar pradesh,UP Circle,RAMPUR BO,Sitapur,261 001',
    ],
  ],
  [
    'saved by a spreadsheet',
    [
      '\uFEFFPost offices;;;\r',
      ';;;\r',
      ...[header, rampur].map((line) => `${line.replaceAll(',', ';')}\r`),
      '',
    ],
  ],
])('reads a directory that is %s', async (_, lines) => {
  expect(await load(...lines)).toEqual({ pins: 1, offices: 1 });
  expect(await areasOf('261001')).toEqual([rampurArea]);
});

test('a PIN that spans states lists the likeliest area first, and an unnamed one last', async () => {
  await load(
    header,
    ...['Ek', 'Do', 'Teen'].map((office) => `396230,${office} BO,NA,NA`),
    '396230,Seema BO,VALSAD,GUJARAT',
    ...['Nadi', 'Ghat'].map(
      (office) => `396230,${office} BO,DAMAN,THE DADRA AND NAGAR HAVELI AND DAMAN AND DIU`,
    ),
  );
  expect(await areasOf('396230')).toEqual([
    {
      district: 'Daman',
      state: 'Dadra and Nagar Haveli and Daman and Diu',
      villages: ['Ghat', 'Nadi'],
    },
    { district: 'Valsad', state: 'Gujarat', villages: ['Seema'] },
    { district: null, state: null, villages: ['Do', 'Ek', 'Teen'] },
  ]);
});

test('loading again replaces the directory', async () => {
  await load(header, rampur);
  await load(header, '190001,Bagh S.O,SRINAGAR,Jammu & Kashmir');
  expect(await areasOf('261001')).toEqual([]);
  expect(await areasOf('190001')).toMatchObject([{ state: 'Jammu and Kashmir' }]);
});

test.each([
  [[''], 'with the columns'],
  [['pincode,officename', '261001,Rampur'], 'with the columns'],
  [[header], 'no post offices'],
  [[header, rampur, '2610,Kheri BO,KHERI,BIHAR', rampur], 'Line 3: "2610" is not a six-digit PIN'],
  [[header, '261002,Kheri BO,KHERI,ATLANTIS'], 'Line 2: "ATLANTIS" is not a state'],
  [[header, '261002,Kheri, Khurd,KHERI,BIHAR'], 'Line 2: too many cells'],
  [[header, '261002,Khe'], 'Line 2: the row is cut short'],
  [[header, '261002,"Kheri'], 'not valid CSV'],
])('refuses %j, and keeps the directory that it has', async (lines, cause) => {
  await load(header, rampur);
  await expect(load(...lines)).rejects.toThrow(cause);
  expect(await areasOf('261001')).toEqual([rampurArea]);
});

test('a bad row early in a long file is still named', async () => {
  const lines = [header, '2610,Kheri BO,KHERI,BIHAR', ...Array(5000).fill(rampur)];
  const file = Readable.from(lines.map((line) => `${line}\n`));
  await expect(loadPinDirectory(server.shop, file)).rejects.toThrow('Line 2');
});

test('a missing file is reported', async () => {
  await expect(loadPinDirectory(server.shop, createReadStream('no-such.csv'))).rejects.toThrow(
    'ENOENT',
  );
});

test.each([
  ['Rampur S.O (Sitapur)', 'Rampur'],
  ['RAMPUR KALAN B.O.', 'Rampur Kalan'],
  ['Rampur (Khurd)B.O', 'Rampur (Khurd)'],
  ['RampurBO', 'Rampur'],
  ['Bohra Sopan HO', 'Bohra Sopan'],
  ['K.N. Puram', 'K.N. Puram'],
  ['NDC Sitapur', null],
])('the office "%s" suggests %s', (office, village) => {
  expect(villageOf(office)).toBe(village);
});

import { randomUUID } from 'node:crypto';
import { endpoints } from '@halbeej/server/subjects';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { brokenInvariants } from '../support/invariants';
import { demoShop } from './demoShop';
import { send, validRequest } from './requests';

const oddTexts = [
  '\0',
  'a\0b',
  'गेहूँ \ud83c',
  '',
  ' ',
  '%_\\',
  "';--",
  '__proto__',
  'constructor',
  'क'.repeat(70),
  'x'.repeat(5000),
];
const oddNumbers = [
  0,
  -1,
  0.5,
  1e-300,
  2 ** 31,
  1e11,
  2 ** 53,
  1e308,
  '9'.repeat(12),
  '9'.repeat(30),
  'NaN',
];
const oddDates = [
  '2027-02-30',
  '0000-00-00',
  '9999-12-31',
  '2000-01-01',
  '2199-12-31',
  '2199-12-31T23:59:59Z',
  '2027-01-01T00:00:00+99:99',
];
const oddCursors = ['[]', '{}', '[1e999,"x"]', '["\\u0000"]'].map((text) => btoa(text));
const oddShapes = [
  undefined,
  null,
  true,
  [],
  [null],
  ['a', 'a'],
  {},
  '00000000-0000-0000-0000-000000000000',
];
const oddValues = [...oddTexts, ...oddNumbers, ...oddDates, ...oddCursors, ...oddShapes];

function placesIn(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...placesIn(value[key], [...path, key]),
  ]);
}

function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return typeof value === 'function' ? value(whole) : value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: withValue(whole?.[key], rest, value) });
}

const repeated = (value) => [value, value].flat();

/** Each field made odd in each way, and then a seeded draw of several fields at once. */
function oddRequests(valid) {
  const places = placesIn(valid).filter((path) => path.length > 1 || path[0] === 'body');
  if (places.length === 0) return [];
  const change = fc.tuple(
    fc.constantFrom(...places),
    fc.oneof(fc.constantFrom(...oddValues), fc.string({ unit: 'binary' }), fc.double()),
  );
  return [
    ...places.flatMap((place) => [...oddValues, repeated].map((value) => [[place, value]])),
    ...fc.sample(fc.array(change, { minLength: 1, maxLength: 3 }), 20),
  ].map((changes) => ({
    changes,
    request: changes.reduce((request, [place, value]) => withValue(request, place, value), valid),
  }));
}

/** A valid request whose ids name real records, where some record will do for the route. */
async function requestThatLands(server, client, route) {
  const newest = {};
  const personal = await server.tablesWith('user_id');
  for (const table of await server.tablesWith('id')) {
    const mineFirst = personal.includes(table) ? `user_id = '${client.id}' desc nulls last,` : '';
    const [row] = await server.sql(`select id from ${table} order by ${mineFirst} id desc limit 1`);
    if (row) newest[table] = row.id;
  }
  const idNamed = (field) =>
    newest[
      Object.keys(newest).find((table) =>
        new RegExp(`^(rental_)?${field.replace(/Ids?$/, '')}e?s$`).test(table),
      )
    ];
  const requestFor = (id) => validRequest(route, (field) => idNamed(field) ?? id);
  // Sending a valid deletion would leave nothing for the odd requests to find.
  for (const id of route.params && route.method !== 'DELETE' ? Object.values(newest) : []) {
    if ((await send(client, route, requestFor(id))).status !== 404) return requestFor(id);
  }
  return requestFor(randomUUID());
}

test.for(['GET', 'POST', 'PUT', 'PATCH', 'DELETE'])(
  'no odd value gives a 500 from any %s route',
  { timeout: 600_000 },
  async (method) => {
    const server = await demoShop();
    const failures = [];
    for (const { route } of endpoints.filter(({ route }) => route.method === method)) {
      const client = await server.signIn(
        ['staff', 'courier'].includes(route.access) ? route.access : 'buyer',
      );
      const valid = await requestThatLands(server, client, route);
      if (route.body) {
        const { status } = await send(client, route, {
          ...valid,
          body: { text: 'x'.repeat(2 ** 21) },
        });
        expect.soft(status, route.path).toBe(413);
      }
      for (const { changes, request } of [...oddRequests(valid), { changes: [], request: valid }]) {
        const { status } = await send(client, route, request);
        if (status === 500) failures.push(`${route.path} ${JSON.stringify(changes).slice(0, 120)}`);
      }
    }
    expect(failures).toEqual([]);
    expect(await brokenInvariants(server.shop.pool)).toEqual([]);
  },
);

import { randomUUID } from 'node:crypto';
import { endpoints } from '@halbeej/server/subjects';
import { expect, test } from 'vitest';
import { apiClient } from '../support/client';
import { newPerson } from '../support/people';
import { demoShop } from './demoShop';
import { parts, send, validRequest } from './requests';

const routes = endpoints.map(({ route }) => route);
const nameOf = ({ method, path }) => `${method} ${path}`;

const gateAnswers = {
  public: {},
  optional: { forger: 401 },
  user: { guest: 401, forger: 401 },
  courier: { guest: 401, forger: 401, buyer: 403 },
  staff: { guest: 401, forger: 401, buyer: 403, courier: 403 },
};

test('every route that the server answers declares who may call it', async () => {
  const { app } = await demoShop();
  await app.ready();
  const served = app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  expect(served).toHaveLength(routes.length);
  for (const route of routes) {
    const [, section] = route.path.split('/');
    const allowed = ['staff', 'courier'].includes(section) ? [section] : Object.keys(gateAnswers);
    expect(allowed, nameOf(route)).toContain(route.access);
  }
});

test('the generated requests pass their schemas, so that they reach the handlers', () => {
  for (const route of routes) {
    const request = validRequest(route, () => randomUUID());
    for (const part of parts.filter((each) => route[each])) {
      expect
        .soft(route[part].safeParse(request[part]).error?.issues, nameOf(route))
        .toBeUndefined();
    }
  }
});

test('each route admits exactly the people that it declares', async () => {
  const server = await demoShop();
  const strangers = { guest: server.guest, forger: apiClient(server.app, 'made-up') };
  for (const route of routes) {
    for (const who of ['guest', 'forger', 'buyer', 'courier', 'staff']) {
      const client = strangers[who] ?? (await newPerson(server, who));
      const { status } = await send(
        client,
        route,
        validRequest(route, () => randomUUID()),
      );
      const turnedAway = [401, 403].includes(status) ? status : undefined;
      // A raw body is checked against a signature, which none of these people has.
      const expected = route.rawBody ? 403 : gateAnswers[route.access][who];
      expect.soft(turnedAway, `${who}: ${nameOf(route)}`).toBe(expected);
    }
  }
});

test.for(['buyer', 'courier'])(
  'to another %s, a farmer’s records might as well not exist',
  async (role) => {
    const server = await demoShop();
    const farmer = await server.signIn('buyer');
    const tables = await server.tablesWith('id', 'user_id');
    const readRecords = async () => {
      const owned = tables.map((table) =>
        server.sql(`select * from ${table} where user_id = $1 order by id`, [farmer.id]),
      );
      return (await Promise.all(owned)).flat();
    };
    const records = await readRecords();
    const ids = records.map(({ id }) => id).filter((id) => id.length === randomUUID().length);
    expect(ids.length).toBeGreaterThan(0);

    for (const route of routes.filter(({ access }) =>
      ['optional', 'user', role].includes(access),
    )) {
      const other = await newPerson(server, role);
      const ask = (id) =>
        send(
          other,
          route,
          validRequest(route, () => id),
        );
      const unknown = await ask(randomUUID());
      expect.soft(JSON.stringify(unknown.body), nameOf(route)).not.toContain(farmer.phone);
      if (!JSON.stringify(validRequest(route, () => 'an id')).includes('an id')) continue;
      for (const id of ids) {
        const { status, code } = await ask(id);
        expect.soft([status, code], nameOf(route)).toEqual([unknown.status, unknown.code]);
      }
    }
    expect(await readRecords()).toEqual(records);
  },
);

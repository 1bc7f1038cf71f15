import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../../test/support/builtServer';
import { createScratchDatabase } from '../../test/support/databases';
import { anAddress } from '../../test/support/people';
import { aProduct } from '../../test/support/products';
import { startSmsGateway } from '../../test/support/smsGateway';
import { ServerEnvironment } from './environment';

const built = await buildServer('production-test');
const database = await createScratchDatabase();
const gateway = await startSmsGateway();
afterAll(() => Promise.all([database.drop(), gateway.close()]));

const settings = { DATABASE_URL: database.url, SMS_URL: `${gateway.url}?to={phone}&text={text}` };

async function start(more = {}) {
  const server = await built.start({ ...settings, ...more });
  onTestFinished(() => server.stop());
  const call = async (method, path, body, token) => {
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const reply = await fetch(server.origin + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    return reply.json();
  };
  return { ...server, call };
}

async function signIn(server, phone) {
  await server.call('POST', '/auth/otp/request', { phone });
  const [code] = /\d{6}/.exec(gateway.received.findLast(({ to }) => to === phone).text);
  return (await server.call('POST', '/auth/otp/verify', { phone, code })).token;
}

test('two servers start together on an empty database and sell for cash, with no code added', async () => {
  const [first, second] = await Promise.all([start(), start()]);
  await built.command(['make-staff', '98765', '00001'], { DATABASE_URL: database.url });

  const staff = await signIn(first, '+919876500001');
  const { id: productId } = await first.call('POST', '/staff/products', aProduct(), staff);
  const buyer = await signIn(second, '+919876500002');
  const { id: addressId } = await first.call('POST', '/addresses', anAddress, buyer);
  await first.call('PUT', '/cart', { items: [{ productId, qty: 3 }] }, buyer);
  const order = (paymentMethod) =>
    second.call('POST', '/orders', { addressId, paymentMethod, expectedTotalPaise: 49_900 }, buyer);

  expect((await order('online')).error.code).toBe('cash_only');
  expect(await order('cod')).toMatchObject({ status: 'placed', totalPaise: 49_900 });
  expect((await first.call('GET', '/dev/sms?phone=9876500001')).error.code).toBe('not_found');
  expect([await first.stop(), await second.stop()]).toEqual([0, 0]);
});

test('stopping npm lets the server finish a request, even if it is signalled too', async () => {
  const quietNpm = { PATH: process.env.PATH, npm_config_update_notifier: 'false' };
  const npm = await built.start({ ...settings, ...quietNpm }, 'npm', ['start']);
  const asking = request(`${npm.origin}/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(asking, 'continue');

  const exited = npm.stop();
  const closing = JSON.parse(await once(npm.child.stdout, 'data'));
  expect(closing.msg).toBe('closing');
  process.kill(closing.pid, 'SIGTERM');
  const [reply] = await once(asking.end('{"phone":"+919876500003"}'), 'response');
  expect([reply.resume().statusCode, await exited]).toEqual([200, 0]);
});

test('every missing setting is named at once', async () => {
  const { stderr } = await built
    .command([], { SMS_URL: `${settings.SMS_URL}&id={templateId}`, PORT: 'eighty' })
    .catch((failure) => failure);
  for (const name of ['DATABASE_URL', 'SERVER_SECRET', 'SMS_DELIVERY_TEMPLATE_HI', 'PORT']) {
    expect(stderr).toContain(name);
  }
});

test('a proxy setting that Fastify would misread or throw on is refused', () => {
  const isTaken = (value) => ServerEnvironment.shape.TRUST_PROXY.safeParse(value).success;
  expect(['1', 'true', 'proxy.example', '0.0.0.0/0', '10.0.0.1,'].filter(isTaken)).toEqual([]);
  expect(isTaken('loopback, 10.0.0.0/8,192.0.2.7, fd00::/8')).toBe(true);
});

test('.env.example lists every setting and gives no secret a value', async () => {
  const example = parseEnv(await readFile(join(built.folder, '.env.example'), 'utf8'));
  expect(Object.keys(example).sort()).toEqual(Object.keys(ServerEnvironment.shape).sort());
  expect([example.DATABASE_URL, example.SERVER_SECRET, example.SMS_URL]).toEqual(['', '', '']);
});

test('the operator’s module switches its features on, and an incomplete one stops the start', async () => {
  await writeFile(
    join(built.folder, 'uic.js'),
    'export const uic = { balance() {}, credit() {} };',
  );
  const server = await start({ PROVIDERS_MODULE: 'uic.js' });
  expect((await server.call('GET', '/shop')).features).toMatchObject({
    uic: true,
    onlinePayment: false,
  });

  await writeFile(join(built.folder, 'half.js'), 'export const uic = { balance() {} };');
  const half = { ...settings, SERVER_SECRET: 's'.repeat(32), PROVIDERS_MODULE: 'half.js' };
  await expect(built.command([], half)).rejects.toThrow('lacks uic.credit');
});

test('the web export answers deep links without hiding the API', async () => {
  await mkdir(join(built.folder, 'web'));
  await writeFile(join(built.folder, 'web/index.html'), '<title>HalBeej</title>');
  const { origin, call } = await start();
  for (const path of ['/', '/app', '/app/delete-account', '/app/search?query=2.5']) {
    const page = await fetch(origin + path);
    expect([page.status, await page.text()], path).toEqual([200, '<title>HalBeej</title>']);
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  }
  expect((await fetch(`${origin}/app/missing.js`)).status).toBe(404);
  expect((await call('GET', '/orders')).error.code).toBe('signed_out');
});

import { DAY } from '@halbeej/core/values/time';
import { afterAll, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPhone } from '../../test/support/people';
import { startSmsGateway } from '../../test/support/smsGateway';
import { gatewaySender, templateFault } from './gateway';
import { sendSms } from './send';

const gateway = await startSmsGateway();
afterAll(gateway.close);

const ids = { en: '1107160000000000001', hi: '1107160000000000002' };
const sms = gatewaySender({
  urlTemplate: `${gateway.url}?to={phone}&short={phone10}&text={text}&hex={textHex}&coding={unicode:2|0}&id={templateId}`,
  templateIds: { sign_in_code: ids, delivery_code: ids },
  acceptedText: 'Accepted',
});
const { guest, shop, clock } = await emptyShop({ sms }, { smsPerDay: 10 });
const askForCode = (language = 'en', phone = newPhone()) =>
  guest.try.post('/auth/otp/request', { phone, language });

test('Hindi, the plus sign and a 19-digit template id reach the gateway intact', async () => {
  await askForCode('hi', '+919876543210');
  const [sent] = gateway.received;
  expect(sent).toMatchObject({ to: '+919876543210', short: '9876543210', coding: '2', id: ids.hi });
  expect(sent.text).toMatch(/^हल बीज में साइन इन का कोड \d{6} है।/);
  expect(new TextDecoder('utf-16be').decode(Buffer.from(sent.hex, 'hex'))).toBe(sent.text);
});

test('the daily cap stops sign-in codes until the next day, but never a delivery code', async () => {
  clock.stopAt('2031-03-10T12:00:00+05:30');
  for (let sent = 0; sent < 10; sent++) expect((await askForCode()).status).toBe(200);
  expect((await askForCode()).code).toBe('sms_unavailable');
  const variables = { code: '4821', order: '1001' };
  expect(
    await sendSms(shop, { to: newPhone(), language: 'en', template: 'delivery_code', variables }),
  ).toBe('accepted');
  clock.advance(DAY);
  expect((await askForCode()).status).toBe(200);
});

test.each([
  [400, 'Number denied', 'sms_refused'],
  [200, 'Invalid mobile', 'sms_refused'],
  [403, 'Authorization failed', 'sms_unavailable'],
  [503, 'Try again later', 'sms_unavailable'],
])('a gateway answering %i "%s" shows as %s', async (status, body, code) => {
  gateway.answer = { status, body };
  expect((await askForCode()).code).toBe(code);
});

test('a URL template that cannot work is explained', () => {
  expect(templateFault(`${gateway.url}?to={number}&text={text}`)).toContain('{number}');
  expect(templateFault(`${gateway.url}?to={phone}`)).toContain('{text}');
  expect(templateFault(`${gateway.url}?key=a#b&to={phone}&text={text}`)).toContain('%23');
  expect(templateFault('sendsms?to={phone}&text={text}')).toContain('http');
});

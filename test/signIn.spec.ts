import { MINUTE } from '@halbeej/core/values/time';
import { testLogins } from '@halbeej/dev-server/demo/logins';
import { expect, test } from './support/journey';
import { newPerson } from './support/people';
import { askForCode, latestCode, signInBySms } from './support/signInSteps';

test.use({ shop: 'empty' });

const phone = '+919876543210';

test('a new farmer gives a number, the code and a name, and is back where they were', async ({
  app,
  page,
  server,
}) => {
  await app.open('/addresses');
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await app.checkScreen('sign-in-prompt');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await app.checkScreen('sign-in-number');

  await askForCode(page, '12345');
  await expect(page.getByText('Enter a 10-digit mobile number')).toBeVisible();
  await askForCode(page, '0९८७६५-४३२१०');
  await expect(page.getByText('+91 98765 43210')).toBeVisible();
  await page.keyboard.type(latestCode(server, phone).slice(0, 3));
  await app.checkScreen('sign-in-code');
  await page.keyboard.type(latestCode(server, phone).slice(3));

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await app.checkScreen('sign-in-name');
  await page.getByLabel('Your name').fill('Sita Devi');
  await page.keyboard.press('Enter');

  await expect(page.getByText('No address yet')).toBeVisible();
  await expect(page).toHaveURL(/\/addresses$/);
});

test('wrong codes keep the code step open, and a new code works after the wait', async ({
  app,
  page,
  server,
}) => {
  await page.clock.install();
  await app.open('/sign-in');
  await askForCode(page, phone);
  await expect(page.getByRole('button', { name: /Resend in \d+ seconds/ })).toBeDisabled();

  const wrongCode = latestCode(server, phone) === '000000' ? '111111' : '000000';
  for (const triesLeft of [4, 3, 2, 1]) {
    await page.getByLabel('Code from the SMS').fill(wrongCode);
    await expect(page.getByText(`Tries left: ${triesLeft}`)).toBeVisible();
  }
  await page.getByLabel('Code from the SMS').fill(wrongCode);
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resend in 5 minutes' })).toBeDisabled();
  await app.checkScreen('sign-in-locked');

  server.clock.advance(5 * MINUTE);
  await page.clock.fastForward(5 * MINUTE);
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await page.getByLabel('Code from the SMS').fill(latestCode(server, phone));
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('with no signal the app says "Can\'t connect" and keeps the number', async ({ app, page }) => {
  await app.open('/sign-in');
  await app.setOffline(true);
  await askForCode(page, '9876543210');
  await expect(page.getByText("Can't connect")).toBeVisible();
  await app.checkScreen('sign-in-offline');

  await app.setOffline(false);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('+91 98765 43210')).toBeVisible();
});

test('a reply that never comes times out after 15 s, and the SMS that did come still works', async ({
  app,
  page,
  server,
}) => {
  server.clock.stopAt(new Date());
  await app.open('/sign-in');
  await page.route('**/auth/otp/request', (route) => void route.fetch());
  await askForCode(page, phone);
  await expect.poll(() => server.sms.sentTo(phone)).toHaveLength(1);
  await expect(page.getByRole('button', { name: 'Send code' })).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await expect(page.getByText('The server is taking too long. Try again.')).toBeVisible();

  await page.unroute('**/auth/otp/request');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(/You can try again in \d+ seconds/)).toBeVisible();
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await page.getByLabel('Code from the SMS').fill(latestCode(server, phone));
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a guest who chose Hindi gets the code in Hindi and a Hindi account', async ({
  app,
  page,
  server,
}) => {
  await app.open('/sign-in');
  await page.getByRole('button', { name: 'हिन्दी' }).click();
  await page.getByLabel('मोबाइल नंबर').fill('9876543210');
  await app.checkScreen('sign-in-number-hi');
  await page.getByRole('button', { name: 'कोड भेजें' }).click();
  await expect(page.getByLabel('SMS में आया कोड')).toBeVisible();
  await app.checkScreen('sign-in-code-hi');
  expect(server.sms.sentTo(phone)[0]?.language).toBe('hi');

  await page.getByLabel('SMS में आया कोड').fill(latestCode(server, phone));
  await expect(page.getByLabel('आपका नाम')).toBeVisible();
  expect((await app.signIn({ phone })).language).toBe('hi');
});

test('someone who closed the app before giving a name is asked again', async ({ app, page }) => {
  await app.signIn({ phone });
  await app.open('/account');
  await page.getByLabel('Your name').fill('Sita Devi');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Sita Devi')).toBeVisible();
});

test('a link to a staff page opens it once staff have signed in', async ({ app, page, server }) => {
  const staff = await newPerson(server, 'staff');
  await app.open('/staff/more');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInBySms(page, server, staff.phone);
  await expect(page.getByRole('button', { name: 'Delivery zones' })).toBeVisible();
  await app.checkScreen('staff-more');

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.getByRole('button', { name: 'हिन्दी' }).click();
  await app.checkScreen('staff-more-wide-hi');
  await page.getByRole('button', { name: 'दुकान पर लौटें' }).click();
  await expect(page.getByRole('tab', { name: 'कार्ट' })).toBeVisible();
});

for (const role of ['buyer', 'courier'] as const) {
  test(`a ${role} is not shown the staff section and cannot open it`, async ({ app, page }) => {
    await app.signIn(role);
    await app.open('/account');
    await expect(page.getByText(testLogins[role].name)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Staff section' })).toBeHidden();
    await expect(page.getByRole('button', { name: 'My deliveries' })).toBeVisible({
      visible: role === 'courier',
    });

    await app.open('/staff/more');
    await expect(page.getByText('Your account cannot open this')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });
}

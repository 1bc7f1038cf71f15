import { expect, test } from './support/journey';
import { scrollTo } from './support/scrollTo';

const atADesk = { width: 1280, height: 800 };

test('a guest reads the FAQ, the support hours and who gets their details', async ({
  app,
  page,
}) => {
  await app.open('/account');
  await page.getByRole('button', { name: /^Help/ }).click();
  await expect(page.getByRole('button', { name: 'Call support' })).toBeEnabled();
  await expect(page.getByText('Every day, 8 am to 8 pm')).toBeVisible();
  await expect(page.getByText('up to 10 of each product')).toBeHidden();
  await page.getByRole('button', { name: 'How do I order?' }).click();
  await expect(page.getByText('up to 10 of each product')).toBeVisible();
  await app.checkScreen('help');

  await app.open('/about');
  for (const text of ['HalBeej Krishi Seva Pvt Ltd', 'UP/STP/PEST/0736', 'Meera Srivastava']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await app.checkScreen('about');
  await app.setLanguage('hi');
  await app.open('/about');
  await scrollTo(page.getByRole('heading', { name: 'आपकी जानकारी किसे मिलती है' }));
  await expect(page.getByText('पेमेंट कंपनी')).toBeVisible();
  await app.checkScreen('about-hi');
});

test('a farmer who never opened Help can read it after a restart with no signal', async ({
  app,
  page,
}) => {
  await app.setLanguage('hi');
  await app.open('/');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('How do I order?'));
  await app.setOffline(true);
  await app.open('/help');

  await expect(page.getByText('1800 000 4252')).toBeVisible();
  await expect(page.getByRole('button', { name: 'हेल्पलाइन पर फ़ोन करें' })).toBeEnabled();
  await page.getByRole('button', { name: 'ऑर्डर कैसे करें?' }).click();
  await expect(page.getByText('हर सामान के 10 पैक तक')).toBeVisible();
  await app.checkScreen('help-offline-hi');
});

test('staff add, reorder and remove questions, and a stale edit loses nothing', async ({
  app,
  page,
  server,
}) => {
  const staff = await app.signIn('staff');
  const faq = async () => (await server.guest.get('/faq')).items;
  const firstQuestions = async () => (await faq()).slice(0, 4).map(({ question }) => question.en);
  const button = (name) => page.getByRole('button', { name });
  await app.open('/staff/faq');

  await button('Add a question').click();
  await page.getByRole('checkbox', { name: 'Delivery' }).click();
  await page.getByRole('textbox', { name: 'Question (English)' }).fill('Do you come on Sundays?');
  await page.getByRole('textbox', { name: 'Answer (English)' }).fill('Yes.');
  await app.checkScreen('faq-sheet');
  await button(/^Save$/).click();
  await button('Move up: Do you come on Sundays?').click();
  await button(/^Move up: Delivery$/).click();
  await expect
    .poll(firstQuestions)
    .toEqual([
      'When will my order arrive?',
      'What does delivery cost?',
      'Do you come on Sundays?',
      'What is the delivery code?',
    ]);
  await expect(button(/^Move up: Orders$/)).toBeEnabled();
  await app.checkScreen('faq-editor');

  await button(/^Do you come on Sundays/).click();
  await page.getByRole('textbox', { name: 'Answer (English)' }).fill('Yes, until noon.');
  const entry = (await faq())[2];
  await staff.put(`/staff/faq/${entry.id}`, { ...entry, answer: { en: 'Yes.', hi: 'हाँ।' } });
  await button(/^Save$/).click();
  await button('Bring in their changes').click();
  await expect(page.getByRole('textbox', { name: 'Answer (Hindi)' })).toHaveValue('हाँ।');
  await button(/^Save$/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await faq())[2].answer).toEqual({ en: 'Yes, until noon.', hi: 'हाँ।' });

  await button(/^Do you come on Sundays/).click();
  await button('Remove question').click();
  await button(/^Remove$/).click();
  await expect(page.getByText('Do you come on Sundays?')).toHaveCount(0);

  await page.setViewportSize(atADesk);
  await app.setLanguage('hi');
  await app.open('/staff/faq');
  await expect(page.getByRole('heading', { name: 'डिलीवरी' })).toBeVisible();
  await app.checkScreen('faq-editor-desk-hi');
});

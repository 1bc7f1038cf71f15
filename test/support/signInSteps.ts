import { expect, type Page } from '@playwright/test';
import type { TestServer } from './server';

export function latestCode(server: TestServer, phone: string) {
  return /\d{6}/.exec(server.sms.sentTo(phone)[0]!.text)![0];
}

export async function askForCode(page: Page, typedNumber: string) {
  await page.getByLabel('Mobile number').fill(typedNumber);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Goes through the sign-in screens, which must be open. A new account needs a `name`. */
export async function signInBySms(page: Page, server: TestServer, phone: string, name?: string) {
  await askForCode(page, phone);
  await expect(page.getByLabel('Code from the SMS')).toBeVisible();
  await page.getByLabel('Code from the SMS').fill(latestCode(server, phone));
  if (!name) return;
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

import { readFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';
import { button } from './shopping';

/** Types into the fields with these labels, in the sheet on top. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }
}

export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option }).click();
}

export async function upload(
  page: Page,
  label: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

export function csvFile(text: string) {
  return { name: 'rates.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export async function downloaded(page: Page, label: string | RegExp) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await download).path());
}

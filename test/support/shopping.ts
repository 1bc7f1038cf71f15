import type { NewProduct } from '@halbeej/core/catalogue/productInput';
import type { Page } from '@playwright/test';
import type { JourneyServer } from './journey';
import { anAddress, newPerson } from './people';
import type { Phone } from './phone';

export async function idOf(server: JourneyServer, { sku }: NewProduct): Promise<string> {
  const [{ id }] = await server.sql('select id from products where sku = $1', [sku]);
  return id;
}

/** Signs in a new buyer who has an address, and these demo products in their cart. */
export async function buyerWithCart(
  app: Phone,
  server: JourneyServer,
  ...lines: [product: NewProduct, qty: number][]
) {
  const buyer = await app.signIn(await newPerson(server));
  await buyer.post('/addresses', anAddress);
  const items = await Promise.all(
    lines.map(async ([product, qty]) => ({ productId: await idOf(server, product), qty })),
  );
  await buyer.put('/cart', { items });
  return buyer;
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Words on the screen in front. Those lower in the stack stay in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByRole('main').getByText(text, { exact: true });
}

/** The amount beside a label of the price summary. */
export function amountOf(page: Page, label: string) {
  return shown(page, label).locator('+ *');
}

export function toast(page: Page, text: string) {
  return page.getByRole('alert').filter({ hasText: text });
}

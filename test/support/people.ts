import type { Role } from '@halbeej/core/accounts/api';
import { startSession } from '@halbeej/server/accounts/sessions';
import { upsertUser } from '@halbeej/server/accounts/users';
import type { Server } from '@halbeej/server/createServer';
import { apiClient } from './client';

let peopleMade = 0;

export function newPhone() {
  return `+91${8_100_000_000 + peopleMade++}`;
}

export const anAddress = {
  name: 'Ramesh Yadav',
  phone: '+919812345678',
  pin: '261001',
  line: 'Rampur',
  district: 'Sitapur',
  state: 'Uttar Pradesh',
};

/** Someone already signed in, with a client for their calls. */
export async function newPerson(
  { app, shop }: Server,
  role: Role = 'buyer',
  name = 'Ramesh Yadav',
) {
  const user = await upsertUser(shop.db, newPhone(), shop.now(), { role, name });
  // Dated ahead, so that a test can move the clock without signing everyone out.
  const token = await startSession(shop.db, user.id, new Date('2100-01-01'));
  return { ...user, token, ...apiClient(app, token) };
}

export type Person = Awaited<ReturnType<typeof newPerson>>;

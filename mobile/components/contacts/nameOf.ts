import type { Contact } from '@halbeej/core/orders/api';
import { formatPhone } from '@halbeej/core/values/digits';

/** Someone who was given a role before they ever signed in has no name yet. */
export function nameOf({ name, phone }: Contact): string {
  return name || formatPhone(phone);
}

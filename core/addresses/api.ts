import * as z from 'zod';
import { PersonName, Phone } from '../accounts/api';
import { ById, Done, freeText, parsed, requiredText } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';
import { parsePin } from '../values/digits';
import { IndianState } from '../values/states';

export const MAX_ADDRESSES = 20;

export const Pin = parsed(parsePin, 'bad_pin');

export const AddressInput = z.object({
  name: PersonName,
  phone: Phone,
  pin: Pin,
  /** Village or town, with the street if there is one. */
  line: requiredText(200),
  district: requiredText(80),
  state: IndianState,
  landmark: freeText(200).nullish(),
  isDefault: z.boolean().default(false),
});
export type AddressInput = z.output<typeof AddressInput>;

/** The copy that an order or rental keeps. Deleting the account blanks all but the state. */
export const AddressSnapshot = z.object({
  name: z.string(),
  phone: z.string(),
  pin: z.string(),
  line: z.string(),
  district: z.string(),
  state: IndianState,
  landmark: z.string().nullish(),
});
export type AddressSnapshot = z.output<typeof AddressSnapshot>;

export const Address = AddressSnapshot.extend({
  id: z.string(),
  userId: z.string(),
  isDefault: z.boolean(),
});
export type Address = z.output<typeof Address>;

export const addressRoutes = {
  list: route({
    method: 'GET',
    path: '/addresses',
    access: 'user',
    summary: 'My addresses, the default first',
    reply: pageOf(Address),
  }),
  add: route({
    method: 'POST',
    path: '/addresses',
    access: 'user',
    summary: 'Add an address',
    body: AddressInput,
    reply: Address,
  }),
  edit: route({
    method: 'PUT',
    path: '/addresses/:id',
    access: 'user',
    summary: 'Change an address',
    params: ById,
    body: AddressInput,
    reply: Address,
  }),
  remove: route({
    method: 'DELETE',
    path: '/addresses/:id',
    access: 'user',
    summary: 'Remove an address',
    params: ById,
    reply: Done,
  }),
};

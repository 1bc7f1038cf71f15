import * as z from 'zod';
import { Pin } from '../addresses/api';
import { because, ById, Done, requiredText } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';
import { toAsciiDigits } from '../values/digits';
import { IndianState } from '../values/states';

/** How long delivery takes while the shop has set no zones. */
export const DEFAULT_DELIVERY_DAYS = 5;

const PinPrefix = z
  .string()
  .trim()
  .overwrite(toAsciiDigits)
  .regex(/^[1-9]\d{0,5}$/, because('bad_pin'));

export const ZoneInput = z.object({
  name: requiredText(80),
  /** The opening digits of the PINs served. The longest match among all zones wins. */
  prefixes: z
    .array(PinPrefix)
    .min(1, because('required'))
    .max(2000)
    .overwrite((prefixes) => [...new Set(prefixes)].sort()),
  days: z.int().min(0).max(60),
});
export type ZoneInput = z.output<typeof ZoneInput>;

const Zone = z.object({
  id: z.string(),
  name: z.string(),
  prefixes: z.array(z.string()),
  days: z.int(),
  version: z.int(),
});
export type Zone = z.output<typeof Zone>;

const DeliveryEstimate = z.object({
  /** False while the shop has set no zones, and so delivers everywhere in the default time. */
  zoned: z.boolean(),
  /** When an order placed now would arrive. Null where the PIN is not served. */
  etaDate: z.string().nullable(),
});
export type DeliveryEstimate = z.output<typeof DeliveryEstimate>;

const PinArea = z.object({
  district: z.string().nullable(),
  state: IndianState.nullable(),
  villages: z.array(z.string()),
});
export type PinArea = z.output<typeof PinArea>;

export const placeRoutes = {
  estimate: route({
    method: 'GET',
    path: '/delivery-estimate',
    access: 'public',
    summary: 'When an order to this PIN would arrive',
    query: z.object({ pin: Pin.optional() }),
    reply: DeliveryEstimate,
  }),
  pin: route({
    method: 'GET',
    path: '/pins/:pin',
    access: 'public',
    summary: "A PIN's districts with their villages, the likeliest first; none if it is unknown",
    params: z.object({ pin: Pin }),
    reply: z.object({ pin: z.string(), areas: z.array(PinArea) }),
  }),
  zones: route({
    method: 'GET',
    path: '/staff/zones',
    access: 'staff',
    summary: 'Delivery zones, the quickest first',
    reply: pageOf(Zone),
  }),
  addZone: route({
    method: 'POST',
    path: '/staff/zones',
    access: 'staff',
    summary: 'Add a delivery zone',
    body: ZoneInput,
    reply: Zone,
  }),
  editZone: route({
    method: 'PUT',
    path: '/staff/zones/:id',
    access: 'staff',
    summary: 'Change a delivery zone, naming the version that was opened',
    params: ById,
    body: ZoneInput.extend({ version: z.int32() }),
    reply: Zone,
  }),
  removeZone: route({
    method: 'DELETE',
    path: '/staff/zones/:id',
    access: 'staff',
    summary: 'Remove a delivery zone',
    params: ById,
    reply: Done,
  }),
};

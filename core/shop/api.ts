import * as z from 'zod';
import { type FieldError, freeText, parsed } from '../api/fields';
import { route } from '../api/route';
import { Bilingual } from '../values/language';
import { parseGstin } from './gstin';
import { parseHelpline } from './helpline';
import { licenceKinds } from './licences';

function blankOr(
  parse: (typed: string) => string | null,
  error: FieldError,
): z.ZodType<string, string> {
  return parsed((typed) => (typed.trim() ? parse(typed) : ''), error);
}

const Helpline = blankOr(parseHelpline, 'bad_helpline');

/** A new shop fills these in as its papers arrive, so any of them may be blank. */
export const ShopDetailsInput = z.object({
  legalName: freeText(150),
  address: freeText(300),
  gstin: blankOr(parseGstin, 'bad_gstin'),
  licences: z.record(z.enum(licenceKinds), freeText(100)),
  grievanceOfficer: z.object({
    name: freeText(80),
    phone: Helpline,
    email: freeText(120).refine((email) => !email || z.regexes.email.test(email)),
  }),
  supportPhone: Helpline,
  supportHours: z.object({ en: freeText(100), hi: freeText(100).nullish() }),
});

/** What staff have not entered yet is an empty string. */
const ShopDetails = z.object({
  legalName: z.string(),
  address: z.string(),
  gstin: z.string(),
  licences: z.record(z.enum(licenceKinds), z.string()),
  grievanceOfficer: z.object({ name: z.string(), phone: z.string(), email: z.string() }),
  supportPhone: z.string(),
  supportHours: Bilingual,
});
export type ShopDetails = z.output<typeof ShopDetails>;

const ShopProfile = ShopDetails.extend({
  version: z.int(),
  /** Which providers this server was started with. */
  features: z.object({ onlinePayment: z.boolean(), uic: z.boolean(), push: z.boolean() }),
});
export type ShopProfile = z.output<typeof ShopProfile>;

export const shopRoutes = {
  profile: route({
    method: 'GET',
    path: '/shop',
    access: 'public',
    summary: "The shop's legal details, support line and features",
    reply: ShopProfile,
  }),
  edit: route({
    method: 'PUT',
    path: '/staff/shop',
    access: 'staff',
    summary: "Change the shop's details, naming the version that was opened",
    body: ShopDetailsInput.extend({ version: z.int().min(0).max(1_000_000_000) }),
    reply: ShopProfile,
  }),
};

import * as z from 'zod';
import { Done, freeText, Instant, parsed, requiredText } from '../api/fields';
import { route } from '../api/route';
import { parseDigits, parsePhone } from '../values/digits';
import { Crop, Soil } from '../values/farming';
import { Language } from '../values/language';

export const SIGN_IN_CODE_LENGTH = 6;

export const Phone = parsed(parsePhone, 'bad_phone');
const SignInCode = parsed((typed) => parseDigits(typed, SIGN_IN_CODE_LENGTH), 'bad_code');
export const PersonName = requiredText(80);

export const roles = ['buyer', 'courier', 'staff'] as const;
export const Role = z.enum(roles);
export type Role = z.output<typeof Role>;

export const User = z.object({
  id: z.string(),
  phone: z.string(),
  /** Empty until the first sign-in is finished. */
  name: z.string(),
  role: Role,
  language: Language,
  notificationsOn: z.boolean(),
  createdAt: Instant,
});
export type User = z.output<typeof User>;

export const FarmProfile = z.object({
  crops: z
    .array(Crop)
    .max(50)
    .overwrite((crops) => [...new Set(crops)])
    .default([]),
  soilType: Soil.nullable().default(null),
  landAcres: z.number().min(0.01).max(10_000).nullable().default(null),
  district: freeText(80).default(''),
});
export type FarmProfile = z.output<typeof FarmProfile>;

const SavedFarm = FarmProfile.extend({ userId: z.string() });
export type SavedFarm = z.output<typeof SavedFarm>;

export const accountRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Send a sign-in code by SMS',
    body: z.object({ phone: Phone, language: Language.default('en') }),
    reply: z.object({ resendAfterSeconds: z.int() }),
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in with the code, making the account if it is new',
    body: z.object({ phone: Phone, code: SignInCode, language: Language.optional() }),
    reply: z.object({ token: z.string(), user: User, needsName: z.boolean() }),
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'End this session',
    reply: Done,
  }),
  me: route({ method: 'GET', path: '/me', access: 'user', summary: 'My account', reply: User }),
  editMe: route({
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Change my name, language or notification setting',
    body: z
      .object({ name: PersonName, language: Language, notificationsOn: z.boolean() })
      .partial(),
    reply: User,
  }),
  farm: route({
    method: 'GET',
    path: '/me/farm',
    access: 'user',
    summary: 'My farm profile',
    reply: SavedFarm,
  }),
  saveFarm: route({
    method: 'PUT',
    path: '/me/farm',
    access: 'user',
    summary: 'Save my farm profile',
    body: FarmProfile,
    reply: SavedFarm,
  }),
};

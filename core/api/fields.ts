import * as z from 'zod';

/**
 * Field errors are keys, not sentences, so that the app can show them in either language.
 * Rules without one of these keys are reported by zod's own code, such as `too_big`.
 */
export type FieldError =
  | 'required'
  | 'bad_characters'
  | 'bad_phone'
  | 'bad_helpline'
  | 'bad_pin'
  | 'bad_code'
  | 'bad_uic'
  | 'bad_amount'
  | 'bad_number'
  | 'bad_date'
  | 'bad_gstin'
  | 'bad_hsn'
  | 'whole_rupees'
  | 'price_above_mrp'
  | 'ends_before_start';

export function because(error: FieldError): { error: FieldError } {
  return { error };
}

// PostgreSQL can store neither a zero byte nor half of an emoji.
const unstorable = /[\0\uD800-\uDFFF]/u;

export function isStorable(value: string): boolean {
  return !unstorable.test(value);
}

/** Text that a person typed, which may be empty. */
export function freeText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).refine(isStorable, because('bad_characters'));
}

export function requiredText(maxLength: number): z.ZodString {
  return freeText(maxLength).min(1, because('required'));
}

/** Staff-written text: English is needed, and a blank Hindi means "show the English". */
export function bilingualInput(
  maxLength: number,
): z.ZodObject<{ en: z.ZodString; hi: z.ZodOptional<z.ZodNullable<z.ZodString>> }> {
  return z.object({ en: requiredText(maxLength), hi: freeText(maxLength).nullish() });
}

/** Text read by one of our parsers, such as a phone number in any way that people type it. */
export function parsed<T>(
  parse: (typed: string) => T | null,
  error: FieldError,
): z.ZodType<T, string> {
  return z
    .string()
    .max(64, because(error))
    .transform((typed, context) => {
      const value = parse(typed);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message: typed.trim() ? error : 'required' });
      return z.NEVER;
    });
}

/** An id in a request. Replies use a plain string, which is cheaper to check. */
export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });

/** ₹100 crore: far above any real price, and any order's total stays a safe integer. */
export const MAX_PAISE = 100_000_000_000;
export const Paise = z.int().min(0).max(MAX_PAISE);

const isInOurEra = (value: string): boolean => value >= '2000' && value < '2200';

/** A day in India, as `YYYY-MM-DD`. */
export const CalendarDate = z.iso.date(because('bad_date')).refine(isInOurEra, because('bad_date'));

/** A moment in a request. Clients write "always" as a very early start and a very late end. */
export const InstantInput = z.iso
  .datetime({ offset: true, ...because('bad_date') })
  .refine((value) => value >= '1970' && value < '9999', because('bad_date'));

/** A moment in a reply: the server hands in a `Date` and the client reads ISO text. */
export const Instant = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** The version of the record that an edit was made on. */
export const Version = z.int32().min(1);

export const Done = z.object({});

export const Idempotent = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[\x21-\x7e]{1,255}$/)
    .optional(),
});

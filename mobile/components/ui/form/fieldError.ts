import type * as z from 'zod';
import { useLocale } from '@/hooks/useLocale';
import { type FieldErrorKey, fieldErrors } from '@/locales/fieldErrors';

/** A key and the limit that was broken. It is translated while rendering, so it follows the language. */
type Described = FieldErrorKey | `${FieldErrorKey}:${number | bigint}`;

/** Names the issues that a schema has not named itself. */
export function describeIssue(issue: z.core.$ZodRawIssue): Described {
  if ((issue.input ?? '') === '') return 'required';
  switch (issue.code) {
    case 'too_big':
      if (issue.origin === 'string') return `too_long:${issue.maximum}`;
      return `${issue.origin === 'array' ? 'too_many' : 'too_big'}:${issue.maximum}`;
    case 'too_small':
      if (issue.origin === 'string') return `too_short:${issue.minimum}`;
      if (issue.origin === 'array') return `too_few:${issue.minimum}`;
      return `${issue.inclusive ? 'too_small' : 'not_above'}:${issue.minimum}`;
    case 'invalid_type':
      if (Number.isNaN(issue.input)) return 'bad_number';
      return issue.expected === 'int' ? 'whole_number' : 'invalid';
    default:
      return 'invalid';
  }
}

function isKey(text: string): text is FieldErrorKey {
  return text in fieldErrors.en;
}

/** Words for a field's error. A message that is not a key was set by hand, already in words. */
export function useFieldErrorText(
  message: string | undefined,
  formatLimit: (limit: number) => string = String,
): string | undefined {
  const { t } = useLocale();
  const [key = '', limit] = message?.split(':') ?? [];
  return isKey(key)
    ? t(`fieldErrors.${key}`, { limit: limit && formatLimit(Number(limit)) })
    : message;
}

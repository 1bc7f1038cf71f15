import * as z from 'zod';
import type { Language } from './language';

/** Fixed keys with their labels. They live here because search, imports and invoices read them too. */
export type Vocabulary<Key extends string = string> = Record<Key, Record<Language, string>>;

export function keysOf<Key extends string>(vocabulary: Vocabulary<Key>): [Key, ...Key[]] {
  return Object.keys(vocabulary) as [Key, ...Key[]];
}

export function keyIn<Key extends string>(
  vocabulary: Vocabulary<Key>,
): z.ZodEnum<{ [K in Key]: K }> {
  return z.enum(keysOf(vocabulary));
}

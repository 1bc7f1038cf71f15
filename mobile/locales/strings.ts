import type { Language } from '@halbeej/core/values/language';

/** A feature's text. Hindi must have every key that English has, or the type check fails. */
export function strings<Keys>(text: { en: Keys; hi: NoInfer<Keys> }): Record<Language, Keys> {
  return text;
}

/** The text of each refusal in a subject's table. A refusal's details fill its placeholders. */
export type RefusalStrings<Table> = Record<Language, Record<keyof Table, string>>;

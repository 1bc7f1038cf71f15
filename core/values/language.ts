import * as z from 'zod';

export const languages = ['en', 'hi'] as const;
export const Language = z.enum(languages);
export type Language = z.output<typeof Language>;

export const Bilingual = z.object({ en: z.string(), hi: z.string().nullish() });
export type Bilingual = z.output<typeof Bilingual>;

/** Text that lacks Hindi falls back to English. */
export function inLanguage(text: Bilingual, language: Language): string {
  return text[language] || text.en;
}

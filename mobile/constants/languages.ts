import type { Language } from '@halbeej/core/values/language';

/** Each language is named in itself, so that its readers find it whichever one is showing. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

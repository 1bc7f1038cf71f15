import { type Bilingual, inLanguage, type Language } from '@halbeej/core/values/language';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

export interface Locale {
  t: TFunction;
  language: Language;
  /** Text from the server or a vocabulary, in the current language. */
  local(text: Bilingual): string;
}

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return { t, language, local: (text) => inLanguage(text, language) };
}

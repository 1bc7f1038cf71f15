// Hermes has no Intl.PluralRules, and without it Hindi would get English plurals.
import 'intl-pluralrules';
import type { Language } from '@halbeej/core/values/language';
import { createInstance, type i18n } from 'i18next';
import * as features from './features';

type Translation = { [Name in keyof typeof features]: (typeof features)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function translationIn(language: Language): object {
  return Object.fromEntries(Object.entries(features).map(([name, text]) => [name, text[language]]));
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    initAsync: false,
    resources: {
      en: { translation: translationIn('en') },
      hi: { translation: translationIn('hi') },
    },
    // React shows text as text already.
    interpolation: { escapeValue: false },
  });
  return instance;
}

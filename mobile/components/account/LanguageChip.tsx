import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { languageNames } from '@/constants/languages';
import { useLocale } from '@/hooks/useLocale';
import { useSetLanguage } from '@/hooks/useSetLanguage';

/** Names the other language, and switches to it in one tap. */
export function LanguageChip(): ReactNode {
  const { t, language } = useLocale();
  const setLanguage = useSetLanguage();
  const other = language === 'en' ? 'hi' : 'en';
  return (
    <Chip
      icon="globe-outline"
      label={languageNames[other]}
      aria-label={t('account.language.switchTo', { language: languageNames[other] })}
      onPress={() => setLanguage(other)}
    />
  );
}

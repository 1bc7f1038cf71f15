import { type Language, languages } from '@halbeej/core/values/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { languageNames } from '@/constants/languages';
import { colors, radius, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSetLanguage } from '@/hooks/useSetLanguage';

const firstLetters: Record<Language, string> = { en: 'A', hi: 'अ' };

export function LanguageScreen(): ReactNode {
  const { t, language: current } = useLocale();
  const setLanguage = useSetLanguage();
  return (
    <Screen title={t('account.language.title')}>
      <Text color="muted">{t('account.language.hint')}</Text>
      {languages.map((language) => {
        const isChosen = language === current;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isChosen}
            onPress={() => setLanguage(language)}
            style={[styles.row, isChosen && styles.chosen]}
          >
            <Avatar name={firstLetters[language]} size={scale(45)} />
            <Text variant="title" color={isChosen ? 'green' : 'text'} style={styles.name}>
              {languageNames[language]}
            </Text>
            <Icon
              name={isChosen ? 'checkmark-circle' : 'radio-button-off'}
              size={24}
              color={isChosen ? 'green' : 'inputOutline'}
            />
          </Touchable>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.banner,
  },
  chosen: { borderColor: colors.green, backgroundColor: colors.greenTint },
  name: { flex: 1 },
});

import { categoryLabels, type Category } from '@halbeej/core/catalogue/categories';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';

interface Props {
  onQuery: (query: string) => void;
  onCategory: (category: Category) => void;
}

export function SearchIdeas({ onQuery, onCategory }: Props): ReactNode {
  const { t } = useLocale();
  const categories = useOptions(categoryLabels);
  return (
    <>
      <Card variant="cream">
        <View>
          <SectionHeader title={t('search.examples.title')} />
          <Text color="muted">{t('search.examples.hint')}</Text>
        </View>
        <ChipRow>
          {t('search.examples.queries')
            .split('|')
            .map((query) => (
              <Chip key={query} icon="search" label={query} onPress={() => onQuery(query)} />
            ))}
        </ChipRow>
      </Card>
      <View>
        <SectionHeader title={t('search.byCategory')} />
        <ChipRow>
          {categories.map(({ value, label }) => (
            <Chip key={value} label={label} onPress={() => onCategory(value)} />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

import { byTopic } from '@halbeej/core/faq/topics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Accordion } from '@/components/ui/Accordion';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useFaqQuery } from '@/store/endpoints/faq';
import { SupportCard } from './SupportCard';

export function HelpScreen(): ReactNode {
  const { t, local } = useLocale();
  const query = useFaqQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={t('account.rows.help.title')} query={query}>
      <SupportCard />
      <QueryState
        query={query}
        skeleton={<SkeletonList height={layout.touch} rows={6} />}
        empty={
          <EmptyState
            icon="help-circle-outline"
            title={t('help.emptyTitle')}
            hint={t('help.emptyHint')}
          />
        }
      >
        {({ items }) =>
          byTopic(items).map(({ name, entries }) => (
            <Section key={name.en} title={local(name)}>
              {entries.map(({ id, question, answer }) => (
                <Accordion key={id} title={local(question)}>
                  <Text selectable variant="large">
                    {local(answer)}
                  </Text>
                </Accordion>
              ))}
            </Section>
          ))
        }
      </QueryState>
      <Notice tone="blue" text={t('tickets.howToReport')}>
        <LinkText
          chevron
          label={t('account.rows.orders.title')}
          onPress={() => router.navigate('/orders')}
        />
      </Notice>
    </Screen>
  );
}

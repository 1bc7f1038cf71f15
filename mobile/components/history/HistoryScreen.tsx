import { type HistoryEntry, type HistoryTopic, historyTopics } from '@halbeej/core/history/api';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, layout } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useHistoryInfiniteQuery } from '@/store/endpoints/history';
import { HistoryRow } from './HistoryRow';
import { ProductPicker } from './ProductPicker';

const productTopics: readonly HistoryTopic[] = ['price', 'stock'];
const productKinds: readonly HistoryEntry['kind'][] = ['price', 'mrp', 'stock'];

export function HistoryScreen({ productId }: { productId?: string }): ReactNode {
  const { t, local } = useLocale();
  const router = useRouter();
  const [chosen, choose] = useState<HistoryTopic>();
  const [isPicking, setIsPicking] = useState(false);
  const topics = productId ? productTopics : historyTopics;
  const kind = topics.find((topic) => topic === chosen);
  const query = useHistoryInfiniteQuery({ query: { kind, productId } });
  const productName = query.currentData?.pages[0]?.items[0]?.subject;

  const showProduct = (id: string): void => {
    setIsPicking(false);
    router.setParams({ productId: id });
  };
  const opener = ({ kind: entryKind, subjectId }: HistoryEntry): (() => void) | undefined => {
    if (entryKind === 'order') return () => router.push(`/staff/order/${subjectId}`);
    const opensProduct = !productId && productKinds.includes(entryKind);
    return opensProduct ? () => showProduct(subjectId) : undefined;
  };

  return (
    <Screen
      body="fixed"
      title={t('staff.pages.history')}
      query={query}
      actions={
        <IconButton
          icon="search"
          label={t('history.chooseProduct')}
          onPress={() => setIsPicking(true)}
        />
      }
      header={
        <>
          {productId && (
            <Row style={styles.product}>
              <Text variant="label" numberOfLines={2} style={styles.name}>
                {productName ? local(productName) : t('history.oneProduct')}
              </Text>
              <IconButton
                icon="close"
                label={t('history.allProducts')}
                onPress={() => showProduct('')}
              />
            </Row>
          )}
          <ChipRow scroll>
            <Chip label={t('history.all')} selected={!kind} onPress={() => choose(undefined)} />
            {topics.map((topic) => (
              <Chip
                key={topic}
                label={t(`history.topics.${topic}`)}
                selected={topic === kind}
                onPress={() => choose(topic)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <PagedList
        query={query}
        skeletonHeight={90}
        renderItem={(entry) => <HistoryRow entry={entry} onPress={opener(entry)} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('history.emptyTitle')}
            hint={t('history.emptyHint')}
          />
        }
      />
      {isPicking && (
        <ProductPicker onPick={({ id }) => showProduct(id)} onClose={() => setIsPicking(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  product: { paddingLeft: layout.gutter, backgroundColor: colors.amberTint },
  name: { flex: 1 },
});

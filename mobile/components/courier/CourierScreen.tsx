import type { Parcel, Round } from '@halbeej/core/delivery/api';
import { byVillage, type Village } from '@halbeej/core/delivery/villages';
import { formatRupees } from '@halbeej/core/values/money';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureTiles } from '@/components/dashboard/FigureTiles';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { layout, space } from '@/constants/theme';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useRoundQuery } from '@/store/endpoints/courier';
import { CodeSheet } from './CodeSheet';
import { DeliveredToday, ParcelGoneDialog, ToBringBack } from './EndedParcels';
import { FailedDeliverySheet } from './FailedDeliverySheet';
import { ParcelCard } from './ParcelCard';
import { StartAllBar } from './SettingOut';

export function CourierScreen(): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useRoundQuery(undefined, usePolling()));
  const refreshControl = usePullToRefresh(query);
  const [deliveringId, setDeliveringId] = useState<string>();
  const [failedId, setFailedId] = useState<string>();
  const round = query.currentData;
  const parcels = round?.items ?? [];
  const ended = round?.ended ?? [];
  const delivering = parcels.find((parcel) => parcel.id === deliveringId);
  const stopDelivering = (): void => setDeliveringId(undefined);
  const untried = parcels.filter((parcel) => parcel.status === 'shipped' && !parcel.failedBecause);
  const footer = untried.length > 1 && <StartAllBar ids={untried.map(({ id }) => id)} />;

  return (
    <Screen title={t('courier.title')} body="fixed" query={query} footer={footer}>
      <FlashList
        data={byVillage(parcels).flatMap((village) => [village, ...village.parcels])}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('parcels' in row ? 'village' : 'parcel')}
        renderItem={({ item: row }) =>
          'parcels' in row ? (
            <VillageHeading village={row} />
          ) : (
            <ParcelCard
              parcel={row}
              onEnterCode={() => setDeliveringId(row.id)}
              onFail={() => setFailedId(row.id)}
            />
          )
        }
        ListHeaderComponent={
          round && (
            <View style={styles.header}>
              <Totals round={round} />
              <ToBringBack ended={ended} />
            </View>
          )
        }
        ListFooterComponent={<DeliveredToday ended={ended} />}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="cube-outline"
                title={t('courier.empty')}
                hint={t('courier.emptyHint')}
              />
            )}
          </QueryState>
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {delivering && <CodeSheet parcel={delivering} onClose={stopDelivering} />}
      {deliveringId && !delivering && (
        <ParcelGoneDialog
          parcel={ended.find(({ id }) => id === deliveringId)}
          onClose={stopDelivering}
        />
      )}
      {failedId && (
        <FailedDeliverySheet orderId={failedId} onClose={() => setFailedId(undefined)} />
      )}
    </Screen>
  );
}

function Totals({ round }: { round: Round }): ReactNode {
  const { t } = useLocale();
  const tiles = [
    { label: t('courier.toDeliver'), figure: String(round.items.length) },
    { label: t('courier.collectedToday'), figure: formatRupees(round.collectedTodayPaise) },
    { label: t('courier.cashInHand'), figure: formatRupees(round.cashInHandPaise) },
  ];
  return <FigureTiles tiles={tiles} />;
}

function VillageHeading({ village }: { village: Village<Parcel> }): ReactNode {
  const { t } = useLocale();
  return (
    <SectionHeader title={village.name} style={styles.village}>
      <Text color="muted">{`${village.pin} · ${t('courier.parcels', { count: village.parcels.length })}`}</Text>
    </SectionHeader>
  );
}

const styles = StyleSheet.create({
  content: { padding: layout.gutter },
  header: { gap: space.md },
  village: { marginTop: space.xl },
});

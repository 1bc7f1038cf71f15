import { DEFAULT_DELIVERY_DAYS, type Zone } from '@halbeej/core/places/api';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddCard } from '@/components/ui/AddCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { StaffCard } from '@/components/ui/StaffCard';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useZonesInfiniteQuery } from '@/store/endpoints/places';
import { ZoneSheet } from './ZoneSheet';

const PREFIXES_SHOWN = 12;

function ZoneCard({
  zone: { name, days, prefixes },
  onPress,
}: {
  zone: Zone;
  onPress: () => void;
}): ReactNode {
  const { t } = useLocale();
  const shown = prefixes.slice(0, PREFIXES_SHOWN).join(', ');
  const hidden = prefixes.length - PREFIXES_SHOWN;
  return (
    <StaffCard
      title={name}
      tag={
        <Pill
          tone="green"
          label={days ? t('common.time.days', { count: days }) : t('places.zones.sameDay')}
        />
      }
      rows={[
        {
          label: t('places.zones.pins'),
          value: hidden > 0 ? t('places.zones.more', { shown, hidden }) : shown,
        },
      ]}
      onPress={onPress}
    />
  );
}

export function ZonesScreen(): ReactNode {
  const { t } = useLocale();
  const query = useZonesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [editing, setEditing] = useState<{ zone?: Zone }>();
  const zones = query.data?.pages[0]?.items;
  return (
    <Screen wide body="fixed" title={t('staff.pages.zones')} query={query}>
      <PagedList
        query={query}
        header={
          <View style={styles.header}>
            <AddCard
              title={t('places.zones.add')}
              hint={t('places.zones.addHint')}
              onPress={() => setEditing({})}
            />
            {Boolean(zones?.length) && <Notice tone="grey" text={t('places.zones.rule')} />}
          </View>
        }
        renderItem={(zone) => <ZoneCard zone={zone} onPress={() => setEditing({ zone })} />}
        empty={
          <EmptyState
            icon="map-outline"
            title={t('places.zones.emptyTitle')}
            hint={t('places.zones.emptyHint', { days: DEFAULT_DELIVERY_DAYS })}
          />
        }
      />
      {editing && (
        <ZoneSheet
          zone={editing.zone}
          isOnly={zones?.every(({ id }) => id === editing.zone?.id) ?? false}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });

import type { BoardView } from '@halbeej/core/orders/board';
import { openStatuses } from '@halbeej/core/orders/status';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { layout, space } from '@/constants/theme';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useBoardCountsQuery } from '@/store/endpoints/board';

export type Shown = BoardView | 'all';

const views: Shown[] = ['overdue', ...openStatuses, 'delivered', 'cancelled', 'all'];

/** The view that an address names, or new orders if it names none. */
export function toShown(status: string | undefined): Shown {
  return views.find((view) => view === status) ?? 'placed';
}

interface Props {
  shown: Shown;
  onShow: (view: Shown) => void;
  typed: string;
  onType: (text: string) => void;
}

export function BoardFilters({ shown, onShow, typed, onType }: Props): ReactNode {
  const { t } = useLocale();
  const { data } = useFreshOnFocus(useBoardCountsQuery(undefined, usePolling()));
  const counts: Partial<Record<Shown, number>> = data ?? {};

  const labelOf = (view: Shown): string => {
    const name =
      view === 'all' || view === 'overdue' ? t(`board.views.${view}`) : t(`orders.status.${view}`);
    return view in counts ? `${name} (${counts[view]})` : name;
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('board.search')} value={typed} onChange={onType} maxLength={64} />
      </View>
      <ChipRow scroll>
        {views
          .filter((view) => view !== 'overdue' || view === shown || counts.overdue)
          .map((view) => (
            <Chip
              key={view}
              label={labelOf(view)}
              icon={view === 'overdue' ? 'alert-circle-outline' : undefined}
              selected={view === shown}
              onPress={() => onShow(view)}
            />
          ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingTop: space.md, paddingBottom: space.xs },
});

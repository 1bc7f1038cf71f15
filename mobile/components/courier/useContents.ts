import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import type { Parcel } from '@halbeej/core/delivery/api';
import { useLocale } from '@/hooks/useLocale';

const LINES_SHOWN = 3;

/** What is in a parcel, a product to a line. */
export function useContents(items: Parcel['items']): string {
  const { t, local, language } = useLocale();
  const lines = items
    .slice(0, LINES_SHOWN)
    .map(
      ({ qty, name, packSize }) =>
        `${qty} × ${[local(name), packSizeIn(packSize, language)].filter(Boolean).join(', ')}`,
    );
  const count = items.length - lines.length;
  return [...lines, ...(count > 0 ? [t('orders.moreItems', { count })] : [])].join('\n');
}

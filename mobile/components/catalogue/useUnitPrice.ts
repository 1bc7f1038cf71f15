import type { ProductCard } from '@halbeej/core/catalogue/card';
import { parsePackSize, unitPricePaise } from '@halbeej/core/catalogue/packSize';
import { formatRupees } from '@halbeej/core/values/money';
import { useLocale } from '@/hooks/useLocale';

/** "₹120/kg", or null for a single piece or a pack whose size cannot be read. */
export function useUnitPrice({ packSize, salePricePaise }: ProductCard): string | null {
  const { t } = useLocale();
  const size = parsePackSize(packSize);
  if (!size || (size.unit === 'piece' && size.amount === 1)) return null;
  return t(`catalogue.pricePer.${size.unit}`, {
    price: formatRupees(unitPricePaise(salePricePaise, size)),
  });
}

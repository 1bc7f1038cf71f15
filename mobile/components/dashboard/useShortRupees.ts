import { formatRupees } from '@halbeej/core/values/money';
import { useLocale } from '@/hooks/useLocale';

const paiseIn = { crore: 1e9, lakh: 1e7, thousand: 1e5 };

/** An amount for a tight place, such as ₹1.25 L. */
export function useShortRupees(): (paise: number) => string {
  const { t } = useLocale();
  return (paise) => {
    const unit = (['crore', 'lakh', 'thousand'] as const).find((name) => paise >= paiseIn[name]);
    if (!unit) return formatRupees(paise);
    return t(`dashboard.${unit}`, { amount: Number((paise / paiseIn[unit]).toPrecision(3)) });
  };
}

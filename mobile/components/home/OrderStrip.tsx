import type { Home } from '@halbeej/core/home/api';
import { istDate } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { ShortcutStrip } from './Shortcut';

export function OrderStrip({ order }: { order: NonNullable<Home['orderOnItsWay']> }): ReactNode {
  const { t } = useLocale();
  const { weekday } = useDates();
  const { id, number, status, etaDate } = order;
  const isLate = etaDate < istDate(useNow());
  const isNear = status === 'out_for_delivery';
  const expected = t(isLate ? 'orders.late' : 'orders.expected', { date: weekday(etaDate) });
  return (
    <ShortcutStrip
      icon="cube-outline"
      tone={isNear ? 'amber' : 'blue'}
      title={t('home.order', { number, status: t(`orders.status.${status}`) })}
      hint={isNear ? t('home.orderNear') : expected}
      href={{ pathname: '/orders/[id]', params: { id } }}
    />
  );
}

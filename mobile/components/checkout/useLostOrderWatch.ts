import { isOpen } from '@halbeej/core/orders/status';
import { skipToken } from '@reduxjs/toolkit/query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { orderHref } from '@/components/orders/orderHref';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { api } from '@/store/api';
import { attemptAnswered } from '@/store/attempts';
import { selectCheckout } from '@/store/checkout';
import { useOrderAttemptQuery } from '@/store/endpoints/orders';
import { ORDER_PURPOSE } from './usePlaceOrder';

/**
 * Finds an order whose reply was lost. Otherwise its buyer would meet an empty cart with no word of
 * why, and the key that was left behind would answer their next order with this one.
 */
export function useLostOrderWatch(): void {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const pathname = usePathname();
  const key = useAppSelector((state) =>
    selectCheckout(state).step ? undefined : state.attempts.keys[ORDER_PURPOSE],
  );
  const order = useOrderAttemptQuery(key ? { params: { key } } : skipToken).currentData?.order;

  useEffect(() => {
    if (!key || !order) return;
    dispatch(attemptAnswered({ purpose: ORDER_PURPOSE, key }));
    dispatch(api.util.invalidateTags(['Cart', 'Orders']));
    if (isOpen(order.status)) toast(t('checkout.wentThrough'));
    if (pathname === '/checkout') router.replace(orderHref(order));
    else if (pathname === '/' || pathname === '/cart') router.push(orderHref(order));
  }, [dispatch, key, order, pathname, t, toast]);
}

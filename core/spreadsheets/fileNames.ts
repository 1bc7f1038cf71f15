import { istDate } from '../values/time';
import type { DateRange } from './api';

export function catalogueFileName(now: Date): string {
  return `catalogue-${istDate(now)}.csv`;
}

export function ordersFileName({ from, to }: DateRange): string {
  return `orders-${from}-to-${to}.csv`;
}

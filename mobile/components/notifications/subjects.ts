import type { NoticeKind } from '@halbeej/core/notifications/kinds';
import { type Href, router } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { NotifierMessage } from '@/services';
import type { tagTypes } from '@/store/api';

interface Subject {
  icon: IconName;
  /** The data that such news makes stale. */
  tag: (typeof tagTypes)[number];
  pathOf(id: string): Href;
}

export const subjects: Record<NoticeKind, Subject> = {
  order: { icon: 'receipt-outline', tag: 'Orders', pathOf: (id) => `/orders/${id}` },
  recharge: { icon: 'card-outline', tag: 'Uic', pathOf: () => '/uic' },
  rental: { icon: 'tractor', tag: 'Rentals', pathOf: (id) => `/rentals/${id}` },
  ticket: { icon: 'chatbubbles-outline', tag: 'Tickets', pathOf: (id) => `/tickets/${id}` },
};

export function openSubject({ kind, id }: NotifierMessage['about']): void {
  router.navigate(subjects[kind].pathOf(id));
}

import { MAX_UNREAD_COUNT } from '@halbeej/core/notifications/api';
import { MINUTE } from '@halbeej/core/values/time';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnread, useUnreadQuery } from '@/store/endpoints/notifications';

function useUnreadCount(mayAsk = true): number {
  const isFocused = useIsFocused();
  useUnreadQuery(undefined, {
    skip: !isFocused || !mayAsk,
    refetchOnMountOrArgChange: true,
    pollingInterval: MINUTE,
    skipPollingIfUnfocused: true,
  });
  return useAppSelector((state) => selectUnread(state).data?.count ?? 0);
}

/** It asks for its count only once the page is readable, and leaves a weak link to the page. */
export function InboxBell({ isPageReadable }: { isPageReadable: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('account.rows.inbox.title')}
      count={useUnreadCount(isPageReadable)}
      onPress={() => router.navigate('/inbox')}
    />
  );
}

export function UnreadPill(): ReactNode {
  const { t } = useLocale();
  const count = useUnreadCount();
  if (count === 0) return null;
  const number = count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`;
  return <Pill tone="blue" label={t('notifications.unread', { number })} />;
}

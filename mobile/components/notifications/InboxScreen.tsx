import type { InboxItem } from '@halbeej/core/notifications/api';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useInboxInfiniteQuery, useMarkReadMutation } from '@/store/endpoints/notifications';
import { openSubject, subjects } from './subjects';

export function InboxScreen(): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useInboxInfiniteQuery({ query: {} }));
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [markRead] = useMarkReadMutation();
  const items = query.currentData?.pages.flatMap((page) => page.items);
  const upToId = items?.find(({ isRead }) => !isRead)?.id;

  useEffect(() => {
    if (upToId && isFocused && isOnline) void markRead({ body: { upToId } });
  }, [upToId, isFocused, isOnline, markRead]);

  return (
    <Screen body="fixed" title={t('account.rows.inbox.title')} query={query}>
      <PagedList
        query={query}
        skeletonHeight={96}
        renderItem={(item) => <InboxCard item={item} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function InboxCard({ item }: { item: InboxItem }): ReactNode {
  const { t, local } = useLocale();
  const dates = useDates();
  const { about, title, body, isRead, createdAt } = item;
  return (
    <Card onPress={() => openSubject(about)} style={[styles.card, !isRead && styles.unread]}>
      <IconDisc icon={subjects[about.kind].icon} size={40} ink="brown" fill="brownTint" />
      <View style={styles.words}>
        <Text variant="strong">{local(title)}</Text>
        <Text>{local(body)}</Text>
        <Row spread style={styles.foot}>
          <Text variant="caption" color="muted">
            {dates.ago(createdAt)}
          </Text>
          {!isRead && <Pill label={t('notifications.new')} tone="blue" />}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  unread: { backgroundColor: colors.cream, borderColor: colors.gold },
  words: { flex: 1 },
  foot: { marginTop: space.xs },
});

import type { Member } from '@halbeej/core/team/api';
import { formatPhone } from '@halbeej/core/values/digits';
import { type ReactNode, useState } from 'react';
import { AddCard } from '@/components/ui/AddCard';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { StaffCard } from '@/components/ui/StaffCard';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';
import { useTeamInfiniteQuery } from '@/store/endpoints/team';
import { MemberSheet } from './MemberSheet';

function MemberCard({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  const { t } = useLocale();
  const isMe = useUser()?.id === member.id;
  const name = member.name || t('team.unnamed');
  return (
    <StaffCard
      title={isMe ? t('team.you', { name }) : name}
      tag={
        <Pill
          tone={member.role === 'staff' ? 'green' : 'blue'}
          label={t(`team.roles.${member.role}`)}
        />
      }
      rows={[{ label: t('team.phone'), value: formatPhone(member.phone) }]}
      onPress={onPress}
    />
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useLocale();
  const query = useTeamInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [editing, setEditing] = useState<{ member?: Member }>();
  return (
    <Screen wide body="fixed" title={t('staff.pages.team')} query={query}>
      <PagedList
        query={query}
        header={
          <AddCard title={t('team.add')} hint={t('team.addHint')} onPress={() => setEditing({})} />
        }
        renderItem={(member) => (
          <MemberCard member={member} onPress={() => setEditing({ member })} />
        )}
        // Whoever is reading the list is on it.
        empty={null}
      />
      {editing && <MemberSheet member={editing.member} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

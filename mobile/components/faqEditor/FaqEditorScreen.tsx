import type { FaqEntry } from '@halbeej/core/faq/api';
import { type ReactNode, useState } from 'react';
import { AddCard } from '@/components/ui/AddCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useFaqQuery } from '@/store/endpoints/faq';
import { FaqSheet } from './FaqSheet';
import { TopicCards } from './TopicCards';

export function FaqEditorScreen(): ReactNode {
  const { t } = useLocale();
  const query = useFaqQuery(undefined, { refetchOnMountOrArgChange: true });
  const [editing, setEditing] = useState<{ entry?: FaqEntry }>();
  return (
    <Screen wide title={t('staff.pages.faq')} query={query}>
      <AddCard
        title={t('help.editor.add')}
        hint={t('help.editor.addHint')}
        onPress={() => setEditing({})}
      />
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="help-circle-outline"
            title={t('help.emptyTitle')}
            hint={t('help.editor.emptyHint')}
          />
        }
      >
        {({ items }) => (
          <TopicCards
            entries={items}
            isRefreshing={query.isFetching}
            onEdit={(entry) => setEditing({ entry })}
          />
        )}
      </QueryState>
      {editing && <FaqSheet entry={editing.entry} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

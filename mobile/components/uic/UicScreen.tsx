import type { ReactNode } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useUicQuery } from '@/store/endpoints/uic';
import { FirstCardForm } from './CardForms';
import { RechargePage } from './RechargePage';

export function UicScreen(): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useUicQuery());
  const card = query.currentData;
  if (card?.last4) {
    return <RechargePage card={{ ...card, last4: card.last4 }} refetchCard={query.refetch} />;
  }
  return (
    <Screen title={t('uic.title')} query={query}>
      <QueryState query={query}>{() => <FirstCardForm />}</QueryState>
    </Screen>
  );
}

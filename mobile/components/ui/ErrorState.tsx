import type { ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useProblemText } from '@/hooks/useProblemText';
import { asProblem } from '@/store/problem';
import { EmptyState } from './EmptyState';

/** Fills a page that has nothing to show because its call failed. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useLocale();
  const hint = useProblemText()(error);
  const retry = { label: t('common.retry'), onPress: onRetry };

  switch (asProblem(error).code) {
    case 'unreachable':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.offline.title')}
          hint={t('common.offline.hint')}
          action={retry}
        />
      );
    case 'not_found':
      return <EmptyState icon="search" title={t('common.notFound')} hint={hint} />;
    default:
      return (
        <EmptyState
          icon="rainy-outline"
          title={t('common.loadFailed')}
          hint={hint}
          action={retry}
        />
      );
  }
}

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { forgetRepliesInUse } from '@/store/savedReplies';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();

  function startAgain(): void {
    dispatch(forgetRepliesInUse);
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        icon="rainy-outline"
        title={t('root.crash.title')}
        hint={t('root.crash.hint')}
        action={{ label: t('common.retry'), onPress: startAgain }}
      />
    </Screen>
  );
}

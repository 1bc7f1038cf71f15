import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="trail-sign-outline"
        title={t('root.notFound.title')}
        hint={t('root.notFound.hint')}
        action={{ label: t('root.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

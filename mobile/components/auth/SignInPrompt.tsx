import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useLocale } from '@/hooks/useLocale';

export function SignInPrompt({ icon, hint }: { icon: IconName; hint: string }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={icon}
      title={t('auth.prompt')}
      hint={hint}
      action={{ label: t('auth.signIn'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}

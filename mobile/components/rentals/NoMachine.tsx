import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';

export function NoMachine(words: { title: string; hint: string }): ReactNode {
  const { t } = useLocale();
  const action = { label: t('rentals.seeMachines'), onPress: () => router.dismissTo('/rent') };
  return <EmptyState {...words} icon="tractor" action={action} />;
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  icon?: IconName;
  title?: string;
  hint?: string;
}

/** An empty list, with a way on to the categories. */
export function NoProducts({ icon = 'leaf-outline', title, hint }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('catalogue.empty')}
      hint={hint ?? t('catalogue.emptyHint')}
      action={{ label: t('catalogue.browse'), onPress: () => router.dismissTo('/categories') }}
    />
  );
}

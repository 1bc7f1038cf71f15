import { type Dashboard, type FirstStep, firstSteps } from '@halbeej/core/dashboard/api';
import { type Href, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { PanelRow } from './PanelRow';

const destinations: Record<FirstStep, Href> = {
  details: '/staff/settings',
  products: '/staff/products',
  zones: '/staff/zones',
  courier: '/staff/team',
};

export function FirstSteps({
  stepsDone,
  months,
}: Pick<Dashboard, 'stepsDone' | 'months'>): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const done = firstSteps.filter((step) => stepsDone[step]).length;
  // A shop can do without zones and couriers, so one that is selling is not reminded of them.
  const isTrading = stepsDone.details && months.some(({ orders }) => orders > 0);
  if (done === firstSteps.length || isTrading) return null;

  return (
    <Card variant="gold">
      <SectionHeader title={t('dashboard.guide')}>
        <Text color="muted">{t('dashboard.progress', { done, total: firstSteps.length })}</Text>
      </SectionHeader>
      <View>
        {firstSteps.map((step) => (
          <PanelRow
            key={step}
            mark={
              stepsDone[step] ? (
                <Icon name="checkmark-circle" size={24} color="green" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="muted" />
              )
            }
            title={t(`dashboard.steps.${step}.title`)}
            hint={stepsDone[step] ? t('dashboard.stepDone') : t(`dashboard.steps.${step}.hint`)}
            onPress={() => router.navigate(destinations[step])}
          />
        ))}
      </View>
    </Card>
  );
}

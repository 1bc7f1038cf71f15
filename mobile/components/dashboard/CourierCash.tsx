import type { Dashboard } from '@halbeej/core/dashboard/api';
import { formatRupees } from '@halbeej/core/values/money';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { nameOf } from '@/components/contacts/nameOf';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useReceiveCashMutation } from '@/store/endpoints/courier';
import { PanelRow } from './PanelRow';

interface Props {
  couriers: Dashboard['cash'];
  onChanged: () => void;
}

export function CourierCash({ couriers, onChanged }: Props): ReactNode {
  const { t } = useLocale();
  const [receiveCash] = useReceiveCashMutation();
  // A copy, so that the amount being counted does not change under the question.
  const [counting, setCounting] = useState<{ id: string; name: string; amountPaise: number }>();
  if (couriers.length === 0) return null;

  return (
    <Card>
      <SectionHeader title={t('dashboard.cash.title')} />
      <View>
        {couriers.map(({ id, cashInHandPaise: amountPaise, ...courier }) => {
          const name = nameOf(courier);
          return (
            <PanelRow key={id} title={name}>
              <Text variant="price">{formatRupees(amountPaise)}</Text>
              <Button
                compact
                variant="secondary"
                label={t('dashboard.cash.receive')}
                aria-label={t('dashboard.cash.receiveFrom', { name })}
                needsNetwork
                onPress={() => setCounting({ id, name, amountPaise })}
              />
            </PanelRow>
          );
        })}
      </View>
      {counting && (
        <ConfirmDialog
          icon="cash-outline"
          title={t('dashboard.cash.question', {
            name: counting.name,
            amount: formatRupees(counting.amountPaise),
          })}
          message={t('dashboard.cash.warning')}
          confirmLabel={t('dashboard.cash.confirm')}
          onConfirm={() =>
            receiveCash({
              params: { id: counting.id },
              body: { amountPaise: counting.amountPaise },
            })
              .unwrap()
              .finally(onChanged)
          }
          onClose={() => setCounting(undefined)}
        />
      )}
    </Card>
  );
}

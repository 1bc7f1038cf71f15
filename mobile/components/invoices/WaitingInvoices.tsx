import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import type { WaitingInvoices as Waiting } from '@halbeej/core/invoices/api';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PanelRow } from '@/components/dashboard/PanelRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';

export function WaitingInvoices({
  orders,
  lacksSeller,
  products,
  onEdit,
}: Waiting & { onEdit: (productId: string) => void }): ReactNode {
  const { t, local, language } = useLocale();
  const router = useRouter();
  if (!lacksSeller && products.length === 0)
    return <Notice tone="blue" text={t('invoices.issuing')} />;
  return (
    <Card variant="gold">
      <Notice tone="amber" text={t('invoices.waiting', { count: orders })} />
      <View>
        {lacksSeller && (
          <PanelRow
            title={t('invoices.sellerTitle')}
            hint={t('invoices.sellerHint')}
            onPress={() => router.push('/staff/settings')}
          />
        )}
        {products.map(({ id, name, packSize, orders: count }) => (
          <PanelRow
            key={id}
            title={[local(name), packSizeIn(packSize, language)].filter(Boolean).join(', ')}
            hint={t('invoices.productHint', { count })}
            onPress={() => onEdit(id)}
          />
        ))}
      </View>
    </Card>
  );
}

import {
  type AttentionKind,
  attentionKinds,
  type Dashboard,
  MAX_ATTENTION_COUNT,
} from '@halbeej/core/dashboard/api';
import { type Href, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { IconLine } from '@/components/ui/IconLine';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { layout, type Tone, tones } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { PanelRow } from './PanelRow';

const rows: Record<AttentionKind, { icon: IconName; tone: Tone; href: Href }> = {
  overdue_orders: { icon: 'alarm-outline', tone: 'red', href: '/staff/orders?status=overdue' },
  late_tickets: { icon: 'chatbubbles-outline', tone: 'red', href: '/staff/tickets' },
  stuck_refunds: { icon: 'arrow-undo-outline', tone: 'red', href: '/staff/refunds' },
  stuck_recharges: { icon: 'card-outline', tone: 'red', href: '/staff/recharges' },
  new_orders: { icon: 'receipt-outline', tone: 'blue', href: '/staff/orders?status=placed' },
  flagged_rentals: { icon: 'warning-outline', tone: 'red', href: '/staff/rentals?queue=flagged' },
  rental_requests: { icon: 'tractor', tone: 'blue', href: '/staff/rentals?queue=requested' },
  waiting_tickets: { icon: 'chatbubbles-outline', tone: 'amber', href: '/staff/tickets' },
  overdue_machines: { icon: 'tractor', tone: 'amber', href: '/staff/rentals?queue=in_use' },
  owed_deposits: { icon: 'cash-outline', tone: 'amber', href: '/staff/rentals?queue=deposit_owed' },
  waiting_invoices: { icon: 'document-text-outline', tone: 'amber', href: '/staff/invoices' },
  low_stock: { icon: 'cube-outline', tone: 'amber', href: '/staff/products?flag=low_stock' },
  no_gst: { icon: 'calculator-outline', tone: 'grey', href: '/staff/products?flag=no_gst' },
  missing_hindi: {
    icon: 'language-outline',
    tone: 'grey',
    href: '/staff/products?flag=missing_hindi',
  },
};

export function AttentionList({ counts }: { counts: Dashboard['attention'] }): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const waiting = attentionKinds.filter((kind) => counts[kind] > 0);
  return (
    <Card>
      <SectionHeader title={t('dashboard.needsAttention')} />
      <View>
        {waiting.length === 0 && (
          <IconLine icon="checkmark-circle-outline" color="green" text={t('dashboard.allClear')} />
        )}
        {waiting.map((kind) => {
          const { icon, tone, href } = rows[kind];
          const count = counts[kind];
          return (
            <PanelRow
              key={kind}
              mark={<IconDisc icon={icon} size={layout.compact} {...tones[tone]} />}
              title={t(`dashboard.attention.${kind}`)}
              onPress={() => router.navigate(href)}
            >
              <Text variant="price" color={tones[tone].ink}>
                {count < MAX_ATTENTION_COUNT ? count : `${MAX_ATTENTION_COUNT - 1}+`}
              </Text>
            </PanelRow>
          );
        })}
      </View>
    </Card>
  );
}

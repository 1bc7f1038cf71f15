import type { Blocker, DeletionPreview } from '@halbeej/core/deletion/api';
import { formatRupees } from '@halbeej/core/values/money';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';

function pageOf(blocker: Blocker): Href {
  switch (blocker.kind) {
    case 'parcel_on_road':
      return `/orders/${blocker.id}`;
    case 'payment_pending':
      return `/payment/${blocker.id}`;
    case 'machine_in_use':
      return '/rentals';
    case 'recharge_pending':
      return '/uic';
    case 'parcels_to_deliver':
    case 'cash_in_hand':
      return '/courier';
    case 'last_staff':
      return '/staff/team';
  }
}

/** What stands in the way of deleting this account or, if nothing does, what deleting it ends. */
export function Consequences({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useLocale();
  const { blockers, orders, rentals, tickets, owedPaise } = preview;
  if (blockers.length > 0) {
    return (
      <Section title={t('deletion.notYet')}>
        {blockers.map((blocker) => {
          const text = t(`deletion.blockers.${blocker.kind}`, { replace: blocker });
          const label = t('deletion.open');
          return (
            <Notice key={text} tone="amber" text={text}>
              <LinkText
                chevron
                label={label}
                aria-label={`${label}: ${text}`}
                onPress={() => router.push(pageOf(blocker))}
              />
            </Notice>
          );
        })}
      </Section>
    );
  }

  const ending = [
    ...orders.map(({ number, refundPaise }) =>
      t(refundPaise ? 'deletion.ends.paidOrder' : 'deletion.ends.order', {
        number,
        amount: formatRupees(refundPaise),
      }),
    ),
    ...rentals.map(({ number }) => t('deletion.ends.rental', { number })),
    ...tickets.map(({ number }) => t('deletion.ends.ticket', { number })),
  ];
  return (
    <>
      {ending.length > 0 && (
        <Section title={t('deletion.ends.title')}>
          <Card>
            {ending.map((text) => (
              <IconLine key={text} icon="close-circle-outline" color="red" text={text} />
            ))}
          </Card>
        </Section>
      )}
      {owedPaise > 0 && (
        <Notice tone="blue" text={t('deletion.owed', { amount: formatRupees(owedPaise) })} />
      )}
    </>
  );
}

import type { OfferPhase, StaffOfferRow } from '@halbeej/core/offers/api';
import { SECOND } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { LinkText } from '@/components/ui/LinkText';
import { Pill } from '@/components/ui/Pill';
import { StaffCard } from '@/components/ui/StaffCard';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { daysOf } from './offerForm';

const phaseTones = { live: 'green', upcoming: 'amber', ended: 'grey' } as const;

function phaseOf({ startsAt, endsAt }: StaffOfferRow, now: Date): OfferPhase {
  if (Date.parse(endsAt) <= +now) return 'ended';
  return Date.parse(startsAt) > +now ? 'upcoming' : 'live';
}

interface Props {
  offer: StaffOfferRow;
  onEdit: () => void;
  onEnd: () => void;
}

export function StaffOfferCard({ offer, onEdit, onEnd }: Props): ReactNode {
  const { t, local } = useLocale();
  const dates = useDates();
  const phase = phaseOf(offer, useNow(SECOND));
  const days = daysOf(offer);
  const percent = `${offer.discountPct}%`;
  return (
    <StaffCard
      title={local(offer.title)}
      tag={<Pill tone={phaseTones[phase]} label={t(`offerEditor.phases.${phase}`)} />}
      onPress={onEdit}
      rows={[
        {
          label: t('offerEditor.discount'),
          value: offer.isDealOfDay ? `${percent} · ${t('offerEditor.deal')}` : percent,
        },
        {
          label: t('offerEditor.covers'),
          value: offer.shopWide
            ? t('offerEditor.shopWide')
            : t('offerEditor.products', { count: offer.productCount }),
        },
        { label: t('offerEditor.days'), value: dates.range(days.startsAt, days.endsAt) },
        { label: t('offerEditor.coupon'), value: offer.couponCode },
        { label: t('offerEditor.uses'), value: offer.usesPerBuyer?.toString() },
      ]}
    >
      {phase !== 'ended' && (
        <LinkText
          color="red"
          label={t('offerEditor.end')}
          aria-label={`${t('offerEditor.end')}: ${local(offer.title)}`}
          onPress={onEnd}
        />
      )}
    </StaffCard>
  );
}

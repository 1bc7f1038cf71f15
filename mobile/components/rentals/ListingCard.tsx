import { equipmentLabels } from '@halbeej/core/rentals/equipment';
import type { ListedListing } from '@halbeej/core/rentals/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { WideCard } from '@/components/ui/WideCard';
import { useLocale } from '@/hooks/useLocale';
import { DailyRate } from './DailyRate';
import { VerifiedPill } from './VerifiedPill';

export function ListingCard({ listing }: { listing: ListedListing }): ReactNode {
  const { t, local } = useLocale();
  const { id, images, title, equipmentType, supplier, district, isNear } = listing;
  return (
    <WideCard
      picture={images[0]}
      title={local(title)}
      onPress={() => router.push(`/listing/${id}`)}
    >
      <Text variant="caption" color="muted" numberOfLines={2}>
        {local(equipmentLabels[equipmentType])} · {supplier.name}
      </Text>
      <IconLine
        icon={isNear ? 'location' : 'location-outline'}
        color={isNear ? 'green' : 'muted'}
        text={isNear ? t('rentals.yourDistrict', { district }) : district}
      />
      <Row spread wrap gap="xs">
        <DailyRate paise={listing.dailyRatePaise} />
        <VerifiedPill verified={supplier.verified} />
      </Row>
    </WideCard>
  );
}

import { equipmentLabels } from '@halbeej/core/rentals/equipment';
import type { Listing } from '@halbeej/core/rentals/listings';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Gallery } from '@/components/ui/Gallery';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { DailyRate } from './DailyRate';
import { Inclusions } from './Inclusions';
import { VerifiedPill } from './VerifiedPill';

export function ListingSummary({ listing }: { listing: Listing }): ReactNode {
  const { t, local } = useLocale();
  const { title, supplier, depositPaise } = listing;
  const deposit = depositPaise
    ? t('rentals.deposit.amount', { amount: formatRupees(depositPaise) })
    : t('rentals.deposit.none');
  return (
    <>
      <Gallery paths={listing.images} label={local(title)} />
      <View style={styles.words}>
        <View>
          <Text color="muted">{local(equipmentLabels[listing.equipmentType])}</Text>
          <Text role="heading" variant="title">
            {local(title)}
          </Text>
          <DailyRate large paise={listing.dailyRatePaise} />
        </View>
        <IconLine icon="return-down-back" color="text" text={deposit} />
        <Inclusions terms={listing} />
        <Card variant="gold" style={styles.supplier}>
          <Row gap="md">
            <Avatar name={supplier.name} size={layout.compact} />
            <View style={styles.name}>
              <Text variant="strong">{supplier.name}</Text>
              <Row spread wrap gap="xs">
                <IconLine icon="location-outline" text={listing.district} />
                <VerifiedPill verified={supplier.verified} />
              </Row>
            </View>
          </Row>
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: layout.gutter, paddingTop: space.lg, gap: space.xs },
  supplier: { marginTop: space.md },
  name: { flex: 1 },
});

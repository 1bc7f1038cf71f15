import type { ListingDetail } from '@halbeej/core/rentals/listings';
import type { DateRange } from '@halbeej/core/rentals/quote';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AddressBox } from '@/components/addresses/AddressBox';
import { AddressPicker } from '@/components/addresses/AddressPicker';
import { useChosenAddress } from '@/components/addresses/useChosenAddress';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { LinkText } from '@/components/ui/LinkText';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';
import { asProblem } from '@/store/problem';
import type { Query } from '@/store/query';
import { DateChooser } from './DateChooser';
import { ListingSummary } from './ListingSummary';
import { OpenRentals } from './OpenRentals';
import { RentalPriceSummary } from './RentalPriceSummary';
import { useRentalRequest } from './useRentalRequest';

interface Props {
  listing: ListingDetail;
  form: UseFormReturn<DateRange>;
  query: Query;
}

export function RequestPage({ listing, form, query }: Props): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const [address, chooseAddress] = useChosenAddress();
  const request = useRentalRequest(listing, form, address?.id);
  const [asking, setAsking] = useState<'dates' | 'address'>();
  const { price, problem } = request;
  const close = (): void => setAsking(undefined);

  const goOn = (): unknown => {
    if (!price) return setAsking('dates');
    if (!user) return router.navigate('/sign-in');
    return address ? request.send() : setAsking('address');
  };

  const dates = (
    <DateChooser
      wanted={request.wanted}
      firstDay={request.firstDay}
      taken={listing.taken}
      onChange={request.choose}
    />
  );
  const notice =
    asProblem(problem).code === 'idempotency_key_reused' ? (
      <Notice tone="amber" text={t('rentals.earlierArrived')}>
        <LinkText label={t('rentals.mine.title')} onPress={() => router.push('/rentals')} />
      </Notice>
    ) : (
      <ProblemNotice error={problem} />
    );

  return (
    <Screen
      body="flush"
      title={t('rentals.title')}
      query={query}
      footer={
        <ActionBar
          above={asking !== 'dates' && notice}
          amount={
            price && {
              label: t('rentals.totalFor', { count: price.days }),
              paise: price.totalPaise,
            }
          }
        >
          <Button
            label={t(price ? 'rentals.request' : 'rentals.chooseDates')}
            needsNetwork={Boolean(price)}
            loading={request.isSending}
            onPress={goOn}
          />
        </ActionBar>
      }
    >
      <ListingSummary listing={listing} />
      <View style={styles.sections}>
        {user && <OpenRentals listingId={listing.id} />}
        <Section title={t('rentals.dates')}>{dates}</Section>
        {user && (
          <Section title={t('rentals.address')}>
            <AddressBox address={address} onSelect={chooseAddress} />
          </Section>
        )}
        <Section title={t('rentals.payment')}>
          {price && <RentalPriceSummary price={{ ...listing, ...price }} />}
          <Notice tone="blue" icon="cash-outline" text={t('rentals.payAtHandover')} />
        </Section>
      </View>
      {asking === 'dates' && (
        <Sheet
          title={t('rentals.chooseDates')}
          onClose={close}
          footer={
            <>
              {notice}
              {price && (
                <Row spread accessible>
                  <Text color="muted">{t('rentals.totalFor', { count: price.days })}</Text>
                  <Text variant="price">{formatRupees(price.totalPaise)}</Text>
                </Row>
              )}
              <Button label={t('common.done')} disabled={!price} onPress={close} />
            </>
          }
        >
          {dates}
        </Sheet>
      )}
      {asking === 'address' && (
        <AddressPicker selectedId={undefined} onSelect={chooseAddress} onClose={close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { padding: layout.gutter, gap: space.xl } });

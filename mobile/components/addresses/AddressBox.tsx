import type { Address } from '@halbeej/core/addresses/api';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddCard } from '@/components/ui/AddCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LinkText } from '@/components/ui/LinkText';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useLocale } from '@/hooks/useLocale';
import { useAddressesQuery } from '@/store/endpoints/addresses';
import { AddressPicker } from './AddressPicker';
import { AddressText } from './AddressText';

interface Props {
  address: Address | undefined;
  onSelect: (address: Address) => void;
}

/** The chosen address with a link to change it, or a card that adds the first one. */
export function AddressBox({ address, onSelect }: Props): ReactNode {
  const { t } = useLocale();
  const query = useAddressesQuery();
  const [isPicking, setIsPicking] = useState(false);
  const pick = (): void => setIsPicking(true);

  return (
    <>
      {address ? (
        <Card>
          <Row gap="md">
            <Icon name="location-outline" size={24} color="brown" />
            <View style={styles.text}>
              <AddressText address={address} />
            </View>
            <LinkText
              label={t('common.change')}
              aria-label={t('addresses.change')}
              onPress={pick}
            />
          </Row>
        </Card>
      ) : (
        <QueryState query={query} skeleton={<SkeletonList rows={1} height={90} />}>
          {() => (
            <AddCard title={t('addresses.add')} hint={t('addresses.addHint')} onPress={pick} />
          )}
        </QueryState>
      )}
      {isPicking && (
        <AddressPicker
          selectedId={address?.id}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

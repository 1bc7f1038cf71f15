import { DELIVERY_CODE_TRIES } from '@halbeej/core/delivery/api';
import type { StaffOrder } from '@halbeej/core/orders/board';
import { isOpen } from '@halbeej/core/orders/status';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressText } from '@/components/addresses/AddressText';
import { CallButton } from '@/components/contacts/CallButton';
import { ContactRow } from '@/components/contacts/ContactRow';
import { FailedDeliverySheet } from '@/components/courier/FailedDeliverySheet';
import { NewCodeButton } from '@/components/courier/NewCodeButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { AssignSheet } from './AssignSheet';
import { useBulkReport } from './useBulkReport';

/** Where an order goes and who takes it there. */
export function DeliveryPanel({ order }: { order: StaffOrder }): ReactNode {
  const { t } = useLocale();
  const [isAssigning, setIsAssigning] = useState(false);
  const [report, reportSheet] = useBulkReport();
  const { status, buyer, courier, addressSnapshot: address } = order;

  return (
    <>
      <Section title={t('orders.address')}>
        <Card>
          <Row>
            <View style={styles.address}>
              <AddressText address={address} />
            </View>
            {address.phone ? <CallButton name={address.name} phone={address.phone} /> : null}
          </Row>
          {!buyer && <Text color="muted">{t('board.accountDeleted')}</Text>}
          {buyer && buyer.phone !== address.phone && (
            <ContactRow contact={buyer} caption={t('board.orderedBy')} />
          )}
        </Card>
      </Section>
      {(courier || isOpen(status)) && (
        <Section title={t('board.courier.title')}>
          <Card>
            {courier ? <ContactRow contact={courier} /> : null}
            {isOpen(status) && (
              <Row spread>
                {!courier && <Text color="muted">{t('board.courier.none')}</Text>}
                <LinkText
                  label={t(courier ? 'board.courier.change' : 'board.courier.assign')}
                  onPress={() => setIsAssigning(true)}
                />
              </Row>
            )}
          </Card>
          {status === 'out_for_delivery' && <AtTheDoor order={order} />}
        </Section>
      )}
      {isAssigning && (
        <AssignSheet orders={[order]} onDone={report} onClose={() => setIsAssigning(false)} />
      )}
      {reportSheet}
    </>
  );
}

function AtTheDoor({ order: { id, codeTriesLeft } }: { order: StaffOrder }): ReactNode {
  const { t } = useLocale();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      {codeTriesLeft === 0 && <Notice tone="red" text={t('courier.code.locked')} />}
      {codeTriesLeft > 0 && codeTriesLeft < DELIVERY_CODE_TRIES && (
        <Notice
          tone="amber"
          text={`${t('orders.code.title')}: ${t('courier.code.triesLeft', { count: codeTriesLeft })}`}
        />
      )}
      <NewCodeButton orderId={id} />
      <Button
        variant="secondary"
        label={t('courier.fail.button')}
        onPress={() => setHasFailed(true)}
      />
      {hasFailed && <FailedDeliverySheet orderId={id} onClose={() => setHasFailed(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ address: { flex: 1 } });

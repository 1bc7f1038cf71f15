import type { Order } from '@halbeej/core/orders/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallButton } from '@/components/contacts/CallButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CodeBoxes } from '@/components/ui/CodeBoxes';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

/** What a buyer needs at the gate: the code, the cash to have ready, and who is coming. */
export function Handover({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const { deliveryOtp, courier, paymentState, totalPaise } = order;
  return (
    <>
      {deliveryOtp ? (
        <Card variant="gold" style={styles.code}>
          <Text role="heading" variant="heading" align="center">
            {t('orders.code.title')}
          </Text>
          <CodeBoxes
            label={t('orders.code.title')}
            length={deliveryOtp.length}
            value={deliveryOtp}
          />
          {paymentState === 'due_on_delivery' && (
            <Text variant="strong" color="brown" align="center">
              {t('orders.code.cash', { amount: formatRupees(totalPaise) })}
            </Text>
          )}
          <Text color="muted" align="center">
            {t('orders.code.hint')}
          </Text>
        </Card>
      ) : null}
      {courier && (
        <Card>
          <Row gap="md">
            <Avatar name={courier.name} size={44} />
            <View style={styles.courier}>
              <Text variant="strong">{courier.name}</Text>
              <Text color="muted">{t('orders.courier')}</Text>
            </View>
            <CallButton {...courier} />
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { padding: space.lg }, courier: { flex: 1 } });

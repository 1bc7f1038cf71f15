import type { Recharge } from '@halbeej/core/uic/api';
import { maskedUic } from '@halbeej/core/uic/masked';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RefundCard } from '@/components/payments/RefundCard';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { RechargePill } from './RechargeStage';

export function RechargeRow({ recharge }: { recharge: Recharge }): ReactNode {
  const dates = useDates();
  const { amountPaise, last4, refund, createdAt } = recharge;
  return (
    <Card>
      <View accessible>
        <Row spread wrap>
          <Text variant="price">{formatRupees(amountPaise)}</Text>
          <RechargePill recharge={recharge} />
        </Row>
        <Row spread wrap>
          <Text color="muted">{dates.dateTime(createdAt)}</Text>
          {last4 ? <Text color="muted">{maskedUic(last4)}</Text> : null}
        </Row>
      </View>
      {refund && <RefundCard refund={{ ...refund, reason: 'recharge_failed' }} />}
    </Card>
  );
}

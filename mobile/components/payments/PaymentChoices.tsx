import { CASH_LIMIT_PAISE } from '@halbeej/core/cart/pricing';
import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const icons: Record<OnlineMethod | 'cod', IconName> = {
  cod: 'cash-outline',
  upi: 'phone-portrait-outline',
  card: 'card-outline',
  net_banking: 'business-outline',
  wallet: 'wallet-outline',
};

interface Props<Choice> {
  choices: readonly Choice[];
  value: Choice | undefined;
  onChange: (choice: Choice) => void;
  /** Cash stays listed, with the reason why it cannot be chosen. */
  overCashLimit?: boolean;
}

export function PaymentChoices<Choice extends keyof typeof icons>({
  choices,
  value,
  onChange,
  overCashLimit,
}: Props<Choice>): ReactNode {
  const { t } = useLocale();
  const cashLimit = t('payments.cashLimit', { limit: formatRupees(CASH_LIMIT_PAISE) });
  return (
    <View role="radiogroup" aria-label={t('checkout.payBy')} style={styles.choices}>
      {choices.map((choice) => {
        const method: keyof typeof icons = choice;
        const isBarred = method === 'cod' && overCashLimit;
        return (
          <ChoiceRow
            key={method}
            icon={icons[method]}
            title={t(`payments.methods.${method}`)}
            hint={isBarred ? cashLimit : t(`payments.hints.${method}`)}
            selected={choice === value}
            disabled={isBarred}
            onPress={() => onChange(choice)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });

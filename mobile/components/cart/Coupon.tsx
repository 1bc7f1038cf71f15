import { type CartCoupon, CartInput } from '@halbeej/core/cart/api';
import { formatRupees } from '@halbeej/core/values/money';
import { type ReactNode, useState, useTransition } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Icon } from '@/components/ui/Icon';
import { LinkText } from '@/components/ui/LinkText';
import { ProblemNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { saveCoupon } from '@/store/cart/saving';
import { CouponChips } from './CouponChips';

const CouponForm = CartInput.pick({ couponCode: true }).refine(({ couponCode }) => couponCode, {
  path: ['couponCode'],
  error: 'required',
});

interface Props {
  coupon: CartCoupon | null;
  productIds: string[];
}

export function Coupon({ coupon, productIds }: Props): ReactNode {
  return coupon ? <EnteredCoupon coupon={coupon} /> : <CouponField productIds={productIds} />;
}

function CouponField({ productIds }: Pick<Props, 'productIds'>): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const form = useZodForm(CouponForm, { couponCode: '' });
  const { submit, isSubmitting, error } = useSubmit(form, ({ couponCode }) =>
    dispatch(saveCoupon(couponCode)),
  );
  const choose = (code: string): void => {
    form.setValue('couponCode', code);
    void submit();
  };

  return (
    <Card style={styles.prompt}>
      <Row>
        <Icon name="ticket-outline" color="blue" />
        <Text variant="strong" color="blue" style={styles.words}>
          {t('cart.coupon.prompt')}
        </Text>
      </Row>
      {isOnline && <CouponChips productIds={productIds} onChoose={choose} />}
      <TextField
        control={form.control}
        name="couponCode"
        label={t('cart.coupon.label')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
        suffix={
          <Button
            compact
            variant="secondary"
            label={t('cart.coupon.apply')}
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={submit}
            style={styles.apply}
          />
        }
      />
      <ProblemNotice error={error} />
    </Card>
  );
}

function EnteredCoupon({ coupon }: { coupon: CartCoupon }): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [isRemoving, startRemoving] = useTransition();
  const [error, setError] = useState<unknown>();
  const { code, problem, savedPaise, dearerByPaise } = coupon;

  const { ink, fill } = tones[problem || dearerByPaise > 0 ? 'amber' : 'blue'];
  const effect =
    dearerByPaise > 0
      ? t('cart.coupon.dearer', { amount: formatRupees(dearerByPaise) })
      : t('cart.coupon.saves', { amount: formatRupees(savedPaise) });
  const remove = (): void =>
    startRemoving(async () => void (await dispatch(saveCoupon(null)).catch(setError)));

  return (
    <Card style={[styles.prompt, { borderColor: colors[ink], backgroundColor: colors[fill] }]}>
      <Row gap="md">
        <Icon name="ticket-outline" size={24} color={ink} />
        <View aria-live="polite" style={styles.words}>
          <Text variant="label" color={ink}>
            {t(problem ? 'cart.coupon.notApplied' : 'cart.coupon.applied', { code })}
          </Text>
          <Text>{problem ? t(`errors.${problem}`) : effect}</Text>
        </View>
        <LinkText
          label={t('common.remove')}
          aria-label={t('cart.coupon.remove')}
          disabled={isRemoving || !isOnline}
          onPress={remove}
        />
      </Row>
      <ProblemNotice error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { borderStyle: 'dashed', borderColor: colors.blue },
  words: { flex: 1 },
  apply: { marginRight: space.sm },
});

import { parsePin } from '@halbeej/core/values/digits';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/form/Field';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { LinkText } from '@/components/ui/LinkText';
import { Row } from '@/components/ui/Row';
import { useDeliveryEstimate } from '@/hooks/useDeliveryEstimate';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { useAddressesQuery } from '@/store/endpoints/addresses';
import { DeliveryNote } from './DeliveryNote';
import { pinTyped, selectTypedPin } from './typedPin';

/** For a product's page: the date for the default address or a typed PIN, once the shop has zones. */
export function DeliveryEstimate(): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const user = useUser();
  const isOnline = useIsOnline();
  const isZoned = useDeliveryEstimate(undefined)?.zoned;
  const addresses = useAddressesQuery(undefined, { skip: !user || !isZoned });
  const pin = useAppSelector(selectTypedPin) ?? addresses.currentData?.items[0]?.pin;
  const [draft, setDraft] = useState<string>();

  const type = (text: string): void => {
    const typed = parsePin(text);
    if (typed) dispatch(pinTyped(typed));
    setDraft(typed ? undefined : text);
  };

  if (!isZoned || !isOnline || addresses.isLoading) return null;
  if (pin && draft === undefined) {
    return (
      <Row>
        <View aria-live="polite" style={styles.note}>
          <DeliveryNote pin={pin} />
        </View>
        <LinkText
          label={t('common.change')}
          aria-label={t('places.changePin')}
          onPress={() => setDraft('')}
        />
      </Row>
    );
  }
  const isWrong = (draft ?? '').replace(/[\s-]/g, '').length >= 6;
  return (
    <Field label={t('places.askPin')} error={isWrong ? t('fieldErrors.bad_pin') : undefined}>
      <Input
        label={t('places.pin')}
        placeholder={t('places.pin')}
        prefix={<Icon name="location-outline" color="muted" />}
        inputMode="numeric"
        autoComplete="postal-code"
        autoFocus={Boolean(pin)}
        maxLength={12}
        invalid={isWrong}
        value={draft ?? ''}
        onChangeText={type}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });

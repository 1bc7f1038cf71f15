import type { Address } from '@halbeej/core/addresses/api';
import { parsePhone } from '@halbeej/core/values/digits';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AddressFields } from '@/components/addresses/AddressFields';
import { placeOf } from '@/components/addresses/AddressText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocale } from '@/hooks/useLocale';
import { useCallerQuery } from '@/store/endpoints/board';
import type { PhoneOrderForm } from './form';

const national = (phone: string): string => phone.replace('+91', '');

/** The caller's number, and the address: one of their own, or typed as they say it. */
export function CallerFields({ form }: { form: PhoneOrderForm }): ReactNode {
  const { t, language } = useLocale();
  const { control, getValues, setValue } = form;
  const [typedPhone, typed] = useWatch({ control, name: ['phone', 'address'] });
  const phone = parsePhone(typedPhone);
  const { currentData: caller } = useCallerQuery(phone ? { query: { phone } } : skipToken);

  // The address takes the caller's number, and follows its corrections, until it is given its own.
  const copied = useRef('');
  useEffect(() => {
    if (!phone || getValues('address.phone') !== copied.current) return;
    copied.current = national(phone);
    setValue('address.phone', copied.current, { shouldValidate: true });
  }, [phone, getValues, setValue]);

  // The fields start afresh on a saved address, or its PIN would replace its district.
  const [filledFrom, setFilledFrom] = useState<string>();
  const fillWith = ({ id, ...address }: Address): void => {
    setFilledFrom(id);
    setValue(
      'address',
      { ...address, phone: national(address.phone), landmark: address.landmark ?? '' },
      { shouldValidate: true },
    );
  };

  return (
    <>
      <TextField
        control={control}
        name="phone"
        label={t('board.phoneOrder.phone')}
        hint={t('board.phoneOrder.phoneHint')}
        prefix="+91"
        inputMode="tel"
        autoComplete="off"
      />
      {caller && (
        <Notice
          tone={caller.name ? 'green' : 'blue'}
          text={
            caller.name
              ? t('board.phoneOrder.knownCaller', { name: caller.name })
              : t('board.phoneOrder.newCaller')
          }
        />
      )}
      <SectionHeader title={t('orders.address')} />
      {caller?.addresses.map((address) => (
        <ChoiceRow
          key={address.id}
          title={address.name}
          hint={placeOf(address, language)}
          selected={(['name', 'pin', 'line'] as const).every(
            (part) => address[part] === typed[part],
          )}
          onPress={() => fillWith(address)}
        />
      ))}
      <AddressFields key={filledFrom} form={form} />
    </>
  );
}

import type { AddressInput } from '@halbeej/core/addresses/api';
import type { PinArea } from '@halbeej/core/places/api';
import { parsePin } from '@halbeej/core/values/digits';
import { stateLabels } from '@halbeej/core/values/states';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Pair } from '@/components/ui/form/Field';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';
import { usePinQuery } from '@/store/endpoints/places';

const MOST_SUGGESTIONS = 6;

type AddressForm = UseFormReturn<{ address: Partial<z.input<typeof AddressInput>> }>;

function fillArea(setValue: AddressForm['setValue'], { district, state }: PinArea): void {
  if (district) setValue('address.district', district, { shouldValidate: true });
  if (state) setValue('address.state', state, { shouldValidate: true });
}

function suggest(areas: PinArea[], typed: string): { village: string; area: PinArea }[] {
  const all = areas.flatMap((area) => area.villages.map((village) => ({ village, area })));
  if (all.some(({ village }) => village === typed)) return [];
  const wanted = typed.trim().toLowerCase();
  return all
    .filter(({ village }) => village.toLowerCase().includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
}

/** The fields of a form's `address`. Its PIN fills in the district and state, and suggests villages. */
export function AddressFields<Values extends { address?: unknown }, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>;
}): ReactNode {
  const { control, setValue } = form as unknown as AddressForm;
  const { t } = useLocale();
  const states = useOptions(stateLabels);
  const [typedPin, line] = useWatch({ control, name: ['address.pin', 'address.line'] });
  const pin = parsePin(typedPin ?? '');
  const { currentData: place } = usePinQuery(pin ? { params: { pin } } : skipToken);

  // A saved address keeps its own district until its PIN is changed.
  const filledFor = useRef(pin);
  useEffect(() => {
    if (!place?.areas[0] || place.pin === filledFor.current) return;
    filledFor.current = place.pin;
    fillArea(setValue, place.areas[0]);
  }, [place, setValue]);

  return (
    <>
      <TextField
        control={control}
        name="address.name"
        label={t('addresses.fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address.phone"
        label={t('addresses.fields.phone')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel-national"
      />
      <TextField
        control={control}
        name="address.pin"
        label={t('addresses.fields.pin')}
        hint={t(
          place?.areas.length === 0 ? 'addresses.fields.pinUnknown' : 'addresses.fields.pinHint',
        )}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <View>
        <TextField
          control={control}
          name="address.line"
          label={t('addresses.fields.line')}
          autoCapitalize="words"
        />
        <ChipRow>
          {suggest(place?.areas ?? [], line ?? '').map(({ village, area }, index) => (
            <Chip
              key={index}
              icon="location-outline"
              label={village}
              onPress={() => {
                setValue('address.line', village, { shouldDirty: true, shouldValidate: true });
                fillArea(setValue, area);
              }}
            />
          ))}
        </ChipRow>
      </View>
      <Pair>
        <TextField
          control={control}
          name="address.district"
          label={t('addresses.fields.district')}
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="address.state"
          label={t('addresses.fields.state')}
          options={states}
        />
      </Pair>
      <TextField
        control={control}
        name="address.landmark"
        label={t('addresses.fields.landmark')}
        placeholder={t('addresses.fields.landmarkExample')}
      />
    </>
  );
}

import { normalCouponCode } from '@halbeej/core/offers/couponCode';
import { OfferInput } from '@halbeej/core/offers/offerInput';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { OfferBanner } from '@/components/offers/OfferBanner';
import { BilingualField } from '@/components/ui/form/BilingualField';
import { DateField } from '@/components/ui/form/DateField';
import { Field, Pair } from '@/components/ui/form/Field';
import { NumberField } from '@/components/ui/form/NumberField';
import { PicturesField } from '@/components/ui/form/PicturesField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocale } from '@/hooks/useLocale';
import type { OfferControl, OfferValues } from './offerForm';
import { OfferProductsField } from './OfferProductsField';

export function OfferFields({
  control,
  offerId,
}: {
  control: OfferControl;
  offerId?: string;
}): ReactNode {
  const { t } = useLocale();
  const values = useWatch({ control }) as OfferValues;
  const discountPct = OfferInput.shape.discountPct.safeParse(values.discountPct).data ?? 0;
  const couponCode = values.isDealOfDay ? '' : normalCouponCode(values.couponCode ?? '');
  return (
    <>
      <BilingualField control={control} name="title" label={t('offerEditor.title')} />
      <NumberField
        control={control}
        name="discountPct"
        label={t('offerEditor.percent')}
        inputMode="numeric"
      />
      <SwitchField
        control={control}
        name="isDealOfDay"
        label={t('offerEditor.deal')}
        hint={t('offerEditor.dealHint')}
      />
      {values.isDealOfDay ? (
        <DateField control={control} name="startsAt" label={t('offerEditor.day')} />
      ) : (
        <>
          <Field hint={t('offerEditor.daysHint')}>
            <Pair>
              <DateField control={control} name="startsAt" label={t('offerEditor.firstDay')} />
              <DateField
                control={control}
                name="endsAt"
                label={t('offerEditor.lastDay')}
                min={values.startsAt}
              />
            </Pair>
          </Field>
          <TextField
            control={control}
            name="couponCode"
            label={t('offerEditor.coupon')}
            hint={t('offerEditor.couponHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {values.couponCode ? (
            <NumberField
              control={control}
              name="usesPerBuyer"
              label={t('offerEditor.uses')}
              hint={t('offerEditor.usesHint')}
              inputMode="numeric"
            />
          ) : null}
        </>
      )}

      <SectionHeader title={t('offerEditor.finalPrices')} />
      <SwitchField
        control={control}
        name="shopWide"
        label={t('offerEditor.shopWide')}
        hint={t('offerEditor.shopWideHint')}
      />
      <OfferProductsField control={control} offerId={offerId} discountPct={discountPct} />

      <SectionHeader title={t('offerEditor.banner')} />
      {discountPct > 0 && (
        <OfferBanner
          offer={{
            ...values,
            title: { ...values.title },
            id: offerId ?? '',
            discountPct,
            couponCode,
          }}
        />
      )}
      <PicturesField
        control={control}
        name="bannerImage"
        label={t('offerEditor.bannerPicture')}
        hint={t('offerEditor.bannerHint')}
      />
    </>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/form/Field';
import { useFieldErrorText } from '@/components/ui/form/fieldError';
import { LinkText } from '@/components/ui/LinkText';
import { ProblemNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useOfferPreviewQuery } from '@/store/endpoints/staffOffers';
import { FinalPrice } from './FinalPrice';
import { type OfferControl, startOfDay } from './offerForm';
import { ProductChecklist } from './ProductChecklist';

const ROWS_AT_A_TIME = 20;

interface Props {
  control: OfferControl;
  offerId?: string;
  discountPct: number;
}

/** The products that an offer covers, each with what a buyer would pay. */
export function OfferProductsField({ control, offerId, discountPct }: Props): ReactNode {
  const { t } = useLocale();
  const {
    field: { value: productIds, onChange },
    fieldState,
  } = useController({ control, name: 'productIds' });
  const [shopWide, firstDay] = useWatch({ control, name: ['shopWide', 'startsAt'] });
  const [isChoosing, setIsChoosing] = useState(false);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const startsAt = startOfDay(firstDay);
  const preview = useOfferPreviewQuery(
    startsAt && !isChoosing ? { body: { offerId, productIds, shopWide, startsAt } } : skipToken,
  );
  const products =
    preview.data?.items.filter(({ id }) => shopWide || productIds.includes(id)) ?? [];
  const problem = fieldState.error?.message;
  const error = useFieldErrorText(problem === 'required' ? t('offerEditor.noProducts') : problem);

  return (
    <>
      {!shopWide && (
        <Field error={error}>
          <Button
            variant="secondary"
            icon="list-outline"
            label={t('offerEditor.choose')}
            onPress={() => setIsChoosing(true)}
          />
        </Field>
      )}
      <ProblemNotice error={preview.error}>
        <LinkText label={t('common.retry')} onPress={preview.refetch} />
      </ProblemNotice>
      {products.length > 0 && (
        <Card variant="inset">
          <Text variant="tag" color="muted">
            {shopWide
              ? t('offerEditor.examples')
              : t('offerEditor.products', { count: productIds.length })}
          </Text>
          {products.slice(0, shown).map((product) => (
            <FinalPrice
              key={product.id}
              product={product}
              discountPct={discountPct}
              onRemove={
                shopWide ? undefined : () => onChange(productIds.filter((id) => id !== product.id))
              }
            />
          ))}
          {products.length > shown && (
            <LinkText
              label={t('common.showMore')}
              onPress={() => setShown(shown + ROWS_AT_A_TIME)}
            />
          )}
        </Card>
      )}
      {isChoosing && (
        <ProductChecklist
          chosen={productIds}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

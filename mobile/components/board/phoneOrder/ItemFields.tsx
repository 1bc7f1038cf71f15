import type { ProductCard } from '@halbeej/core/catalogue/card';
import { MAX_PHONE_LINES } from '@halbeej/core/orders/phoneOrder';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { AddCard } from '@/components/ui/AddCard';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/form/Field';
import { NumberField } from '@/components/ui/form/NumberField';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/hooks/useLocale';
import type { PhoneOrderForm, Picked } from './form';
import { ProductLine } from './ProductLine';
import { ProductPicker } from './ProductPicker';

export function ItemFields({ form: { control } }: { form: PhoneOrderForm }): ReactNode {
  const { t, local } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const { isSubmitted } = useFormState({ control });
  const [picked, setPicked] = useState<Picked>({});
  const [isPicking, setIsPicking] = useState(false);

  const add = (product: ProductCard): void => {
    setIsPicking(false);
    setPicked({ ...picked, [product.id]: product });
    if (fields.every(({ productId }) => productId !== product.id))
      append({ productId: product.id, qty: 1 });
  };

  return (
    <>
      {fields.map(({ id, productId }, index) => {
        const product = picked[productId];
        return (
          product && (
            <Card key={id}>
              <ProductLine product={product}>
                <IconButton
                  icon="trash-outline"
                  color="red"
                  label={t('board.phoneOrder.remove', { name: local(product.name) })}
                  onPress={() => remove(index)}
                />
              </ProductLine>
              <NumberField
                control={control}
                name={`items.${index}.qty`}
                label={t('board.phoneOrder.qty')}
                inputMode="numeric"
                selectTextOnFocus
              />
            </Card>
          )
        );
      })}
      {fields.length < MAX_PHONE_LINES && (
        <Field
          error={isSubmitted && fields.length === 0 ? t('board.phoneOrder.noItems') : undefined}
        >
          <AddCard
            title={t('board.phoneOrder.add')}
            hint={t('board.phoneOrder.addHint')}
            onPress={() => setIsPicking(true)}
          />
        </Field>
      )}
      {isPicking && <ProductPicker onPick={add} onClose={() => setIsPicking(false)} />}
    </>
  );
}

import type { StaffProduct } from '@halbeej/core/catalogue/api';
import { categoryLabels } from '@halbeej/core/catalogue/categories';
import { columnLabels as labels } from '@halbeej/core/spreadsheets/columns';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { BilingualField } from '@/components/ui/form/BilingualField';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { Field, Pair } from '@/components/ui/form/Field';
import { MoneyField, NumberField } from '@/components/ui/form/NumberField';
import { PicturesField } from '@/components/ui/form/PicturesField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';
import { OnHandPill } from './OnHandPill';
import type { ProductControl } from './productForm';
import { StockSheet } from './StockSheet';

/** The field that staff came to fill in, where it lies below the first screenful. */
export type StartField = 'packSize' | 'hsn';

/** What a product needs before it can be sold and invoiced. */
export function SellingFields({
  control,
  stored,
  startAt,
}: {
  control: ProductControl;
  stored?: StaffProduct;
  startAt?: StartField;
}): ReactNode {
  const { t, local } = useLocale();
  const categories = useOptions(categoryLabels);
  const category = useWatch({ control, name: 'category' });
  const [isMovingStock, setIsMovingStock] = useState(false);
  return (
    <>
      <BilingualField
        control={control}
        name="name"
        label={t('productEditor.name')}
        hint={t('productEditor.hindiHint')}
      />
      <ChipsField
        control={control}
        name="category"
        label={local(labels.category)}
        options={categories}
        choose="one"
      />
      <TextField control={control} name="brand" label={local(labels.brand)} />
      <PicturesField
        control={control}
        name="images"
        label={t('productEditor.pictures')}
        hint={t('productEditor.picturesHint')}
        max={10}
      />

      <SectionHeader title={t('productEditor.sections.price')} />
      <Pair>
        <TextField
          control={control}
          name="packSize"
          autoFocus={startAt === 'packSize'}
          label={local(labels.pack_size)}
          hint={t('productEditor.packHint')}
          autoCapitalize="none"
        />
        <TextField
          control={control}
          name="sku"
          label={local(labels.sku)}
          hint={t('productEditor.skuHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Pair>
      <Pair>
        <MoneyField
          control={control}
          name="pricePaise"
          label={local(labels.price)}
          hint={t('productEditor.priceHint')}
        />
        <MoneyField control={control} name="mrpPaise" label={local(labels.mrp)} />
      </Pair>
      <Field hint={t('productEditor.taxHint')}>
        <Pair>
          <TextField
            control={control}
            name="hsn"
            autoFocus={startAt === 'hsn'}
            label={local(labels.hsn)}
            inputMode="numeric"
          />
          <NumberField control={control} name="gstRatePct" label={local(labels.gst_rate)} />
        </Pair>
      </Field>
      {stored ? (
        <Row spread wrap>
          <Row>
            <OnHandPill units={stored.onHand} />
          </Row>
          <LinkText
            chevron
            label={t('productEditor.stock.title')}
            onPress={() => setIsMovingStock(true)}
          />
        </Row>
      ) : (
        <NumberField
          control={control}
          name="stock"
          label={t('productEditor.stock.opening')}
          inputMode="numeric"
        />
      )}
      {stored && isMovingStock && (
        <StockSheet id={stored.id} onClose={() => setIsMovingStock(false)} />
      )}
      <TextField
        control={control}
        name="familyKey"
        label={local(labels.family)}
        hint={t('productEditor.familyHint')}
      />
      <SwitchField control={control} name="active" label={local(labels.active)} />
      {category === 'tissue_culture' ? (
        <Notice tone="blue" text={t('productEditor.alwaysByPhone')} />
      ) : (
        <SwitchField
          control={control}
          name="callToOrder"
          label={local(labels.call_to_order)}
          hint={t('productEditor.callHint')}
        />
      )}
    </>
  );
}

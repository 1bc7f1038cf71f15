import { formatQuantity } from '@halbeej/core/catalogue/packSize';
import { Quantity, Toxicity } from '@halbeej/core/catalogue/productInput';
import { columnLabels as labels } from '@halbeej/core/spreadsheets/columns';
import { cropLabels, soilLabels } from '@halbeej/core/values/farming';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { BilingualField } from '@/components/ui/form/BilingualField';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { Field, Pair } from '@/components/ui/form/Field';
import { NumberField } from '@/components/ui/form/NumberField';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';
import type { ProductControl } from './productForm';
import { SpecFields } from './SpecFields';

/** What helps a farmer choose and use a product. */
export function DetailFields({ control }: { control: ProductControl }): ReactNode {
  const { t, local, language } = useLocale();
  const crops = useOptions(cropLabels);
  const soils = useOptions(soilLabels);
  const dose = Quantity.safeParse(useWatch({ control, name: 'dosePerAcre' })).data;
  const doseHint = dose
    ? t('catalogue.land.dose', { amount: formatQuantity(dose, language) })
    : t('productEditor.doseHint');
  return (
    <>
      <SectionHeader title={t('productEditor.sections.about')} />
      <BilingualField
        control={control}
        name="description"
        label={t('productEditor.description')}
        multiline
      />
      <TextField control={control} name="maker" label={local(labels.maker)} />
      <TextField control={control} name="originCountry" label={local(labels.origin_country)} />
      <SpecFields control={control} />

      <SectionHeader title={t('productEditor.sections.use')} />
      <ChipsField
        control={control}
        name="suitableCrops"
        label={local(labels.crops)}
        options={crops}
        choose="many"
      />
      <ChipsField
        control={control}
        name="suitableSoils"
        label={local(labels.soils)}
        options={soils}
        choose="many"
      />
      <Field hint={doseHint}>
        <Pair>
          <NumberField
            control={control}
            name="dosePerAcre.amount"
            label={local(labels.dose_per_acre)}
          />
          <SelectField
            control={control}
            name="dosePerAcre.unit"
            label={t('productEditor.unit')}
            options={Quantity.shape.unit.options.map((value) => ({
              value,
              label: t(`productEditor.units.${value}`),
            }))}
          />
        </Pair>
      </Field>

      <SectionHeader title={t('productEditor.sections.label')} />
      <BilingualField
        control={control}
        name="activeIngredient"
        label={t('productEditor.activeIngredient')}
      />
      <ChipsField
        control={control}
        name="toxicity"
        label={local(labels.toxicity)}
        options={Toxicity.options.map((value) => ({
          value,
          label: t(`catalogue.toxicity.${value}`),
        }))}
        choose="oneOrNone"
      />
    </>
  );
}

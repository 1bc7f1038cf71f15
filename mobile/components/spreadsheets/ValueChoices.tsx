import { categoryLabels } from '@halbeej/core/catalogue/categories';
import type { Layout } from '@halbeej/core/spreadsheets/api';
import { columnLabels as labels } from '@halbeej/core/spreadsheets/columns';
import { groupDigits } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pair } from '@/components/ui/form/Field';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';
import type { ChoicesForm } from './useImport';

/** What the file's categories mean, what fills its blanks, and whether its stock counts. */
export function ValueChoices({
  form: { control },
  layout,
}: {
  form: ChoicesForm;
  layout: Layout;
}): ReactNode {
  const { t, local } = useLocale();
  const categories = useOptions(categoryLabels);
  const { field } = useController({ control, name: 'categories' });
  return (
    <>
      {layout.categories.length > 0 && <SectionHeader title={t('spreadsheets.categories')} />}
      {layout.categories.map(({ name, rows, ours }) => (
        <Pair key={name}>
          <View>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {t('spreadsheets.rows', { count: rows, number: groupDigits(rows) })}
            </Text>
          </View>
          <Select
            label={name}
            options={categories}
            value={field.value?.[name] ?? ours}
            onChange={(category) => field.onChange({ ...field.value, [name]: category })}
          />
        </Pair>
      ))}

      <View>
        <SectionHeader title={t('spreadsheets.defaults')} />
        <Text color="muted">{t('spreadsheets.defaultsHint')}</Text>
      </View>
      <Pair>
        <SelectField
          control={control}
          name="defaults.category"
          label={local(labels.category)}
          options={[{ value: '', label: t('spreadsheets.noDefault') }, ...categories]}
        />
        <TextField
          control={control}
          name="defaults.brand"
          label={local(labels.brand)}
          hint={layout.columns.brand ? undefined : t('spreadsheets.noBrand')}
        />
      </Pair>
      <Pair>
        <TextField
          control={control}
          name="defaults.origin_country"
          label={local(labels.origin_country)}
        />
        <TextField
          control={control}
          name="defaults.stock"
          label={local(labels.stock)}
          hint={layout.columns.stock ? undefined : t('spreadsheets.noStock')}
          inputMode="numeric"
        />
      </Pair>
      <Pair>
        <TextField
          control={control}
          name="defaults.hsn"
          label={local(labels.hsn)}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="defaults.gst_rate"
          label={local(labels.gst_rate)}
          inputMode="decimal"
        />
      </Pair>
      <Card variant="inset">
        <SwitchField
          control={control}
          name="freshStockCount"
          label={t('spreadsheets.freshCount')}
          hint={t('spreadsheets.freshCountHint')}
        />
      </Card>
    </>
  );
}

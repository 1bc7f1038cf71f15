import type { Layout } from '@halbeej/core/spreadsheets/api';
import { Column, columnLabels } from '@halbeej/core/spreadsheets/columns';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Accordion } from '@/components/ui/Accordion';
import { Field } from '@/components/ui/form/Field';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { ChoicesForm } from './useImport';

const mainColumns = Column.options.slice(0, Column.options.indexOf('stock') + 1);
const otherColumns = Column.options.slice(mainColumns.length);

interface Props {
  form: ChoicesForm;
  layout: Layout;
  /** Another sheet has other headers, and another category column other categories. */
  onReread: () => void;
}

export function ColumnChoices({ form, layout, onReread }: Props): ReactNode {
  const { t, local } = useLocale();
  const { field } = useController({ control: form.control, name: 'columns' });
  const chosen = { ...layout.columns, ...field.value };
  const options = [
    { value: '', label: t('spreadsheets.notInFile') },
    ...layout.headers.map(({ name }) => ({ value: name, label: name })),
  ];
  const unread = layout.headers.filter(
    ({ name, example }) => example && !Object.values(chosen).includes(name),
  );

  const choose = (column: Column, name: string): void => {
    // From here on nothing is guessed, so the server reads exactly what the screen shows.
    const shown = Object.fromEntries(Column.options.map((ours) => [ours, chosen[ours] ?? null]));
    field.onChange({ ...shown, [column]: name || null });
    if (column === 'category') onReread();
  };
  const chooseSheet = (sheet: string): void => {
    form.setValue('sheet', sheet);
    field.onChange({});
    onReread();
  };

  const selects = (columns: Column[]): ReactNode => (
    <View style={styles.grid}>
      {columns.map((column) => (
        <View key={column} style={styles.cell}>
          <Field label={local(columnLabels[column])}>
            <Select
              label={local(columnLabels[column])}
              options={options}
              value={chosen[column] ?? ''}
              onChange={(name) => choose(column, name)}
            />
            <Text variant="caption" color="green" numberOfLines={1}>
              {layout.headers.find(({ name }) => name === chosen[column])?.example}
            </Text>
          </Field>
        </View>
      ))}
    </View>
  );

  return (
    <>
      {layout.sheets.length > 1 && (
        <Field label={t('spreadsheets.sheet')} hint={t('spreadsheets.sheetHint')}>
          <Select
            label={t('spreadsheets.sheet')}
            options={layout.sheets.map((name) => ({ value: name, label: name }))}
            value={layout.sheet}
            onChange={chooseSheet}
          />
        </Field>
      )}
      <View>
        <SectionHeader title={t('spreadsheets.columns')} />
        <Text color="muted">{t('spreadsheets.columnsHint')}</Text>
      </View>
      {selects(mainColumns)}
      <Accordion
        title={t('spreadsheets.moreColumns')}
        summary={otherColumns
          .filter((column) => chosen[column])
          .map((column) => local(columnLabels[column]))
          .join(', ')}
      >
        {selects(otherColumns)}
      </Accordion>
      {unread.length > 0 && (
        <Notice
          tone="grey"
          text={t('spreadsheets.unread', { names: unread.map(({ name }) => name).join(', ') })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  cell: { width: '48.5%' },
});

import { categoryLabels } from '@halbeej/core/catalogue/categories';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import type { RowPreview } from '@halbeej/core/spreadsheets/api';
import { explain } from '@halbeej/core/spreadsheets/causes';
import { type Column, columnLabels } from '@halbeej/core/spreadsheets/columns';
import { cropLabels, soilLabels } from '@halbeej/core/values/farming';
import { formatRupees, groupDigits, parseRupees } from '@halbeej/core/values/money';
import type { Vocabulary } from '@halbeej/core/values/vocabulary';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkText } from '@/components/ui/LinkText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, scale, space } from '@/constants/theme';
import { type Locale, useLocale } from '@/hooks/useLocale';
import type { RefusedRows } from './refusals';

const vocabularies: Partial<Record<Column, Vocabulary>> = {
  category: categoryLabels,
  crops: cropLabels,
  soils: soilLabels,
};

function inWords(column: Column, cell: string, { t, local }: Locale): string {
  if (!cell) return '–';
  if (column === 'price' || column === 'mrp') return formatRupees(parseRupees(cell) ?? 0);
  if (column === 'active' || column === 'call_to_order')
    return t(cell === 'yes' ? 'common.yes' : 'common.no');
  const labels = vocabularies[column];
  return labels ? cell.replace(/\w+/g, (key) => local(labels[key] ?? { en: key })) : cell;
}

function Outcome({ item }: { item: RowPreview }): ReactNode {
  const locale = useLocale();
  const { t, local, language } = locale;
  const facts = [item.brand, packSizeIn(item.packSize, language)];
  if (item.changes.length === 0) {
    facts.push(
      local(categoryLabels[item.category]),
      formatRupees(item.pricePaise),
      t('productEditor.stock.onHand', { units: groupDigits(item.stock) }),
    );
  }
  return (
    <>
      <Text variant="label" numberOfLines={2}>
        {local(item.name)}
      </Text>
      <Text color="muted">{facts.filter(Boolean).join(' · ')}</Text>
      {item.changes.map(({ column, before, after }) => (
        <Text key={column}>
          {local(columnLabels[column])}: {inWords(column, before, locale)} →{' '}
          <Text variant="label" color="green">
            {inWords(column, after, locale)}
          </Text>
        </Text>
      ))}
    </>
  );
}

function Refusal({ item }: { item: RefusedRows }): ReactNode {
  const { t, language } = useLocale();
  const [listed, setListed] = useState(10);
  const count = item.laterRows.length;
  const rows = item.laterRows.slice(0, listed).join(', ') + (count > listed ? '…' : '');
  return (
    <>
      <Text>{explain(item, language)}</Text>
      {count > 0 && (
        <Text color="muted">
          {t('spreadsheets.likewise', { count, number: groupDigits(count), rows })}
        </Text>
      )}
      {count > listed && (
        <Row>
          <LinkText label={t('common.showMore')} onPress={() => setListed(listed * 10)} />
        </Row>
      )}
    </>
  );
}

export function ImportRow({ item }: { item: RowPreview | RefusedRows }): ReactNode {
  const { t } = useLocale();
  const isRefused = 'cause' in item;
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color={isRefused ? 'red' : 'muted'} style={styles.number}>
        {t('spreadsheets.row', { row: item.row })}
      </Text>
      <View style={styles.words}>
        {isRefused ? <Refusal key={item.row} item={item} /> : <Outcome item={item} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  number: { minWidth: scale(60) },
  words: { flex: 1 },
});

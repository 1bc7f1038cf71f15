import type { ImportReport, RowPreview } from '@halbeej/core/spreadsheets/api';
import { groupDigits } from '@halbeej/core/values/money';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureTiles } from '@/components/dashboard/FigureTiles';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { ImportRow } from './ImportRow';
import { byReason, type RefusedRows } from './refusals';

/** What an import would do or, once the report has no preview, what it did. */
export function ImportRows({ report }: { report: ImportReport }): ReactNode {
  const { t } = useLocale();
  const counts = { ...report, refused: report.refused.length };
  const lists = { created: [], updated: [], ...report.preview, refused: byReason(report.refused) };
  const kinds = (['refused', 'updated', 'created'] as const).filter(
    (kind) => lists[kind].length > 0,
  );
  const [shown, setShown] = useState(kinds[0] ?? 'refused');
  const rows: (RowPreview | RefusedRows)[] = lists[shown];

  const summary = (
    <View style={styles.summary}>
      {report.preview ? (
        <Notice
          tone="blue"
          text={t(
            report.created + report.updated > 0
              ? 'spreadsheets.notSavedYet'
              : 'spreadsheets.nothingToSave',
          )}
        />
      ) : (
        <Notice tone="green" text={t('spreadsheets.done')} />
      )}
      <FigureTiles
        tiles={(['created', 'updated', 'unchanged', 'refused'] as const).map((kind) => ({
          label: t(`spreadsheets.kinds.${kind}`),
          figure: groupDigits(counts[kind]),
          isAlarming: kind === 'refused' && counts.refused > 0,
        }))}
      />
      {report.repeated > 0 && (
        <IconLine
          icon="copy-outline"
          text={t('spreadsheets.repeated', { count: report.repeated })}
        />
      )}
      {report.layout.hasDecimalCommas && (
        <Notice tone="amber" text={t('spreadsheets.decimalCommas')} />
      )}
      {kinds.length > 1 && (
        <ChipRow>
          {kinds.map((kind) => (
            <Chip
              key={kind}
              label={t(`spreadsheets.kinds.${kind}`)}
              selected={kind === shown}
              onPress={() => setShown(kind)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      tabIndex={0}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => <ImportRow item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={summary}
      ListFooterComponent={
        shown !== 'refused' && counts[shown] > rows.length ? (
          <Text color="muted" align="center" style={styles.content}>
            {t('spreadsheets.andMore', { number: groupDigits(counts[shown] - rows.length) })}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: layout.gutter },
  summary: { gap: space.md },
});

import type { ImportReport, RowPreview } from '@halbeej/core/spreadsheets/api';
import { groupDigits } from '@halbeej/core/values/money';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { ImportRow, type RefusedRow } from './ImportRow';

/** What an import would do or, once the report has no preview, what it did. */
export function ImportRows({ report }: { report: ImportReport }): ReactNode {
  const { t } = useLocale();
  const counts = { ...report, refused: report.refused.length };
  const lists = { created: [], updated: [], ...report.preview, refused: report.refused };
  const kinds = (['refused', 'updated', 'created'] as const).filter(
    (kind) => lists[kind].length > 0,
  );
  const [shown, setShown] = useState(kinds[0] ?? 'refused');
  const rows: (RowPreview | RefusedRow)[] = lists[shown];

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
      <Row>
        {(['created', 'updated', 'unchanged', 'refused'] as const).map((kind) => (
          <Card key={kind} variant="cream" style={styles.tile}>
            <View
              accessible
              role="group"
              aria-label={`${t(`spreadsheets.kinds.${kind}`)}: ${counts[kind]}`}
            >
              <Text variant="tag" color="brown" align="center">
                {t(`spreadsheets.kinds.${kind}`)}
              </Text>
              <Text
                variant="heading"
                align="center"
                color={kind === 'refused' && counts.refused > 0 ? 'red' : 'text'}
              >
                {groupDigits(counts[kind])}
              </Text>
            </View>
          </Card>
        ))}
      </Row>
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
        counts[shown] > rows.length ? (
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
  tile: { flex: 1, paddingHorizontal: 0 },
});

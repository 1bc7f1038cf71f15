import { invoiceRoutes, type InvoiceSummary } from '@halbeej/core/invoices/api';
import { fileNameOf } from '@halbeej/core/invoices/numbering';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { scale, tones } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useProblemText } from '@/hooks/useProblemText';
import { useDownloadMutation } from '@/store/endpoints/files';

const looks = {
  invoice: { icon: 'document-text-outline', ...tones.green },
  credit_note: { icon: 'arrow-undo-outline', ...tones.amber },
} as const;

/** An invoice or credit note. A tap fetches its PDF. */
export function InvoiceRow({
  invoice: { id, kind, number, totalPaise, issuedAt, orderNumber },
}: {
  invoice: InvoiceSummary & { orderNumber?: string };
}): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const toast = useToast();
  const problemText = useProblemText();
  // Keyed by the invoice, so that a recycled row does not show another's progress.
  const [download, { isLoading }] = useDownloadMutation({ fixedCacheKey: id });

  const open = async (): Promise<void> => {
    if (isLoading) return;
    const fileName = fileNameOf(number);
    const { error } = await download({ route: invoiceRoutes.pdf, params: { id }, fileName });
    if (error) toast(problemText(error));
  };

  return (
    <Card onPress={open}>
      <Row gap="md">
        <IconDisc size={scale(40)} {...looks[kind]} />
        <View style={styles.words}>
          <Text variant="label">{t(`invoices.titles.${kind}`, { number })}</Text>
          <Text variant="caption" color="muted">
            {[formatRupees(totalPaise), dates.date(issuedAt), orderNumber]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <View style={styles.action}>
          {isLoading ? <Spinner color="blue" /> : <Icon name="download-outline" color="blue" />}
          <Text variant="tag" color="blue">
            {t('invoices.pdf')}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  action: { alignItems: 'center' },
});

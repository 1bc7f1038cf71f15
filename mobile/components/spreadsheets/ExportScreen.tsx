import { DateRange, spreadsheetRoutes } from '@halbeej/core/spreadsheets/api';
import { catalogueFileName, ordersFileName } from '@halbeej/core/spreadsheets/fileNames';
import { istDate, plusDays } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/form/DateField';
import { Pair } from '@/components/ui/form/Field';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { ProblemNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useDownloadMutation } from '@/store/endpoints/files';

function CatalogueExport(): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const [download, { isLoading, error }] = useDownloadMutation();
  return (
    <Card variant="gold">
      <SectionHeader title={t('spreadsheets.export.catalogue')} />
      <Text color="muted">{t('spreadsheets.export.catalogueHint')}</Text>
      <ProblemNotice error={error} />
      <Button
        icon="download-outline"
        label={t('spreadsheets.export.getCatalogue')}
        needsNetwork
        loading={isLoading}
        onPress={() =>
          download({ route: spreadsheetRoutes.catalogue, fileName: catalogueFileName(now) })
        }
      />
    </Card>
  );
}

function monthUpTo(day: string): DateRange {
  return { from: `${day.slice(0, 7)}-01`, to: day };
}

function OrdersExport(): ReactNode {
  const { t } = useLocale();
  const thisMonth = monthUpTo(istDate(useNow()));
  const months = { thisMonth, lastMonth: monthUpTo(plusDays(thisMonth.from, -1)) };
  const [download] = useDownloadMutation();
  const form = useZodForm(DateRange, thisMonth);
  const { from, to } = useWatch({ control: form.control });
  const { submit, isSubmitting, error } = useSubmit(form, (query) =>
    download({ route: spreadsheetRoutes.orders, query, fileName: ordersFileName(query) }).unwrap(),
  );
  return (
    <Card variant="gold">
      <SectionHeader title={t('spreadsheets.export.orders')} />
      <Text color="muted">{t('spreadsheets.export.ordersHint')}</Text>
      <ChipRow>
        {(['thisMonth', 'lastMonth'] as const).map((month) => (
          <Chip
            key={month}
            label={t(`spreadsheets.export.${month}`)}
            selected={from === months[month].from && to === months[month].to}
            onPress={() => form.reset(months[month])}
          />
        ))}
      </ChipRow>
      <Pair>
        <DateField control={form.control} name="from" label={t('offerEditor.firstDay')} />
        <DateField control={form.control} name="to" label={t('offerEditor.lastDay')} />
      </Pair>
      <ProblemNotice error={error} />
      <Button
        icon="download-outline"
        label={t('spreadsheets.export.getOrders')}
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen wide title={t('staff.pages.export')}>
      <TwoColumns first={<CatalogueExport />} second={<OrdersExport />} />
    </Screen>
  );
}

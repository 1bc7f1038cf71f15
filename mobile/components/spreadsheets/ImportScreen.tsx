import { groupDigits } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormError } from '@/components/ui/form/FormError';
import { LeaveGuard } from '@/components/ui/form/LeaveGuard';
import { IconLine } from '@/components/ui/IconLine';
import { ProblemNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useLocale } from '@/hooks/useLocale';
import { ColumnChoices } from './ColumnChoices';
import { ImportProgress } from './ImportProgress';
import { ImportRows } from './ImportRows';
import { ValueChoices } from './ValueChoices';
import { type Import, useImport } from './useImport';

function Actions({ flow }: { flow: Import }): ReactNode {
  const { t } = useLocale();
  if (!flow.loaded || flow.isApplying) return null;
  const { step, report } = flow.loaded;
  const count = report.created + report.updated;
  const anotherFile = { label: t('spreadsheets.anotherFile'), onPress: flow.chooseFile };
  const { back, next } = {
    match: {
      back: anotherFile,
      next: { label: t('spreadsheets.preview'), onPress: () => flow.check('preview') },
    },
    preview: {
      back: { label: t('spreadsheets.matchAgain'), onPress: flow.backToMatching },
      next: {
        label: t('spreadsheets.apply', { count, number: groupDigits(count) }),
        onPress: flow.apply,
        disabled: count === 0,
      },
    },
    done: {
      back: anotherFile,
      next: {
        label: t('spreadsheets.seeProducts'),
        onPress: () => router.dismissTo('/staff/products'),
      },
    },
  }[step];
  return (
    <ActionBar above={<FormError control={flow.form.control} error={flow.error} />}>
      <Button {...back} variant="secondary" disabled={flow.isChecking} />
      <Button {...next} needsNetwork loading={flow.isChecking} />
    </ActionBar>
  );
}

function Step({ flow }: { flow: Import }): ReactNode {
  const { t } = useLocale();
  if (flow.isApplying) return <ImportProgress />;
  if (!flow.loaded) {
    return (
      <>
        <EmptyState
          icon="document-text-outline"
          title={t('spreadsheets.intro')}
          hint={t('spreadsheets.limits')}
        />
        <Card variant="inset">
          <IconLine icon="add-circle-outline" text={t('spreadsheets.tips.needs')} />
          <IconLine icon="pricetag-outline" text={t('spreadsheets.tips.priceList')} />
          <IconLine icon="eye-outline" text={t('spreadsheets.tips.preview')} />
        </Card>
        <ProblemNotice error={flow.error} />
        <Button
          icon="folder-open-outline"
          label={t('spreadsheets.chooseFile')}
          needsNetwork
          loading={flow.isChecking}
          onPress={flow.chooseFile}
        />
      </>
    );
  }
  const { step, file, report } = flow.loaded;
  if (step !== 'match') return <ImportRows report={report} />;
  return (
    <>
      <Card variant="cream">
        <IconLine icon="document-text-outline" color="brown" text={file.name} />
      </Card>
      <TwoColumns
        first={
          <ColumnChoices
            form={flow.form}
            layout={report.layout}
            onReread={() => flow.check('match')}
          />
        }
        second={<ValueChoices form={flow.form} layout={report.layout} />}
      />
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useLocale();
  const flow = useImport();
  const step = flow.isApplying ? undefined : flow.loaded?.step;
  return (
    <Screen
      wide={step !== undefined}
      body={step === 'preview' || step === 'done' ? 'fixed' : 'padded'}
      title={t('staff.pages.import')}
      footer={<Actions flow={flow} />}
    >
      <Step flow={flow} />
      <LeaveGuard dirty={step === 'match' || step === 'preview'} />
    </Screen>
  );
}

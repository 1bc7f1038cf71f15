import { NewTicket, problemKinds } from '@halbeej/core/tickets/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useLocale } from '@/hooks/useLocale';
import { useReportProblemMutation } from '@/store/endpoints/tickets';

interface Props {
  about: NewTicket['about'];
  onClose: () => void;
}

export function ReportSheet({ about, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [report] = useReportProblemMutation();
  const form = useZodForm(NewTicket, { about, text: '' });

  const send = async (body: NewTicket): Promise<void> => {
    const { id } = await report({ body }).unwrap();
    router.push(`/tickets/${id}`);
  };

  return (
    <EditorSheet
      title={t('tickets.report.title')}
      form={form}
      saveLabel={t('tickets.report.send')}
      savedMessage={t('tickets.report.sent')}
      onSave={send}
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="problem"
        label={t('tickets.report.problem')}
        choose="one"
        options={problemKinds.map((value) => ({
          value,
          label: t(`tickets.problems.${about.kind}.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('tickets.report.text')}
        hint={t('tickets.report.textHint')}
        multiline
      />
    </EditorSheet>
  );
}

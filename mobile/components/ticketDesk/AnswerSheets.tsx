import { because, Paise } from '@halbeej/core/api/fields';
import { type StaffTicket, TicketClosing, TicketReply } from '@halbeej/core/tickets/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { MoneyField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useCloseTicketMutation, useReplyToTicketMutation } from '@/store/endpoints/tickets';

interface Props {
  ticket: StaffTicket;
  onClose: () => void;
}

export function ReplySheet({ ticket: { id, language }, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [reply] = useReplyToTicketMutation();
  const form = useZodForm(TicketReply, { text: '' });
  return (
    <EditorSheet
      title={t('tickets.desk.reply')}
      form={form}
      saveLabel={t('tickets.desk.sendReply')}
      savedMessage={t('tickets.desk.replySent')}
      onSave={(body) => reply({ params: { id }, body }).unwrap()}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('tickets.desk.text')}
        hint={`${t(`tickets.desk.reads.${language}`)} ${t('tickets.desk.staysOpen')}`}
        multiline
      />
    </EditorSheet>
  );
}

export function CloseSheet({ ticket, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [closeTicket] = useCloseTicketMutation();
  const { id, about, refundablePaise, isPaidInCash, language } = ticket;
  const form = useZodForm(
    TicketClosing.extend({ refundPaise: Paise.max(refundablePaise).nullable() }).refine(
      ({ refundPaise, reference }) => !(isPaidInCash && refundPaise) || reference,
      { ...because('required'), path: ['reference'] },
    ),
    { text: '', refundPaise: null, reference: '' },
  );
  const { control } = form;
  const refundPaise = useWatch({ control, name: 'refundPaise' });

  return (
    <EditorSheet
      title={t('tickets.desk.close')}
      form={form}
      saveLabel={
        refundPaise
          ? t('tickets.desk.refundAndClose', { amount: formatRupees(refundPaise) })
          : t('tickets.desk.closeWithoutRefund')
      }
      savedMessage={t('tickets.desk.closed')}
      onSave={(body) => closeTicket({ params: { id }, body }).unwrap()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        label={t('tickets.desk.text')}
        hint={t(`tickets.desk.reads.${language}`)}
        multiline
      />
      {refundablePaise === 0 ? (
        <Notice tone="grey" text={t(`tickets.desk.nothingToRefund.${about.kind}`)} />
      ) : (
        <>
          <MoneyField
            control={control}
            name="refundPaise"
            label={t('tickets.desk.refund')}
            hint={t('tickets.desk.refundHint', { amount: formatRupees(refundablePaise) })}
          />
          {isPaidInCash ? (
            <TextField
              control={control}
              name="reference"
              label={t('board.refunds.byHandField')}
              hint={t('tickets.desk.cashHint')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          ) : (
            <Notice tone="grey" text={t('tickets.desk.onlineHint')} />
          )}
        </>
      )}
    </EditorSheet>
  );
}

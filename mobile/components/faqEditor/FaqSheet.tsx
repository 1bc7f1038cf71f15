import { type FaqEntry, faqRoutes } from '@halbeej/core/faq/api';
import { byTopic } from '@halbeej/core/faq/topics';
import type { Bilingual } from '@halbeej/core/values/language';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { BilingualField } from '@/components/ui/form/BilingualField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { VersionedEditorSheet } from '@/components/ui/form/VersionedEditorSheet';
import { LinkText } from '@/components/ui/LinkText';
import { useLocale } from '@/hooks/useLocale';
import {
  useAddFaqEntryMutation,
  useEditFaqEntryMutation,
  useFaqQuery,
  useRemoveFaqEntryMutation,
} from '@/store/endpoints/faq';

const FaqForm = faqRoutes.edit.body;
type Values = z.input<typeof FaqForm>;

function fieldsOf(text?: Bilingual): Bilingual {
  return { en: text?.en ?? '', hi: text?.hi ?? '' };
}

function valuesOf(entry?: FaqEntry): Values {
  return {
    topic: fieldsOf(entry?.topic),
    question: fieldsOf(entry?.question),
    answer: fieldsOf(entry?.answer),
    version: entry?.version ?? 0,
  };
}

export function FaqSheet({ entry, onClose }: { entry?: FaqEntry; onClose: () => void }): ReactNode {
  const { t, local } = useLocale();
  const { data, refetch } = useFaqQuery();
  const [add] = useAddFaqEntryMutation();
  const [edit] = useEditFaqEntryMutation();
  const [remove] = useRemoveFaqEntryMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useZodForm(FaqForm, valuesOf(entry));
  const { control } = form;
  const typedTopic = useWatch({ control, name: 'topic.en' });

  const readLatest = async (): Promise<Values> => {
    const { items } = await refetch().unwrap();
    return valuesOf(items.find(({ id }) => id === entry?.id) ?? entry);
  };

  return (
    <VersionedEditorSheet
      title={t(entry ? 'help.editor.edit' : 'help.editor.add')}
      form={form}
      readLatest={readLatest}
      onSave={(body) => (entry ? edit({ params: { id: entry.id }, body }) : add({ body })).unwrap()}
      onClose={onClose}
    >
      <ChipRow>
        {byTopic(data?.items ?? []).map(({ name }) => (
          <Chip
            key={name.en}
            label={local(name)}
            selected={name.en === typedTopic}
            onPress={() =>
              form.setValue('topic', fieldsOf(name), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <BilingualField
        control={control}
        name="topic"
        label={t('help.editor.topic')}
        hint={t('help.editor.topicHint')}
      />
      <BilingualField control={control} name="question" label={t('help.editor.question')} />
      <BilingualField control={control} name="answer" label={t('help.editor.answer')} multiline />
      {entry && (
        <LinkText color="red" label={t('help.editor.remove')} onPress={() => setIsRemoving(true)} />
      )}
      {entry && isRemoving && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title={t('help.editor.removeTitle')}
          message={local(entry.question)}
          confirmLabel={t('common.remove')}
          onConfirm={() =>
            remove({ params: { id: entry.id } })
              .unwrap()
              .then(onClose)
          }
          onClose={() => setIsRemoving(false)}
        />
      )}
    </VersionedEditorSheet>
  );
}

import { NewUic } from '@halbeej/core/uic/api';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { IconDisc } from '@/components/ui/IconDisc';
import { IconLine } from '@/components/ui/IconLine';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSaveUicMutation } from '@/store/endpoints/uic';

function CardNumberField({ control }: { control: Control<{ number: string }> }): ReactNode {
  const { t } = useLocale();
  return (
    <TextField
      control={control}
      name="number"
      label={t('uic.number')}
      hint={t('uic.numberHint')}
      inputMode="numeric"
      autoComplete="off"
    />
  );
}

export function FirstCardForm(): ReactNode {
  const { t } = useLocale();
  const [save] = useSaveUicMutation();
  const form = useZodForm(NewUic, { number: '' });
  const { submit, isSubmitting, error } = useSubmit(form, (body) => save({ body }).unwrap());
  return (
    <>
      <Card variant="cream" style={styles.card}>
        <Row gap="md">
          <IconDisc icon="card-outline" size={layout.touch} ink="brown" fill="brownTint" />
          <Text role="heading" variant="heading" style={styles.title}>
            {t('uic.add')}
          </Text>
        </Row>
        <Text color="muted">{t('uic.addHint')}</Text>
        <CardNumberField control={form.control} />
      </Card>
      <ProblemNotice error={error} />
      <Button needsNetwork label={t('uic.save')} loading={isSubmitting} onPress={submit} />
      <IconLine icon="lock-closed-outline" text={t('uic.privacy')} />
    </>
  );
}

export function ChangeCardSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const [save] = useSaveUicMutation();
  const form = useZodForm(NewUic, { number: '' });
  return (
    <EditorSheet
      title={t('uic.change')}
      form={form}
      saveLabel={t('uic.save')}
      savedMessage={t('uic.saved')}
      onSave={(body) => save({ body }).unwrap()}
      onClose={onClose}
    >
      <CardNumberField control={form.control} />
      <Notice tone="blue" text={t('uic.changeHint')} />
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
  title: { flex: 1 },
});

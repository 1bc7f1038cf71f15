import type { RefusalCode } from '@halbeej/core/api/refusals';
import { isPlainObject } from '@reduxjs/toolkit';
import { type ComponentProps, type ReactNode, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import { useProblemText } from '@/hooks/useProblemText';
import { asProblem } from '@/store/problem';
import { ConfirmDialog } from '../Dialog';
import { EditorSheet } from './EditorSheet';

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof EditorSheet<Values, Output>
> & {
  /** The record as it is now. A new one has none. */
  readLatest?: () => Promise<Values>;
  /** The field at which a refusal is shown. */
  refusedAt?: Partial<Record<RefusalCode, FieldPath<Values>>>;
};

/** Their values, wherever mine are still as they were opened. */
function merged(opened: unknown, mine: unknown, theirs: unknown): unknown {
  if (!isPlainObject(opened) || !isPlainObject(mine) || !isPlainObject(theirs)) {
    return JSON.stringify(opened) === JSON.stringify(mine) ? theirs : mine;
  }
  return Object.fromEntries(
    Object.entries(theirs).map(([key, value]) => [
      key,
      merged(Reflect.get(opened, key), Reflect.get(mine, key), value),
    ]),
  );
}

/** An editor that, when its save is refused as stale, lays what was typed over the newer record. */
export function VersionedEditorSheet<Values extends FieldValues, Output>({
  form,
  onSave,
  readLatest,
  refusedAt,
  children,
  ...sheet
}: Props<Values, Output>): ReactNode {
  const { t } = useLocale();
  const problemText = useProblemText();
  const [opened, setOpened] = useState(() => JSON.stringify(form.getValues()));
  const [isStale, setIsStale] = useState(false);

  const explainRefusal = (error: unknown): never => {
    const { code } = asProblem(error);
    const field = refusedAt?.[code as RefusalCode];
    if (field) form.setError(field, { message: problemText(error) }, { shouldFocus: true });
    setIsStale(code === 'stale_edit');
    throw error;
  };

  const catchUp = (latest: Values): void => {
    const values = merged(JSON.parse(opened), form.getValues(), latest) as Values;
    form.reset(latest);
    form.reset(values, { keepDefaultValues: true });
    setOpened(JSON.stringify(latest));
    setIsStale(false);
  };

  return (
    <EditorSheet
      {...sheet}
      key={opened}
      form={form}
      onSave={(values) => Promise.resolve(onSave(values)).catch(explainRefusal)}
    >
      {children}
      {isStale && readLatest && (
        <ConfirmDialog
          icon="git-merge-outline"
          title={t('common.stale.title')}
          message={t('common.stale.message')}
          confirmLabel={t('common.stale.confirm')}
          onConfirm={() => readLatest().then(catchUp)}
          onClose={() => setIsStale(false)}
        />
      )}
    </EditorSheet>
  );
}

import { ImportOptions, type ImportReport, MAX_SHEET_BYTES } from '@halbeej/core/spreadsheets/api';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useApplyImportMutation, useCheckImportMutation } from '@/store/endpoints/spreadsheets';
import { formWithFile } from '@/store/formWithFile';
import type { Problem } from '@/store/problem';

type Choices = z.input<typeof ImportOptions>;
export type ChoicesForm = UseFormReturn<Choices, unknown, ImportOptions>;

interface Loaded {
  step: 'match' | 'preview' | 'done';
  file: DocumentPickerAsset;
  /** Those that the report was made with, so that what is applied is what was previewed. */
  choices: Choices;
  report: ImportReport;
}

export interface Import {
  form: ChoicesForm;
  loaded?: Loaded;
  error: unknown;
  isChecking: boolean;
  isApplying: boolean;
  chooseFile: () => Promise<void>;
  check: (step: 'match' | 'preview') => Promise<void>;
  backToMatching: () => void;
  apply: () => Promise<void>;
}

const noChoices: Choices = {
  columns: {},
  categories: {},
  defaults: { category: '', brand: '', origin_country: '', stock: '', hsn: '', gst_rate: '' },
  freshStockCount: false,
  sheet: '',
};

function bodyOf({ file, uri, name, mimeType }: DocumentPickerAsset, choices: Choices): FormData {
  const body = formWithFile({ file, uri, name, type: mimeType ?? 'application/octet-stream' });
  for (const [field, value] of Object.entries(choices)) body.append(field, JSON.stringify(value));
  return body;
}

export function useImport(): Import {
  const form = useZodForm(ImportOptions, noChoices);
  const [loaded, setLoaded] = useState<Loaded>();
  const [error, setError] = useState<unknown>();
  const [checkImport, checking] = useCheckImportMutation();
  const [applyImport, applying] = useApplyImportMutation();

  const goTo = async (next: Omit<Loaded, 'report'>): Promise<boolean> => {
    const isDryRun = next.step !== 'done';
    setError(undefined);
    const result = await (isDryRun ? checkImport : applyImport)({
      query: { dryRun: String(isDryRun) },
      body: bodyOf(next.file, next.choices),
    });
    setError(result.error);
    if (result.data) setLoaded({ ...next, report: result.data });
    return !result.error;
  };

  return {
    form,
    loaded,
    error,
    isChecking: checking.isLoading,
    isApplying: applying.isLoading,
    chooseFile: async () => {
      // Phones give CSV files all sorts of media types, so none is filtered out.
      const file = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!file) return;
      if ((file.size ?? 0) > MAX_SHEET_BYTES)
        return setError({ code: 'sheet_too_large' } satisfies Problem);
      // A file that was mended and chosen again keeps what was typed for it.
      const { defaults, categories } =
        file.name === loaded?.file.name ? form.getValues() : noChoices;
      const choices = { ...noChoices, defaults, categories };
      if (await goTo({ step: 'match', file, choices })) form.reset(choices);
    },
    check: async (step) => {
      await form.handleSubmit((choices) => loaded && goTo({ ...loaded, step, choices }))();
    },
    backToMatching: () => {
      setError(undefined);
      setLoaded(loaded && { ...loaded, step: 'match' });
    },
    apply: async () => {
      if (loaded) await goTo({ ...loaded, step: 'done' });
    },
  };
}

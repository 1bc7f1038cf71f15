import { FarmProfile } from '@halbeej/core/accounts/api';
import { cropLabels, soilLabels } from '@halbeej/core/values/farming';
import { type ReactNode, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { Pair } from '@/components/ui/form/Field';
import { FormError } from '@/components/ui/form/FormError';
import { LeaveGuard } from '@/components/ui/form/LeaveGuard';
import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';
import { useFarmQuery, useSaveFarmMutation } from '@/store/endpoints/farm';

export function FarmScreen(): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const crops = useOptions(cropLabels);
  const soils = useOptions(soilLabels);
  const query = useFarmQuery();
  const [saveFarm] = useSaveFarmMutation();
  const form = useZodForm(FarmProfile, query.data ?? FarmProfile.parse({}));
  const { control, reset } = form;
  const { isDirty } = useFormState({ control });
  const { submit, isSubmitting, error } = useSubmit(form, async (body) => {
    reset(await saveFarm({ body }).unwrap());
    toast(t('account.farm.saved'));
  });

  // The copy saved on the phone shows first. The server's replaces all that was not yet edited.
  useEffect(() => {
    if (query.data) reset(query.data, { keepDirtyValues: true, keepDirty: true });
  }, [query.data, reset]);

  return (
    <Screen
      title={t('account.rows.farm.title')}
      footer={
        query.data && (
          <ActionBar above={<FormError control={control} error={error} />}>
            <Button label={t('common.save')} needsNetwork loading={isSubmitting} onPress={submit} />
          </ActionBar>
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            <Notice tone="green" icon="leaf-outline" text={t('account.farm.why')} />
            <Pair>
              <NumberField control={control} name="landAcres" label={t('account.farm.acres')} />
              <TextField
                control={control}
                name="district"
                label={t('addresses.fields.district')}
                autoCapitalize="words"
              />
            </Pair>
            <ChipsField
              control={control}
              name="soilType"
              label={t('account.farm.soil')}
              options={soils}
              choose="oneOrNone"
            />
            <ChipsField
              control={control}
              name="crops"
              label={t('account.farm.crops')}
              options={crops}
              choose="many"
            />
          </>
        )}
      </QueryState>
      <LeaveGuard dirty={isDirty} />
    </Screen>
  );
}

import { type ShopProfile, shopRoutes } from '@halbeej/core/shop/api';
import { type ReactNode, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { LeaveGuard } from '@/components/ui/form/LeaveGuard';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useEditShopMutation, useShopQuery } from '@/store/endpoints/shop';
import { asProblem } from '@/store/problem';
import { SettingsFields } from './SettingsFields';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const query = useShopQuery(undefined, { refetchOnMountOrArgChange: true });
  if (query.data) return <SettingsForm latest={query.data} />;
  return (
    <Screen wide title={t('staff.pages.settings')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function SettingsForm({ latest }: { latest: ShopProfile }): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const [editShop] = useEditShopMutation();
  const form = useZodForm(shopRoutes.edit.body, latest);
  const { control, reset } = form;
  // Reading `dirtyFields` also makes the form track them, which `keepDirtyValues` needs.
  const { isDirty, dirtyFields } = useFormState({ control });
  const isBehind = useWatch({ control, name: 'version' }) < latest.version;
  const { submit, isSubmitting, error } = useSubmit(form, async (body) => {
    reset(await editShop({ body }).unwrap());
    toast(t('common.saved'));
  });

  useEffect(() => {
    if (isBehind && !isDirty) reset(latest);
  }, [isBehind, isDirty, latest, reset]);

  const isStale = asProblem(error).code === 'stale_edit';
  const notice =
    isBehind && isDirty ? (
      <Notice tone="amber" text={t('settings.changedElsewhere')}>
        <LinkText
          label={t('settings.merge')}
          onPress={() => reset(latest, { keepDirtyValues: true })}
        />
      </Notice>
    ) : (
      <FormError control={control} error={isStale ? undefined : error} />
    );

  return (
    <Screen
      wide
      title={t('staff.pages.settings')}
      footer={
        <ActionBar above={notice}>
          <Button label={t('common.save')} needsNetwork loading={isSubmitting} onPress={submit} />
        </ActionBar>
      }
    >
      <SettingsFields control={control} />
      <LeaveGuard dirty={isDirty || Object.keys(dirtyFields).length > 0} />
    </Screen>
  );
}

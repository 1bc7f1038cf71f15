import { accountRoutes } from '@halbeej/core/accounts/api';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { LinkText } from '@/components/ui/LinkText';
import { ProblemNotice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useSignOut } from '@/hooks/useSignOut';
import { useUser } from '@/hooks/useUser';
import { useEditMeMutation } from '@/store/endpoints/session';
import { AuthPage } from './AuthPage';

export function NameScreen(): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const signOut = useSignOut();
  const [editMe] = useEditMeMutation();
  const form = useZodForm(accountRoutes.editMe.body, { name: '' });
  const { submit, isSubmitting, error } = useSubmit(form, (body) => editMe({ body }).unwrap());

  if (!user) return <Redirect href="/sign-in" />;
  return (
    <AuthPage title={t('auth.name.title')} hint={t('auth.name.hint')} back={false}>
      <TextField
        control={form.control}
        name="name"
        label={t('auth.name.label')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <ProblemNotice error={error} />
      <Button label={t('common.continue')} loading={isSubmitting} onPress={submit} />
      <LinkText label={t('account.signOut.action')} onPress={signOut} />
    </AuthPage>
  );
}

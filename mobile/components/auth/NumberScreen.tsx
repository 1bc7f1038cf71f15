import { accountRoutes } from '@halbeej/core/accounts/api';
import { parsePhone } from '@halbeej/core/values/digits';
import { SECOND } from '@halbeej/core/values/time';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { LinkText } from '@/components/ui/LinkText';
import { ProblemNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useRequestCodeMutation } from '@/store/endpoints/auth';
import { asProblem } from '@/store/problem';
import { AuthPage } from './AuthPage';
import { SentCodeContext } from './sentCode';
import { retryAfter, useWait } from './useWait';

export function NumberScreen(): ReactNode {
  const { t, language } = useLocale();
  const { span } = useDates();
  const navigation = useNavigation();
  const { setSent } = use(SentCodeContext);
  const [requestCode, request] = useRequestCodeMutation();
  const [waitLeft, startWait] = useWait();
  const form = useZodForm(accountRoutes.requestCode.body, { phone: '' });
  const typedPhone = parsePhone(useWatch({ control: form.control, name: 'phone' }));
  // A refusal is about one number, and says nothing of the next one typed.
  const error = request.originalArgs?.body.phone === typedPhone ? request.error : undefined;
  const mustWait = error !== undefined && waitLeft > 0;

  const askForCode = (phone: string, resendAfterSeconds: number): void => {
    setSent({ phone, resendAfterSeconds });
    // A slow reply must not pull back someone who has given up and left.
    if (navigation.isFocused()) router.navigate('/code');
  };
  const { submit, isSubmitting } = useSubmit(form, async ({ phone }) => {
    const reply = await requestCode({ body: { phone, language } });
    if (reply.data) askForCode(phone, reply.data.resendAfterSeconds);
    else startWait(retryAfter(reply.error) ?? 0);
  });

  return (
    <AuthPage title={t('auth.number.title')} hint={t('auth.number.hint')}>
      <TextField
        control={form.control}
        name="phone"
        label={t('auth.number.label')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel-national"
        onSubmitEditing={submit}
      />
      <ProblemNotice error={error} />
      {mustWait && (
        <Text variant="label" align="center">
          {t('auth.tryAgainIn', { span: span(waitLeft) })}
        </Text>
      )}
      <Button
        label={t('auth.number.submit')}
        loading={isSubmitting}
        disabled={mustWait}
        onPress={submit}
      />
      {/* On a weak signal the SMS can arrive though the reply to the request was lost. */}
      {typedPhone && asProblem(error).code === 'code_sent_too_often' && (
        <LinkText
          label={t('auth.code.haveOne')}
          onPress={() => askForCode(typedPhone, waitLeft / SECOND)}
        />
      )}
    </AuthPage>
  );
}

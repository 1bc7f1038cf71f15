import { accountRoutes, SIGN_IN_CODE_LENGTH } from '@halbeej/core/accounts/api';
import { formatPhone } from '@halbeej/core/values/digits';
import { Redirect, router } from 'expo-router';
import { type ReactNode, use, useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { CodeBoxes } from '@/components/ui/CodeBoxes';
import { Field } from '@/components/ui/form/Field';
import { useFieldErrorText } from '@/components/ui/form/fieldError';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { LinkText } from '@/components/ui/LinkText';
import { ProblemNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/Toast';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/store/endpoints/auth';
import { asProblem, isDefinite } from '@/store/problem';
import { signedIn } from '@/store/session';
import { AuthPage } from './AuthPage';
import { type SentCode, SentCodeContext } from './sentCode';
import { retryAfter, useWait } from './useWait';

export function CodeScreen(): ReactNode {
  const { sent } = use(SentCodeContext);
  return sent ? <CodeForm {...sent} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ phone, resendAfterSeconds }: SentCode): ReactNode {
  const { t, language } = useLocale();
  const { span } = useDates();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const [waitLeft, startWait] = useWait(resendAfterSeconds);
  const [problem, setProblem] = useState<unknown>();
  const form = useZodForm(accountRoutes.verifyCode.body, { phone, code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const codeError = useFieldErrorText(fieldState.error?.message);

  const fail = (error: unknown): void => {
    setProblem(error);
    const seconds = retryAfter(error);
    if (seconds) startWait(seconds);
  };

  const { submit, isSubmitting } = useSubmit(form, async (body) => {
    setProblem(undefined);
    const { data, error } = await verifyCode({ body: { ...body, language } });
    if (data) return dispatch(signedIn({ token: data.token, user: data.user }));
    fail(error);
    // After a lost connection the same code is worth another try.
    if (isDefinite(asProblem(error)) || retryAfter(error)) form.reset();
  });

  const resend = async (): Promise<void> => {
    setProblem(undefined);
    const { data, error } = await requestCode({ body: { phone, language } });
    if (!data) return fail(error);
    form.reset();
    startWait(data.resendAfterSeconds);
    toast(t('auth.code.resent'));
  };

  const enter = (code: string): void => {
    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length === SIGN_IN_CODE_LENGTH && code !== field.value) void submit();
  };

  return (
    <AuthPage
      title={t('auth.code.title')}
      hint={t('auth.code.hint', { phone: formatPhone(phone) })}
    >
      <Field error={codeError}>
        <CodeBoxes
          label={t('auth.code.label')}
          length={SIGN_IN_CODE_LENGTH}
          value={field.value}
          onChange={enter}
          invalid={fieldState.invalid}
        />
      </Field>
      <ProblemNotice error={problem} />
      <Button label={t('auth.code.submit')} loading={isSubmitting} onPress={submit} />
      <Row spread wrap>
        <LinkText
          label={
            waitLeft > 0 ? t('auth.code.resendIn', { span: span(waitLeft) }) : t('auth.code.resend')
          }
          disabled={waitLeft > 0 || isResending}
          onPress={resend}
        />
        <LinkText
          label={t('auth.code.changeNumber')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </Row>
    </AuthPage>
  );
}

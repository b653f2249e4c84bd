import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  ErrorBanner,
  IconTile,
  Input,
} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useAsyncAction} from '../../../hooks/use-async-action';
import {useCountdown} from '../../../hooks/use-countdown';
import {useErrorMessage} from '../../../hooks/use-error-message';
import {useSession} from '../../../hooks/use-session';
import {useZodForm} from '../../../hooks/use-zod-form';
import {SIGN_IN_CODE_LENGTH} from '../../../models/api.model';
import {codeFormSchema, extractSignInCode} from '../sign-in-schemas';
import {AuthLayout} from './auth-layout';

interface CodeStepProps {
  email: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeStep({email, onSubmit, onResend, onBack}: CodeStepProps) {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const {showSuccess} = useNotice();
  const retryAt = useSession(session => session.signInRetryAt);
  const verifySeconds = useCountdown(retryAt.verifyCode);
  const resendSeconds = useCountdown(retryAt.requestCode);
  const form = useZodForm(codeFormSchema, {code: ''});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'code',
  });
  const [error, setError] = useState<unknown>();

  const verification = useAsyncAction(onSubmit, setError);
  const resending = useAsyncAction(async () => {
    setError(undefined);
    await onResend();
    form.reset();
    showSuccess(t('code.resent'));
  }, setError);

  function submitCode() {
    if (verifySeconds === 0) {
      setError(undefined);
      form.handleSubmit(({code}) => verification.run(code))();
    }
  }

  function changeCode(text: string) {
    const code = extractSignInCode(text);
    const isNewCode = code !== field.value;
    field.onChange(code);
    if (isNewCode && code.length === SIGN_IN_CODE_LENGTH) {
      submitCode();
    }
  }

  return (
    <AuthLayout
      illustration={<IconTile name="shield-checkmark-outline" size="hero" />}
      title={t('code.title')}
      subtitle={
        <>
          {t('code.sentTo')} <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
      onBack={onBack}>
      <Input
        autoFocus
        variant="code"
        label={t('code.label')}
        hint={t('code.hint')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        selectTextOnFocus
        value={field.value}
        error={fieldState.error && getErrorMessage(fieldState.error.message)}
        onChange={changeCode}
        onSubmitEditing={submitCode}
      />
      <ErrorBanner error={error} />
      <Button
        label={
          verifySeconds > 0
            ? t('code.retryIn', {seconds: verifySeconds})
            : t('code.submit')
        }
        isDisabled={verifySeconds > 0}
        isBusy={verification.isBusy}
        onPress={submitCode}
      />
      {resendSeconds > 0 ? (
        <AppText
          isTabular
          variant="control"
          tone="muted"
          className="text-center">
          {t('code.resendIn', {seconds: resendSeconds})}
        </AppText>
      ) : (
        <Button
          variant="plain"
          size="small"
          label={t('code.resend')}
          isBusy={resending.isBusy}
          className="-my-3"
          onPress={resending.run}
        />
      )}
    </AuthLayout>
  );
}

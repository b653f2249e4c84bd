import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  ErrorBanner,
  Logo,
  TextField,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/use-form-submit';
import {useZodForm} from '../../../hooks/use-zod-form';
import {emailFormSchema} from '../sign-in-schemas';
import {AuthLayout} from './auth-layout';

interface EmailStepProps {
  initialEmail: string;
  onSendCode(email: string): Promise<void>;
  /** For a user whose app was closed while they read their mail. */
  onEnterCode(email: string): void;
  onBack?(): void;
}

export function EmailStep({
  initialEmail,
  onSendCode,
  onEnterCode,
  onBack,
}: EmailStepProps) {
  const {t} = useTranslation(['auth', 'common']);
  const form = useZodForm(emailFormSchema, {email: initialEmail});
  const {submit, isBusy, error} = useFormSubmit(form, ({email}) =>
    onSendCode(email),
  );
  return (
    <AuthLayout
      illustration={
        <View className="rounded-full bg-brand-wash p-6">
          <Logo size={76} />
        </View>
      }
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      onBack={onBack}>
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button
        label={error ? t('common:actions.retry') : t('signIn.sendCode')}
        isBusy={isBusy}
        onPress={submit}
      />
      <AppText variant="caption" tone="muted" className="text-center">
        {t('signIn.hint')}
      </AppText>
      <Button
        variant="plain"
        size="small"
        label={t('signIn.haveCode')}
        className="-my-2"
        onPress={form.handleSubmit(({email}) => onEnterCode(email))}
      />
    </AuthLayout>
  );
}

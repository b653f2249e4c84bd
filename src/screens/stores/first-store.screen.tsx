import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  IconButton,
  IconTile,
  ScrollScreen,
  TextField,
} from '../../components';
import {useBackHandler} from '../../hooks/use-back-handler';
import {useConfirmDiscard} from '../../hooks/use-confirm-discard';
import {useFormSubmit} from '../../hooks/use-form-submit';
import {useSession} from '../../hooks/use-session';
import {useSignOut} from '../../hooks/use-sign-out';
import {DeleteAccountButton} from '../account/components/delete-account-button';
import {CanvasStatusBar} from '../startup/canvas-status-bar';
import {
  CurrencyField,
  ProfileFields,
  TaxRateField,
} from './components/store-fields';
import {useCheckAccess} from './use-check-access';
import {useCreateStore} from './use-create-store';

export function FirstStoreScreen({onBack}: {onBack?(): void}) {
  const {t} = useTranslation(['stores', 'auth', 'common']);
  const email = useSession(session => session.activeAccount?.email);
  const {form, createStore} = useCreateStore();
  const {submit, isBusy, error} = useFormSubmit(form, createStore);
  const checkAccess = useCheckAccess();
  const signOut = useSignOut();
  const {isDirty} = useFormState({control: form.control});
  const confirmDiscard = useConfirmDiscard();
  useBackHandler(onBack !== undefined, leaveForm);

  async function leaveForm() {
    if (!isDirty || (await confirmDiscard())) {
      onBack?.();
    }
  }

  return (
    <ScrollScreen
      isHeaderless
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('create')} isBusy={isBusy} onPress={submit} />
        </>
      }>
      <CanvasStatusBar />
      <View className="flex-row items-center justify-between">
        {onBack ? (
          <IconButton
            icon="arrow-back"
            label={t('common:actions.back')}
            className="-ml-2"
            onPress={leaveForm}
          />
        ) : (
          <IconTile name="storefront-outline" size="large" />
        )}
        <Button
          variant="plain"
          size="small"
          icon="log-out-outline"
          label={t('auth:signOut.action')}
          className="-mr-3"
          onPress={signOut}
        />
      </View>
      <View className="gap-1">
        <AppText role="heading" variant="headline">
          {t('firstStore.title')}
        </AppText>
        <AppText tone="muted">{t('firstStore.subtitle')}</AppText>
      </View>
      <Banner
        icon="people"
        message={t('firstStore.employeeHint', {email})}
        action={{label: t('firstStore.checkInvitation'), onPress: checkAccess}}
      />
      <ProfileFields control={form.control} />
      <TextField
        control={form.control}
        name="ownerName"
        label={t('fields.ownerName')}
        hint={t('fields.ownerNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        isOptional
      />
      <TaxRateField control={form.control} />
      <CurrencyField control={form.control} />
      <DeleteAccountButton variant="plain" />
    </ScrollScreen>
  );
}

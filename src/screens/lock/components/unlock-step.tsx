import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, Button} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useRuntime} from '../../../context/runtime.context';
import type {Account} from '../../../services/session/session.types';
import {SignInFlow} from '../../auth/sign-in-flow';
import {LockLayout} from './lock-layout';
import {ThrottledPinPad} from './throttled-pin-pad';

interface UnlockStepProps {
  account: Account;
  onBack(): void;
}

/** Makes `account` active by its PIN, or by an e-mailed code, which resets the PIN. */
export function UnlockStep({account, onBack}: UnlockStepProps) {
  const {userId, name, email, hasPin} = account;
  const {t} = useTranslation(['shifts', 'common']);
  const runtime = useRuntime();
  const {confirm, showWarning} = useNotice();
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  async function confirmPinReset() {
    setIsPinForgotten(
      await confirm({
        title: t('lock.resetTitle'),
        message: t('lock.resetMessage', {email}),
        confirmLabel: t('common:actions.continue'),
      }),
    );
  }

  async function removeAccount() {
    // Anyone at the lock screen can do this, so it must not stop records from being sent.
    if (runtime.getUnsentCount(userId) > 0) {
      showWarning(t('lock.removeUnsent', {name}));
      return;
    }
    const isConfirmed = await confirm({
      title: t('lock.removeTitle', {name}),
      message: t('lock.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runtime.signOut(userId);
    }
  }

  if (isPinForgotten || !hasPin) {
    return <SignInFlow initialEmail={email} onCancel={onBack} />;
  }
  return (
    <LockLayout
      illustration={<Avatar name={name} size="large" />}
      title={name}
      subtitle={t('pin.enter')}
      action={{
        icon: 'person-remove-outline',
        label: t('lock.remove'),
        onPress: removeAccount,
      }}
      onBack={onBack}>
      <ThrottledPinPad
        userId={userId}
        onSubmit={pin => runtime.switchAccount(userId, pin)}
      />
      <Button
        variant="plain"
        size="small"
        label={t('lock.forgotPin')}
        onPress={confirmPinReset}
      />
    </LockLayout>
  );
}

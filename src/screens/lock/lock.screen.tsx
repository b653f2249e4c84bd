import {useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, Badge, Button, ListRow, Logo} from '../../components';
import {useRuntime} from '../../context/runtime.context';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useSession} from '../../hooks/use-session';
import type {Account} from '../../services/session/session.types';
import {SignInFlow} from '../auth/sign-in-flow';
import {LockLayout} from './components/lock-layout';
import {UnlockStep} from './components/unlock-step';

function AccountRow({account, onPress}: {account: Account; onPress(): void}) {
  const {t} = useTranslation('shifts');
  const runtime = useRuntime();
  const unsentCount = useSyncExternalStore(runtime.subscribe, () =>
    runtime.getUnsentCount(account.userId),
  );
  return (
    <ListRow
      leading={<Avatar name={account.name} />}
      title={account.name}
      subtitle={account.email}
      onPress={onPress}>
      {unsentCount > 0 && (
        <Badge
          tone="caution"
          icon="cloud-upload"
          label={t('lock.unsent', {unsentCount})}
        />
      )}
    </ListRow>
  );
}

/** Shown while cashiers are signed in on the phone and none is active. */
export function LockScreen() {
  const {t} = useTranslation('shifts');
  const accounts = useSession(session => session.accounts);
  const signIn = useDisclosure();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedAccount = accounts.find(
    ({userId}) => userId === selectedUserId,
  );

  if (signIn.isOpen) {
    return <SignInFlow onCancel={signIn.close} />;
  }
  if (selectedAccount) {
    return (
      <UnlockStep
        account={selectedAccount}
        onBack={() => setSelectedUserId(null)}
      />
    );
  }
  return (
    <LockLayout
      illustration={<Logo size={76} />}
      title={t('lock.title')}
      subtitle={t('lock.subtitle')}>
      {[...accounts]
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(account => (
          <AccountRow
            key={account.userId}
            account={account}
            onPress={() => setSelectedUserId(account.userId)}
          />
        ))}
      <Button
        variant="tinted"
        icon="person-add-outline"
        label={t('lock.addCashier')}
        className="mt-2"
        onPress={signIn.open}
      />
      <Button
        variant="plain"
        size="small"
        label={t('lock.ownerSignIn')}
        onPress={signIn.open}
      />
    </LockLayout>
  );
}

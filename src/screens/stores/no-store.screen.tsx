import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, EmptyState, ScrollScreen} from '../../components';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useSession} from '../../hooks/use-session';
import {useSignOut} from '../../hooks/use-sign-out';
import {useSyncStatus} from '../../hooks/use-sync-status';
import {DeleteAccountButton} from '../account/components/delete-account-button';
import {CanvasStatusBar} from '../startup/canvas-status-bar';
import {HandedOverSection} from '../sync/components/handed-over-section';
import {FirstStoreScreen} from './first-store.screen';
import {useCheckAccess} from './use-check-access';

/** For an account without a store: a new owner, or a deactivated employee. */
export function NoStoreScreen() {
  const {t} = useTranslation(['stores', 'auth']);
  const email = useSession(session => session.activeAccount?.email);
  const hasFormerStores = useSession(session => session.hasFormerStores);
  const {pendingCount} = useSyncStatus();
  const storeForm = useDisclosure();
  const checkAccess = useCheckAccess();
  const signOut = useSignOut();
  const [checkCount, setCheckCount] = useState(0);

  async function checkAgain() {
    await checkAccess();
    setCheckCount(count => count + 1);
  }

  if (!hasFormerStores) {
    return <FirstStoreScreen />;
  }
  if (storeForm.isOpen) {
    return <FirstStoreScreen onBack={storeForm.close} />;
  }
  return (
    <ScrollScreen
      isHeaderless
      isCentered
      footer={
        <Button
          variant="outlined"
          icon="log-out-outline"
          label={t('auth:signOut.action')}
          onPress={signOut}
        />
      }>
      <CanvasStatusBar />
      <EmptyState
        icon="lock-closed-outline"
        tone="caution"
        title={t('noAccess.title')}
        message={t('noAccess.message', {email})}
        action={{
          label: t('noAccess.checkAgain'),
          icon: 'refresh',
          onPress: checkAgain,
        }}
        secondaryAction={{
          label: t('noAccess.createOwn'),
          onPress: storeForm.open,
        }}
      />
      {pendingCount > 0 && (
        <Banner
          tone="caution"
          icon="cloud-upload"
          message={t('noAccess.unsent', {count: pendingCount})}
        />
      )}
      <HandedOverSection refreshCount={checkCount} />
      <DeleteAccountButton variant="plain" />
    </ScrollScreen>
  );
}

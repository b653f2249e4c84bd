import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ScrollScreen} from '../../components';
import {useRuntime} from '../../context/runtime.context';
import {usePermission} from '../../hooks/use-permission';
import {useSession} from '../../hooks/use-session';
import {useSyncStatus} from '../../hooks/use-sync-status';
import type {ScreenProps} from '../../navigation/types';
import {HistoryGate} from '../startup/history-gate';
import {DeviceSection} from './components/device-section';
import {HandedOverSection} from './components/handed-over-section';
import {HandoverNotice} from './components/handover-notice';
import {SetAsideSection} from './components/set-aside-section';
import {StatusCard} from './components/status-card';
import {UnsentSections} from './components/unsent-sections';
import {useHandovers} from './use-handovers';

export function SyncScreen({navigation}: ScreenProps<'Sync'>) {
  const {t} = useTranslation(['sync', 'shell']);
  const {sync} = useRuntime();
  const queryClient = useQueryClient();
  const isOwner = usePermission('owner');
  const email = useSession(session => session.activeAccount?.email);
  const {isSignInNeeded, pendingCount} = useSyncStatus();
  const handoverCount = useHandovers().data?.pendingCount ?? 0;
  const [syncCount, setSyncCount] = useState(0);

  async function sendNow() {
    await sync.sendNow();
    setSyncCount(count => count + 1);
    await queryClient.invalidateQueries({type: 'active'});
  }

  return (
    <ScrollScreen
      footer={
        isSignInNeeded ? (
          <Button
            icon="log-in-outline"
            label={t('shell:banners.signInAgain')}
            onPress={() => navigation.navigate('SignIn', {email})}
          />
        ) : (
          <Button
            icon="sync"
            label={pendingCount > 0 ? t('sendNow') : t('syncNow')}
            onPress={sendNow}
          />
        )
      }>
      <StatusCard />
      {handoverCount > 0 && <HandoverNotice count={handoverCount} />}
      <UnsentSections />
      <HandedOverSection refreshCount={syncCount} />
      <HistoryGate>{isOwner && <DeviceSection />}</HistoryGate>
      <SetAsideSection />
    </ScrollScreen>
  );
}

import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  PlainRow,
  ProgressBar,
  ScrollScreen,
} from '../../components';
import {useIsHistoryLoaded, useLoadProgress} from '../../hooks/use-session';
import {useSyncStatus} from '../../hooks/use-sync-status';

function HistoryProgressCard() {
  const {t} = useTranslation('shell');
  const {isOnline} = useSyncStatus();
  const progress = useLoadProgress();
  return (
    <Card padding="none" className="px-1 pb-4">
      <PlainRow
        icon={isOnline ? 'cloud-download-outline' : 'cloud-offline-outline'}
        title={t('history.title')}
        subtitle={isOnline ? t('history.message') : t('history.offline')}
        trailing={
          <AppText isTabular variant="heading" tone="brand">
            {`${Math.floor(progress * 100)}%`}
          </AppText>
        }
      />
      <View className="px-3">
        <ProgressBar progress={progress} label={t('history.title')} />
      </View>
    </Card>
  );
}

interface HistoryGateProps extends PropsWithChildren {
  /** Set it when `children` are a whole screen. */
  isScreen?: boolean;
}

/** Shows the download's progress in place of figures that need the store's whole history. */
export function HistoryGate({isScreen, children}: HistoryGateProps) {
  const isHistoryLoaded = useIsHistoryLoaded();
  if (isHistoryLoaded) {
    return children;
  }
  return isScreen ? (
    <ScrollScreen>
      <HistoryProgressCard />
    </ScrollScreen>
  ) : (
    <HistoryProgressCard />
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useSession} from '../../hooks/use-session';
import {useSyncStatus} from '../../hooks/use-sync-status';
import {HandoverNotice} from '../../screens/sync/components/handover-notice';
import {usePendingHandoverCount} from '../../screens/sync/use-handovers';

/** Sync problems that only the user can fix. */
export function StatusBanners() {
  const {t} = useTranslation('shell');
  const navigation = useAppNavigation();
  const email = useSession(session => session.activeAccount?.email);
  const {isSignInNeeded, isUpdateNeeded, clockSkewMs} = useSyncStatus();
  const handoverCount = usePendingHandoverCount();
  const [isClockDismissed, setIsClockDismissed] = useState(false);
  const showsClock = clockSkewMs !== null && !isClockDismissed;

  if (
    !isSignInNeeded &&
    !isUpdateNeeded &&
    !showsClock &&
    handoverCount === 0
  ) {
    return null;
  }
  return (
    <View className="bg-canvas">
      <View className="w-full max-w-content gap-2 self-center px-4 pt-3">
        {isSignInNeeded && (
          <Banner
            tone="negative"
            message={t('banners.signInNeeded')}
            action={{
              label: t('banners.signInAgain'),
              onPress: () => navigation.navigate('SignIn', {email}),
            }}
          />
        )}
        {isUpdateNeeded && (
          <Banner
            tone="caution"
            icon="arrow-up-circle"
            message={t('banners.updateNeeded')}
          />
        )}
        {handoverCount > 0 && <HandoverNotice count={handoverCount} />}
        {showsClock && (
          <Banner
            tone="caution"
            icon="time"
            message={
              clockSkewMs > 0
                ? t('banners.clockAhead')
                : t('banners.clockBehind')
            }
            action={{
              label: t('banners.dismiss'),
              onPress: () => setIsClockDismissed(true),
            }}
          />
        )}
      </View>
    </View>
  );
}

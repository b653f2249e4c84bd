import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable, type IconName} from '../../components';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {useSyncStatus} from '../../hooks/use-sync-status';
import type {SyncStatus} from '../../services/sync-status.types';
import {joinClassNames} from '../../utils/class-names';

type CapsuleState = 'pending' | 'offline' | 'loading' | 'sent';

const STATE_ICONS: Record<CapsuleState, IconName> = {
  pending: 'cloud-upload',
  offline: 'cloud-offline',
  loading: 'cloud-download',
  sent: 'cloud-done',
};

function getCapsuleState(
  {pendingCount, isOnline}: SyncStatus,
  isHistoryLoaded: boolean,
): CapsuleState {
  if (pendingCount > 0) {
    return 'pending';
  }
  if (!isOnline) {
    return 'offline';
  }
  return isHistoryLoaded ? 'sent' : 'loading';
}

/** The count of unsent records. When compact it shows the number without words. */
export function SyncCapsule({isCompact}: {isCompact: boolean}) {
  const {t} = useTranslation('shell');
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const {pendingCount, refusedCount, isOnline} = status;

  const state = getCapsuleState(status, useIsHistoryLoaded());
  const label = t(`syncCapsule.${state}`, {pendingCount});
  const icon = STATE_ICONS[isOnline ? state : 'offline'];
  const tone = refusedCount > 0 ? 'onCaution' : 'onFill';

  return (
    <Touchable
      aria-label={t('syncCapsule.label', {status: label})}
      onPress={() => navigation.navigate('Sync')}
      className="min-h-11 min-w-11 items-end justify-center">
      <View
        className={joinClassNames(
          'min-h-8 flex-row items-center gap-1.5 rounded-full px-2.5',
          refusedCount > 0 ? 'bg-caution-fill' : 'bg-shade',
        )}>
        <Icon
          name={refusedCount > 0 ? 'warning' : icon}
          size={16}
          tone={tone}
        />
        {(!isCompact || pendingCount > 0) && (
          <AppText
            isTabular
            variant="captionStrong"
            tone={tone}
            maxFontSizeMultiplier={1.2}>
            {isCompact ? pendingCount : label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

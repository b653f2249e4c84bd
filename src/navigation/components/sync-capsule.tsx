import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useSyncStatus} from '../../hooks/use-sync-status';
import type {SyncStatus} from '../../services/sync-status.types';
import {joinClassNames} from '../../utils/class-names';

function getIconName({refusedCount, pendingCount, isOnline}: SyncStatus) {
  if (refusedCount > 0) {
    return 'warning';
  }
  if (!isOnline) {
    return 'cloud-offline';
  }
  return pendingCount > 0 ? 'cloud-upload' : 'cloud-done';
}

/** The count of unsent records. When compact it shows the number without words. */
export function SyncCapsule({isCompact}: {isCompact: boolean}) {
  const {t} = useTranslation('shell');
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const {pendingCount, refusedCount, isOnline} = status;

  const idleLabel = isOnline ? t('syncCapsule.sent') : t('syncCapsule.offline');
  const label =
    pendingCount > 0 ? t('syncCapsule.pending', {pendingCount}) : idleLabel;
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
        <Icon name={getIconName(status)} size={16} tone={tone} />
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

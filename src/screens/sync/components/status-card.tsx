import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  Divider,
  IconTile,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useSyncStatus} from '../../../hooks/use-sync-status';
import type {SyncStatus} from '../../../services/sync-status.types';

const STATE_ICONS = {
  signInNeeded: {name: 'lock-closed-outline', tone: 'negative'},
  refused: {name: 'warning-outline', tone: 'caution'},
  pending: {name: 'cloud-upload-outline', tone: 'brand'},
  offline: {name: 'cloud-offline-outline', tone: 'caution'},
  sent: {name: 'cloud-done-outline', tone: 'positive'},
} as const;

function getState(status: SyncStatus): keyof typeof STATE_ICONS {
  if (status.isSignInNeeded) {
    return 'signInNeeded';
  }
  if (status.refusedCount > 0) {
    return 'refused';
  }
  if (status.pendingCount > 0) {
    return 'pending';
  }
  return status.isOnline ? 'sent' : 'offline';
}

export function StatusCard() {
  const {t} = useTranslation('sync');
  const {formatDateTime} = useFormat();
  const status = useSyncStatus();
  const {refusedCount, pendingCount, isOnline, lastContactAt} = status;
  const state = getState(status);
  return (
    <Card radius="large">
      <View className="flex-row items-center gap-3">
        <IconTile size="large" {...STATE_ICONS[state]} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="heading">
            {t(`status.${state}.title`, {count: refusedCount || pendingCount})}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t(`status.${state}.message`)}
          </AppText>
        </View>
      </View>
      <Divider className="mb-2 mt-4" />
      <SummaryRow label={t('connection')}>
        <Badge
          tone={isOnline ? 'positive' : 'caution'}
          label={isOnline ? t('connected') : t('notConnected')}
        />
      </SummaryRow>
      <SummaryRow
        label={t('lastContact')}
        value={
          lastContactAt === null ? t('never') : formatDateTime(lastContactAt)
        }
      />
    </Card>
  );
}

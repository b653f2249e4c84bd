import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  IconButton,
  IconTile,
  ProgressBar,
} from '../../../components';
import {useStoreSettings} from '../../../hooks/use-store-selector';
import {useSyncStatus} from '../../../hooks/use-sync-status';
import {useStoreExport} from '../use-store-export';

export function ExportCard() {
  const {t} = useTranslation(['account', 'common']);
  const {name: storeName} = useStoreSettings();
  const {isOnline} = useSyncStatus();
  const {percent, unsharedFile, startExport, shareFile, cancelExport} =
    useStoreExport();
  const isRunning = percent !== undefined;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name="document-text-outline" tone="positive" />
        <AppText variant="rowTitle" className="flex-1">
          {t('export.heading', {storeName})}
        </AppText>
      </View>
      <AppText tone="muted">{t('export.hint')}</AppText>
      {!isOnline && (
        <Banner
          tone="caution"
          icon="cloud-offline"
          message={t('export.offline')}
        />
      )}
      {unsharedFile ? (
        <Button
          tone="positive"
          icon="share-social-outline"
          label={t('export.share')}
          onPress={() => shareFile(unsharedFile)}
        />
      ) : (
        <Button
          icon="download-outline"
          label={isRunning ? t('export.running') : t('export.start')}
          onPress={startExport}
        />
      )}
      {isRunning && (
        <View className="-mb-2 -mr-2 flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar progress={percent / 100} label={t('export.running')} />
          </View>
          <AppText isTabular variant="bodyStrong" tone="brand">
            {`${percent}%`}
          </AppText>
          <IconButton
            icon="close"
            label={t('common:actions.cancel')}
            onPress={cancelExport}
          />
        </View>
      )}
    </Card>
  );
}

import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Banner, Button, IconTile, ProgressBar} from '../../components';
import {useRuntime} from '../../context/runtime.context';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useLoadProgress, useSession} from '../../hooks/use-session';
import {useSignOut} from '../../hooks/use-sign-out';
import {useSyncStatus} from '../../hooks/use-sync-status';
import {SHADOWS} from '../../utils/theme';
import {StoreSwitcherSheet} from '../stores/components/store-switcher-sheet';

/** Shown until this phone has the store's catalogue. */
export function FirstSyncScreen() {
  const {t} = useTranslation(['shell', 'auth', 'stores', 'common']);
  const {top, bottom} = useSafeAreaInsets();
  const runtime = useRuntime();
  const storeName = useSession(
    session => session.activeStore?.membership.storeName,
  );
  const hasOtherStores = useSession(session => session.memberships.length > 1);
  const {isOnline} = useSyncStatus();
  const progress = useLoadProgress();
  const signOut = useSignOut();
  const switcher = useDisclosure();
  const percentage = `${Math.round(progress * 100)}%` as const;

  return (
    <View
      className="flex-1 bg-canvas"
      style={{paddingTop: top, paddingBottom: bottom}}>
      <View
        className="absolute inset-x-0 bottom-0 bg-brand-fill"
        style={{height: percentage}}
      />
      <ScrollView contentContainerClassName="grow items-center justify-center p-6">
        <View
          className="w-full max-w-sm gap-4 rounded-sheet bg-surface p-6"
          style={SHADOWS.floating}>
          <View className="items-center gap-2">
            <IconTile name="cloud-download-outline" size="hero" />
            <AppText role="heading" variant="heading" className="text-center">
              {t('firstSync.title', {storeName})}
            </AppText>
            <AppText isTabular variant="display" tone="brand">
              {percentage}
            </AppText>
          </View>
          <ProgressBar progress={progress} label={t('common:states.loading')} />
          {isOnline ? (
            <AppText tone="muted" className="text-center">
              {t('firstSync.message')}
            </AppText>
          ) : (
            <Banner
              tone="caution"
              icon="cloud-offline"
              message={t('firstSync.offline')}
              action={{
                label: t('common:actions.retry'),
                onPress: () => runtime.sync.sendNow(),
              }}
            />
          )}
          <View className="-mb-2">
            {hasOtherStores && (
              <Button
                variant="plain"
                size="small"
                label={t('stores:switcher.title')}
                onPress={switcher.open}
              />
            )}
            <Button
              variant="plain"
              size="small"
              label={t('auth:signOut.action')}
              onPress={signOut}
            />
          </View>
        </View>
      </ScrollView>
      {switcher.isOpen && <StoreSwitcherSheet onClose={switcher.close} />}
    </View>
  );
}

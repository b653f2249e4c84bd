import {DrawerActions} from '@react-navigation/native';
import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components';
import {HeaderTitle} from './header-title';
import {StatusBanners} from './status-banners';
import {SyncCapsule} from './sync-capsule';

/** A pushed screen can set `title` and `headerRight` with `navigation.setOptions`. */
export function AppHeader({
  navigation,
  route,
  options,
}: NativeStackHeaderProps) {
  const {t} = useTranslation(['shell', 'common']);
  const {top, left, right} = useSafeAreaInsets();
  const isRoot = route.name === 'Tabs';
  return (
    <View role="banner">
      <View
        className="bg-brand-fill"
        style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
        <View className="min-h-[60px] flex-row items-center gap-1 py-1 pl-1.5 pr-3">
          {isRoot ? (
            <IconButton
              isOnFill
              icon="menu"
              label={t('drawer.open')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          ) : (
            <IconButton
              isOnFill
              icon="arrow-back"
              label={t('common:actions.back')}
              onPress={navigation.goBack}
            />
          )}
          {/* Switching stores drops the back stack, and a pushed form's input with it. */}
          <HeaderTitle title={options.title} canSwitchStore={isRoot} />
          {options.headerRight?.({canGoBack: !isRoot})}
          {route.name !== 'Sync' && <SyncCapsule isCompact={!isRoot} />}
        </View>
      </View>
      {isRoot && <StatusBanners />}
    </View>
  );
}

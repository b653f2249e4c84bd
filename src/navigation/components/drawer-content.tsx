import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Icon, Touchable} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {useSession} from '../../hooks/use-session';
import {useStoreSettings} from '../../hooks/use-store-selector';
import {NAMESPACES} from '../../locales';
import {listDrawerSections} from '../drawer-sections';
import {DrawerFooter} from './drawer-footer';
import {DrawerHeader} from './drawer-header';

// Memoized, because the navigator renders its content again on every navigation.
const DrawerMenu = memo(function DrawerMenu({
  navigation,
}: Pick<DrawerContentComponentProps, 'navigation'>) {
  const {t} = useTranslation(NAMESPACES);
  const {access} = useStoreContext();
  const settings = useStoreSettings();
  const storeCount = useSession(session => session.memberships.length);

  function openRoute(name: string) {
    navigation.navigate('Stack', {screen: name});
    navigation.closeDrawer();
  }

  return (
    <>
      <DrawerHeader onOpenRoute={openRoute} />
      <ScrollView contentContainerClassName="px-3 pb-2">
        {listDrawerSections(access, {settings, storeCount}).map(
          ({group, items}) => (
            <View key={group}>
              <AppText variant="label" tone="muted" className="px-3 pb-1 pt-4">
                {t(`shell:drawer.groups.${group}`)}
              </AppText>
              {items.map(item => (
                <Touchable
                  key={item.name}
                  onPress={() => openRoute(item.name)}
                  className="min-h-11 flex-row items-center gap-3.5 rounded-button px-3 py-2 active:bg-brand-wash">
                  <Icon name={item.icon} size={22} tone="brand" />
                  <AppText variant="bodyStrong" className="flex-1">
                    {t(item.title)}
                  </AppText>
                </Touchable>
              ))}
            </View>
          ),
        )}
      </ScrollView>
      <DrawerFooter onOpenRoute={openRoute} />
    </>
  );
});

export function DrawerContent({navigation}: DrawerContentComponentProps) {
  const {left} = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  return (
    <View
      role="navigation"
      aria-hidden={isClosed}
      className="flex-1 bg-surface"
      style={{paddingLeft: left}}>
      <DrawerMenu navigation={navigation} />
    </View>
  );
}

import {createDrawerNavigator} from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import {StatusBar, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../context/theme.context';
import {DrawerContent} from './components/drawer-content';
import {NAVIGATION_THEMES} from './navigation-theme';
import {StackNavigator} from './stack.navigator';

const Drawer = createDrawerNavigator<{Stack: undefined}>();

const styles = StyleSheet.create({
  drawer: {width: 304, borderTopRightRadius: 0, borderBottomRightRadius: 0},
});

export function DrawerNavigator() {
  const {t} = useTranslation('shell');
  const {scheme, colors} = useTheme();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[scheme]}>
      <StatusBar barStyle="light-content" />
      <Drawer.Navigator
        drawerContent={props => <DrawerContent {...props} />}
        screenOptions={({route}) => ({
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: t('drawer.close'),
          // On a pushed screen the same edge swipe means "back".
          swipeEnabled:
            (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
        })}>
        <Drawer.Screen name="Stack" component={StackNavigator} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

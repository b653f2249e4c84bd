import {
  getFocusedRouteNameFromRoute,
  type RouteProp,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useStoreContext} from '../context/store.context';
import {NAMESPACES} from '../locales';
import {AppHeader} from './components/app-header';
import {renderScreenBoundary} from './components/screen-boundary';
import {
  getInitialTab,
  listStackRoutes,
  listTabRoutes,
  loadScreen,
} from './permitted-routes';
import {TabNavigator} from './tab.navigator';
import type {StackParamList} from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator() {
  const {t} = useTranslation(NAMESPACES);
  const {access} = useStoreContext();

  function getTabTitle(tabsRoute: RouteProp<StackParamList, 'Tabs'>) {
    const tabName =
      getFocusedRouteNameFromRoute(tabsRoute) ?? getInitialTab(access);
    const tab = listTabRoutes(access).find(route => route.name === tabName);
    return t(tab?.title ?? 'common:appName');
  }

  return (
    <Stack.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{header: props => <AppHeader {...props} />}}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={({route}) => ({title: getTabTitle(route)})}
      />
      {listStackRoutes(access).map(route => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          getComponent={() => loadScreen(route)}
          options={{title: t(route.title), ...route.options}}
        />
      ))}
    </Stack.Navigator>
  );
}

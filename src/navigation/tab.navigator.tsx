import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStoreContext} from '../context/store.context';
import {NAMESPACES} from '../locales';
import {scheduleCataloguePreload} from '../services/catalogue-preload.service';
import {renderScreenBoundary} from './components/screen-boundary';
import {TabBar} from './components/tab-bar';
import {getInitialTab, listTabRoutes, loadScreen} from './permitted-routes';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const {t} = useTranslation(NAMESPACES);
  const context = useStoreContext();
  const {access} = context;
  const routes = listTabRoutes(access);
  useEffect(() => scheduleCataloguePreload(context), [context]);
  return (
    <Tab.Navigator
      initialRouteName={getInitialTab(access)}
      backBehavior="initialRoute"
      screenLayout={renderScreenBoundary}
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      {routes.map(route => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          getComponent={() => loadScreen(route)}
          options={{title: t(route.title)}}
        />
      ))}
    </Tab.Navigator>
  );
}

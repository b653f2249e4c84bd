import {AllStoresScreen} from '../../screens/dashboard/all-stores.screen';
import {DashboardScreen} from '../../screens/dashboard/dashboard.screen';
import type {Routes} from '../route-definition';

export type DashboardParamList = {
  Dashboard: undefined;
  AllStores: undefined;
};

export const dashboardRoutes: Routes<DashboardParamList> = {
  Dashboard: {
    getScreen: () => DashboardScreen,
    title: 'dashboard:title',
    permission: 'dashboard',
  },
  AllStores: {
    getScreen: () => AllStoresScreen,
    title: 'dashboard:allStores.title',
    permission: 'owner',
    drawer: {
      group: 'money',
      icon: 'albums-outline',
      isVisible: ({storeCount}) => storeCount > 1,
    },
  },
};

import {PaymentMethodsScreen} from '../../screens/settings/payment-methods.screen';
import {SettingsScreen} from '../../screens/settings/settings.screen';
import type {Routes} from '../route-definition';

export type SettingsParamList = {
  Settings: undefined;
  PaymentMethods: undefined;
};

export const settingsRoutes: Routes<SettingsParamList> = {
  Settings: {
    getScreen: () => SettingsScreen,
    title: 'settings:title',
    drawer: {group: 'manage', icon: 'settings-outline'},
  },
  PaymentMethods: {
    getScreen: () => PaymentMethodsScreen,
    title: 'settings:methods.title',
    permission: 'owner',
  },
};

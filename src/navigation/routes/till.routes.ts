import {PaymentScreen} from '../../screens/payment/payment.screen';
import {QrisSettingsScreen} from '../../screens/payment/qris-settings.screen';
import {CashierScreen} from '../../screens/till/cashier.screen';
import type {Routes} from '../route-definition';

export type TillParamList = {
  /** `scannedCode` is a code scanned on another screen, to be added to the cart. */
  Cashier: {scannedCode?: string} | undefined;
  Payment: undefined;
  QrisSettings: undefined;
};

export const tillRoutes: Routes<TillParamList> = {
  Cashier: {getScreen: () => CashierScreen, title: 'till:title'},
  Payment: {getScreen: () => PaymentScreen, title: 'till:payment.title'},
  QrisSettings: {
    getScreen: () => QrisSettingsScreen,
    title: 'till:qris.title',
    permission: 'owner',
  },
};

import type {IconName} from '../components';
import type {TabName} from './types';

/** In the order of the tab bar. */
export const TAB_ICONS: Record<TabName, {active: IconName; idle: IconName}> = {
  Dashboard: {active: 'home', idle: 'home-outline'},
  Cashier: {active: 'cart', idle: 'cart-outline'},
  Transactions: {active: 'receipt', idle: 'receipt-outline'},
  Products: {active: 'cube', idle: 'cube-outline'},
  Reports: {active: 'bar-chart', idle: 'bar-chart-outline'},
};

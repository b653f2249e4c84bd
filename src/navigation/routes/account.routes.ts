import {AccountScreen} from '../../screens/account/account.screen';
import type {Routes} from '../route-definition';

export type AccountParamList = {
  Account: undefined;
};

export const accountRoutes: Routes<AccountParamList> = {
  Account: {getScreen: () => AccountScreen, title: 'account:title'},
};

import type {Routes} from '../route-definition';

export type AccountParamList = {
  Account: undefined;
};

export const accountRoutes: Routes<AccountParamList> = {};

import type {Routes} from '../route-definition';

export type TillParamList = {
  Cashier: undefined;
  Payment: undefined;
};

export const tillRoutes: Routes<TillParamList> = {};

import type {Routes} from '../route-definition';

export type DashboardParamList = {
  Dashboard: undefined;
  AllStores: undefined;
};

export const dashboardRoutes: Routes<DashboardParamList> = {};

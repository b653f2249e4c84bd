import type {DayRange} from '../../models/common.model';
import type {Routes} from '../route-definition';

export type ReportsParamList = {
  Reports: undefined;
  Report: {reportId: string; range?: DayRange};
};

export const reportsRoutes: Routes<ReportsParamList> = {};

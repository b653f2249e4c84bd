import {ReportListScreen} from '../../screens/reports/report-list.screen';
import type {ReportSelection} from '../../screens/reports/components/report-filters';
import {ReportScreen} from '../../screens/reports/report.screen';
import type {ReportId} from '../../services/reports/report.types';
import type {Routes} from '../route-definition';

export type ReportsParamList = {
  Reports: undefined;
  Report: {reportId: ReportId} & Partial<ReportSelection>;
};

export const reportsRoutes: Routes<ReportsParamList> = {
  Reports: {
    getScreen: () => ReportListScreen,
    title: 'reports:title',
    permission: 'salesReports',
  },
  Report: {
    getScreen: () => ReportScreen,
    title: 'reports:title',
    permission: 'salesReports',
  },
};

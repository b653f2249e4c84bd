import {useAppNavigation} from '../../hooks/use-app-navigation';
import {usePermission} from '../../hooks/use-permission';
import type {ReportId} from '../../services/reports/report.types';
import type {ReportSelection} from '../reports/components/report-filters';

/** Returns a function that gives a tile's press handler, or undefined without the grant for reports. */
export function useReportLink() {
  const navigation = useAppNavigation();
  const canOpenReports = usePermission('salesReports');
  return (reportId: ReportId, dates: ReportSelection['dates']) =>
    canOpenReports
      ? () => navigation.navigate('Report', {reportId, dates})
      : undefined;
}

import type {ScreenProps} from '../../navigation/types';
import {REPORTS} from '../../services/reports/report-catalogue';
import {ReportView} from './components/report-view';

export function ReportScreen({route}: ScreenProps<'Report'>) {
  const {reportId, ...initialSelection} = route.params;
  return (
    <ReportView
      key={reportId}
      definition={REPORTS[reportId]}
      initialSelection={initialSelection}
    />
  );
}

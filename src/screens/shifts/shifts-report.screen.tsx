import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../components';
import {
  employeeShiftsReport,
  shiftsReport,
} from '../../services/shifts/shift-reports';
import {ReportView} from '../reports/components/report-view';

const REPORT_BY_GROUPING = {
  shift: shiftsReport,
  employee: employeeShiftsReport,
};

export function ShiftsReportScreen() {
  const {t} = useTranslation('shifts');
  const [grouping, setGrouping] =
    useState<keyof typeof REPORT_BY_GROUPING>('shift');
  return (
    <View className="flex-1 bg-canvas">
      <View className="w-full max-w-content self-center px-4 pt-3">
        <SegmentedControl
          accessibilityLabel={t('report.grouping')}
          options={[
            {value: 'shift', label: t('report.byShift')},
            {value: 'employee', label: t('report.byEmployee')},
          ]}
          value={grouping}
          onChange={setGrouping}
        />
      </View>
      <ReportView definition={REPORT_BY_GROUPING[grouping]} />
    </View>
  );
}

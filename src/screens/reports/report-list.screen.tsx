import {useTranslation} from 'react-i18next';
import {
  PlainRow,
  ScrollScreen,
  SettingsGroup,
  type IconName,
} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {hasPermission} from '../../domain/permissions';
import {useIsRoutePermitted} from '../../hooks/use-is-route-permitted';
import {useStoreSettings} from '../../hooks/use-store-selector';
import type {ScreenProps} from '../../navigation/types';
import {REPORTS} from '../../services/reports/report-catalogue';
import type {ReportId} from '../../services/reports/report.types';

const REPORT_GROUPS = [
  {
    name: 'sales',
    tone: 'brand',
    reportIds: [
      'transactions',
      'payments',
      'productSales',
      'receivables',
      'tax',
    ],
  },
  {
    name: 'money',
    tone: 'positive',
    reportIds: ['profitAndLoss', 'cashBook', 'income', 'expenses'],
  },
  {name: 'stock', tone: 'caution', reportIds: ['stock', 'purchases']},
] as const;

const REPORT_ICONS: Record<ReportId, IconName> = {
  transactions: 'receipt-outline',
  payments: 'card-outline',
  productSales: 'podium-outline',
  receivables: 'hourglass-outline',
  tax: 'calculator-outline',
  profitAndLoss: 'trending-up-outline',
  cashBook: 'wallet-outline',
  income: 'arrow-down-outline',
  expenses: 'arrow-up-outline',
  stock: 'cube-outline',
  purchases: 'bag-handle-outline',
};

export function ReportListScreen({navigation}: ScreenProps<'Reports'>) {
  const {t} = useTranslation('reports');
  const {access} = useStoreContext();
  const isRoutePermitted = useIsRoutePermitted();
  const showsShifts =
    useStoreSettings().shiftsEnabled && isRoutePermitted('ShiftsReport');
  const groups = REPORT_GROUPS.map(group => ({
    ...group,
    reportIds: group.reportIds.filter(id =>
      hasPermission(access, REPORTS[id].permission),
    ),
  })).filter(group => group.reportIds.length > 0);
  return (
    <ScrollScreen>
      {groups.map(({name, tone, reportIds}) => (
        <SettingsGroup key={name} title={t(`groups.${name}`)}>
          {reportIds.map(reportId => (
            <PlainRow
              key={reportId}
              testID={`report-${reportId}`}
              icon={REPORT_ICONS[reportId]}
              tone={tone}
              title={t(`titles.${reportId}`)}
              subtitle={t(`descriptions.${reportId}`)}
              onPress={() => navigation.navigate('Report', {reportId})}
            />
          ))}
          {name === 'sales' && showsShifts && (
            <PlainRow
              icon="time-outline"
              title={t('titles.shifts')}
              subtitle={t('descriptions.shifts')}
              onPress={() => navigation.navigate('ShiftsReport')}
            />
          )}
        </SettingsGroup>
      ))}
    </ScrollScreen>
  );
}

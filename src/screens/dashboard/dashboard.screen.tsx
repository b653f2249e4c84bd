import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Grid,
  QueryView,
  ScrollScreen,
  SegmentedControl,
  Skeleton,
  StatCard,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useRuntime} from '../../context/runtime.context';
import {
  DASHBOARD_PERIODS,
  type DashboardPeriod,
} from '../../domain/period-comparison';
import {useStoreQuery} from '../../hooks/use-store-query';
import {useToday} from '../../hooks/use-today';
import {readDashboard, type Dashboard} from '../../services/dashboard.service';
import {CASH_TOPICS} from '../../storage/record-groups';
import {HistoryGate} from '../startup/history-gate';
import {Comparison} from './components/comparison';
import {FirstProductPrompt} from './components/first-product-prompt';
import {LowStockTags} from './components/low-stock-tags';
import {RevenueCard} from './components/revenue-card';
import {RevenueChart} from './components/revenue-chart';
import {TopProducts} from './components/top-products';
import {useReportLink} from './use-report-link';

function BalanceTiles({dashboard}: {dashboard: Dashboard}) {
  const {t} = useTranslation('dashboard');
  const {formatMoney} = useFormat();
  const getReportLink = useReportLink();
  const {unpaidTotal, debtorCount, cashTotal} = dashboard;
  return (
    <Grid columnCount={cashTotal === null ? 1 : 2}>
      <StatCard
        testID="tile-unpaid"
        icon="hourglass-outline"
        tone="caution"
        label={t('unpaid')}
        value={formatMoney(unpaidTotal)}
        caption={t('debtorCount', {count: debtorCount})}
        onPress={getReportLink('receivables', 'all')}
      />
      {cashTotal !== null && (
        <StatCard
          testID="tile-cashTotal"
          icon="wallet-outline"
          tone="positive"
          label={t('cashTotal')}
          value={formatMoney(cashTotal)}
          caption={t('cashTotalHint')}
          onPress={getReportLink('cashBook', dashboard.period)}
        />
      )}
    </Grid>
  );
}

function PeriodTiles({dashboard: {period, periods}}: {dashboard: Dashboard}) {
  const {t} = useTranslation('dashboard');
  const {formatQuantity} = useFormat();
  const getReportLink = useReportLink();
  const figures = periods[period];
  return (
    <Grid>
      <StatCard
        testID="tile-saleCount"
        icon="receipt-outline"
        label={t('saleCount')}
        value={String(figures.current.saleCount)}
        footer={
          <Comparison period={period} figures={figures} name="saleCount" />
        }
        onPress={getReportLink('transactions', period)}
      />
      <StatCard
        testID="tile-itemQty"
        icon="cube-outline"
        label={t('itemQty')}
        value={formatQuantity(figures.current.itemQty)}
        footer={<Comparison period={period} figures={figures} name="itemQty" />}
        onPress={getReportLink('productSales', period)}
      />
    </Grid>
  );
}

function DashboardFigures() {
  const {t} = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<DashboardPeriod>('today');
  const query = useStoreQuery({
    key: ['dashboard', period, today],
    topics: [...CASH_TOPICS, 'products'],
    keepsPreviousData: true,
    read: context => readDashboard(context, period, today),
  });
  return (
    <QueryView query={query} skeleton={<Skeleton columnCount={2} />}>
      {dashboard => (
        <>
          <RevenueCard periods={dashboard.periods} />
          <BalanceTiles dashboard={dashboard} />
          <SegmentedControl
            options={DASHBOARD_PERIODS.map(value => ({
              value,
              label: t(`dateRange.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
          <PeriodTiles dashboard={dashboard} />
          <RevenueChart days={dashboard.dailyRevenue} />
          <TopProducts
            products={dashboard.topProducts}
            period={dashboard.period}
          />
        </>
      )}
    </QueryView>
  );
}

export function DashboardScreen() {
  const {sync} = useRuntime();
  return (
    <ScrollScreen onRefresh={() => sync.sendNow()}>
      <FirstProductPrompt />
      <HistoryGate>
        <LowStockTags />
        <DashboardFigures />
      </HistoryGate>
    </ScrollScreen>
  );
}

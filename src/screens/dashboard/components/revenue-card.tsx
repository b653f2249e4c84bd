import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Card,
  Divider,
  Icon,
  Touchable,
  type TextVariant,
} from '../../../components';
import type {DashboardPeriod} from '../../../domain/period-comparison';
import type {Dashboard} from '../../../services/dashboard.service';
import {useReportLink} from '../use-report-link';
import {Comparison} from './comparison';

/** From this amount, a figure needs smaller type to fit half of a 360-point screen. */
const LONG_AMOUNT = 100_000_000;

interface RevenueTileProps extends Pick<Dashboard, 'periods'> {
  period: DashboardPeriod;
  variant: TextVariant;
  className: string;
}

function RevenueTile({period, periods, variant, className}: RevenueTileProps) {
  const {t} = useTranslation('dashboard');
  const openReport = useReportLink()('transactions', period);
  return (
    <Touchable
      testID={`tile-revenue-${period}`}
      className={className}
      onPress={openReport}>
      <View className="flex-row items-center">
        <AppText variant="label" tone="muted" className="flex-1">
          {t(`revenue.${period}`)}
        </AppText>
        {openReport && <Icon name="chevron-forward" size={14} tone="muted" />}
      </View>
      <Amount
        value={periods[period].current.revenue}
        variant={variant}
        tone={period === 'today' ? 'brand' : 'neutral'}
      />
      <Comparison period={period} figures={periods[period]} name="revenue" />
    </Touchable>
  );
}

export function RevenueCard({periods}: Pick<Dashboard, 'periods'>) {
  const isLong = Object.values(periods).some(
    ({current}) => Math.abs(current.revenue) >= LONG_AMOUNT,
  );
  const halfProps = {
    periods,
    variant: isLong ? 'bodyStrong' : 'heading',
    className: 'flex-1 gap-0.5 px-4 py-3',
  } as const;
  return (
    <Card radius="large" padding="none">
      <RevenueTile
        period="today"
        periods={periods}
        variant={isLong ? 'headline' : 'display'}
        className="p-4"
      />
      <Divider />
      <View className="flex-row">
        <RevenueTile period="last7Days" {...halfProps} />
        <View className="w-px bg-track" />
        <RevenueTile period="thisMonth" {...halfProps} />
      </View>
    </Card>
  );
}

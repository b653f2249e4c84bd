import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Card,
  Icon,
  IconTile,
  Section,
  Touchable,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {Day} from '../../../models/common.model';
import type {DayRevenue} from '../../../services/dashboard.service';
import {useReportLink} from '../use-report-link';
import {RevenuePlot} from './revenue-plot';

interface RevenueChartProps {
  /** Oldest first; at least two. */
  days: readonly DayRevenue[];
}

function ChartContent({days}: RevenueChartProps) {
  const {formatDay, formatMoney} = useFormat();
  const [selectedDay, setSelectedDay] = useState<Day>();
  const matchIndex = days.findIndex(({day}) => day === selectedDay);
  const selectedIndex = matchIndex === -1 ? days.length - 1 : matchIndex;
  const {day, revenue} = days[selectedIndex] as DayRevenue;
  const dayText = formatDay(day, 'EEEE, d MMM');
  const openReport = useReportLink()('transactions', {from: day, to: day});
  return (
    <>
      <Touchable
        testID="chart-value"
        className="mb-2 min-h-11 flex-row items-center"
        onPress={openReport}>
        <View className="flex-1">
          <AppText variant="caption" tone="muted">
            {dayText}
          </AppText>
          <Amount value={revenue} variant="stat" />
        </View>
        {openReport && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Touchable>
      <RevenuePlot
        days={days}
        selectedIndex={selectedIndex}
        valueText={`${dayText}: ${formatMoney(revenue)}`}
        onSelect={index => setSelectedDay(days[index]?.day)}
      />
    </>
  );
}

export function RevenueChart({days}: RevenueChartProps) {
  const {t} = useTranslation('dashboard');
  return (
    <Section title={t('chart.title')}>
      <Card radius="large">
        {days.some(({revenue}) => revenue !== 0) ? (
          <ChartContent days={days} />
        ) : (
          <View className="items-center gap-3 py-4">
            <IconTile name="analytics-outline" size="large" />
            <AppText tone="muted" className="text-center">
              {t('chart.empty')}
            </AppText>
          </View>
        )}
      </Card>
    </Section>
  );
}

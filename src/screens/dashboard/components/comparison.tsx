import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon} from '../../../components';
import {
  calculateChangePercent,
  type DashboardPeriod,
} from '../../../domain/period-comparison';
import type {SalesFigures} from '../../../domain/sales-figures';
import type {PeriodFigures} from '../../../services/dashboard.service';

const DIRECTION_STYLES = {
  up: {icon: 'trending-up', tone: 'positive'},
  down: {icon: 'trending-down', tone: 'negative'},
  same: {icon: 'remove', tone: 'muted'},
} as const;

function getDirection(changePercent: number) {
  if (changePercent === 0) {
    return 'same';
  }
  return changePercent > 0 ? 'up' : 'down';
}

interface ComparisonProps {
  period: DashboardPeriod;
  figures: PeriodFigures;
  name: keyof SalesFigures;
}

/** The change from the period before. Renders nothing if neither period had sales. */
export function Comparison({period, figures, name}: ComparisonProps) {
  const {t} = useTranslation('dashboard');
  const changePercent = calculateChangePercent(
    figures.current[name],
    figures.previous[name],
  );
  if (changePercent === null) {
    return (
      figures.current[name] !== 0 && (
        <AppText variant="caption" tone="muted">
          {t('comparison.none')}
        </AppText>
      )
    );
  }
  const direction = getDirection(changePercent);
  const {icon, tone} = DIRECTION_STYLES[direction];
  return (
    <View className="flex-row flex-wrap items-center">
      <View className="mr-1 flex-row items-center gap-1">
        <Icon name={icon} size={14} tone={tone} />
        <AppText variant="captionStrong" tone={tone}>
          {t(`comparison.${direction}`, {percent: Math.abs(changePercent)})}
        </AppText>
      </View>
      <AppText variant="caption" tone="muted">
        {t(`comparison.${period}`)}
      </AppText>
    </View>
  );
}

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, SectionLabel} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {addDays} from '../../../domain/day';
import {useStoreQuery} from '../../../hooks/use-store-query';
import {useToday} from '../../../hooks/use-today';
import type {Day} from '../../../models/common.model';
import {getDayRevenue} from '../../../services/sale-list.service';

function DayRevenue({day}: {day: Day}) {
  const {t} = useTranslation('sales');
  const {formatMoney} = useFormat();
  const {data: revenue} = useStoreQuery({
    key: ['dayRevenue', day],
    topics: ['sales'],
    read: context => getDayRevenue(context, day),
  });
  return revenue === undefined ? null : (
    <AppText variant="captionStrong" tone="muted" isTabular>
      {t('list.dayRevenue', {amount: formatMoney(revenue)})}
    </AppText>
  );
}

export function DayHeader({
  day,
  showsRevenue,
}: {
  day: Day;
  showsRevenue: boolean;
}) {
  const {t} = useTranslation();
  const {formatDay} = useFormat();
  const today = useToday();
  const dayNames = {
    [today]: t('dateRange.today'),
    [addDays(today, -1)]: t('dateRange.yesterday'),
  };
  return (
    <View className="flex-row items-center gap-2 pt-1.5">
      <SectionLabel
        className="flex-1"
        title={dayNames[day] ?? formatDay(day, 'EEE, d MMM yyyy')}
      />
      {showsRevenue && <DayRevenue day={day} />}
    </View>
  );
}

import {useTranslation} from 'react-i18next';
import {Amount, Avatar, Badge, ListRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {getPosition} from '../../../domain/position';
import {findReplacedCount, getDrawerResult} from '../../../domain/shift-state';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import type {Money} from '../../../models/common.model';
import type {ShiftSummary} from '../../../services/shifts/shift-summary.service';
import {RESULT_STYLES} from '../result-styles';

function ShiftStatus({difference}: {difference: Money | null}) {
  const {t} = useTranslation('shifts');
  if (difference === null) {
    return <Badge tone="brand" label={t('status.open')} />;
  }
  const result = getDrawerResult(difference);
  const {tone} = RESULT_STYLES[result];
  return (
    <>
      {difference !== 0 && <Amount isSigned tone={tone} value={difference} />}
      <Badge tone={tone} label={t(`status.${result}`)} />
    </>
  );
}

export function ShiftRow({summary}: {summary: ShiftSummary}) {
  const {opening, closing, totals} = summary;
  const {t} = useTranslation('shifts');
  const {formatDate, formatTime, formatDateTime} = useFormat();
  const navigation = useAppNavigation();
  const formatEnd = (at: number) =>
    formatDate(at) === formatDate(opening.at)
      ? formatTime(at)
      : formatDateTime(at);
  const start = formatDateTime(opening.at);
  return (
    <ListRow
      leading={<Avatar name={opening.employeeName} />}
      title={opening.employeeName}
      subtitle={closing ? `${start}–${formatEnd(closing.closedAt)}` : start}
      trailing={<ShiftStatus difference={totals?.difference ?? null} />}
      onPress={() =>
        navigation.navigate('ShiftDetail', {shift: getPosition(opening)})
      }>
      {findReplacedCount(summary) !== undefined && (
        <Badge tone="caution" label={t('status.recounted')} />
      )}
    </ListRow>
  );
}

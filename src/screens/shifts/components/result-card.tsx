import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Banner,
  Button,
  Card,
  Icon,
  SummaryRow,
  WASH_CLASSES,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {getPosition} from '../../../domain/position';
import {
  canRecount,
  findReplacedCount,
  getDrawerResult,
} from '../../../domain/shift-state';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useDisclosure} from '../../../hooks/use-disclosure';
import type {ShiftSummary} from '../../../services/shifts/shift-summary.service';
import {joinClassNames} from '../../../utils/class-names';
import {RESULT_STYLES} from '../result-styles';
import {ClosingNoteSheet} from './closing-note-sheet';

/** Whether the drawer of a closed shift is right. It renders nothing for an open one. */
export function ResultCard({summary}: {summary: ShiftSummary}) {
  const {opening, closing, totals} = summary;
  const {t} = useTranslation('shifts');
  const {formatMoney} = useFormat();
  const {clock} = useStoreContext();
  const navigation = useAppNavigation();
  const noteSheet = useDisclosure();
  if (!closing || !totals || totals.difference === null) {
    return null;
  }
  const shift = getPosition(opening);
  const {expected, difference} = totals;
  const result = getDrawerResult(difference);
  const {tone, icon} = RESULT_STYLES[result];
  const replacedCount = findReplacedCount(summary);
  const needsNote = difference !== 0 && !closing.note;
  return (
    <Card radius="large" padding="small" className="gap-2">
      <View
        accessible
        testID="shift-result"
        className={joinClassNames(
          'items-center rounded-button px-1 py-3',
          WASH_CLASSES[tone],
        )}>
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={22} tone={tone} />
          <AppText variant="heading" tone={tone} className="shrink">
            {t(`result.${result}`)}
          </AppText>
        </View>
        {difference !== 0 && (
          <Amount variant="display" tone={tone} value={Math.abs(difference)} />
        )}
      </View>
      <View className="px-1">
        <SummaryRow label={t('fields.expected')} amount={expected} />
        <SummaryRow label={t('fields.counted')} amount={closing.counted} />
        {replacedCount !== undefined && (
          <SummaryRow label={t('fields.firstCount')} amount={replacedCount} />
        )}
        {!!closing.note && (
          <SummaryRow label={t('fields.note')} value={closing.note} />
        )}
      </View>
      {closing.expected !== expected && (
        <Banner
          message={t('result.corrected', {
            amount: formatMoney(closing.expected),
          })}
        />
      )}
      <View className="flex-row gap-2">
        {difference !== 0 && canRecount(summary, clock.now()) && (
          <Button
            variant="outlined"
            size="small"
            label={t('count.again')}
            className="flex-1"
            onPress={() => navigation.navigate('ShiftCount', {shift})}
          />
        )}
        <Button
          variant={needsNote ? 'filled' : 'tinted'}
          size="small"
          label={t(closing.note ? 'note.edit' : 'note.add')}
          className="flex-1"
          onPress={noteSheet.open}
        />
      </View>
      {noteSheet.isOpen && (
        <ClosingNoteSheet closing={closing} onClose={noteSheet.close} />
      )}
    </Card>
  );
}

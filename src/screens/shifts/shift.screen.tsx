import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  IconTile,
  QueryList,
  Screen,
  SectionLabel,
} from '../../components';
import {getPosition} from '../../domain/position';
import {useDisclosure} from '../../hooks/use-disclosure';
import {usePermission} from '../../hooks/use-permission';
import {useStoreInfiniteQuery} from '../../hooks/use-store-query';
import type {ScreenProps} from '../../navigation/types';
import {
  listShifts,
  SHIFT_TOPICS,
} from '../../services/shifts/shift-summary.service';
import {HistoryGate} from '../startup/history-gate';
import {CurrentShift} from './components/current-shift';
import {OpenShiftSheet} from './components/open-shift-sheet';
import {ShiftRow} from './components/shift-row';
import {useOpenShift} from './use-shift';

function NoShiftCard() {
  const {t} = useTranslation('shifts');
  return (
    <Card radius="large" className="items-center gap-2">
      <IconTile name="time-outline" size="hero" />
      <AppText role="heading" variant="heading" className="text-center">
        {t('none.title')}
      </AppText>
      <AppText tone="muted" className="text-center">
        {t('none.message')}
      </AppText>
    </Card>
  );
}

/** The person's own shift, above the other shifts that they may read. */
export function ShiftScreen({navigation}: ScreenProps<'Shift'>) {
  const {t} = useTranslation('shifts');
  const isOwner = usePermission('owner');
  const opening = useOpenShift();
  const openSheet = useDisclosure();
  const shifts = useStoreInfiniteQuery({
    key: ['shifts'],
    topics: SHIFT_TOPICS,
    read: (context, cursor) => listShifts(context, {}, {cursor}),
  });
  const otherShifts = shifts.data?.filter(
    summary => summary.opening.id !== opening?.id,
  );
  const reportAction = {
    label: t('history.report'),
    onPress: () => navigation.navigate('ShiftsReport'),
  };

  const footer = opening ? (
    <Button
      icon="lock-closed-outline"
      label={t('close.action')}
      onPress={() =>
        navigation.navigate('ShiftCount', {shift: getPosition(opening)})
      }
    />
  ) : (
    <Button
      icon="lock-open-outline"
      label={t('open.title')}
      onPress={openSheet.open}
    />
  );
  return (
    <HistoryGate isScreen>
      <Screen footer={footer}>
        <QueryList
          query={{...shifts, data: otherShifts}}
          getKey={summary => summary.opening.id}
          renderItem={summary => <ShiftRow summary={summary} />}
          header={
            <View className="gap-4">
              {opening ? <CurrentShift opening={opening} /> : <NoShiftCard />}
              <SectionLabel
                title={t('history.title')}
                action={isOwner ? reportAction : undefined}
              />
            </View>
          }
          empty={
            <AppText tone="muted" className="px-1">
              {t('history.empty')}
            </AppText>
          }
        />
        {openSheet.isOpen && <OpenShiftSheet onClose={openSheet.close} />}
      </Screen>
    </HistoryGate>
  );
}

import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen, type Action} from '../../components';
import {useFormat} from '../../context/format.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import {getPosition} from '../../domain/position';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {usePermission} from '../../hooks/use-permission';
import {useSession} from '../../hooks/use-session';
import type {ScreenProps} from '../../navigation/types';
import {createShiftDocument} from '../../services/shifts/shift-document.service';
import type {ShiftSummary} from '../../services/shifts/shift-summary.service';
import {DocumentScreen} from '../receipts/components/document-screen';
import {HistoryGate} from '../startup/history-gate';
import {BookingList} from './components/booking-list';
import {ResultCard} from './components/result-card';
import {useShiftSummary} from './use-shift';

interface ShiftDocumentProps {
  summary: ShiftSummary;
  isJustClosed?: boolean;
}

function ShiftDocument({summary, isJustClosed}: ShiftDocumentProps) {
  const {opening, closing} = summary;
  const {t} = useTranslation('shifts');
  const {language} = useFormat();
  const runtime = useRuntime();
  const context = useStoreContext();
  const navigation = useAppNavigation();
  const isOwner = usePermission('owner');
  const hasPin = useSession(session => session.activeAccount?.hasPin);
  const document = useMemo(
    () => createShiftDocument(context, summary, language),
    [context, summary, language],
  );

  function getAction(): Action | undefined {
    if (!closing) {
      return {
        icon: 'lock-closed-outline',
        label: t('close.action'),
        onPress: () =>
          navigation.navigate('ShiftCount', {shift: getPosition(opening)}),
      };
    }
    if (isJustClosed && hasPin) {
      return {
        icon: 'swap-horizontal',
        label: t('switch.action'),
        onPress: runtime.lockPhone,
      };
    }
    return undefined;
  }

  return (
    <DocumentScreen
      document={document}
      fileName={`shift-${opening.day}-${opening.deviceCode}`}
      action={getAction()}
      header={
        <>
          <ResultCard summary={summary} />
          {isOwner && <BookingList summary={summary} />}
        </>
      }
    />
  );
}

export function ShiftDetailScreen({route}: ScreenProps<'ShiftDetail'>) {
  const {shift, isJustClosed} = route.params;
  const {data, error, refetch} = useShiftSummary(shift);
  // The cache still holds the open shift until it is read again.
  const isStale = isJustClosed && !data?.closing;
  return (
    <HistoryGate isScreen>
      <QueryScreen query={{data: isStale ? undefined : data, error, refetch}}>
        {summary => (
          <ShiftDocument summary={summary} isJustClosed={isJustClosed} />
        )}
      </QueryScreen>
    </HistoryGate>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount, Badge, PlainRow, SettingsGroup} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useConfirm} from '../../../context/notice.context';
import {getPosition} from '../../../domain/position';
import {findBooking, type ShiftState} from '../../../domain/shift-state';
import {useStoreMutation} from '../../../hooks/use-store-mutation';
import {cancelShiftBooking} from '../../../services/shifts/shift-booking.service';
import type {ShiftSummary} from '../../../services/shifts/shift-summary.service';
import {BookingSheet, type BookingSource} from './booking-sheet';
import {MovementRow} from './movement-row';

interface BookingBadgeProps {
  state: ShiftState;
  source: BookingSource;
}

function BookingBadge({state, source}: BookingBadgeProps) {
  const {t} = useTranslation('shifts');
  const {formatMoney} = useFormat();
  const booking = findBooking(state, source.id);
  if (!booking) {
    return <Badge tone="brand" icon="add" label={t('booking.action')} />;
  }
  return booking.amount === source.amount ? (
    <Badge tone="positive" icon="checkmark" label={t('booking.booked')} />
  ) : (
    <Badge
      tone="caution"
      icon="alert-circle"
      label={t('booking.outdated', {amount: formatMoney(booking.amount)})}
    />
  );
}

/** For an owner: the amounts of a shift that reach no cash book until they are booked. */
export function BookingList({summary}: {summary: ShiftSummary}) {
  const {opening, movements, totals} = summary;
  const {t} = useTranslation('shifts');
  const confirm = useConfirm();
  const cancelling = useStoreMutation(cancelShiftBooking);
  const [selectedSource, setSelectedSource] = useState<BookingSource>();
  const difference: BookingSource = {
    id: opening.id,
    amount: totals?.difference ?? 0,
    note: t('booking.difference'),
  };
  const showsDifference =
    difference.amount !== 0 || !!findBooking(summary, difference.id);

  async function selectDifference() {
    if (difference.amount !== 0) {
      setSelectedSource(difference);
      return;
    }
    const isConfirmed = await confirm({
      title: t('booking.obsoleteTitle'),
      message: t('booking.obsoleteMessage'),
      confirmLabel: t('booking.cancel'),
    });
    if (isConfirmed) {
      await cancelling.mutate(getPosition(opening), difference.id);
    }
  }

  if (!showsDifference && movements.length === 0) {
    return null;
  }
  return (
    <>
      <SettingsGroup title={t('booking.title')}>
        {showsDifference && (
          <PlainRow
            icon="scale-outline"
            title={difference.note}
            trailing={<Amount isSigned value={difference.amount} />}
            onPress={selectDifference}>
            <BookingBadge state={summary} source={difference} />
          </PlainRow>
        )}
        {movements.map(movement => (
          <MovementRow
            key={movement.id}
            movement={movement}
            onPress={() => setSelectedSource(movement)}>
            <BookingBadge state={summary} source={movement} />
          </MovementRow>
        ))}
      </SettingsGroup>
      {selectedSource && (
        <BookingSheet
          state={summary}
          source={selectedSource}
          onClose={() => setSelectedSource(undefined)}
        />
      )}
    </>
  );
}

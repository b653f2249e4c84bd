import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount, PlainRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {ShiftCash} from '../../../models/shift.model';

export const DIRECTION_STYLES = {
  in: {icon: 'arrow-down', tone: 'positive'},
  out: {icon: 'arrow-up', tone: 'negative'},
} as const;

interface MovementRowProps extends PropsWithChildren {
  movement: ShiftCash;
  onPress?(): void;
}

export function MovementRow({movement, ...rowProps}: MovementRowProps) {
  const {t} = useTranslation('shifts');
  const {formatTime} = useFormat();
  const direction = movement.amount > 0 ? 'in' : 'out';
  return (
    <PlainRow
      {...DIRECTION_STYLES[direction]}
      title={movement.note}
      subtitle={`${t(`movement.${direction}.title`)} · ${formatTime(movement.at)}`}
      trailing={<Amount isSigned value={movement.amount} />}
      {...rowProps}
    />
  );
}

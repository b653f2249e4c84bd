import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {DatePickerDialogProps} from '../../date-picker';

/** The pickers work in the phone's time zone, so all dates here are local. */
export function toLocalDate(day: string, time = '12:00:00'): Date {
  return parseISO(`${day}T${time}`);
}

export function toDay(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getDateLimits({
  minimumDay,
  maximumDay,
}: Pick<DatePickerDialogProps, 'minimumDay' | 'maximumDay'>) {
  // The picker throws on inverted limits, which a wrong phone clock can cause.
  const lastDay =
    minimumDay && maximumDay && maximumDay < minimumDay
      ? minimumDay
      : maximumDay;
  return {
    minimumDate: minimumDay ? toLocalDate(minimumDay, '00:00:00') : undefined,
    maximumDate: lastDay ? toLocalDate(lastDay, '23:59:59') : undefined,
  };
}

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerDialogProps} from '../../date-picker';
import {getDateLimits, toDay, toLocalDate} from './picker-dates';

export function DatePickerDialog(props: DatePickerDialogProps) {
  const {day, minimumDay, maximumDay} = props;
  // Reopening on a new callback would discard the day that the user has tapped.
  const onSelect = useEffectEvent(props.onSelect);
  const onDismiss = useEffectEvent(props.onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(day),
      ...getDateLimits({minimumDay, maximumDay}),
      onValueChange: (_event, date) => onSelect(toDay(date)),
      onDismiss: () => onDismiss(),
      onError: () => onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [day, minimumDay, maximumDay]);

  return null;
}

import {useEffect} from 'react';
import type {
  DatePicker,
  DatePickerDialogProps,
} from '../../src/devices/date-picker';

export function createMemoryDatePicker() {
  let dialogProps: DatePickerDialogProps | null = null;

  function Dialog(props: DatePickerDialogProps) {
    useEffect(() => {
      dialogProps = props;
      return () => {
        dialogProps = null;
      };
    }, [props]);
    return null;
  }

  function getDialogProps(): DatePickerDialogProps {
    if (!dialogProps) {
      throw new Error('No date picker dialog is mounted');
    }
    return dialogProps;
  }

  const device: DatePicker = {Dialog};
  const controls = {
    getDialogProps,
    selectDay: (day: string) => getDialogProps().onSelect(day),
    dismissDialog: () => getDialogProps().onDismiss(),
  };

  return {device, controls};
}

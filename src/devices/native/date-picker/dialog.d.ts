import type {DatePicker} from '../../date-picker';

/** The system dialog on Android, the system calendar in a modal on iOS. */
export const DatePickerDialog: DatePicker['Dialog'];

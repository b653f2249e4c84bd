import type {DatePicker} from '../../date-picker';

/** The system dialog on Android, the system calendar in an overlay on iOS. */
export const DatePickerDialog: DatePicker['Dialog'];

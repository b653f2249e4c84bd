import type {ComponentType} from 'react';

/** Days are calendar days written as YYYY-MM-DD. */
export interface DatePickerDialogProps {
  day: string;
  minimumDay?: string;
  maximumDay?: string;
  /** Android's dialog follows the system and ignores these four. */
  language: string;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onSelect(day: string): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** Opens when mounted. Unmount it after `onSelect` or `onDismiss`. */
  Dialog: ComponentType<DatePickerDialogProps>;
}

import * as z from 'zod';
import {useToday} from '../../hooks/use-today';
import {
  bookTransferSchema,
  capitalEntrySchema,
  cashEntrySchema,
} from '../../models/cash-book.model';
import {daySchema} from '../../models/common.model';
import {LIMITS} from '../../models/limits';
import {useCashBookOptions} from './use-cash-book-options';

const ENTRY_FIELDS = {cashBookId: true, amount: true, note: true} as const;

export const cashEntryFormSchema = cashEntrySchema
  .pick({...ENTRY_FIELDS, type: true, category: true})
  .extend({
    day: daySchema,
    photos: z.array(z.string()).max(LIMITS.attachmentCount),
  });

export const capitalFormSchema = capitalEntrySchema
  .pick({...ENTRY_FIELDS, type: true})
  .extend({day: daySchema});

export const transferFormSchema = bookTransferSchema
  .pick({...ENTRY_FIELDS, targetBookId: true})
  .extend({day: daySchema})
  .refine(({cashBookId, targetBookId}) => cashBookId !== targetBookId, {
    path: ['targetBookId'],
    message: 'sameCashBook',
  });

/** The initial values that every entry form shares. Without `cashBookId`, the first active book is chosen. */
export function useEntryDefaults(cashBookId?: string) {
  const [firstBook] = useCashBookOptions();
  return {
    cashBookId: cashBookId ?? firstBook?.value,
    day: useToday(),
    note: '',
  };
}

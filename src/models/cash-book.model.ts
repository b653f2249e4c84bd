import * as z from 'zod';
import {
  definePatch,
  defineRecord,
  idSchema,
  nameSchema,
  noteSchema,
  positionSchema,
  positiveMoneySchema,
  signedMoneySchema,
  timestampSchema,
  type Entity,
} from './common.model';
import {LIMITS} from './limits';

const cashBookFieldsSchema = z.strictObject({
  name: nameSchema,
  archived: z.boolean(),
});
export type CashBookFields = z.infer<typeof cashBookFieldsSchema>;
export type CashBook = Entity<CashBookFields>;
export const cashBookPatchSchema = definePatch(
  'cashBook',
  cashBookFieldsSchema,
);
export const DEFAULT_CASH_BOOK: CashBookFields = {name: '', archived: false};

/** For owners only. `recordId` is the cash book's id. */
const openingBalanceFieldsSchema = z.strictObject({amount: signedMoneySchema});
export type OpeningBalanceFields = z.infer<typeof openingBalanceFieldsSchema>;
export const openingBalancePatchSchema = definePatch(
  'openingBalance',
  openingBalanceFieldsSchema,
);

const entryShape = {
  /** When a back-dated entry takes effect. */
  effectiveAt: timestampSchema.optional(),
  cashBookId: idSchema,
  amount: positiveMoneySchema,
  note: noteSchema,
};

/** Other income or an expense. */
export const cashEntrySchema = defineRecord('cashEntry', {
  ...entryShape,
  type: z.enum(['income', 'expense']),
  category: nameSchema,
  attachmentIds: z.array(idSchema).max(LIMITS.attachmentCount),
  /** The one employee who may read this besides the owners. */
  subjectId: idSchema,
});
export type CashEntry = z.infer<typeof cashEntrySchema>;

/** The owner's own money in or out; it leaves profit alone. */
export const capitalEntrySchema = defineRecord('capitalEntry', {
  ...entryShape,
  type: z.enum(['capital_in', 'capital_out']),
});
export type CapitalEntry = z.infer<typeof capitalEntrySchema>;

/** Moves `amount` from `cashBookId` to `targetBookId`. */
export const bookTransferSchema = defineRecord('bookTransfer', {
  ...entryShape,
  targetBookId: idSchema,
});
export type BookTransfer = z.infer<typeof bookTransferSchema>;

/** Cancels a cash entry, a capital entry or a book transfer. */
export const entryCancellationSchema = defineRecord('entryCancellation', {
  target: positionSchema,
  reason: noteSchema.min(1),
  /** The employee of the cancelled entry. */
  subjectId: idSchema,
});
export type EntryCancellation = z.infer<typeof entryCancellationSchema>;

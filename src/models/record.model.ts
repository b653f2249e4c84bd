import type * as z from 'zod';
import {
  bookTransferSchema,
  capitalEntrySchema,
  cashBookPatchSchema,
  cashEntrySchema,
  entryCancellationSchema,
  openingBalancePatchSchema,
} from './cash-book.model';
import {customerPatchSchema, supplierPatchSchema} from './contact.model';
import {attachmentSchema, productPhotoSchema} from './photo.model';
import {productPatchSchema} from './product.model';
import {
  purchaseCancellationSchema,
  purchaseSchema,
  supplierPaymentSchema,
} from './purchase.model';
import {
  paymentCorrectionSchema,
  paymentSchema,
  refundSchema,
  returnSchema,
  voidSchema,
  writeOffSchema,
} from './sale-event.model';
import {openingDebtSchema, saleSchema} from './sale.model';
import {paymentMethodPatchSchema, settingsPatchSchema} from './settings.model';
import {
  shiftBookingSchema,
  shiftCashSchema,
  shiftCloseSchema,
  shiftOpenSchema,
} from './shift.model';
import {
  costSchema,
  stockCancellationSchema,
  stockMovementSchema,
} from './stock.model';

export const RECORD_SCHEMAS = {
  settings: settingsPatchSchema,
  paymentMethod: paymentMethodPatchSchema,
  cashBook: cashBookPatchSchema,
  product: productPatchSchema,
  customer: customerPatchSchema,
  supplier: supplierPatchSchema,
  openingBalance: openingBalancePatchSchema,
  sale: saleSchema,
  openingDebt: openingDebtSchema,
  payment: paymentSchema,
  void: voidSchema,
  return: returnSchema,
  refund: refundSchema,
  writeOff: writeOffSchema,
  paymentCorrection: paymentCorrectionSchema,
  stockMovement: stockMovementSchema,
  stockCancellation: stockCancellationSchema,
  cost: costSchema,
  purchase: purchaseSchema,
  supplierPayment: supplierPaymentSchema,
  purchaseCancellation: purchaseCancellationSchema,
  cashEntry: cashEntrySchema,
  capitalEntry: capitalEntrySchema,
  bookTransfer: bookTransferSchema,
  entryCancellation: entryCancellationSchema,
  shiftOpen: shiftOpenSchema,
  shiftCash: shiftCashSchema,
  shiftClose: shiftCloseSchema,
  shiftBooking: shiftBookingSchema,
  photo: productPhotoSchema,
  attachment: attachmentSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Kind extends RecordKind> = z.infer<
  (typeof RECORD_SCHEMAS)[Kind]
>;
/** An immutable fact about one store. */
export type StoreRecord = RecordOf<RecordKind>;
export type PatchRecord = Extract<StoreRecord, {recordId: string}>;
export type PatchKind = PatchRecord['kind'];

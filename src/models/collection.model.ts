import type {RecordKind} from './record.model';

/**
 * Who reads a collection. Owners read all of them; `subject` adds the employee
 * in a document's `subjectId`, and `suppliersGrant` cashiers with that grant.
 */
export type Audience = 'members' | 'suppliersGrant' | 'subject' | 'owners';

/**
 * When a phone loads a collection: `catalogue` before it can sell, `history` in
 * the background, `onDemand` one document at a time.
 */
export type LoadPhase = 'catalogue' | 'history' | 'onDemand';

/** The collections under `stores/{storeId}`. */
export const COLLECTIONS = {
  settings: {audience: 'members', phase: 'catalogue'},
  paymentMethods: {audience: 'members', phase: 'catalogue'},
  cashBooks: {audience: 'members', phase: 'catalogue'},
  products: {audience: 'members', phase: 'catalogue'},
  customers: {audience: 'members', phase: 'catalogue'},
  suppliers: {audience: 'suppliersGrant', phase: 'history'},
  costs: {audience: 'owners', phase: 'history'},
  purchases: {audience: 'owners', phase: 'history'},
  bookEntries: {audience: 'owners', phase: 'history'},
  cashEntries: {audience: 'subject', phase: 'history'},
  shifts: {audience: 'subject', phase: 'history'},
  stockMovements: {audience: 'members', phase: 'history'},
  sales: {audience: 'members', phase: 'history'},
  payments: {audience: 'members', phase: 'history'},
  returns: {audience: 'members', phase: 'history'},
  saleAdjustments: {audience: 'members', phase: 'history'},
  photos: {audience: 'members', phase: 'onDemand'},
  attachments: {audience: 'subject', phase: 'onDemand'},
} as const satisfies Record<string, {audience: Audience; phase: LoadPhase}>;

export type CollectionName = keyof typeof COLLECTIONS;

export const COLLECTION_BY_KIND: Record<RecordKind, CollectionName> = {
  settings: 'settings',
  paymentMethod: 'paymentMethods',
  cashBook: 'cashBooks',
  product: 'products',
  customer: 'customers',
  supplier: 'suppliers',
  cost: 'costs',
  purchase: 'purchases',
  supplierPayment: 'purchases',
  purchaseCancellation: 'purchases',
  openingBalance: 'bookEntries',
  capitalEntry: 'bookEntries',
  bookTransfer: 'bookEntries',
  cashEntry: 'cashEntries',
  entryCancellation: 'cashEntries',
  shiftOpen: 'shifts',
  shiftCash: 'shifts',
  shiftClose: 'shifts',
  shiftBooking: 'shifts',
  stockMovement: 'stockMovements',
  stockCancellation: 'stockMovements',
  sale: 'sales',
  payment: 'payments',
  return: 'returns',
  openingDebt: 'saleAdjustments',
  void: 'saleAdjustments',
  refund: 'saleAdjustments',
  writeOff: 'saleAdjustments',
  paymentCorrection: 'saleAdjustments',
  photo: 'photos',
  attachment: 'attachments',
};

import {formatReceiptNumber} from '../domain/receipt-number';
import {i18n} from '../locales';
import type {Language, Money} from '../models/common.model';
import type {PatchRecord, StoreRecord} from '../models/record.model';
import {TABLES} from '../storage/tables';
import {sumBy} from '../utils/collections';
import type {StoreContext} from './store-context';

/** One line about a record of any kind. */
export interface RecordSummary {
  title: string;
  /** The customer, product or category that the record is about; may be empty. */
  subject: string;
  amount: Money | null;
}

const MAX_SUBJECT_PRODUCT_COUNT = 3;
const NAME_TABLES = {
  settings: TABLES.settings,
  paymentMethod: TABLES.paymentMethods,
  cashBook: TABLES.cashBooks,
  openingBalance: TABLES.cashBooks,
  product: TABLES.products,
  customer: TABLES.customers,
  supplier: TABLES.suppliers,
};

/** Returns an empty string for an entity that is not on this phone. */
export function getEntityName(
  {view}: StoreContext,
  kind: PatchRecord['kind'],
  id: string,
): string {
  return view.getTable<{name: string}>(NAME_TABLES[kind]).get(id)?.name ?? '';
}

function getRecordTitle(record: StoreRecord, language: Language): string {
  const t = i18n.getFixedT(language, ['sync', 'stock']);
  switch (record.kind) {
    case 'sale':
      return `${t('kinds.sale')} ${formatReceiptNumber(record)}`;
    case 'stockMovement':
      return t(`stock:types.${record.type}`);
    case 'cashEntry':
    case 'capitalEntry':
      return t(`entryTypes.${record.type}`);
    default:
      return t(`kinds.${record.kind}`);
  }
}

function getRecordSubject(context: StoreContext, record: StoreRecord): string {
  if ('recordId' in record) {
    const newName = 'name' in record.set ? record.set.name : undefined;
    return (
      getEntityName(context, record.kind, record.recordId) || (newName ?? '')
    );
  }
  switch (record.kind) {
    case 'sale':
    case 'openingDebt':
      return record.customerName ?? '';
    case 'purchase':
      return record.supplierName ?? '';
    case 'payment':
      return record.payment.methodName;
    case 'cashEntry':
      return record.category;
    case 'stockMovement':
    case 'cost':
      return record.lines
        .slice(0, MAX_SUBJECT_PRODUCT_COUNT)
        .map(line => getEntityName(context, 'product', line.productId))
        .join(', ');
    default:
      return '';
  }
}

function getRecordAmount(record: StoreRecord): Money | null {
  if ('total' in record) {
    return record.total;
  }
  if ('amount' in record) {
    return record.amount;
  }
  if ('payment' in record) {
    return record.payment.amount;
  }
  if ('refunds' in record) {
    return sumBy(record.refunds, refund => refund.amount);
  }
  return null;
}

export function summarizeRecord(
  context: StoreContext,
  record: StoreRecord,
  language: Language,
): RecordSummary {
  return {
    title: getRecordTitle(record, language),
    subject: getRecordSubject(context, record),
    amount: getRecordAmount(record),
  };
}

import type {ParseKeys} from 'i18next';
import {toBusinessDay, toTimeOfDay} from '../../domain/day';
import {i18n} from '../../locales';
import type {
  BasisPoints,
  Envelope,
  Language,
  Money,
  Quantity,
} from '../../models/common.model';
import {TABLES} from '../../storage/tables';
import {getOrInsert} from '../../utils/collections';
import {getEntityName} from '../record-summary.service';
import {getSettings} from '../settings.service';
import {toMoneyCell, toQuantityCell} from '../spreadsheet/number-cells';
import type {StoreContext} from '../store-context';

const BASIS_POINTS_PER_PERCENT = 100;

interface AttributedRow {
  record: {
    at: number;
    effectiveAt?: number;
    employeeId: string;
    employeeName?: string;
  };
}

interface CancellableRow {
  cancellation: (Envelope & {reason: string}) | null | undefined;
}

interface ProductRow {
  productId: string;
}

const NAMESPACES = [
  'account',
  'settings',
  'sync',
  'sales',
  'stock',
  'purchases',
] as const;

/** Most rows hold a translated type or status, and an i18next look-up is slow. */
function createCachedTranslator(language: Language) {
  const t = i18n.getFixedT(language, NAMESPACES);
  const textsByKey = new Map<string, string>();
  return (key: ParseKeys<typeof NAMESPACES>) =>
    getOrInsert(textsByKey, key, () => t(key));
}

export type ExportFormat = ReturnType<typeof createExportFormat>;

/** The cell conversions and the columns that several files share. */
export function createExportFormat(context: StoreContext, language: Language) {
  const t = createCachedTranslator(language);
  const {currency} = getSettings(context);
  const employees = context.view.getTable(TABLES.employees);
  const toDate = (at: number) => toBusinessDay(at, context.utcOffsetMinutes);
  const toTime = (at: number) => toTimeOfDay(at, context.utcOffsetMinutes);
  const getProductName = (productId: string) =>
    getEntityName(context, 'product', productId);

  return {
    t,
    toDate,
    toTime,
    toMoney: (amount: Money | null = null) =>
      amount === null ? null : toMoneyCell(amount, currency),
    toQuantity: (qty: Quantity | null = null) =>
      qty === null ? null : toQuantityCell(qty),
    toPercent: (rate: BasisPoints) => rate / BASIS_POINTS_PER_PERCENT,
    toYesNo: (value = false) => (value ? t('export.yes') : t('export.no')),
    getProductName,
    getBookName: (cashBookId: string) =>
      getEntityName(context, 'cashBook', cashBookId),
    attributionColumns: {
      date: ({record}: AttributedRow) =>
        toDate(record.effectiveAt ?? record.at),
      time: ({record}: AttributedRow) =>
        toTime(record.effectiveAt ?? record.at),
      employee: ({record}: AttributedRow) =>
        record.employeeName ??
        employees.get(record.employeeId)?.name ??
        record.employeeId,
    },
    cancellationColumns: {
      cancelledOn: ({cancellation}: CancellableRow) => cancellation?.day,
      cancelledBy: ({cancellation}: CancellableRow) =>
        cancellation?.employeeName,
      cancelReason: ({cancellation}: CancellableRow) => cancellation?.reason,
    },
    productColumns: {
      productId: ({productId}: ProductRow) => productId,
      product: ({productId}: ProductRow) => getProductName(productId),
    },
  };
}

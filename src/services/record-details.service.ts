import {formatReceiptNumber} from '../domain/receipt-number';
import {isSaleRoot, replaySale, type SaleRoot} from '../domain/sale-state';
import {calculateLineGross, sumDiscounts} from '../domain/sale-totals';
import {i18n} from '../locales';
import type {Language, Money} from '../models/common.model';
import type {RecordOf, StoreRecord} from '../models/record.model';
import type {Sale} from '../models/sale.model';
import {getEntityName} from './record-summary.service';
import {createStoreFormatter} from './settings.service';
import type {StoreContext} from './store-context';

export interface RecordDetail {
  label: string;
  value: string;
}

/** A detail is omitted when its value is empty. */
type DetailEntry = [label: string, value: string | null | undefined];

type Presenter = ReturnType<typeof createPresenter>;

function createPresenter(context: StoreContext, language: Language) {
  const formatter = createStoreFormatter(context, language);
  return {
    ...formatter,
    context,
    t: i18n.getFixedT(language, ['sync', 'receipts', 'stock', 'common']),
    formatNonZero: (amount: Money) =>
      amount === 0 ? null : formatter.formatMoney(amount),
  };
}

function listSaleDetails(
  {t, formatMoney, formatNonZero, formatQuantity}: Presenter,
  sale: Sale,
): DetailEntry[] {
  return [
    ...sale.lines.flatMap((line): DetailEntry[] => [
      [
        `${line.name}\n${formatQuantity(line.qty, line.unit)} × ${formatMoney(line.price)}`,
        formatMoney(calculateLineGross(line)),
      ],
      [t('details.listPrice'), formatNonZero(line.listPrice ?? 0)],
    ]),
    [t('receipts:paper.discount'), formatNonZero(-sumDiscounts(sale))],
    [t('receipts:paper.tax'), formatNonZero(sale.tax)],
    [t('receipts:paper.rounding'), formatNonZero(sale.rounding)],
    ...sale.payments.map((payment): DetailEntry => [
      t('receipts:paper.payment', {method: payment.methodName}),
      formatMoney(payment.amount),
    ]),
    [t('receipts:paper.payLater'), formatNonZero(replaySale(sale, []).owed)],
  ];
}

function listSaleEventDetails(
  {t, formatMoney, formatQuantity}: Presenter,
  record: RecordOf<'payment' | 'return'>,
  root: SaleRoot | undefined,
): DetailEntry[] {
  const sale = root?.kind === 'sale' ? root : undefined;
  const saleDetails: DetailEntry[] = [
    [
      t('kinds.sale'),
      root ? sale && formatReceiptNumber(sale) : t('details.saleMissing'),
    ],
    [t('receipts:paper.customer'), root?.customerName],
  ];
  if (record.kind === 'payment') {
    return saleDetails;
  }
  return [
    ...saleDetails,
    ...record.lines.map(({lineIndex, qty, damaged}): DetailEntry => {
      const line = sale?.lines[lineIndex];
      const quantity = formatQuantity(qty, line?.unit);
      return [
        line?.name ?? t('kinds.product'),
        damaged ? `${quantity} (${t('stock:reasons.damaged')})` : quantity,
      ];
    }),
    ...record.refunds.map((refund): DetailEntry => [
      t('receipts:paper.refund', {method: refund.methodName}),
      formatMoney(refund.amount),
    ]),
    [t('common:labels.reason'), record.reason],
  ];
}

function listMovementDetails(
  {t, context, formatQuantity}: Presenter,
  {type, lines, reason}: RecordOf<'stockMovement'>,
): DetailEntry[] {
  return [
    ...lines.map(({productId, qty}): DetailEntry => [
      getEntityName(context, 'product', productId) || t('kinds.product'),
      `${type !== 'count' && qty > 0 ? '+' : ''}${formatQuantity(qty)}`,
    ]),
    [t('common:labels.reason'), reason && t(`stock:reasons.${reason}`)],
  ];
}

function listPatchDetails(
  {t, formatMoney}: Presenter,
  fields: RecordOf<'customer'>['set'] &
    RecordOf<'supplier'>['set'] &
    RecordOf<'product'>['set'],
): DetailEntry[] {
  return [
    [t('common:labels.name'), fields.name],
    [
      t('common:labels.phone'),
      fields.phone === null ? t('common:labels.none') : fields.phone,
    ],
    [t('common:labels.address'), fields.address],
    [
      t('details.sellPrice'),
      fields.sellPrice === undefined ? null : formatMoney(fields.sellPrice),
    ],
    [t('details.barcode'), fields.barcode],
    [t('common:labels.category'), fields.category],
    [t('common:labels.note'), fields.note],
    [t('common:labels.status'), fields.archived ? t('details.archived') : null],
  ];
}

function listKindDetails(
  presenter: Presenter,
  record: StoreRecord,
  target: StoreRecord | undefined,
): DetailEntry[] {
  const {t, context, formatMoney} = presenter;
  switch (record.kind) {
    case 'sale':
      return listSaleDetails(presenter, record);
    case 'payment':
    case 'return':
      return listSaleEventDetails(
        presenter,
        record,
        target && isSaleRoot(target) ? target : undefined,
      );
    case 'stockMovement':
      return listMovementDetails(presenter, record);
    case 'customer':
    case 'supplier':
    case 'product':
      return listPatchDetails(presenter, record.set);
    case 'cashEntry':
      return [
        [
          t('kinds.cashBook'),
          getEntityName(context, 'cashBook', record.cashBookId),
        ],
      ];
    case 'entryCancellation':
      return [
        [
          t('details.cancelledEntry'),
          target?.kind === 'cashEntry'
            ? `${target.category}, ${formatMoney(target.amount)}`
            : null,
        ],
        [t('common:labels.reason'), record.reason],
      ];
    case 'shiftOpen':
      return [[t('details.openingFloat'), formatMoney(record.openingFloat)]];
    case 'shiftClose':
      return [
        [t('details.expectedCash'), formatMoney(record.expected)],
        [t('details.countedCash'), formatMoney(record.counted)],
      ];
    default:
      return [];
  }
}

/** Covers the kinds that a cashier can write. `target` is the record that `record` names. */
export function listRecordDetails(
  context: StoreContext,
  record: StoreRecord,
  target: StoreRecord | undefined,
  language: Language,
): RecordDetail[] {
  const presenter = createPresenter(context, language);
  const entries: DetailEntry[] = [
    ...listKindDetails(presenter, record, target),
    [presenter.t('common:labels.note'), 'note' in record ? record.note : null],
  ];
  return entries.flatMap(([label, value]) => (value ? {label, value} : []));
}

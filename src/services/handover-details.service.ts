import {createFormatter} from '../domain/formatter';
import {assertPermission} from '../domain/permissions';
import {formatReceiptNumber} from '../domain/receipt-number';
import {validateRecord} from '../domain/record-validation';
import {replaySale, type SaleRoot} from '../domain/sale-state';
import {calculateLineGross, sumDiscounts} from '../domain/sale-totals';
import {i18n} from '../locales';
import type {Language, Money} from '../models/common.model';
import type {PendingHandover} from '../models/handover.model';
import type {RecordOf, StoreRecord} from '../models/record.model';
import type {Sale} from '../models/sale.model';
import {GROUPS} from '../storage/record-groups';
import {
  getEntityName,
  summarizeRecord,
  type RecordSummary,
} from './record-summary.service';
import {getSettings} from './settings.service';
import type {StoreContext} from './store-context';

export interface RecordDetail {
  label: string;
  value: string;
}

/** A handed-over record, with what an owner needs to judge it. */
export interface HandoverReview extends Omit<PendingHandover, 'record'> {
  /** Null for a record that this release cannot read. */
  content: (RecordSummary & {at: number; details: RecordDetail[]}) | null;
}

/** A detail is omitted when its value is empty. */
type DetailEntry = [label: string, value: string | null | undefined];
type Presenter = ReturnType<typeof createPresenter>;

function createPresenter(context: StoreContext, language: Language) {
  const {currency} = getSettings(context);
  const formatter = createFormatter(
    {currency, utcOffsetMinutes: context.utcOffsetMinutes},
    language,
  );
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

/** Covers the kinds that a cashier can write. `target` is the record that `record` names. */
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
    case 'return': {
      const isSaleRoot =
        target?.kind === 'sale' || target?.kind === 'openingDebt';
      return listSaleEventDetails(
        presenter,
        record,
        isSaleRoot ? target : undefined,
      );
    }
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

/** The target may itself be among the `pendingRecords`. */
async function findTarget(
  {view}: StoreContext,
  record: StoreRecord,
  pendingRecords: readonly (StoreRecord | undefined)[],
): Promise<StoreRecord | undefined> {
  if (!('target' in record)) {
    return undefined;
  }
  const groups = [
    ...(await view.readGroups(GROUPS.sales, [record.target])),
    ...(await view.readGroups(GROUPS.cashEntries, [record.target])),
  ];
  return [...groups.flat(), ...pendingRecords].find(
    other => other?.id === record.target.id,
  );
}

export async function describeHandovers(
  context: StoreContext,
  handovers: readonly PendingHandover[],
  language: Language,
): Promise<HandoverReview[]> {
  assertPermission(context.access, 'owner');
  const presenter = createPresenter(context, language);
  const records = handovers.map(({record}) => {
    const validation = validateRecord(record, context.utcOffsetMinutes);
    return validation.status === 'valid' ? validation.record : undefined;
  });

  async function describeRecord(record: StoreRecord) {
    const entries: DetailEntry[] = [
      ...listKindDetails(
        presenter,
        record,
        await findTarget(context, record, records),
      ),
      [
        presenter.t('common:labels.note'),
        'note' in record ? record.note : null,
      ],
    ];
    return {
      ...summarizeRecord(context, record, language),
      at: record.at,
      details: entries.flatMap(([label, value]) =>
        value ? {label, value} : [],
      ),
    };
  }

  return Promise.all(
    handovers.map(async ({record: _, ...handover}, index) => {
      const record = records[index];
      return {
        ...handover,
        content: record ? await describeRecord(record) : null,
      };
    }),
  );
}

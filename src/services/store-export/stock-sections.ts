import {derivePurchaseState} from '../../domain/purchase-state';
import type {LedgerEntry} from '../../domain/stock-entry';
import type {RecordOf} from '../../models/record.model';
import {STOCK_LEDGER} from '../../storage/lists';
import {GROUPS} from '../../storage/record-groups';
import {TABLES} from '../../storage/tables';
import type {StoreContext} from '../store-context';
import type {ExportFormat} from './export-format';
import {
  createGroupReader,
  createListsReader,
  defineSection,
  LARGE_RECORD_SLICE_SIZE,
  type ExportSection,
} from './export-section';

const STOCK_CARD_WEIGHT = 45;

function listMovementRows(
  records: RecordOf<'stockMovement' | 'stockCancellation'>[],
) {
  const movement = records.find(record => record.kind === 'stockMovement');
  const cancellation = records.find(
    record => record.kind === 'stockCancellation',
  );
  return (
    movement?.lines.map(line => ({...line, record: movement, cancellation})) ??
    []
  );
}

function listStockCardRows({
  listKey: productId,
  row: entry,
}: {
  listKey: string;
  row: LedgerEntry;
}) {
  const record = {
    at: entry.recordedAt ?? entry.at,
    employeeId: entry.employeeId,
  };
  return entry.untracked ? [] : [{entry, productId, record}];
}

function createPurchaseSection(
  context: StoreContext,
  format: ExportFormat,
): ExportSection {
  const {t, toMoney, toQuantity} = format;
  return defineSection(
    createGroupReader(
      context,
      GROUPS.purchases,
      derivePurchaseState,
      LARGE_RECORD_SLICE_SIZE,
    ),
    defineFile => [
      defineFile('purchases', state => [
        {...state, record: state.purchase},
      ]).withColumns({
        id: ({purchase}) => purchase.id,
        ...format.attributionColumns,
        supplier: ({purchase}) => purchase.supplierName,
        status: ({status}) => t(`purchases:status.${status}`),
        total: ({purchase}) => toMoney(purchase.total),
        paid: ({paid}) => toMoney(paid),
        owed: ({owed}) => toMoney(owed),
        note: ({purchase}) => purchase.note,
        ...format.cancellationColumns,
      }),
      defineFile('purchaseLines', ({purchase, status}) =>
        purchase.lines.map(line => ({purchase, status, line})),
      ).withColumns({
        purchaseId: ({purchase}) => purchase.id,
        date: ({purchase}) => purchase.day,
        status: ({status}) => t(`purchases:status.${status}`),
        product: ({line}) => line.name,
        quantity: ({line}) => toQuantity(line.qty),
        unit: ({line}) => line.unit,
        baseUnits: ({line}) => toQuantity(line.unitFactor),
        cost: ({line}) => toMoney(line.unitCost),
        productId: ({line}) => line.productId,
      }),
      defineFile('supplierPayments', ({purchase, status, payments}) =>
        payments.map(record => ({purchase, status, record})),
      ).withColumns({
        purchaseId: ({purchase}) => purchase.id,
        ...format.attributionColumns,
        supplier: ({purchase}) => purchase.supplierName,
        status: ({status}) => t(`purchases:status.${status}`),
        cashBook: ({record}) => format.getBookName(record.cashBookId),
        amount: ({record}) => toMoney(record.amount),
      }),
    ],
  );
}

export function createStockSections(
  context: StoreContext,
  format: ExportFormat,
): ExportSection[] {
  const {t, toMoney, toQuantity} = format;
  const productIds = Array.from(context.view.getTable(TABLES.products).keys());
  return [
    defineSection(
      createGroupReader(
        context,
        GROUPS.stockMovements,
        records => ({records}),
        LARGE_RECORD_SLICE_SIZE,
      ),
      defineFile => [
        defineFile('stockMovements', ({records}) =>
          listMovementRows(records),
        ).withColumns({
          ...format.attributionColumns,
          type: ({record}) => t(`stock:types.${record.type}`),
          ...format.productColumns,
          stockChange: ({record, qty}) =>
            record.type === 'count' ? null : toQuantity(qty),
          countedStock: ({record, qty}) =>
            record.type === 'count' ? toQuantity(qty) : null,
          reason: ({record}) =>
            record.reason && t(`stock:reasons.${record.reason}`),
          note: ({record}) => record.note,
          otherStore: ({record}) => record.otherStore?.name,
          cancelledOn: ({cancellation}) => cancellation?.day,
        }),
      ],
    ),
    defineSection(
      createListsReader(context, STOCK_LEDGER, productIds),
      defineFile => [
        defineFile('stockCards', listStockCardRows).withColumns({
          ...format.productColumns,
          ...format.attributionColumns,
          type: ({entry}) => t(`stock:types.${entry.type}`),
          stockChange: ({entry}) => toQuantity(entry.qtyChange),
          stock: ({entry}) => toQuantity(entry.balanceAfter),
        }),
      ],
      STOCK_CARD_WEIGHT,
    ),
    defineSection(
      createGroupReader(
        context,
        GROUPS.costs,
        ([record]) => record,
        LARGE_RECORD_SLICE_SIZE,
      ),
      defineFile => [
        defineFile('costChanges', record =>
          record.lines.map(line => ({...line, record})),
        ).withColumns({
          ...format.attributionColumns,
          ...format.productColumns,
          cost: ({unitCost}) => toMoney(unitCost),
        }),
      ],
    ),
    createPurchaseSection(context, format),
  ];
}

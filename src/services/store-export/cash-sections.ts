import {BOOK_ROWS} from '../../storage/lists';
import type {CashEntryRecord} from '../../storage/projections/cash-entry.projection';
import {GROUPS} from '../../storage/record-groups';
import {TABLES} from '../../storage/tables';
import {getBookBalance, getOpeningBalance} from '../cash-book.service';
import {deriveCashEntryState} from '../cash-entry.service';
import {listShifts, type ShiftSummary} from '../shifts/shift-summary.service';
import type {StoreContext} from '../store-context';
import type {ExportFormat} from './export-format';
import {
  createGroupReader,
  createListsReader,
  createTableReader,
  defineSection,
  forEachPage,
  SLICE_SIZE,
  type ExportSection,
  type SliceReader,
} from './export-section';

const BOOK_ROW_WEIGHT = 10;
const BOOK_ROW_TYPE_KEYS = {
  payment: 'sync:kinds.payment',
  refund: 'sync:kinds.refund',
  purchase: 'sync:kinds.purchase',
  income: 'sync:entryTypes.income',
  expense: 'sync:entryTypes.expense',
  capital_in: 'sync:entryTypes.capital_in',
  capital_out: 'sync:entryTypes.capital_out',
  transfer_in: 'sync:kinds.bookTransfer',
  transfer_out: 'sync:kinds.bookTransfer',
} as const;

function toEntryItem(records: readonly CashEntryRecord[]) {
  const state = deriveCashEntryState(records);
  return state && {record: state.entry, cancellation: state.cancellation};
}

function createShiftSection(
  context: StoreContext,
  format: ExportFormat,
): ExportSection {
  const {toMoney} = format;
  const readShifts: SliceReader<ShiftSummary> = onSlice =>
    forEachPage(
      cursor => listShifts(context, {}, {cursor, limit: SLICE_SIZE}),
      ({rows, nextCursor}) => onSlice(rows, nextCursor ? 0 : 1),
    );
  return defineSection(readShifts, defineFile => [
    defineFile('shifts', shift => [
      {...shift, record: shift.opening},
    ]).withColumns({
      id: ({opening}) => opening.id,
      ...format.attributionColumns,
      openingFloat: ({opening}) => toMoney(opening.openingFloat),
      closedDate: ({closing}) => closing && format.toDate(closing.closedAt),
      closedTime: ({closing}) => closing && format.toTime(closing.closedAt),
      expectedCash: ({totals}) => toMoney(totals?.expected),
      countedCash: ({closing}) => toMoney(closing?.counted),
      difference: ({totals}) => toMoney(totals?.difference),
      note: ({closing}) => closing?.note,
    }),
    defineFile('shiftCash', ({movements}) =>
      movements.map(record => ({record})),
    ).withColumns({
      shiftId: ({record}) => record.target.id,
      ...format.attributionColumns,
      amount: ({record}) => toMoney(record.amount),
      note: ({record}) => record.note,
    }),
  ]);
}

export function createCashSections(
  context: StoreContext,
  format: ExportFormat,
): ExportSection[] {
  const {t, toMoney, getBookName} = format;
  const bookIds = Array.from(context.view.getTable(TABLES.cashBooks).keys());
  return [
    defineSection(createTableReader(context, TABLES.cashBooks), defineFile => [
      defineFile('cashBooks', book => [book]).withColumns({
        name: book => book.name,
        openingBalance: book => toMoney(getOpeningBalance(context, book.id)),
        balance: book => toMoney(getBookBalance(context, book.id)),
        archived: book => format.toYesNo(book.archived),
      }),
    ]),
    defineSection(
      createListsReader(context, BOOK_ROWS, bookIds),
      defineFile => [
        defineFile('cashBookRows', ({row}) => [{record: row}]).withColumns({
          cashBook: ({record}) => getBookName(record.cashBookId),
          ...format.attributionColumns,
          type: ({record}) => t(BOOK_ROW_TYPE_KEYS[record.type]),
          note: ({record}) => record.label,
          amount: ({record}) => toMoney(record.amount),
        }),
      ],
      BOOK_ROW_WEIGHT,
    ),
    defineSection(
      createGroupReader(context, GROUPS.cashEntries, toEntryItem),
      defineFile => [
        defineFile('cashEntries', item => [item]).withColumns({
          ...format.attributionColumns,
          type: ({record}) =>
            record.kind === 'bookTransfer'
              ? t('sync:kinds.bookTransfer')
              : t(`sync:entryTypes.${record.type}`),
          category: ({record}) =>
            record.kind === 'cashEntry' ? record.category : null,
          cashBook: ({record}) => getBookName(record.cashBookId),
          targetBook: ({record}) =>
            record.kind === 'bookTransfer'
              ? getBookName(record.targetBookId)
              : null,
          amount: ({record}) => toMoney(record.amount),
          note: ({record}) => record.note,
          ...format.cancellationColumns,
        }),
      ],
    ),
    createShiftSection(context, format),
  ];
}

import {getPosition} from '../domain/position';
import {DEFAULT_CASH_BOOK} from '../models/cash-book.model';
import type {Position} from '../models/common.model';
import {DEFAULT_CUSTOMER, DEFAULT_SUPPLIER} from '../models/contact.model';
import {DEFAULT_PRODUCT} from '../models/product.model';
import type {RecordKind, RecordOf, StoreRecord} from '../models/record.model';
import {
  DEFAULT_PAYMENT_METHOD,
  DEFAULT_SETTINGS,
} from '../models/settings.model';
import {sumBy} from '../utils/collections';
import {RECORD_GROUP_CODEC} from './codecs/record-group.codec';
import type {RowCodec} from './codecs/row.codec';
import type {ListDefinition, Scope} from './definitions';
import type {Postings} from './postings';
import {projectCashEntry} from './projections/cash-entry.projection';
import {createEntityProjection} from './projections/entity.projection';
import {projectProductCounts} from './projections/product.projection';
import {projectPurchase} from './projections/purchase.projection';
import {projectSale} from './projections/sale.projection';
import {projectShift} from './projections/shift.projection';
import {projectCosts, projectMovement} from './projections/stock.projection';
import {TABLES} from './tables';

/** A record with those that name it, or all patches of one entity, in time order. */
export interface RecordGroup<GroupRecord> extends Position {
  records: GroupRecord[];
}

export interface GroupDefinition<GroupRecord> extends ListDefinition<
  RecordGroup<GroupRecord>
> {
  scope: Scope;
  kinds: readonly RecordKind[];
  project(records: readonly GroupRecord[], postings: Postings): void;
}

/** Roughly the record's size in units of 170 bytes. */
export function getRecordWeight(record: StoreRecord): number {
  if (record.kind === 'sale') {
    return 3 + sumBy(record.lines, line => 1 + (line.components?.length ?? 0));
  }
  return 3 + ('lines' in record ? record.lines.length : 0);
}

/** In the unit of `getRecordWeight`: 150 three-line sales. */
const PAGE_CAPACITY = 900;

function defineGroup<const Kind extends RecordKind>(
  name: string,
  scope: Scope,
  kinds: readonly Kind[],
  project: (
    records: readonly RecordOf<NoInfer<Kind>>[],
    postings: Postings,
  ) => void,
): GroupDefinition<RecordOf<Kind>> {
  return {
    name,
    scope,
    scopes: [scope],
    kinds,
    project,
    holdsRecords: true,
    capacity: PAGE_CAPACITY,
    codec: RECORD_GROUP_CODEC as RowCodec<Position> as RowCodec<
      RecordGroup<RecordOf<Kind>>
    >,
    getWeight: ({records}) => sumBy(records, getRecordWeight),
  };
}

/** The lists that hold every record on the phone. Photos are files and have none. */
export const GROUPS = {
  settings: defineGroup(
    'settings',
    'shared',
    ['settings'],
    createEntityProjection(TABLES.settings, DEFAULT_SETTINGS),
  ),
  paymentMethods: defineGroup(
    'paymentMethods',
    'shared',
    ['paymentMethod'],
    createEntityProjection(TABLES.paymentMethods, DEFAULT_PAYMENT_METHOD),
  ),
  cashBooks: defineGroup(
    'cashBooks',
    'shared',
    ['cashBook'],
    createEntityProjection(TABLES.cashBooks, DEFAULT_CASH_BOOK),
  ),
  products: defineGroup(
    'products',
    'shared',
    ['product'],
    createEntityProjection(
      TABLES.products,
      DEFAULT_PRODUCT,
      projectProductCounts,
    ),
  ),
  customers: defineGroup(
    'customers',
    'shared',
    ['customer'],
    createEntityProjection(TABLES.customers, DEFAULT_CUSTOMER),
  ),
  sales: defineGroup(
    'sales',
    'shared',
    [
      'sale',
      'openingDebt',
      'payment',
      'void',
      'return',
      'refund',
      'writeOff',
      'paymentCorrection',
    ],
    projectSale,
  ),
  stockMovements: defineGroup(
    'stockMovements',
    'shared',
    ['stockMovement', 'stockCancellation'],
    projectMovement,
  ),
  suppliers: defineGroup(
    'suppliers',
    'private',
    ['supplier'],
    createEntityProjection(TABLES.suppliers, DEFAULT_SUPPLIER),
  ),
  openingBalances: defineGroup(
    'openingBalances',
    'private',
    ['openingBalance'],
    createEntityProjection(TABLES.openingBalances, {amount: 0}),
  ),
  costs: defineGroup('costs', 'private', ['cost'], projectCosts),
  purchases: defineGroup(
    'purchases',
    'private',
    ['purchase', 'supplierPayment', 'purchaseCancellation'],
    projectPurchase,
  ),
  cashEntries: defineGroup(
    'cashEntries',
    'private',
    ['cashEntry', 'capitalEntry', 'bookTransfer', 'entryCancellation'],
    projectCashEntry,
  ),
  shifts: defineGroup(
    'shifts',
    'private',
    ['shiftOpen', 'shiftCash', 'shiftClose', 'shiftBooking'],
    projectShift,
  ),
};

/** What a subscriber is told has changed: the name of a group. */
export type Topic = keyof typeof GROUPS;

export const TOPICS = Object.keys(GROUPS) as Topic[];
/** The topics that can change a stock figure, a cost, and a cash book's balance. */
export const STOCK_TOPICS: readonly Topic[] = [
  'products',
  'sales',
  'stockMovements',
];
export const COST_TOPICS: readonly Topic[] = [
  ...STOCK_TOPICS,
  'costs',
  'purchases',
];
export const CASH_TOPICS: readonly Topic[] = [
  'cashBooks',
  'openingBalances',
  'sales',
  'purchases',
  'cashEntries',
  'shifts',
];

const TOPIC_BY_KIND = new Map(
  TOPICS.flatMap(topic =>
    GROUPS[topic].kinds.map(kind => [kind, topic] as const),
  ),
);

export function getTopic(record: StoreRecord): Topic | undefined {
  return TOPIC_BY_KIND.get(record.kind);
}

export function getGroupPosition(record: StoreRecord): Position {
  if ('recordId' in record) {
    return {at: 0, id: record.recordId};
  }
  return 'target' in record ? record.target : getPosition(record);
}

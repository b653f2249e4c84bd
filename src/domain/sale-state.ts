import type {Envelope, Money, Position, Quantity} from '../models/common.model';
import type {StoreRecord} from '../models/record.model';
import type {
  PaymentCorrection,
  SaleEvent,
  SaleReturn,
  SaleVoid,
} from '../models/sale-event.model';
import type {MethodAmount, OpeningDebt, Sale} from '../models/sale.model';
import {sumBy} from '../utils/collections';
import {comparePositions, createPartId} from './position';
import {valueReturn, type ValuedReturn} from './sale-returns';

/** What a customer can owe on. */
export type SaleRoot = Sale | OpeningDebt;
export type SaleRecord = SaleRoot | SaleEvent;
export type SaleStatus = 'paid' | 'partial' | 'unpaid' | 'void';

type Attribution = Position & Pick<Envelope, 'employeeId' | 'employeeName'>;

/** One payment or refund; `amount` is positive for both. */
export interface MoneyMovement extends MethodAmount, Attribution {
  repaymentId?: string;
  correction?: PaymentCorrection;
}

/** A write-off, or with a negative `amount` its reversal by a later payment, return or void. */
export interface WriteOffChange extends Attribution {
  amount: Money;
}

export interface SaleBalance {
  owed: Money;
  refundDue: Money;
  /** Handed back beyond what was due, as when two offline phones refund one return. */
  overRefunded: Money;
}

export interface SaleState extends SaleBalance {
  root: SaleRoot;
  status: SaleStatus;
  /** What the customer has to pay in all, after rounding, returns and a void. */
  charge: Money;
  paid: Money;
  refunded: Money;
  writtenOff: Money;
  payments: MoneyMovement[];
  refunds: MoneyMovement[];
  returns: (ValuedReturn & {record: SaleReturn})[];
  /** Per sale line; empty until something comes back. */
  returnedQuantities: Quantity[];
  writeOffs: WriteOffChange[];
  voidRecord: SaleVoid | null;
}

export function isSaleRoot(record: StoreRecord): record is SaleRoot {
  return record.kind === 'sale' || record.kind === 'openingDebt';
}

export function calculateSaleBalance({
  charge,
  paid,
  refunded,
  writtenOff,
}: Pick<
  SaleState,
  'charge' | 'paid' | 'refunded' | 'writtenOff'
>): SaleBalance {
  // Rounding down can leave a part return worth more than was ever charged.
  const overpaid = Math.max(0, paid - Math.max(0, charge));
  return {
    owed: Math.max(0, charge - paid - writtenOff),
    refundDue: Math.max(0, overpaid - refunded),
    overRefunded: Math.max(0, refunded - overpaid),
  };
}

function getAttribution({
  at,
  id,
  employeeId,
  employeeName,
}: SaleRecord): Attribution {
  return {at, id, employeeId, employeeName};
}

function createMovements(
  record: SaleRecord,
  amounts: readonly MethodAmount[],
): MoneyMovement[] {
  const {at, employeeId, employeeName} = record;
  return amounts.map(
    ({methodId, methodName, methodType, cashBookId, amount}, index) => ({
      at,
      id: createPartId(record.id, index),
      employeeId,
      employeeName,
      methodId,
      methodName,
      methodType,
      cashBookId,
      amount,
    }),
  );
}

function addRefunds(
  state: SaleState,
  event: Extract<SaleEvent, {refunds: unknown}>,
): void {
  state.refunds.push(...createMovements(event, event.refunds));
  state.refunded += sumBy(event.refunds, refund => refund.amount);
}

function applyEvent(state: SaleState, event: SaleEvent): void {
  switch (event.kind) {
    case 'payment':
      state.payments.push({
        ...event.payment,
        ...getAttribution(event),
        repaymentId: event.repaymentId,
      });
      state.paid += event.payment.amount;
      break;
    case 'paymentCorrection':
      state.payments = state.payments.map(payment =>
        payment.id === event.paymentId
          ? {...payment, ...event.method, correction: event}
          : payment,
      );
      break;
    case 'void':
      if (!state.voidRecord) {
        state.voidRecord = event;
        state.charge = 0;
        addRefunds(state, event);
      }
      break;
    case 'return':
      // After a void the goods are back already, but the money did leave the drawer.
      if (!state.voidRecord && state.root.kind === 'sale') {
        const valued = valueReturn(
          state.root,
          state.returnedQuantities,
          event.lines,
        );
        state.returns.push({...valued, record: event});
        state.returnedQuantities = valued.returnedQuantities;
        state.charge -= valued.value;
      }
      addRefunds(state, event);
      break;
    case 'refund':
      addRefunds(state, event);
      break;
  }
}

/** What is written off never exceeds what is unpaid. */
function updateWriteOff(state: SaleState, event: SaleEvent): void {
  const requested =
    state.writtenOff + (event.kind === 'writeOff' ? event.amount : 0);
  const writtenOff = Math.min(
    requested,
    Math.max(0, state.charge - state.paid),
  );
  if (writtenOff !== state.writtenOff) {
    state.writeOffs.push({
      ...getAttribution(event),
      amount: writtenOff - state.writtenOff,
    });
    state.writtenOff = writtenOff;
  }
}

function getStatus(state: SaleState): SaleStatus {
  if (state.voidRecord) {
    return 'void';
  }
  if (state.owed === 0) {
    return 'paid';
  }
  return state.paid > 0 ? 'partial' : 'unpaid';
}

/** Replays `events`, given in any order, over the sale or opening debt that they name. */
export function replaySale(
  root: SaleRoot,
  events: readonly SaleEvent[],
): SaleState {
  const payments =
    root.kind === 'sale' ? createMovements(root, root.payments) : [];
  const state: SaleState = {
    root,
    status: 'unpaid',
    charge: root.total + (root.kind === 'sale' ? root.rounding : 0),
    paid: sumBy(payments, payment => payment.amount),
    refunded: 0,
    writtenOff: 0,
    owed: 0,
    refundDue: 0,
    overRefunded: 0,
    payments,
    refunds: [],
    returns: [],
    returnedQuantities: [],
    writeOffs: [],
    voidRecord: null,
  };
  for (const event of [...events].sort(comparePositions)) {
    applyEvent(state, event);
    updateWriteOff(state, event);
  }
  Object.assign(state, calculateSaleBalance(state));
  state.status = getStatus(state);
  return state;
}

/** Returns null while the sale that `records` name has not arrived. */
export function deriveSaleState(
  records: readonly SaleRecord[],
): SaleState | null {
  const root = records.find(isSaleRoot);
  return root
    ? replaySale(
        root,
        records.filter(record => 'target' in record),
      )
    : null;
}

import type {Money, Position} from '../models/common.model';
import {comparePositions, getRecordId} from './position';
import type {ValuedReturn} from './sale-returns';
import type {
  MoneyMovement,
  SaleRecord,
  SaleState,
  SaleStatus,
} from './sale-state';

type EntryDetails =
  | ({type: 'payment' | 'refund'} & MoneyMovement)
  | ({type: 'return'; reason: string} & ValuedReturn)
  | {type: 'void'; reason: string}
  | {type: 'writeOff' | 'writeOffReversal'; amount: Money; reason: string};

export type TimelineEntry = Position & {employeeName: string} & EntryDetails;

/** Lists what happened to a sale, oldest first. `records` supply the reasons of write-offs. */
export function listTimelineEntries(
  state: SaleState,
  records: readonly SaleRecord[] = [],
): TimelineEntry[] {
  const writeOffRecords = records.filter(record => record.kind === 'writeOff');
  const entries: TimelineEntry[] = [];
  for (const payment of state.payments) {
    entries.push({...payment, type: 'payment'});
  }
  for (const refund of state.refunds) {
    entries.push({...refund, type: 'refund'});
  }
  for (const {record, ...valuedReturn} of state.returns) {
    entries.push({...record, ...valuedReturn, type: 'return'});
  }
  for (const change of state.writeOffs) {
    entries.push({
      ...change,
      type: change.amount > 0 ? 'writeOff' : 'writeOffReversal',
      amount: Math.abs(change.amount),
      reason: writeOffRecords.find(({id}) => id === change.id)?.reason ?? '',
    });
  }
  if (state.voidRecord) {
    entries.push({...state.voidRecord, type: 'void'});
  }
  return entries.sort(comparePositions);
}

/** True for a payment that was taken with the sale itself. */
export function isTillPayment({root}: SaleState, entry: Position): boolean {
  return getRecordId(entry.id) === root.id;
}

/** A status that does not call a written-off or fully returned sale paid. */
export type DisplayStatus = SaleStatus | 'writtenOff' | 'returned';

export function isFullyReturned({
  root,
  returnedQuantities,
}: SaleState): boolean {
  return (
    root.kind === 'sale' &&
    root.lines.every((line, index) => line.qty === returnedQuantities[index])
  );
}

export function getDisplayStatus(state: SaleState): DisplayStatus {
  if (state.status !== 'paid') {
    return state.status;
  }
  if (isFullyReturned(state)) {
    return 'returned';
  }
  return state.writtenOff > 0 ? 'writtenOff' : 'paid';
}

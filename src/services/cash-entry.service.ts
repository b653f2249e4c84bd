import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import type {
  BookTransfer,
  CapitalEntry,
  CashEntry,
  EntryCancellation,
} from '../models/cash-book.model';
import type {Day, Money, Position} from '../models/common.model';
import type {CashEntryRecord} from '../storage/projections/cash-entry.projection';
import {GROUPS} from '../storage/record-groups';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {getEntity, readGroupState} from './entities';
import {savePhoto} from './photo.service';
import {
  commitRecords,
  createEnvelope,
  createEventEnvelope,
  resolveEffectiveAt,
} from './records';
import type {StoreContext} from './store-context';

interface EntryInput {
  cashBookId: string;
  amount: Money;
  /** Today when absent. */
  day?: Day;
  note?: string;
}

export interface CashEntryInput
  extends EntryInput, Pick<CashEntry, 'type' | 'category'> {
  /** Base64 JPEGs. */
  photos?: readonly string[];
}

export interface CashEntryState {
  entry: CashEntry | CapitalEntry | BookTransfer;
  cancellation: EntryCancellation | null;
}

function createEntryHeader(
  context: StoreContext,
  {cashBookId, amount, day, note = ''}: EntryInput,
) {
  const effectiveAt = resolveEffectiveAt(context, day);
  return {
    ...createEnvelope(context, {effectiveAt}),
    effectiveAt,
    cashBookId: getEntity(context, TABLES.cashBooks, cashBookId).id,
    amount,
    note,
  };
}

async function commitEntry(
  context: StoreContext,
  entry: CashEntryState['entry'],
): Promise<Position> {
  await commitRecords(context, [entry]);
  return getPosition(entry);
}

export async function recordCashEntry(
  context: StoreContext,
  input: CashEntryInput,
): Promise<Position> {
  assertPermission(context.access, 'cashEntries');
  const {type, category, photos = []} = input;
  const header = createEntryHeader(context, input);
  const attachmentIds = await Promise.all(
    photos.map(photo => savePhoto(context, 'attachment', photo)),
  );
  return commitEntry(context, {
    ...header,
    kind: 'cashEntry',
    type,
    category,
    attachmentIds,
    subjectId: context.userId,
  });
}

export async function recordCapitalEntry(
  context: StoreContext,
  input: EntryInput & Pick<CapitalEntry, 'type'>,
): Promise<Position> {
  assertPermission(context.access, 'owner');
  return commitEntry(context, {
    ...createEntryHeader(context, input),
    kind: 'capitalEntry',
    type: input.type,
  });
}

export async function transferBetweenBooks(
  context: StoreContext,
  input: EntryInput & {targetBookId: string},
): Promise<Position> {
  assertPermission(context.access, 'owner');
  const targetBookId = getEntity(
    context,
    TABLES.cashBooks,
    input.targetBookId,
  ).id;
  if (targetBookId === input.cashBookId) {
    throw new AppError(
      'sameCashBook',
      `Source and target are both cashBookId=${targetBookId}`,
    );
  }
  return commitEntry(context, {
    ...createEntryHeader(context, input),
    kind: 'bookTransfer',
    targetBookId,
  });
}

/** Returns null while the entry that `records` cancel has not arrived. */
export function deriveCashEntryState(
  records: readonly CashEntryRecord[],
): CashEntryState | null {
  const entry = records.find(record => record.kind !== 'entryCancellation');
  const cancellation = records.find(
    record => record.kind === 'entryCancellation',
  );
  return entry ? {entry, cancellation: cancellation ?? null} : null;
}

export async function getCashEntry(
  context: StoreContext,
  position: Position,
): Promise<CashEntryState> {
  assertPermission(context.access, 'cashEntries');
  return readGroupState(
    context,
    GROUPS.cashEntries,
    position,
    deriveCashEntryState,
  );
}

export async function cancelCashEntry(
  context: StoreContext,
  position: Position,
  reason: string,
): Promise<void> {
  const {entry, cancellation} = await getCashEntry(context, position);
  if (cancellation) {
    throw new AppError(
      'alreadyCancelled',
      `Cash entry id=${position.id} is cancelled`,
    );
  }
  await commitRecords(context, [
    {
      ...createEventEnvelope(context, entry),
      kind: 'entryCancellation',
      reason,
      subjectId: entry.employeeId,
    },
  ]);
}

import {dequal} from 'dequal/lite';
import {getDayStart, toBusinessDay} from '../domain/day';
import {getPosition} from '../domain/position';
import {isBuiltSaleValid, validateRecord} from '../domain/record-validation';
import {
  FORMAT_VERSION,
  type Day,
  type Envelope,
  type Position,
} from '../models/common.model';
import {LIMITS} from '../models/limits';
import type {PatchKind, RecordOf, StoreRecord} from '../models/record.model';
import type {Sale} from '../models/sale.model';
import type {OutboxEntry} from '../sync/outbox';
import {AppError} from '../utils/app-error';
import {getToday, type StoreContext} from './store-context';

interface EnvelopeOptions {
  id?: string;
  /** Shared by the records of one unit that must stand at the same time. */
  at?: number;
  /** Records that the new one names or was decided on; it is timed after all of them. */
  after?: readonly Position[];
  /** For a back-dated record, which must also carry it as a field. */
  effectiveAt?: number;
}

export function createEnvelope(
  context: StoreContext,
  options: EnvelopeOptions = {},
): Envelope {
  const at = (options.after ?? []).reduce(
    (latest, record) => Math.max(latest, record.at + 1),
    options.at ?? context.clock.createRecordTime(),
  );
  return {
    id: options.id ?? context.createId(),
    version: FORMAT_VERSION,
    at,
    day: toBusinessDay(options.effectiveAt ?? at, context.utcOffsetMinutes),
    employeeId: context.userId,
    employeeName: context.userName,
    deviceCode: context.deviceCode,
  };
}

/**
 * The envelope and `target` of a record that follows `root` and `predecessors`.
 * Name only predecessors whose order changes a figure: one that a wrong clock
 * dated in the future moves the new record to its day.
 */
export function createEventEnvelope(
  context: StoreContext,
  root: StoreRecord,
  predecessors: readonly Position[] = [],
): Envelope & {target: Position} {
  return {
    ...createEnvelope(context, {after: [root, ...predecessors]}),
    target: getPosition(root),
  };
}

/** A record dated in the past takes effect at the start of that day; one dated today, now. */
export function resolveEffectiveAt(
  context: StoreContext,
  day: Day | undefined,
): number | undefined {
  const today = getToday(context);
  if (day !== undefined && day > today) {
    throw new AppError('dateInFuture', `day=${day} is after today=${today}`);
  }
  return day === undefined || day === today
    ? undefined
    : getDayStart(day, context.utcOffsetMinutes);
}

/**
 * Returns the patch that gives the entity `base` these `fields`, or nothing if
 * it has them. Only changed fields are set, so that edits of different fields on
 * two phones both hold. For a new entity, `base` is its defaults and an id.
 */
export function createPatches<Kind extends PatchKind>(
  context: StoreContext,
  kind: Kind,
  base: RecordOf<Kind>['set'] & {id: string; rev?: number},
  fields: RecordOf<Kind>['set'],
): RecordOf<Kind>[] {
  const baseFields: Record<string, unknown> = base;
  const changes = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !dequal(value, baseFields[name]),
  );
  if (changes.length === 0) {
    return [];
  }
  const envelope = createEnvelope(context);
  const rev = Math.max(envelope.at, (base.rev ?? 0) + 1);
  return [
    {
      ...envelope,
      kind,
      recordId: base.id,
      rev,
      set: Object.fromEntries(changes),
    } as RecordOf<Kind>,
  ];
}

/** Validates `records` as every reader will, so that no phone sets them aside. */
export function createOutboxEntries(
  context: StoreContext,
  records: readonly StoreRecord[],
): OutboxEntry[] {
  return records.map(record => {
    if ('lines' in record && record.lines.length > LIMITS.lineCount) {
      throw new AppError(
        'tooManyLines',
        `${record.kind} has ${record.lines.length} lines`,
        {limit: LIMITS.lineCount},
      );
    }
    const validation = validateRecord(record, context.utcOffsetMinutes);
    if (validation.status === 'invalid') {
      throw new AppError(
        'recordInvalid',
        `Invalid ${record.kind}: ${validation.reason}`,
      );
    }
    if (JSON.stringify(record).length > LIMITS.recordLength) {
      throw new AppError(
        'recordTooLarge',
        `${record.kind} is longer than ${LIMITS.recordLength} characters`,
      );
    }
    return {storeId: context.storeId, record};
  });
}

/** With every field at its limit, a valid sale of this many lines is half of `LIMITS.recordLength`. */
const SMALL_SALE_LINE_COUNT = 10;

/** Like `createOutboxEntries`, and quicker, for a sale whose amounts the caller has just derived. */
export function createSaleEntries(
  context: StoreContext,
  sale: Sale,
): OutboxEntry[] {
  return sale.lines.length <= SMALL_SALE_LINE_COUNT && isBuiltSaleValid(sale)
    ? [{storeId: context.storeId, record: sale}]
    : createOutboxEntries(context, [sale]);
}

/** Saves `entries`, which may span stores, as one unit, and waits until tables show them. */
export async function commitEntries(
  context: StoreContext,
  entries: OutboxEntry[],
): Promise<void> {
  if (entries.length > 0) {
    await context.outbox.append(entries);
    // The unit is durable, so a failed fold must not look like a failed save: the
    // user would enter it again. The background fold retries and reports.
    await context.view.flush().catch(() => {});
  }
}

/** Saves `records` as one unit, which is never split on the phone or on the server. */
export async function commitRecords(
  context: StoreContext,
  records: readonly StoreRecord[],
): Promise<void> {
  await commitEntries(context, createOutboxEntries(context, records));
}

import {assertPermission} from '../domain/permissions';
import {validateRecord} from '../domain/record-validation';
import type {Language} from '../models/common.model';
import type {PendingHandover} from '../models/handover.model';
import type {StoreRecord} from '../models/record.model';
import {GROUPS} from '../storage/record-groups';
import {listRecordDetails, type RecordDetail} from './record-details.service';
import {summarizeRecord, type RecordSummary} from './record-summary.service';
import type {StoreContext} from './store-context';

/** A handed-over record, with what an owner needs to judge it. */
export interface HandoverReview extends Omit<PendingHandover, 'record'> {
  /** Null for a record that this release cannot read. */
  content: (RecordSummary & {at: number; details: RecordDetail[]}) | null;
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
  const records = handovers.map(({record}) => {
    const validation = validateRecord(record, context.utcOffsetMinutes);
    return validation.status === 'valid' ? validation.record : undefined;
  });

  async function describeRecord(record: StoreRecord) {
    const target = await findTarget(context, record, records);
    return {
      ...summarizeRecord(context, record, language),
      at: record.at,
      details: listRecordDetails(context, record, target, language),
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

import type {Transaction} from 'firebase-admin/firestore';
import {MAX_PHOTO_BYTES} from '../../../src/devices/camera';
import {canCreateRecord} from '../../../src/domain/record-permissions';
import {validateRecord} from '../../../src/domain/record-validation';
import {GRANTS, type Access} from '../../../src/models/access.model';
import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import {
  HANDOVER_LIMITS,
  type HandoverItem,
  type HandoverStatus,
  type RecordKey,
} from '../../../src/models/handover.model';
import {LIMITS} from '../../../src/models/limits';
import type {Member} from '../../../src/models/member.model';
import type {Caller} from '../auth/caller';
import {firestore} from '../firebase';
import {requirePresentOrFormerMember} from '../members/member-access';
import {getRecordRef} from '../records';
import {getStore} from '../stores/store.repository';
import {
  getHandoverRef,
  queryPendingHandovers,
  type Handover,
} from './handover.repository';

const FULL_CASHIER_ACCESS: Access = {role: 'cashier', grants: GRANTS};

/** Returns undefined for an item that no cashier could have sent as `userId`. */
function parseEligibleItem(
  item: HandoverItem,
  userId: string,
  utcOffsetMinutes: number,
): Pick<Handover, 'record' | 'jpeg'> | undefined {
  const validation = validateRecord(item.record, utcOffsetMinutes);
  if (
    validation.status !== 'valid' ||
    !canCreateRecord(FULL_CASHIER_ACCESS, userId, validation.record) ||
    JSON.stringify(validation.record).length > LIMITS.recordLength
  ) {
    return undefined;
  }
  const {record} = validation;
  if (record.kind !== 'photo' && record.kind !== 'attachment') {
    return {record, jpeg: null};
  }
  const jpeg = Buffer.from(item.jpegBase64 ?? '', 'base64');
  return jpeg.length > 0 && jpeg.length <= MAX_PHOTO_BYTES
    ? {record, jpeg}
    : undefined;
}

async function getStatuses(
  transaction: Transaction,
  {storeId, userId}: Member,
  keys: RecordKey[],
): Promise<HandoverStatus[]> {
  const records = await transaction.getAll(
    ...keys.map(key => getRecordRef(storeId, key)),
    {fieldMask: ['employeeId']},
  );
  const handovers = await transaction.getAll(
    ...keys.map(key => getHandoverRef(storeId, userId, key)),
    {fieldMask: ['status']},
  );
  // A record is already in the store when the reply to its push was lost.
  return keys.map((_, index) =>
    records[index]?.get('employeeId') === userId
      ? 'accepted'
      : (handovers[index]?.data()?.status ?? 'notSubmitted'),
  );
}

export async function submitHandover(
  {storeId, items}: ApiRequest<'submitHandover'>,
  caller: Caller,
): Promise<ApiResponse<'submitHandover'>> {
  const member = await requirePresentOrFormerMember(storeId, caller.uid);
  const {utcOffsetMinutes} = await getStore(storeId);
  const pendingCountQuery = queryPendingHandovers(storeId)
    .where('submitterId', '==', caller.uid)
    .count();

  return firestore.runTransaction(async transaction => {
    let pendingCount = (await transaction.get(pendingCountQuery)).data().count;
    const statuses = await getStatuses(
      transaction,
      member,
      items.map(({record}) => record),
    );
    for (const [index, item] of items.entries()) {
      if (statuses[index] !== 'notSubmitted') {
        continue;
      }
      const content = parseEligibleItem(item, caller.uid, utcOffsetMinutes);
      if (!content) {
        statuses[index] = 'ineligible';
      } else if (pendingCount < HANDOVER_LIMITS.pendingCount) {
        transaction.set(getHandoverRef(storeId, caller.uid, item.record), {
          ...content,
          status: 'pending',
          submitterId: caller.uid,
          submitterName: member.displayName,
          submittedAt: Date.now(),
          resolverId: null,
        });
        statuses[index] = 'pending';
        pendingCount += 1;
      }
    }
    return {statuses};
  });
}

export async function getHandoverStatuses(
  {storeId, records}: ApiRequest<'getHandoverStatuses'>,
  caller: Caller,
): Promise<ApiResponse<'getHandoverStatuses'>> {
  const member = await requirePresentOrFormerMember(storeId, caller.uid);
  const statuses = await firestore.runTransaction(
    transaction => getStatuses(transaction, member, records),
    {readOnly: true},
  );
  return {statuses};
}

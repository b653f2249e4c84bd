import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import {HANDOVER_LIMITS} from '../../../src/models/handover.model';
import type {Caller} from '../auth/caller';
import {firestore} from '../firebase';
import {requireOwner} from '../members/member-access';
import {getRecordRef, toRecordDocument} from '../records';
import {
  getHandoverCollection,
  queryPendingHandovers,
} from './handover.repository';

type ResolveRequest = ApiRequest<'resolveHandovers'>;

export async function listHandovers(
  {storeId}: ApiRequest<'listHandovers'>,
  caller: Caller,
): Promise<ApiResponse<'listHandovers'>> {
  await requireOwner(storeId, caller.uid);
  const pendingQuery = queryPendingHandovers(storeId);
  const [page, total] = await Promise.all([
    pendingQuery.orderBy('record.at').limit(HANDOVER_LIMITS.batchSize).get(),
    pendingQuery.count().get(),
  ]);
  return {
    handovers: page.docs.map(snapshot => {
      const {submitterId, submitterName, submittedAt, record} = snapshot.data();
      return {
        handoverId: snapshot.id,
        submitterId,
        submitterName,
        submittedAt,
        record,
      };
    }),
    pendingCount: total.data().count,
  };
}

function resolveHandover(
  {storeId, decision}: ResolveRequest,
  handoverId: string,
  resolverId: string,
): Promise<void> {
  const handoverRef = getHandoverCollection(storeId).doc(handoverId);
  return firestore.runTransaction(async transaction => {
    const handover = (await transaction.get(handoverRef)).data();
    if (handover?.status !== 'pending') {
      return;
    }
    const {record, jpeg} = handover;
    const recordRef = getRecordRef(storeId, record);
    // A handover never replaces a document that has the same id.
    const isAccepted =
      decision === 'accepted' && !(await transaction.get(recordRef)).exists;
    if (isAccepted) {
      transaction.create(recordRef, {
        ...toRecordDocument(record, resolverId),
        ...(jpeg && {jpeg}),
      });
    }
    transaction.update(handoverRef, {
      status: isAccepted ? 'accepted' : 'rejected',
      resolverId,
    });
  });
}

export async function resolveHandovers(
  request: ResolveRequest,
  caller: Caller,
): Promise<ApiResponse<'resolveHandovers'>> {
  await requireOwner(request.storeId, caller.uid);
  // One transaction each: a batch of photos would pass the size limit of one.
  await Promise.all(
    [...new Set(request.handoverIds)].map(handoverId =>
      resolveHandover(request, handoverId, caller.uid),
    ),
  );
  return {};
}

import {dequal} from 'dequal/lite';
import type {ApiRequest} from '../../models/api.model';
import type {Member, Membership} from '../../models/member.model';
import type {BackendSession} from '../../sync/backend';
import type {SessionResources} from './session-resources';
import {findCurrentMembership} from './session-state';

/** An outbox has one count for all stores, which is reported to its person's current one. */
async function createReports({
  stateStore,
  localData,
}: SessionResources): Promise<ApiRequest<'checkIn'>['reports']> {
  const {accounts, storeIds} = stateStore.getState();
  const reports = storeIds.map(storeId => ({
    storeId,
    highestSequence: localData.receiptCounter.getLastSequence(storeId),
    pendingCount: 0,
  }));
  for (const account of accounts) {
    const currentStoreId = findCurrentMembership(account)?.storeId;
    const report = reports.find(({storeId}) => storeId === currentStoreId);
    if (report) {
      const outbox = await localData.openOutbox(account.userId);
      report.pendingCount += outbox.countUnsent();
    }
  }
  return reports;
}

/** Reports this phone to the server, sets the clock, and returns the person's memberships. */
export async function requestCheckIn(
  resources: SessionResources,
  session: BackendSession,
): Promise<Membership[]> {
  const {stateStore, clock, deviceName} = resources;
  const reports = await createReports(resources);
  const requestSample = clock.takeSample();
  const {serverTime, memberships} = await session.callFunction('checkIn', {
    installationId: stateStore.getState().installationId,
    deviceName,
    reports,
  });
  clock.recordContact(serverTime, requestSample);
  return memberships;
}

/** Whether the member documents say anything that `memberships` does not. */
export function haveMembersChanged(
  members: readonly Member[],
  memberships: readonly Membership[],
): boolean {
  const matchesMembership = (member: Member) =>
    memberships.some(
      ({storeId, active, role, grants, displayName}) =>
        storeId === member.storeId &&
        active === (member.status === 'active') &&
        role === member.role &&
        displayName === member.displayName &&
        dequal(grants, member.grants),
    );
  return (
    members.length !== memberships.length || !members.every(matchesMembership)
  );
}

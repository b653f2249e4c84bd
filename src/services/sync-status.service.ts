import {dequal} from 'dequal/lite';
import {readHandoverLog} from '../sync/handover-log';
import {groupBy} from '../utils/collections';
import type {PhoneSession} from './session/phone-session';
import type {
  HandoverOutcome,
  SyncStatus,
  SyncStatusService,
} from './sync-status.types';

const MIN_REPORTED_SKEW_MS = 5 * 60_000;

const REVIEW_STATUSES = ['pending', 'accepted', 'rejected'] as const;

const INITIAL_STATUS: SyncStatus = {
  pendingCount: 0,
  refusedCount: 0,
  setAsideCount: 0,
  isOnline: true,
  isSyncing: false,
  lastContactAt: null,
  clockSkewMs: null,
  isUpdateNeeded: false,
  isSignInNeeded: false,
};

function listSetAsideRecords(phone: PhoneSession) {
  return phone.findActiveStore()?.sync.listSetAsideRecords() ?? [];
}

function createStatus(phone: PhoneSession): SyncStatus {
  const {clock, devices} = phone.resources;
  const hasNetwork = devices.connectivity.isOnline();
  const account = phone.findActiveAccount();
  if (!account) {
    return {...INITIAL_STATUS, isOnline: hasNetwork};
  }
  const {outbox, monitor} = account;
  const {skewMs, lastContactAt} = clock.getState();
  const setAside = listSetAsideRecords(phone);
  return {
    pendingCount: outbox.countUnsent(),
    refusedCount: outbox.countRefused(),
    setAsideCount: setAside.filter(({status}) => status === 'invalid').length,
    isOnline: hasNetwork && monitor.isReachable,
    isSyncing: monitor.runningTaskCount > 0,
    lastContactAt: monitor.lastReplyAt ?? lastContactAt,
    clockSkewMs: Math.abs(skewMs) >= MIN_REPORTED_SKEW_MS ? skewMs : null,
    isUpdateNeeded: setAside.some(({status}) => status === 'newerFormat'),
    isSignInNeeded: monitor.isSignInNeeded,
  };
}

async function listHandoverOutcomes(
  phone: PhoneSession,
): Promise<HandoverOutcome[]> {
  const {userId, session} = phone.getActiveAccount();
  const log = await readHandoverLog(phone.resources.devices.storage, userId);
  const outcomes: HandoverOutcome[] = [];
  for (const [storeId, records] of groupBy(log, record => record.storeId)) {
    // Offline, or once the store is deleted, the records are listed without a status.
    const {statuses} = await session
      .callFunction('getHandoverStatuses', {
        storeId,
        records: records.map(({kind, id}) => ({kind, id})),
      })
      .catch(() => ({statuses: []}));
    outcomes.push(
      ...records.map((record, index) => ({
        ...record,
        status: REVIEW_STATUSES.find(status => status === statuses[index]),
      })),
    );
  }
  return outcomes.sort((a, b) => b.at - a.at);
}

async function pullOpenStores(phone: PhoneSession): Promise<void> {
  await Promise.all(
    Array.from(phone.stores.values(), ({sync}) => sync.pullNow()),
  );
}

/** Rejects only for the active account; the others keep retrying by themselves. */
async function sendNow(phone: PhoneSession): Promise<void> {
  const activeAccount = phone.findActiveAccount();
  await Promise.all(
    Array.from(phone.accounts.values(), async account => {
      try {
        await account.pushAllNow();
        await account.checkInTask.runNow();
      } catch (error) {
        if (account === activeAccount) {
          throw error;
        }
      }
    }),
  );
  await pullOpenStores(phone);
}

/** The runtime calls `refreshStatus` before it notifies subscribers. */
export function createSyncStatusService(
  getPhone: () => PhoneSession,
  subscribe: SyncStatusService['subscribe'],
): SyncStatusService & {refreshStatus(): void} {
  let status = INITIAL_STATUS;
  return {
    subscribe,
    getStatus: () => status,
    refreshStatus() {
      const nextStatus = createStatus(getPhone());
      status = dequal(nextStatus, status) ? status : nextStatus;
    },
    async listUnsentUnits(limit) {
      const {outbox} = getPhone().getActiveAccount();
      const units = await outbox.readUnits('unsent', 0, limit);
      return units.map(({index, entries, refusal = null}) => ({
        id: String(index),
        entries,
        refusal,
      }));
    },
    listSetAsideRecords: () => listSetAsideRecords(getPhone()),
    listHandoverOutcomes: async () => listHandoverOutcomes(getPhone()),
    sendNow: () => sendNow(getPhone()),
    pushNow: async () => getPhone().getActiveAccount().pushTask.runNow(),
    pullNow: () => pullOpenStores(getPhone()),
  };
}

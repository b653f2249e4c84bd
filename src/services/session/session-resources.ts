import type {BackendSession} from '../../sync/backend';
import {LocalData} from '../../sync/local-data';
import {PhotoCache} from '../../sync/photo-cache';
import {ServerClock} from '../../sync/server-clock';
import {TimeCorrector} from '../../sync/time-corrector';
import {getOrInsert} from '../../utils/collections';
import {SessionStateStore} from './session-state';
import type {RuntimeOptions} from './session.types';

export type SessionResources = Awaited<ReturnType<typeof openSessionResources>>;

/** Opens what all accounts on the phone share. It reads only local storage. */
export async function openSessionResources(
  options: RuntimeOptions & Required<Pick<RuntimeOptions, 'system'>>,
  notifyChange: () => void,
  /** For a change that affects only the sync status. */
  notifySyncChange: () => void,
) {
  const {devices, backend, system} = options;
  const reportStorageError = (error: unknown) =>
    devices.crashReporter.reportError(error, 'storage');
  const stateStore = await SessionStateStore.open(
    devices.storage,
    system.createId,
  );
  const {accounts, clock: clockState} = stateStore.getState();
  const clock = new ServerClock(system, clockState, changedState => {
    stateStore
      .updateState(() => ({clock: changedState}))
      .catch(reportStorageError);
  });
  const localData = await LocalData.open(
    devices.storage,
    accounts.map(account => account.userId),
    reportStorageError,
  );
  const backendSessions = new Map<string, BackendSession>();
  const findUtcOffset = (storeId: string) =>
    stateStore
      .getState()
      .accounts.flatMap(account => account.memberships)
      .find(membership => membership.storeId === storeId)?.utcOffsetMinutes;

  return {
    devices,
    system,
    stateStore,
    clock,
    localData,
    notifyChange,
    notifySyncChange,
    reportStorageError,
    deviceName: options.deviceName ?? '',
    recordClock: options.recordClock ?? {
      now: () => clock.now(),
      createRecordTime: () => clock.createRecordTime(),
    },
    /** Null with a `recordClock` option, whose times are final. */
    timeCorrector: options.recordClock
      ? null
      : new TimeCorrector(localData, clock, findUtcOffset),
    photos: new PhotoCache(devices.storage, devices.photoFiles),
    reportSyncError: (error: unknown) =>
      devices.crashReporter.reportError(error, 'sync'),
    getBackendSession: (email: string) =>
      getOrInsert(backendSessions, email, () => backend.openSession(email)),
    async close() {
      localData.close();
      await Promise.all(
        Array.from(backendSessions.values(), session => session.close()),
      );
    },
  };
}

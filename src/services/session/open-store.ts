import {dequal} from 'dequal/lite';
import type {Membership} from '../../models/member.model';
import {PullState} from '../../sync/pull-state';
import {StoreSync} from '../../sync/store-sync';
import type {StoreContext} from '../store-context';
import type {AccountSession} from './account-session';
import {haveMembersChanged} from './check-in';
import type {SessionResources} from './session-resources';
import {registerPartition} from './stored-data';

export interface OpenStore {
  context: StoreContext;
  sync: StoreSync;
  close(): Promise<void>;
}

/** Whether `context` was made from a membership with the same content. */
export function isContextCurrent(
  context: StoreContext,
  {role, grants, displayName, deviceCode}: Membership,
): boolean {
  return (
    dequal(context.access, {role, grants}) &&
    context.userName === displayName &&
    context.deviceCode === deviceCode
  );
}

/** Reads only local storage. `membership` must be active. */
export async function openLocalStore(
  resources: SessionResources,
  account: AccountSession,
  membership: Membership,
): Promise<OpenStore> {
  const {storeId, utcOffsetMinutes, role, grants} = membership;
  const {userId, session, monitor, checkInTask} = account;
  const storeMembership = {
    storeId,
    utcOffsetMinutes,
    userId,
    access: {role, grants},
  };
  await registerPartition(resources, userId, membership);
  const localStore = await resources.localData.openStore(storeMembership);

  const context: StoreContext = {
    ...storeMembership,
    ...localStore,
    userName: membership.displayName,
    deviceCode: membership.deviceCode ?? '',
    photoFiles: resources.devices.photoFiles,
    clock: resources.recordClock,
    createId: resources.system.createId,
  };
  const sync = new StoreSync({
    membership: storeMembership,
    state: await PullState.load(localStore.view, utcOffsetMinutes),
    session,
    monitor,
    clock: resources.clock,
    system: resources.system,
    onProgress: resources.notifyChange,
    reportError: resources.reportSyncError,
    waitForCheckIn: () => checkInTask.waitUntilIdle(),
    onMembers(members) {
      if (haveMembersChanged(members, account.getMemberships())) {
        checkInTask.schedule();
      }
    },
  });
  // The snapshot shows the store's name.
  const unsubscribe = localStore.view.subscribe(topics => {
    if (topics.has('settings')) {
      resources.notifyChange();
    }
  });
  return {
    context,
    sync,
    close() {
      unsubscribe();
      return sync.close();
    },
  };
}

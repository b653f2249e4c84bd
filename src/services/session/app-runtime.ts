import {PHONE_SYSTEM} from '../../sync/system';
import {createEmitter} from '../../utils/emitter';
import {createSerialQueue} from '../../utils/serial-queue';
import {createSyncStatusService} from '../sync-status.service';
import {PhoneSession} from './phone-session';
import {PinLock} from './pin-lock';
import * as commands from './session-commands';
import {openSessionResources} from './session-resources';
import type {AppRuntime, RuntimeOptions} from './session.types';
import {NO_SIGN_IN_WAIT, SignIn} from './sign-in';
import {createSnapshot, STARTING_SNAPSHOT} from './snapshot';
import {removeCredentials} from './stored-data';
import {startSyncTriggers} from './sync-triggers';

interface RunningSession {
  phone: PhoneSession;
  signIn: SignIn;
  pinLock: PinLock;
  stopSyncTriggers(): void;
}

export function createAppRuntime(options: RuntimeOptions): AppRuntime {
  const changes = createEmitter();
  const enqueueLifecycle = createSerialQueue();
  let running: RunningSession | undefined;
  let snapshot = STARTING_SNAPSHOT;
  let isSyncChangePending = false;
  const syncStatus = createSyncStatusService(getPhone, changes.subscribe);

  function getRunning(): RunningSession {
    if (!running) {
      throw new Error('The runtime is not started');
    }
    return running;
  }

  function getPhone(): PhoneSession {
    return getRunning().phone;
  }

  function notifyChange() {
    if (running && !running.phone.isReconciling) {
      snapshot = createSnapshot(
        running.phone,
        running.signIn.retryAt,
        snapshot,
      );
      notifySyncChange();
    }
  }

  function notifySyncChange() {
    if (running && !running.phone.isReconciling) {
      syncStatus.refreshStatus();
      changes.emit();
    }
  }

  /** Notifies in a later task, so that a save does not wait for subscribers to render. */
  function scheduleSyncChange() {
    if (!isSyncChangePending) {
      isSyncChangePending = true;
      setTimeout(() => {
        isSyncChangePending = false;
        notifySyncChange();
      }, 0);
    }
  }

  async function startSession(): Promise<RunningSession> {
    const system = options.system ?? PHONE_SYSTEM;
    const resources = await openSessionResources(
      {...options, system},
      notifyChange,
      scheduleSyncChange,
    );
    const phone = new PhoneSession(resources);
    try {
      await phone.reconcile();
      await phone.signOutPromotedCashiers().catch(resources.reportStorageError);
    } catch (error) {
      await phone.close();
      throw error;
    }
    removeCredentials(resources).catch(resources.reportSyncError);
    return {
      phone,
      signIn: new SignIn(phone),
      pinLock: new PinLock(phone),
      stopSyncTriggers: startSyncTriggers(phone),
    };
  }

  return {
    getSnapshot: () => snapshot,
    subscribe: changes.subscribe,
    start: () =>
      enqueueLifecycle(async () => {
        running ??= await startSession();
        notifyChange();
      }),
    stop: () =>
      enqueueLifecycle(async () => {
        const stopped = running;
        running = undefined;
        stopped?.stopSyncTriggers();
        await stopped?.phone.close();
      }),

    requestCode: (email, language) =>
      getRunning().signIn.requestCode(email, language),
    verifyCode: (email, code) => getRunning().signIn.verifyCode(email, code),
    getUnsentCount: (userId = snapshot.activeAccount?.userId ?? '') =>
      running?.phone.accounts.get(userId)?.outbox.countUnsent() ?? 0,
    signOut: (userId = snapshot.activeAccount?.userId ?? '') =>
      getPhone().signOut(userId),
    async deleteAccount(code) {
      const {phone, signIn} = getRunning();
      await commands.deleteAccount(phone, code);
      // The code is used up, so the next sign-in must request a new one.
      signIn.retryAt = NO_SIGN_IN_WAIT;
      notifyChange();
    },

    setPin: (pin, currentPin) => getRunning().pinLock.setPin(pin, currentPin),
    verifyPin: (userId, pin) => getRunning().pinLock.verifyPin(userId, pin),
    getPinWaitMs: userId => running?.pinLock.getWaitMs(userId) ?? 0,
    lockPhone: () => getRunning().pinLock.lockPhone(),
    switchAccount: (userId, pin) =>
      getRunning().pinLock.switchAccount(userId, pin),

    createStore: input => commands.createStore(getPhone(), input),
    switchStore: storeId => commands.switchStore(getPhone(), storeId),
    openStore: storeId => commands.openStore(getPhone(), storeId),
    getLoadState: storeId =>
      running?.phone.stores.get(storeId)?.sync.getLoadState() ?? {
        phase: 'catalogue',
        progress: 0,
      },
    refreshMemberships: async () =>
      getPhone().getActiveAccount().checkInTask.runNow(),

    callFunction: async (name, request) =>
      getPhone().getActiveAccount().session.callFunction(name, request),
    loadPhoto: (kind, photoId) => commands.loadPhoto(getPhone(), kind, photoId),
    sync: syncStatus,
  };
}

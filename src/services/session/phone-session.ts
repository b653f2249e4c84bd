import {dequal} from 'dequal/lite';
import type {Membership} from '../../models/member.model';
import {AppError} from '../../utils/app-error';
import {createSerialQueue} from '../../utils/serial-queue';
import {AccountSession} from './account-session';
import {isContextCurrent, openLocalStore, type OpenStore} from './open-store';
import type {SessionResources} from './session-resources';
import {
  findAccount,
  findActiveMembership,
  findCurrentMembership,
  isOwnerAccount,
  removeAccount,
  updateAccount,
  type SessionState,
  type StateUpdate,
} from './session-state';
import {
  removeCredentials,
  removeStalePartitions,
  removeUnusedStores,
} from './stored-data';

/** Keeps the running accounts and the open stores in step with the stored session state. */
export class PhoneSession {
  readonly accounts = new Map<string, AccountSession>();
  /** The active account's stores that have been opened. */
  readonly stores = new Map<string, OpenStore>();
  /** While set, `accounts` and `stores` may lag behind the state. */
  isReconciling = false;
  private readonly enqueue = createSerialQueue();
  private activeStore: OpenStore | undefined;
  private isClosed = false;

  constructor(readonly resources: SessionResources) {}

  getState(): SessionState {
    return this.resources.stateStore.getState();
  }

  findActiveAccount(): AccountSession | undefined {
    return this.accounts.get(this.getState().activeUserId ?? '');
  }

  getActiveAccount(): AccountSession {
    const account = this.findActiveAccount();
    if (!account) {
      throw new AppError('unauthenticated', 'No account is active');
    }
    return account;
  }

  findActiveStore(): OpenStore | undefined {
    return this.activeStore;
  }

  /** Saves `update`, if any, then opens and closes whatever the state calls for. */
  reconcile(update?: StateUpdate): Promise<void> {
    return this.runExclusively(async () => {
      this.isReconciling = true;
      try {
        if (update) {
          await this.resources.stateStore.updateState(update);
        }
        await this.closeStaleStores();
        await this.reconcileAccounts();
        await this.removeStaleData().catch(this.resources.reportStorageError);
        await this.openCurrentStore();
      } finally {
        this.isReconciling = false;
        this.resources.notifyChange();
      }
    });
  }

  openStore(storeId: string): Promise<OpenStore> {
    return this.runExclusively(() => this.openStoreNow(storeId));
  }

  async signOut(userId: string): Promise<void> {
    const account = findAccount(this.getState(), userId);
    if (account) {
      // The next start does not open this outbox, so its receipt numbers must be saved.
      await this.resources.localData.foldAll();
      await this.reconcile(state => removeAccount(state, account));
      // Firebase may first wait for the network; the next start repeats this if need be.
      removeCredentials(this.resources).catch(this.resources.reportSyncError);
    }
  }

  /** A PIN must never lead to an owner's access: an owner gets it only by e-mailed code. */
  async signOutPromotedCashiers(): Promise<void> {
    const {accounts, activeUserId} = this.getState();
    for (const {userId, pin} of accounts.filter(isOwnerAccount)) {
      if (pin || userId !== activeUserId) {
        await this.signOut(userId);
      }
    }
  }

  /** `task` must not wait for the network. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() => {
      if (this.isClosed) {
        throw new AppError('unauthenticated', 'The runtime was stopped');
      }
      return task();
    });
  }

  close(): Promise<void> {
    return this.runExclusively(async () => {
      this.isClosed = true;
      this.accounts.forEach(account => account.stop());
      await Promise.all(
        Array.from(this.stores.values(), store => store.close()),
      );
      await this.resources.close();
    });
  }

  private findMembership(storeId: string): Membership | undefined {
    const state = this.getState();
    return findActiveMembership(
      findAccount(state, state.activeUserId),
      storeId,
    );
  }

  private async closeStaleStores(): Promise<void> {
    for (const [storeId, store] of this.stores) {
      const membership = this.findMembership(storeId);
      const isCurrent =
        store.context.userId === this.getState().activeUserId &&
        membership !== undefined &&
        isContextCurrent(store.context, membership);
      if (!isCurrent) {
        this.stores.delete(storeId);
        if (store === this.activeStore) {
          this.activeStore = undefined;
        }
        await store.close();
      }
    }
  }

  private async reconcileAccounts(): Promise<void> {
    for (const [userId, account] of this.accounts) {
      if (!findAccount(this.getState(), userId)) {
        account.stop();
        this.accounts.delete(userId);
      }
    }
    for (const stored of this.getState().accounts) {
      const {userId} = stored;
      if (!this.accounts.has(userId)) {
        const outbox = await this.resources.localData.openOutbox(userId);
        const account = new AccountSession(
          this.resources,
          stored,
          outbox,
          memberships => this.applyMemberships(userId, memberships),
        );
        this.accounts.set(userId, account);
      }
    }
  }

  private async removeStaleData(): Promise<void> {
    await removeStalePartitions(this.resources);
    // With nobody signed in, shared data waits for the next member of its store.
    if (this.getState().accounts.length > 0) {
      await removeUnusedStores(this.resources);
    }
  }

  private async openCurrentStore(): Promise<void> {
    const state = this.getState();
    const membership = findCurrentMembership(
      findAccount(state, state.activeUserId),
    );
    this.resources.devices.crashReporter.setStoreId(
      membership?.storeId ?? null,
    );
    const store = membership && (await this.openStoreNow(membership.storeId));
    if (store !== this.activeStore) {
      this.activeStore?.sync.setListening(false);
      this.activeStore = store;
      store?.sync.setListening(true);
      store?.sync.requestPull();
    }
  }

  private async openStoreNow(storeId: string): Promise<OpenStore> {
    const membership = this.findMembership(storeId);
    if (!membership) {
      throw new AppError(
        'storeUnavailable',
        `No active membership in store ${storeId}`,
      );
    }
    const store =
      this.stores.get(storeId) ??
      (await openLocalStore(
        this.resources,
        this.getActiveAccount(),
        membership,
      ));
    this.stores.set(storeId, store);
    return store;
  }

  private async applyMemberships(
    userId: string,
    memberships: Membership[],
  ): Promise<void> {
    const previous = findAccount(this.getState(), userId)?.memberships;
    await this.reconcile(state => ({
      ...updateAccount(state, userId, {memberships}),
      clock: this.resources.clock.getState(),
    }));
    await this.signOutPromotedCashiers();
    if (!dequal(previous, memberships)) {
      this.accounts.get(userId)?.requestPush();
    }
  }
}

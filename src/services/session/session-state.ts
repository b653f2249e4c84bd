import type {KeyValueStorage} from '../../devices/key-value-storage';
import type {CollectionName} from '../../models/collection.model';
import type {Membership} from '../../models/member.model';
import {readJson} from '../../storage/bulk-operations';
import type {ClockState} from '../../sync/server-clock';
import {AppError} from '../../utils/app-error';
import {createSerialQueue} from '../../utils/serial-queue';
import type {PinHash} from './pin-hash';

const STORAGE_KEY = 'session/state';

export interface StoredPin extends PinHash {
  /** Consecutive wrong attempts. */
  failureCount: number;
}

export interface StoredAccount {
  userId: string;
  email: string;
  /** Present and former, as of the last check-in. */
  memberships: readonly Membership[];
  selectedStoreId: string | null;
  /** Only a cashier who shares the phone has one. Signing in again removes it. */
  pin?: StoredPin;
}

/** One person's private data of one store. */
export interface StoredPartition {
  storeId: string;
  userId: string;
  /** What the person could read when it was created. */
  collections: readonly CollectionName[];
}

export interface SessionState {
  installationId: string;
  accounts: readonly StoredAccount[];
  activeUserId: string | null;
  clock: ClockState;
  // These three list what may be on the phone. An item is added before its data
  // is written and dropped after its data is removed, so a kill leaks nothing.
  storeIds: readonly string[];
  partitions: readonly StoredPartition[];
  signedOutEmails: readonly string[];
}

export function findAccount(
  state: SessionState,
  userId: string | null,
): StoredAccount | undefined {
  return state.accounts.find(account => account.userId === userId);
}

export function findActiveMembership(
  account: StoredAccount | undefined,
  storeId: string | null,
): Membership | undefined {
  return account?.memberships.find(
    membership => membership.active && membership.storeId === storeId,
  );
}

/** The store that the person chose, or their first when that one is not theirs. */
export function findCurrentMembership(
  account: StoredAccount | undefined,
): Membership | undefined {
  return (
    findActiveMembership(account, account?.selectedStoreId ?? null) ??
    account?.memberships.find(membership => membership.active)
  );
}

export function isOwnerAccount(account: StoredAccount): boolean {
  return account.memberships.some(
    ({active, role}) => active && role === 'owner',
  );
}

export function updateAccount(
  state: SessionState,
  userId: string,
  changes: Partial<StoredAccount>,
): Partial<SessionState> {
  return {
    accounts: state.accounts.map(account =>
      account.userId === userId ? {...account, ...changes} : account,
    ),
  };
}

/** A phone's only user needs no PIN once they are active. */
export function removeSoleUserPin(state: SessionState): SessionState {
  const [account, ...otherAccounts] = state.accounts;
  return account?.userId === state.activeUserId && otherAccounts.length === 0
    ? {...state, accounts: [{...account, pin: undefined}]}
    : state;
}

export function removeAccount(
  state: SessionState,
  {userId, email}: StoredAccount,
): Partial<SessionState> {
  return removeSoleUserPin({
    ...state,
    accounts: state.accounts.filter(account => account.userId !== userId),
    activeUserId: state.activeUserId === userId ? null : state.activeUserId,
    signedOutEmails: [...state.signedOutEmails, email],
  });
}

export type StateUpdate = (state: SessionState) => Partial<SessionState>;

/** Who is signed in on this phone, in one stored value. */
export class SessionStateStore {
  private readonly enqueue = createSerialQueue();

  private constructor(
    private readonly storage: KeyValueStorage,
    private state: SessionState,
  ) {}

  static async open(storage: KeyValueStorage, createId: () => string) {
    const state = (await readJson<SessionState>(storage, STORAGE_KEY)) ?? {
      installationId: createId(),
      accounts: [],
      activeUserId: null,
      clock: {skewMs: 0, lastContactAt: null},
      storeIds: [],
      partitions: [],
      signedOutEmails: [],
    };
    const startsLocked =
      findAccount(state, state.activeUserId)?.pin !== undefined;
    return new SessionStateStore(
      storage,
      startsLocked ? {...state, activeUserId: null} : state,
    );
  }

  getState(): SessionState {
    return this.state;
  }

  updateState(update: StateUpdate): Promise<void> {
    return this.enqueue(async () => {
      const state = {...this.state, ...update(this.state)};
      try {
        await this.storage.setMany({[STORAGE_KEY]: JSON.stringify(state)});
      } catch (error) {
        throw new AppError(
          'saveFailed',
          `Writing ${STORAGE_KEY} failed: ${error}`,
        );
      }
      this.state = state;
    });
  }
}

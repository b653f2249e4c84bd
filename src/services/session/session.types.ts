import type {Devices} from '../../devices/devices';
import type {
  CallableName,
  ApiRequest,
  ApiResponse,
} from '../../models/api.model';
import type {Language} from '../../models/common.model';
import type {Membership} from '../../models/member.model';
import type {PhotoRecord} from '../../models/photo.model';
import type {Backend} from '../../sync/backend';
import type {LoadState} from '../../sync/sync.types';
import type {System} from '../../sync/system';
import type {StoreContext} from '../store-context';
import type {SyncStatusService} from '../sync-status.types';

export interface Account {
  userId: string;
  email: string;
  /** The name in the last store that the person opened, else their e-mail. */
  name: string;
  /** Whether the person is an owner of any store. */
  isOwner: boolean;
  hasPin: boolean;
}

export type {LoadState};

export interface ActiveStore {
  membership: Membership;
  load: LoadState;
  /**
   * Null during the `catalogue` phase. Its identity changes only with the
   * person, the store or the person's access.
   */
  context: StoreContext | null;
}

/** Immutable; a part that did not change keeps its identity. */
export interface SessionSnapshot {
  /** `starting` lasts until local storage is read; it never waits for the network. */
  status: 'starting' | 'signedOut' | 'signedIn';
  /** Everyone signed in on this phone. While none of them is active, the phone is locked. */
  accounts: readonly Account[];
  activeAccount: Account | null;
  /** The active account's active memberships. Empty for a first-time owner. */
  memberships: readonly Membership[];
  /** The active account was deactivated in, or removed from, some store. */
  hasFormerStores: boolean;
  activeStore: ActiveStore | null;
  /** Device time before which `requestCode` and `verifyCode` are refused. */
  signInRetryAt: {requestCode: number; verifyCode: number};
}

/** The form keeps one `storeId` across retries. */
export type CreateStoreInput = ApiRequest<'createStore'>;

/**
 * The app without its screens. Methods reject with an `AppError`; its code is
 * `noConnection` when the server is needed and does not answer.
 */
export interface AppRuntime {
  getSnapshot(): SessionSnapshot;
  subscribe(listener: () => void): () => void;
  /** Opens the last account and store from local storage, then starts syncing. */
  start(): Promise<void>;
  stop(): Promise<void>;

  /** Both reject with `signInWait` and `{seconds}` before `signInRetryAt`. */
  requestCode(email: string, language: Language): Promise<void>;
  /** Adds the account to this phone, without a PIN, and makes it the active one. */
  verifyCode(email: string, code: string): Promise<void>;
  /** For the warning before `signOut`. Defaults to the active account. */
  getUnsentCount(userId?: string): number;
  /** Unsent records stay on the phone for the person's return. */
  signOut(userId?: string): Promise<void>;
  /** Deletes the active account on the server, then all that it left on this phone. */
  deleteAccount(code: string): Promise<void>;

  /** Sets the active cashier's PIN. Replacing one needs `currentPin`. */
  setPin(pin: string, currentPin?: string): Promise<void>;
  /** Rejects with `wrongPin`, or with `pinWait` while `getPinWaitMs` is above 0. */
  verifyPin(userId: string, pin: string): Promise<void>;
  getPinWaitMs(userId: string): number;
  /** Leaves nobody active. The active account must be a cashier with a PIN. */
  lockPhone(): Promise<void>;
  /** Rejects like `verifyPin`, and with `ownerMustSignOut` while an owner is signed in. */
  switchAccount(userId: string, pin: string): Promise<void>;

  /** Creates the store, or finds it after a lost reply, and makes it active. */
  createStore(input: CreateStoreInput): Promise<void>;
  switchStore(storeId: string): Promise<void>;
  /**
   * Any store of the active account. One that this phone has never opened needs
   * a connection, and resolves once its catalogue is loaded.
   */
  openStore(storeId: string): Promise<StoreContext>;
  getLoadState(storeId: string): LoadState;
  /** Re-reads the active account's memberships from the server. */
  refreshMemberships(): Promise<void>;

  /** Calls a Cloud Function as the active account. */
  callFunction<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>>;
  /**
   * Resolves to a URI for `<Image>`, fetching the photo of the active store if
   * it is not on this phone; null if the server does not have it yet.
   */
  loadPhoto(kind: PhotoRecord['kind'], photoId: string): Promise<string | null>;

  sync: SyncStatusService;
}

export interface RuntimeOptions {
  devices: Pick<
    Devices,
    'storage' | 'photoFiles' | 'share' | 'connectivity' | 'crashReporter'
  >;
  backend: Backend;
  /** Shown to owners in their list of phones. */
  deviceName?: string;
  system?: System;
  /** Times the records. Defaults to the phone's clock, corrected by the server's. */
  recordClock?: StoreContext['clock'];
}

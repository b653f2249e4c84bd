import type {ApiRequest, ApiResponse, CallableName} from '../models/api.model';
import type {CollectionName} from '../models/collection.model';
import type {Member} from '../models/member.model';
import type {PackEntry, SyncCursor} from '../models/pack.model';
import type {StoreRecord} from '../models/record.model';

export interface CollectionKey {
  storeId: string;
  collection: CollectionName;
}

/** Selects documents in (syncedAt, id) order. */
export interface RecordQuery extends CollectionKey {
  /** A cashier must set this for a `subject` collection. */
  subjectId?: string;
  /** Exclusive; null starts at the first document. */
  after: SyncCursor | null;
  /** Inclusive. */
  through?: SyncCursor;
}

export interface OutgoingDocument {
  storeId: string;
  record: StoreRecord;
  jpegBase64?: string;
}

export interface IncomingDocument {
  /** The result of `decodeRecord`. It has not been validated. */
  record: unknown;
  jpegBase64?: string;
}

/** `onError` is called at most once, and ends the subscription. */
export interface Observer<Value> {
  onNext(value: Value): void;
  onError(error: unknown): void;
}

export type Unsubscribe = () => void;

/**
 * One person's connection to the server. Every request settles within a
 * deadline and is never queued or retried. It rejects with an `AppError` whose
 * code is a `BackendErrorCode` or a callable's refusal code.
 */
export interface BackendSession {
  /** The session then survives restarts. */
  signIn(customToken: string): Promise<void>;
  /** Works without a network. */
  signOut(): Promise<void>;
  /** Releases connections and timers. The person stays signed in. */
  close(): Promise<void>;
  callFunction<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>>;
  /** Creates all the documents or none. */
  createDocuments(documents: readonly OutgoingDocument[]): Promise<void>;
  readDocument(
    key: CollectionKey,
    id: string,
  ): Promise<IncomingDocument | null>;
  queryRecords(query: RecordQuery, limit: number): Promise<PackEntry[]>;
  countRecords(query: RecordQuery): Promise<number>;
  readPack(key: CollectionKey, packIndex: number): Promise<PackEntry[]>;
  /**
   * Delivers, in order, each document that enters the first `limit` results of
   * `query`, starting with the present ones.
   */
  listenToRecords(
    query: RecordQuery,
    limit: number,
    observer: Observer<PackEntry[]>,
  ): Unsubscribe;
  /** Delivers all the person's member documents now and after each change. */
  listenToMembers(observer: Observer<Member[]>): Unsubscribe;
}

export interface Backend {
  /** Does no I/O. The same `email` resumes the same stored session. */
  openSession(email: string): BackendSession;
}

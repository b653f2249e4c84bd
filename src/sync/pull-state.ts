import {dequal} from 'dequal/lite';
import {
  validateRecord,
  type RecordValidation,
} from '../domain/record-validation';
import {
  COLLECTION_BY_KIND,
  COLLECTIONS,
  type CollectionName,
} from '../models/collection.model';
import {FORMAT_VERSION, nameSchema} from '../models/common.model';
import type {PackEntry} from '../models/pack.model';
import {DECODER_VERSION} from '../models/record-document';
import type {StoreRecord} from '../models/record.model';
import type {Scope} from '../storage/definitions';
import type {StoreView} from '../storage/store-view';
import {AppError} from '../utils/app-error';
import {createSerialQueue} from '../utils/serial-queue';
import {createTimeSlicer} from '../utils/time-slicing';
import type {CollectionBatch} from './collection-batch';
import {
  advanceHead,
  getCursorTime,
  INITIAL_CURSOR,
  type CollectionCursor,
} from './collection-cursor';
import type {SetAsideRecord} from './sync.types';

const STATE_NAME = 'pull';
const MAX_LISTED_SET_ASIDE_COUNT = 50;

type ReadPosition = Pick<
  CollectionState,
  'settled' | 'settledCount' | 'nextPackIndex'
>;

export interface CollectionState extends CollectionCursor {
  /** The collection has been read to its end once. */
  isLoaded: boolean;
  /** All packs before this one lie at or behind `settled`. */
  nextPackIndex: number;
  /** `settledCount` when the server was last asked to build packs. */
  packRequestCount: number;
  setAside: {
    /** The first few. The documents themselves stay on the server. */
    records: readonly SetAsideRecord[];
    /** A release with another format or decoder version reads again from `position`. */
    formatVersion: number;
    decoderVersion?: number;
    position: ReadPosition;
  } | null;
}

type ScopeState = Partial<Record<CollectionName, CollectionState>>;

const INITIAL_STATE: CollectionState = {
  ...INITIAL_CURSOR,
  isLoaded: false,
  nextPackIndex: 0,
  packRequestCount: 0,
  setAside: null,
};

/** Returns `state` with its cursors moved over the entries of `batch`. */
export function applyBatch(
  state: CollectionState,
  {entries, readTime = 0, isPacked, changes}: CollectionBatch,
): CollectionState {
  const cursors = entries.map(entry => entry.cursor);
  const cursor = isPacked
    ? advanceHead({...state, windows: []}, cursors, Infinity)
    : advanceHead(state, cursors, readTime);
  return {...state, ...cursor, ...changes};
}

function getScope(collection: CollectionName): Scope {
  return COLLECTIONS[collection].audience === 'members' ? 'shared' : 'private';
}

function rewindAfterUpdate(state: CollectionState): CollectionState {
  const {setAside, isLoaded} = state;
  return setAside &&
    (setAside.formatVersion !== FORMAT_VERSION ||
      setAside.decoderVersion !== DECODER_VERSION)
    ? {...INITIAL_STATE, ...setAside.position, isLoaded}
    : state;
}

async function readScopeState(view: StoreView, scope: Scope) {
  const stored = await view.readState<ScopeState>(scope, STATE_NAME);
  return Object.fromEntries(
    Object.entries(stored ?? {}).map(([collection, state]) => [
      collection,
      rewindAfterUpdate(state),
    ]),
  );
}

function validateEntry(
  collection: CollectionName,
  entry: PackEntry,
  utcOffsetMinutes: number,
): RecordValidation {
  const validation = validateRecord(entry.record, utcOffsetMinutes);
  const isMisplaced =
    validation.status === 'valid' &&
    (COLLECTION_BY_KIND[validation.record.kind] !== collection ||
      validation.record.id !== entry.cursor.id);
  return isMisplaced
    ? {status: 'invalid', reason: 'kind or id does not match the path'}
    : validation;
}

function addSetAsideRecord(
  state: CollectionState,
  record: SetAsideRecord,
): CollectionState {
  const {settled, settledCount, nextPackIndex} = state;
  const setAside = state.setAside ?? {
    records: [],
    formatVersion: FORMAT_VERSION,
    decoderVersion: DECODER_VERSION,
    position: {settled, settledCount, nextPackIndex},
  };
  const listed = setAside.records.filter(
    ({status}) => status === record.status,
  );
  return listed.length === MAX_LISTED_SET_ASIDE_COUNT ||
    listed.some(({id}) => id === record.id)
    ? state
    : {
        ...state,
        setAside: {...setAside, records: [...setAside.records, record]},
      };
}

/** Validates pulled documents, and saves them with the cursors that cover them. */
export class PullState {
  private readonly enqueue = createSerialQueue();
  private isClosed = false;
  /** Memoized, because the sync status asks for it after every sale. */
  private setAsideRecords: SetAsideRecord[] | undefined;

  private constructor(
    private readonly view: StoreView,
    private readonly utcOffsetMinutes: number,
    private states: Record<Scope, ScopeState>,
  ) {}

  static async load(view: StoreView, utcOffsetMinutes: number) {
    return new PullState(view, utcOffsetMinutes, {
      shared: await readScopeState(view, 'shared'),
      private: await readScopeState(view, 'private'),
    });
  }

  getCollection(collection: CollectionName): CollectionState {
    return this.states[getScope(collection)][collection] ?? INITIAL_STATE;
  }

  listSetAsideRecords(): SetAsideRecord[] {
    this.setAsideRecords ??= Object.values(this.states)
      .flatMap(scopeState => Object.values(scopeState))
      .flatMap(state => state.setAside?.records ?? []);
    return this.setAsideRecords;
  }

  /** `batches` names each collection at most once. */
  saveBatches(batches: readonly CollectionBatch[]): Promise<void> {
    return this.enqueue(async () => {
      if (this.isClosed) {
        throw new AppError('storeUnavailable', 'The store was closed');
      }
      const states = {...this.states};
      const records: StoreRecord[] = [];
      for (const batch of batches) {
        const scope = getScope(batch.collection);
        const state = await this.validateEntries(batch, records);
        states[scope] = {
          ...states[scope],
          [batch.collection]: applyBatch(state, batch),
        };
      }
      const state = (['shared', 'private'] as const)
        .filter(scope => !dequal(states[scope], this.states[scope]))
        .map(scope => ({scope, name: STATE_NAME, value: states[scope]}));
      if (records.length > 0 || state.length > 0) {
        await this.view.ingest({records, state});
        this.states = states;
        this.setAsideRecords = undefined;
      }
    });
  }

  /** Once this resolves nothing more is saved, so the partition can be wiped. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueue(async () => {});
  }

  /** Appends the valid records to `validRecords`; the returned state lists the rest. */
  private async validateEntries(
    {collection, entries}: CollectionBatch,
    validRecords: StoreRecord[],
  ): Promise<CollectionState> {
    const yieldIfBusy = createTimeSlicer();
    let state = this.getCollection(collection);
    for (const entry of entries) {
      const validation = validateEntry(
        collection,
        entry,
        this.utcOffsetMinutes,
      );
      if (validation.status === 'valid') {
        validRecords.push(validation.record);
      } else {
        const {employeeName}: {employeeName?: unknown} = Object(entry.record);
        state = addSetAsideRecord(state, {
          collection,
          id: entry.cursor.id,
          employeeName: nameSchema.safeParse(employeeName).data ?? '',
          receivedAt: getCursorTime(entry.cursor),
          reason: '',
          ...validation,
        });
      }
      await yieldIfBusy();
    }
    return state;
  }
}

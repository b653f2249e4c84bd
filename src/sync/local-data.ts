import type {KeyValueStorage} from '../devices/key-value-storage';
import type {Access} from '../models/access.model';
import type {Position} from '../models/common.model';
import {StoreDatabase} from '../storage/store-database';
import {StoreView} from '../storage/store-view';
import {getOrInsert, groupBy, sumBy} from '../utils/collections';
import {createSerialQueue} from '../utils/serial-queue';
import {ingestOwnRecords} from './ingest-own-records';
import {Outbox, type OutboxEntry, type OutboxUnit} from './outbox';
import {ReceiptCounter} from './receipt-counter';
import {TimeCorrections} from './time-corrections';

/** Long enough for the receipt to appear before its sale is folded. */
const FOLD_DELAY_MS = 150;
const REPLAY_UNIT_COUNT = 500;
const OUTBOX_REPLAYED = 'outboxReplayed';

export type OutboxReader = Pick<Outbox, 'countUnsent' | 'readUnits'>;

/** What one person reads and writes one store through. */
export interface LocalStore {
  view: StoreView;
  outbox: Outbox;
  receiptCounter: ReceiptCounter;
  /** Opens the outbox of any person on this phone, signed in or not. */
  openOutboxReader(userId: string): Promise<OutboxReader>;
  /** Counts the unsent units of everyone who has been signed in since start-up. */
  countPhoneUnsent(): number;
  /** Follows a record of this phone whose time was corrected after it was saved. */
  resolvePosition(position: Position): Promise<Position>;
}

export interface StoreMembership {
  storeId: string;
  utcOffsetMinutes: number;
  userId: string;
  access: Access;
}

/** Opens a value once; a failed attempt is forgotten so that it can be retried. */
function openOnce<Value>(
  cache: Map<string, Promise<Value>>,
  key: string,
  open: () => Promise<Value>,
): Promise<Value> {
  return getOrInsert(cache, key, () =>
    open().catch(error => {
      cache.delete(key);
      throw error;
    }),
  );
}

/** The phone's store databases and outboxes, and the folding between them. */
export class LocalData {
  readonly timeCorrections: TimeCorrections;
  private readonly databases = new Map<string, Promise<StoreDatabase>>();
  private readonly outboxPromises = new Map<string, Promise<Outbox>>();
  private readonly outboxes: Outbox[] = [];
  private readonly signedOutOutboxes = new Map<string, Promise<OutboxReader>>();
  /** Keeps replays, retractions and wipes from interleaving. */
  private readonly runExclusively = createSerialQueue();
  private foldTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    readonly receiptCounter: ReceiptCounter,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.timeCorrections = new TimeCorrections(storage);
  }

  /** `userIds` must name everyone who is signed in, so that the receipt counter sees their last sales. */
  static async open(
    storage: KeyValueStorage,
    userIds: readonly string[],
    reportError: (error: unknown) => void,
  ): Promise<LocalData> {
    const localData = new LocalData(
      storage,
      await ReceiptCounter.open(storage),
      reportError,
    );
    await Promise.all(userIds.map(userId => localData.openOutbox(userId)));
    return localData;
  }

  openDatabase(storeId: string): Promise<StoreDatabase> {
    return openOnce(this.databases, storeId, () =>
      StoreDatabase.open(this.storage, storeId),
    );
  }

  openOutbox(userId: string): Promise<Outbox> {
    return openOnce(this.outboxPromises, userId, async () => {
      const outbox = await Outbox.open(this.storage, userId, units =>
        this.foldUnits(userId, units),
      );
      for (const {storeId, record} of outbox
        .getUnfoldedUnits()
        .flatMap(unit => unit.entries)) {
        if (record.kind === 'sale') {
          this.receiptCounter.trackSale(storeId, record);
        }
      }
      outbox.changes.subscribe(() => this.scheduleFold(outbox));
      this.outboxes.push(outbox);
      return outbox;
    });
  }

  /** Includes people who have signed out. */
  listOutboxUserIds(): Promise<string[]> {
    return Outbox.listUserIds(this.storage);
  }

  /** Call it again whenever the person's access changes. */
  async openStore({
    storeId,
    utcOffsetMinutes,
    userId,
    access,
  }: StoreMembership): Promise<LocalStore> {
    const [database, outbox] = await Promise.all([
      this.openDatabase(storeId),
      this.openOutbox(userId),
    ]);
    await database.attachUser(userId, access, utcOffsetMinutes);
    const view = new StoreView(database, userId, () => this.foldAll());
    await this.runExclusively(() => this.replayOutbox(outbox, storeId, view));
    // With a full disk the store still opens; the next read reports the failure.
    await this.foldAll().catch(this.reportError);
    return {
      view,
      outbox,
      receiptCounter: this.receiptCounter,
      openOutboxReader: readerUserId => this.openOutboxReader(readerUserId),
      countPhoneUnsent: () => sumBy(this.outboxes, each => each.countUnsent()),
      resolvePosition: position =>
        this.timeCorrections.resolvePosition(storeId, position),
    };
  }

  /** Wipes a person's private partition. Their outbox stays, and so do their shared records. */
  async detachUser(storeId: string, userId: string): Promise<void> {
    await this.foldAll();
    const database = await this.openDatabase(storeId);
    await this.runExclusively(() => database.detachUser(userId));
  }

  async destroyStore(storeId: string): Promise<void> {
    const database = await this.openDatabase(storeId);
    await this.runExclusively(() => database.destroy());
  }

  /** Takes a person's unsent records out of the figures. */
  retractEntries(
    userId: string,
    entries: readonly OutboxEntry[],
  ): Promise<void> {
    return this.runExclusively(() => this.ingestEntries(userId, entries, []));
  }

  /** Undoes `retractEntries`; records that were not retracted are unaffected. */
  restoreEntries(
    userId: string,
    entries: readonly OutboxEntry[],
  ): Promise<void> {
    return this.runExclusively(() => this.ingestEntries(userId, [], entries));
  }

  /**
   * Replaces units that have never been sent, in the figures and then in the
   * outbox. After a kill the outbox still has `oldUnits`; repeat the call.
   */
  async replaceUnits(
    userId: string,
    oldUnits: readonly OutboxUnit[],
    newUnits: readonly OutboxUnit[],
  ): Promise<void> {
    if (oldUnits.length === 0) {
      return;
    }
    const outbox = await this.openOutbox(userId);
    // A later fold would bring the old records back.
    await outbox.fold();
    await this.runExclusively(async () => {
      await this.ingestEntries(
        userId,
        oldUnits.flatMap(unit => unit.entries),
        newUnits.flatMap(unit => unit.entries),
      );
      await outbox.replaceUnits(newUnits);
    });
  }

  async foldAll(): Promise<void> {
    for (const outbox of this.outboxes) {
      if (outbox.getUnfoldedUnits().length > 0) {
        await outbox.fold();
      }
    }
  }

  /** Stops folding in the background. What is unfolded is folded at the next start. */
  close(): void {
    this.isClosed = true;
    if (this.foldTimer !== undefined) {
      clearTimeout(this.foldTimer);
    }
  }

  private openOutboxReader(userId: string): Promise<OutboxReader> {
    return (
      this.outboxPromises.get(userId) ??
      openOnce(this.signedOutOutboxes, userId, () =>
        Outbox.open(this.storage, userId, async () => {}),
      )
    );
  }

  private async ingestEntries(
    userId: string,
    retracted: readonly OutboxEntry[],
    added: readonly OutboxEntry[],
  ): Promise<void> {
    const storeIds = [...retracted, ...added].map(entry => entry.storeId);
    for (const storeId of new Set(storeIds)) {
      const database = await this.openDatabase(storeId);
      const selectRecords = (entries: readonly OutboxEntry[]) =>
        entries
          .filter(entry => entry.storeId === storeId)
          .map(entry => entry.record);
      await ingestOwnRecords(
        database,
        userId,
        selectRecords(retracted),
        selectRecords(added),
      );
    }
  }

  private scheduleFold(outbox: Outbox): void {
    if (
      this.foldTimer === undefined &&
      !this.isClosed &&
      outbox.getUnfoldedUnits().length > 0
    ) {
      this.foldTimer = setTimeout(() => {
        this.foldTimer = undefined;
        this.foldAll().catch(this.reportError);
      }, FOLD_DELAY_MS);
    }
  }

  private async foldUnits(
    userId: string,
    units: readonly OutboxUnit[],
  ): Promise<void> {
    const entries = units.flatMap(unit => unit.entries);
    for (const [storeId, storeEntries] of groupBy(
      entries,
      entry => entry.storeId,
    )) {
      const database = await this.openDatabase(storeId);
      await database.ingest(userId, {
        records: storeEntries.map(entry => entry.record),
      });
    }
    if (entries.some(entry => entry.record.kind === 'sale')) {
      await this.receiptCounter.save();
    }
  }

  /** A new private partition gets back the unsent records that the last one held, except those that await an owner. */
  private async replayOutbox(
    outbox: Outbox,
    storeId: string,
    view: StoreView,
  ): Promise<void> {
    if (await view.readState('private', OUTBOX_REPLAYED)) {
      return;
    }
    let minIndex = 0;
    let units: OutboxUnit[];
    do {
      units = await outbox.readUnits('unsent', minIndex, REPLAY_UNIT_COUNT);
      const entries = units
        .filter(({refusal}) => refusal === undefined || refusal === 'rejected')
        .flatMap(unit => unit.entries)
        .filter(entry => entry.storeId === storeId);
      await view.ingest({records: entries.map(entry => entry.record)});
      minIndex = (units[units.length - 1]?.index ?? 0) + 1;
    } while (units.length === REPLAY_UNIT_COUNT);
    await view.ingest({
      state: [{scope: 'private', name: OUTBOX_REPLAYED, value: true}],
    });
  }
}

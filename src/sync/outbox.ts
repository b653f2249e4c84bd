import {
  MAX_KEYS_PER_CALL,
  type KeyValueStorage,
} from '../devices/key-value-storage';
import type {StoreRecord} from '../models/record.model';
import {readJson, readValues} from '../storage/bulk-operations';
import {AppError} from '../utils/app-error';
import {splitIntoChunks} from '../utils/collections';
import {createEmitter} from '../utils/emitter';
import {
  addToRanges,
  countRangeValues,
  listRangeValues,
  removeFromRanges,
  type IntegerRanges,
} from '../utils/integer-ranges';
import {createSerialQueue} from '../utils/serial-queue';
import type {RefusalReason} from './sync.types';

export interface OutboxEntry {
  storeId: string;
  record: StoreRecord;
}

/** Records that are saved in one write and pushed in one batch. */
export interface OutboxUnit {
  index: number;
  entries: OutboxEntry[];
  /** Why the server refused the unit. */
  refusal?: RefusalReason;
  /** Its times must not be corrected, or not again. */
  hasFinalTimes?: boolean;
}

interface OutboxState {
  /** Units from this index on may not be in their stores' databases yet. */
  foldedCount: number;
  /** Each unsent unit is in exactly one of these two sets. */
  waiting: IntegerRanges;
  refused: IntegerRanges;
  /** A release that did not hold back future times may have sent the units before this index. */
  firstCorrectableIndex?: number;
  lastSentTime?: number;
}

const PROBE_LENGTH = 16;

export function getLatestTime({entries}: OutboxUnit): number {
  return Math.max(...entries.map(({record}) => record.at));
}

/**
 * One person's unsent records. It is also the journal: `append` is the one write
 * that makes a record durable, and `fold` later hands it to the databases.
 */
export class Outbox {
  readonly changes = createEmitter();
  private readonly enqueueWrite = createSerialQueue();
  private readonly enqueueFold = createSerialQueue();
  private state: OutboxState = {
    foldedCount: 0,
    waiting: [],
    refused: [],
    firstCorrectableIndex: 0,
  };
  private unfoldedUnits: OutboxUnit[] = [];

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly foldUnits: (units: readonly OutboxUnit[]) => Promise<void>,
  ) {}

  /** `foldUnits` must be idempotent: a kill can make it see a unit again. */
  static async open(
    storage: KeyValueStorage,
    userId: string,
    foldUnits: (units: readonly OutboxUnit[]) => Promise<void>,
  ): Promise<Outbox> {
    const outbox = new Outbox(storage, `outbox/${userId}/`, foldUnits);
    await outbox.load();
    return outbox;
  }

  /** Lists everyone who has an outbox. It reads all of the storage's keys. */
  static async listUserIds(storage: KeyValueStorage): Promise<string[]> {
    const keys = await storage.getAllKeys();
    const userIds = keys.flatMap(
      key => /^outbox\/([^/]+)\//.exec(key)?.[1] ?? [],
    );
    return [...new Set(userIds)];
  }

  hasWaitingUnits(): boolean {
    return this.state.waiting.length > 0;
  }

  /** Includes the refused units. */
  countUnsent(): number {
    return countRangeValues(this.state.waiting) + this.countRefused();
  }

  countRefused(): number {
    return countRangeValues(this.state.refused);
  }

  /** The latest record time among the acknowledged units; 0 if there is none. */
  getLastSentTime(): number {
    return this.state.lastSentTime ?? 0;
  }

  getUnfoldedUnits(): readonly OutboxUnit[] {
    return this.unfoldedUnits;
  }

  /** One storage write and no read. */
  append(entries: OutboxEntry[]): Promise<void> {
    return this.enqueueWrite(async () => {
      const unit = {index: this.getNextIndex(), entries};
      // An object literal would get a new hidden class for each key.
      const texts: Record<string, string> = Object.create(null);
      texts[this.prefix + unit.index] = JSON.stringify(unit);
      try {
        await this.storage.setMany(texts);
      } catch (error) {
        throw new AppError(
          'saveFailed',
          `Writing outbox unit ${unit.index} failed: ${error}`,
        );
      }
      this.trackUnit(unit);
      this.changes.emit();
    });
  }

  fold(): Promise<void> {
    return this.enqueueFold(async () => {
      const units = [...this.unfoldedUnits];
      if (units.length > 0) {
        await this.foldUnits(units);
        await this.enqueueWrite(async () => {
          await this.saveState({
            foldedCount: this.state.foldedCount + units.length,
          });
          this.unfoldedUnits = this.unfoldedUnits.slice(units.length);
        });
      }
    });
  }

  /** Reads at most `limit` units of a set, oldest first, from `minIndex` on. */
  readUnits(
    set: 'waiting' | 'refused' | 'unsent',
    minIndex: number,
    limit: number,
  ): Promise<OutboxUnit[]> {
    const subsets =
      set === 'unsent' ? (['waiting', 'refused'] as const) : [set];
    return this.enqueueWrite(() => {
      const indexes = subsets
        .flatMap(subset => listRangeValues(this.state[subset], minIndex, limit))
        .sort((a, b) => a - b);
      return this.readIndexes(indexes.slice(0, limit));
    });
  }

  /** Drops units that the server has. */
  async acknowledge(units: readonly OutboxUnit[]): Promise<void> {
    await this.fold();
    for (const chunk of splitIntoChunks(units, MAX_KEYS_PER_CALL - 1)) {
      const indexes = chunk.map(unit => unit.index);
      const keys = indexes.map(index => this.prefix + index);
      // A removal cannot share the write, so blank values stand in until it runs.
      await this.enqueueWrite(() =>
        this.saveState(
          {
            waiting: indexes.reduce(removeFromRanges, this.state.waiting),
            refused: indexes.reduce(removeFromRanges, this.state.refused),
            lastSentTime: Math.max(
              this.getLastSentTime(),
              ...chunk.map(getLatestTime),
            ),
          },
          Object.fromEntries(keys.map(key => [key, ''])),
        ),
      );
      this.changes.emit();
      await this.storage.removeMany(keys);
    }
  }

  /** Marks one batch of unsent units as refused. */
  async setRefusal(
    units: readonly OutboxUnit[],
    refusal: RefusalReason,
  ): Promise<void> {
    if (units.length === 0) {
      return;
    }
    await this.fold();
    const indexes = units.map(unit => unit.index);
    await this.enqueueWrite(() =>
      this.saveState(
        {
          waiting: indexes.reduce(removeFromRanges, this.state.waiting),
          refused: indexes.reduce(addToRanges, this.state.refused),
        },
        this.serializeUnits(units.map(unit => ({...unit, refusal}))),
      ),
    );
    this.changes.emit();
  }

  /** Overwrites folded, unsent units. Each is replaced whole or not at all. */
  async replaceUnits(units: readonly OutboxUnit[]): Promise<void> {
    for (const chunk of splitIntoChunks(units, MAX_KEYS_PER_CALL)) {
      await this.enqueueWrite(() =>
        this.storage.setMany(this.serializeUnits(chunk)),
      );
    }
  }

  private serializeUnits(units: readonly OutboxUnit[]): Record<string, string> {
    return Object.fromEntries(
      units.map(unit => [this.prefix + unit.index, JSON.stringify(unit)]),
    );
  }

  /** Finds the units that were appended after the last saved fold. */
  private async load(): Promise<void> {
    this.state =
      (await readJson(this.storage, `${this.prefix}state`)) ?? this.state;
    let units: OutboxUnit[];
    do {
      const firstIndex = this.getNextIndex();
      units = await this.readIndexes(
        Array.from({length: PROBE_LENGTH}, (_, offset) => firstIndex + offset),
      );
      units.forEach(unit => this.trackUnit(unit));
    } while (units.length === PROBE_LENGTH);
    this.state.firstCorrectableIndex ??= this.getNextIndex();
  }

  private getNextIndex(): number {
    return this.state.foldedCount + this.unfoldedUnits.length;
  }

  private trackUnit(unit: OutboxUnit): void {
    this.unfoldedUnits.push(unit);
    this.state.waiting = addToRanges(this.state.waiting, unit.index);
  }

  private async readIndexes(indexes: readonly number[]): Promise<OutboxUnit[]> {
    const keys = indexes.map(index => this.prefix + index);
    const texts = await readValues(this.storage, keys);
    const {firstCorrectableIndex = 0} = this.state;
    return keys
      .flatMap(key =>
        texts[key] ? (JSON.parse(texts[key]) as OutboxUnit) : [],
      )
      .map(unit =>
        unit.index < firstCorrectableIndex
          ? {...unit, hasFinalTimes: true}
          : unit,
      );
  }

  private async saveState(
    changes: Partial<OutboxState>,
    otherEntries: Record<string, string> = {},
  ): Promise<void> {
    const state = {...this.state, ...changes};
    await this.storage.setMany({
      ...otherEntries,
      [`${this.prefix}state`]: JSON.stringify(state),
    });
    this.state = state;
  }
}

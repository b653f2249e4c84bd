import type {KeyValueStorage} from '../devices/key-value-storage';
import type {Position} from '../models/common.model';
import type {Sale} from '../models/sale.model';
import {readJson} from '../storage/bulk-operations';
import {createSerialQueue} from '../utils/serial-queue';

const STORAGE_KEY = 'receiptCounter';
const RECENT_SALE_COUNT = 50;

interface StoredCounter {
  lastSequenceByStore: Record<string, number>;
  /** Newest first. */
  recentSales: Position[];
}

/**
 * This phone's receipt numbers and latest sales, whoever made them. It lives
 * outside the store databases so that wiping one cannot reuse a number. It is
 * saved with each fold; sales since then are recovered from the outboxes.
 */
export class ReceiptCounter {
  /** Taking a number and saving its sale must not interleave with another sale. */
  readonly runExclusively = createSerialQueue();
  private readonly enqueueSave = createSerialQueue();
  private readonly lastSequenceByStore: Record<string, number>;
  /** By sale id, oldest first. */
  private readonly recentSales: Map<string, Position>;

  private constructor(
    private readonly storage: KeyValueStorage,
    {lastSequenceByStore, recentSales}: StoredCounter,
  ) {
    this.lastSequenceByStore = lastSequenceByStore;
    this.recentSales = new Map(
      recentSales.map(sale => [sale.id, sale] as const).reverse(),
    );
  }

  static async open(storage: KeyValueStorage): Promise<ReceiptCounter> {
    const stored = await readJson<StoredCounter>(storage, STORAGE_KEY);
    return new ReceiptCounter(
      storage,
      stored ?? {lastSequenceByStore: {}, recentSales: []},
    );
  }

  getLastSequence(storeId: string): number {
    return this.lastSequenceByStore[storeId] ?? 0;
  }

  findRecentSale(saleId: string): Position | undefined {
    return this.recentSales.get(saleId);
  }

  trackSale(storeId: string, {at, id, sequence}: Sale): void {
    this.lastSequenceByStore[storeId] = Math.max(
      sequence,
      this.getLastSequence(storeId),
    );
    this.recentSales.set(id, {at, id});
  }

  /** Also forgets all but the newest `RECENT_SALE_COUNT` sales. */
  save(): Promise<void> {
    return this.enqueueSave(() => {
      const {lastSequenceByStore} = this;
      const recentSales = Array.from(this.recentSales.values()).reverse();
      const olderSales = recentSales.splice(RECENT_SALE_COUNT);
      olderSales.forEach(({id}) => this.recentSales.delete(id));
      const stored: StoredCounter = {lastSequenceByStore, recentSales};
      return this.storage.setMany({[STORAGE_KEY]: JSON.stringify(stored)});
    });
  }
}

import type {KeyValueStorage} from '../devices/key-value-storage';
import type {Position} from '../models/common.model';
import type {Sale} from '../models/sale.model';
import {readJson} from '../storage/bulk-operations';
import {createSerialQueue} from '../utils/serial-queue';

const STORAGE_KEY = 'receiptCounter';
const RECENT_SALE_COUNT = 50;

interface CounterState {
  lastSequenceByStore: Record<string, number>;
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

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly state: CounterState,
  ) {}

  static async open(storage: KeyValueStorage): Promise<ReceiptCounter> {
    const state = await readJson<CounterState>(storage, STORAGE_KEY);
    return new ReceiptCounter(
      storage,
      state ?? {lastSequenceByStore: {}, recentSales: []},
    );
  }

  getLastSequence(storeId: string): number {
    return this.state.lastSequenceByStore[storeId] ?? 0;
  }

  findRecentSale(saleId: string): Position | undefined {
    return this.state.recentSales.find(sale => sale.id === saleId);
  }

  trackSale(storeId: string, {at, id, sequence}: Sale): void {
    const {lastSequenceByStore, recentSales} = this.state;
    lastSequenceByStore[storeId] = Math.max(
      sequence,
      this.getLastSequence(storeId),
    );
    recentSales.unshift({at, id});
    recentSales.splice(RECENT_SALE_COUNT);
  }

  save(): Promise<void> {
    return this.enqueueSave(() =>
      this.storage.setMany({[STORAGE_KEY]: JSON.stringify(this.state)}),
    );
  }
}

import {getGroupPosition, getTopic} from '../storage/record-groups';
import {TABLES} from '../storage/tables';
import type {OutboxReader} from '../sync/local-data';
import type {OutboxUnit} from '../sync/outbox';
import {createSerialQueue} from '../utils/serial-queue';
import type {StoreContext} from './store-context';

const UNITS_PER_READ = 200;

function listSaleIds({entries}: OutboxUnit): string[] {
  return entries.flatMap(({record}) =>
    getTopic(record) === 'sales' ? getGroupPosition(record).id : [],
  );
}

/** Remembers the sales of each unsent unit, so that weeks of offline trade are read once. */
class UnsentSaleCache {
  private readonly enqueueRefresh = createSerialQueue();
  private readonly saleIdsByUnit = new Map<number, string[]>();
  private nextIndex = 0;

  constructor(private readonly outbox: OutboxReader) {}

  readSaleIds(): Promise<string[]> {
    return this.enqueueRefresh(async () => {
      await this.dropSentUnits();
      await this.readNewUnits();
      if (this.saleIdsByUnit.size > this.outbox.countUnsent()) {
        // Units were sent past an older one that the server refused.
        this.saleIdsByUnit.clear();
        this.nextIndex = 0;
        await this.readNewUnits();
      }
      return [...this.saleIdsByUnit.values()].flat();
    });
  }

  private async dropSentUnits(): Promise<void> {
    const [oldestUnit] = await this.outbox.readUnits('unsent', 0, 1);
    for (const index of this.saleIdsByUnit.keys()) {
      if (!oldestUnit || index < oldestUnit.index) {
        this.saleIdsByUnit.delete(index);
      }
    }
  }

  private async readNewUnits(): Promise<void> {
    let units: OutboxUnit[];
    do {
      units = await this.outbox.readUnits(
        'unsent',
        this.nextIndex,
        UNITS_PER_READ,
      );
      for (const unit of units) {
        this.saleIdsByUnit.set(unit.index, listSaleIds(unit));
        this.nextIndex = unit.index + 1;
      }
    } while (units.length === UNITS_PER_READ);
  }
}

const cachesByOutbox = new WeakMap<OutboxReader, UnsentSaleCache>();

function getCache(outbox: OutboxReader): UnsentSaleCache {
  const cache = cachesByOutbox.get(outbox) ?? new UnsentSaleCache(outbox);
  cachesByOutbox.set(outbox, cache);
  return cache;
}

/** The sales that anyone made or changed on this phone and that the server does not have yet. */
export async function readUnsentSaleIds(
  context: StoreContext,
): Promise<ReadonlySet<string>> {
  const userIds = new Set([
    context.userId,
    ...context.view.getTable(TABLES.employees).keys(),
  ]);
  const saleIdLists = await Promise.all(
    Array.from(userIds, async userId =>
      getCache(await context.openOutboxReader(userId)).readSaleIds(),
    ),
  );
  return new Set(saleIdLists.flat());
}

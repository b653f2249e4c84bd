import {getGroupPosition, getTopic} from '../storage/record-groups';
import type {Outbox, OutboxUnit} from '../sync/outbox';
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

  constructor(private readonly outbox: Outbox) {}

  readSaleIds(): Promise<Set<string>> {
    return this.enqueueRefresh(async () => {
      await this.dropSentUnits();
      await this.readNewUnits();
      if (this.saleIdsByUnit.size > this.outbox.countUnsent()) {
        // Units were sent past an older one that the server refused.
        this.saleIdsByUnit.clear();
        this.nextIndex = 0;
        await this.readNewUnits();
      }
      return new Set([...this.saleIdsByUnit.values()].flat());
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

const cachesByOutbox = new WeakMap<Outbox, UnsentSaleCache>();

/** The sales that this person made or changed and that the server does not have yet. */
export function readUnsentSaleIds({
  outbox,
}: StoreContext): Promise<ReadonlySet<string>> {
  const cache = cachesByOutbox.get(outbox) ?? new UnsentSaleCache(outbox);
  cachesByOutbox.set(outbox, cache);
  return cache.readSaleIds();
}

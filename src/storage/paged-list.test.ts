import fc from 'fast-check';
import {createMemoryStorage} from '../../dev/stand-ins/memory-storage';
import {writeAtomically} from './bulk-operations';
import {createDefaultCodec} from './codecs/row.codec';
import {MAX_POSITION, MIN_POSITION, PagedList} from './paged-list';
import {Transaction} from './transaction';

const codec = createDefaultCodec();
const createRow = at => ({at, id: `row${at}`, parity: at % 2});
const openList = (storage, capacity = 5) =>
  new PagedList(new Transaction(storage), 'list', {capacity, codec});

async function changeList(storage, change, capacity = 5) {
  const transaction = new Transaction(storage);
  await change(new PagedList(transaction, 'list', {capacity, codec}));
  await writeAtomically(storage, 'redo', await transaction.serializeChanges());
}

test('any puts and removals read back like a sorted array', async () => {
  const time = fc.integer({min: 1, max: 120});
  const batches = fc.array(
    fc.record({
      added: fc.array(time, {maxLength: 30}),
      removed: fc.array(time, {maxLength: 120, size: 'max'}),
    }),
  );
  await fc.assert(
    fc.asyncProperty(batches, time, async (changes, startAt) => {
      const storage = createMemoryStorage();
      const times = new Set<number>();
      for (const {added, removed} of changes) {
        await changeList(storage, async list => {
          await list.remove(removed.map(createRow));
          await list.put(added.map(createRow));
          await list.unlinkEmptyPages(removed.map(createRow));
        });
        removed.forEach(at => times.delete(at));
        added.forEach(at => times.add(at));
      }
      const expected = [...times].sort((a, b) => a - b).map(createRow);
      const descending = [];
      await openList(storage).scan(
        createRow(startAt),
        'newestFirst',
        row => descending.push(row) > 0,
      );
      expect(descending).toEqual(
        expected.filter(row => row.at <= startAt).reverse(),
      );
      expect(await openList(storage).readFrom(createRow(startAt))).toEqual(
        expected.filter(row => row.at >= startAt),
      );
    }),
    {seed: 1, numRuns: 150},
  );
});

describe('a list whose index has pages of its own', () => {
  const storage = createMemoryStorage();
  const rows = Array.from({length: 6000}, (_, index) => createRow(index + 1));
  beforeAll(() => changeList(storage, list => list.put(rows)));

  test('holds every row', async () => {
    expect(await openList(storage).readFrom(MIN_POSITION)).toEqual(rows);
  });

  test('gives its newest row in one read', async () => {
    storage.resetStats();
    await openList(storage).findFirst(MAX_POSITION, 'newestFirst');
    expect(storage.getStats().readCalls).toBe(1);
  });

  test('finds an old row without walking the pages', async () => {
    storage.resetStats();
    expect(await openList(storage).findRows([rows[7]])).toEqual([rows[7]]);
    expect(storage.getStats().readCalls).toBeLessThanOrEqual(5);
  });
});

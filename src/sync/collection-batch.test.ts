import {mergeBatches} from './collection-batch';

/** Each page lists its documents' `syncedAt` in seconds. An Error is thrown instead. */
function createReader(collection, pages) {
  const reader = {
    requestCount: 0,
    async readBatch() {
      const page = pages[reader.requestCount++];
      if (page instanceof Error) {
        throw page;
      }
      return {
        collection,
        entries: page.map(seconds => ({cursor: {seconds, nanoseconds: 0}})),
        changes: {nextPackIndex: reader.requestCount},
        isLast: reader.requestCount === pages.length,
      };
    },
  };
  return reader;
}

const listSeconds = batches =>
  batches.flatMap(({entries}) => entries.map(({cursor}) => cursor.seconds));

async function listSaves(readers) {
  const saves = [];
  await mergeBatches(readers, async batches => saves.push(batches));
  return saves;
}

test('no collection is saved ahead of another', async () => {
  const saves = await listSaves([
    createReader('sales', [[1, 3], [4, 6], [7]]),
    createReader('purchases', [[2, 5, 8]]),
  ]);

  expect(saves.map(listSeconds)).toEqual([
    [1, 3, 2],
    [4, 6, 5],
    [7, 8],
  ]);
});

test("a split batch's changes are saved with its last entry", async () => {
  const saves = await listSaves([
    createReader('purchases', [[1, 3]]),
    createReader('sales', [[2], [4]]),
  ]);

  expect(saves.map(([purchases]) => purchases.changes)).toEqual([
    undefined,
    {nextPackIndex: 1},
  ]);
});

test('exactly one batch is requested ahead of the save', async () => {
  const reader = createReader('sales', [[1], [2], [3], [4]]);
  const requestCounts = [];
  await mergeBatches([reader], async () =>
    requestCounts.push(reader.requestCount),
  );

  expect(requestCounts).toEqual([2, 3, 4, 4]);
});

test('the batch before a failed request is saved', async () => {
  const reader = createReader('sales', [[1], new Error('timeout')]);
  const saveBatches = jest.fn();

  await expect(mergeBatches([reader], saveBatches)).rejects.toThrow('timeout');
  expect(saveBatches).toHaveBeenCalledTimes(1);
});

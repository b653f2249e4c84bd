import {createMemoryStorage} from '../../dev/stand-ins/memory-storage';
import {GROUPS} from '../../src/storage/record-groups';
import {StoreDatabase} from '../../src/storage/store-database';
import {StoreView} from '../../src/storage/store-view';
import {readDataSet} from './data-sets';

const {storageEntries, documents} = readDataSet('format-1');
const [, storeId] = storageEntries
  .find(([key]) => key.endsWith('/metadata'))[0]
  .split('/');

async function readStoredRecords(storage) {
  const database = await StoreDatabase.open(storage, storeId);
  const view = new StoreView(database, database.listUserIds()[0]);
  const pages = await Promise.all(
    Object.values(GROUPS).map(list => view.readPage(list, {limit: Infinity})),
  );
  return pages.flatMap(({rows}) => rows.flatMap(group => group.records));
}

test('the migrated pages hold every record as the server has it', async () => {
  const expected = documents
    .map(([, {ownerId, syncedAt, ...record}]) => record)
    .filter(record => record.kind && !record.jpeg);
  expect(expected.length).toBeGreaterThan(100);
  expect(await readStoredRecords(createMemoryStorage(storageEntries))).toEqual(
    expect.arrayContaining(expected),
  );
});

test('a phone that was killed with a valuation backlog opens whole', async () => {
  const expected = await readStoredRecords(createMemoryStorage(storageEntries));
  const {recordId} = expected.find(record => record.kind === 'product');
  const storage = createMemoryStorage(storageEntries);
  const metadataKey = `store/${storeId}/metadata`;
  const metadata = JSON.parse(storage.entries.get(metadataKey));
  Object.values(metadata.users)[0].valuationBacklog = [[recordId, 0]];
  storage.entries.set(metadataKey, JSON.stringify(metadata));
  expect(await readStoredRecords(storage)).toEqual(expected);
});

test('the migration removes the old pages', async () => {
  const storage = createMemoryStorage(storageEntries);
  await StoreDatabase.open(storage, storeId);
  expect(
    [...storage.entries.keys()].filter(key => key.includes('/records/')),
  ).toEqual([]);
});

test('a kill at any write of the migration loses no record', async () => {
  const expected = await readStoredRecords(createMemoryStorage(storageEntries));
  let writeNumber = 0;
  let hasOldPages = true;
  while (hasOldPages) {
    const storage = createMemoryStorage(storageEntries);
    storage.killAtWrite(++writeNumber);
    await expect(StoreDatabase.open(storage, storeId)).rejects.toThrow(
      'killed',
    );
    hasOldPages = [...storage.entries.keys()].some(key =>
      key.includes('/records/'),
    );
    storage.restart();
    expect(await readStoredRecords(storage)).toEqual(expected);
  }
  expect(writeNumber).toBeGreaterThan(10);
}, 60_000);

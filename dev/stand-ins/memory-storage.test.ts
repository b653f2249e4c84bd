import {createMemoryStorage} from './memory-storage';

test('rejects a call with more than 900 keys', async () => {
  const keys = Array.from({length: 901}, (_, index) => `key-${index}`);
  await expect(createMemoryStorage().getMany(keys)).rejects.toThrow('901 keys');
});

test('stores nothing of a batch with a value above 2 MB of UTF-8', async () => {
  const storage = createMemoryStorage();
  await expect(
    storage.setMany({small: 'a', large: 'é'.repeat(1_000_001)}),
  ).rejects.toThrow('MAX_VALUE_BYTES');
  expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
  [false, ['first']],
  [true, ['first', 'second']],
])('a kill with isCommitted %s keeps %j', async (isCommitted, expectedKeys) => {
  const storage = createMemoryStorage();
  storage.killAtWrite(2, {isCommitted});
  await storage.setMany({first: '1'});
  await expect(storage.setMany({second: '2'})).rejects.toThrow('killed');
  await expect(storage.setMany({third: '3'})).rejects.toThrow('killed');
  storage.restart();
  expect(await storage.getAllKeys()).toEqual(expectedKeys);
});

import {createMemoryStorage} from '../../dev/stand-ins/memory-storage';
import {readValues, writeAtomically} from './bulk-operations';
import {MAX_PART_LENGTH} from './value-parts';

async function writeValue(storage, text) {
  await writeAtomically(storage, 'redo', [['key', text]]);
  // The phone's database holds UTF-8.
  storage.entries.forEach((value, key) =>
    storage.entries.set(key, Buffer.from(value).toString()),
  );
}

const readValue = async storage => (await readValues(storage, ['key'])).key;

test.each([
  ['the longest that is stored whole', 'a'.repeat(MAX_PART_LENGTH)],
  ['one character longer', 'a'.repeat(MAX_PART_LENGTH + 1)],
  ['split before a surrogate pair', '🍚'.repeat(MAX_PART_LENGTH)],
  ['split inside a surrogate pair', `a${'🍚'.repeat(MAX_PART_LENGTH)}`],
])('a value reads back unchanged: %s', async (_name, text) => {
  const storage = createMemoryStorage();
  await writeValue(storage, text);
  expect((await readValue(storage)) === text).toBe(true);
});

test('no part of a text of three-byte characters exceeds 500 kB', async () => {
  const storage = createMemoryStorage();
  await writeValue(storage, '米'.repeat(1_000_000));
  const byteCounts = [...storage.entries.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(500_000);
});

test('a short value replaces one that was stored in parts', async () => {
  const storage = createMemoryStorage();
  await writeValue(storage, 'a'.repeat(3 * MAX_PART_LENGTH));
  await writeValue(storage, 'short');
  expect(await readValue(storage)).toBe('short');
});

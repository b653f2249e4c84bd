import fc from 'fast-check';
import {decodePack, encodePack} from './pack.model';

function createEntries(entryCount) {
  const names = fc.sample(
    fc.string({unit: 'grapheme', maxLength: 60, size: 'max'}),
    {
      seed: 1,
      numRuns: entryCount,
    },
  );
  return names.map((name, index) => ({
    cursor: {seconds: index, nanoseconds: 0, id: `record${index}`},
    record: {name},
  }));
}

test.each([1, 40, 500])(
  'a pack of %i entries with any text reads back unchanged',
  async entryCount => {
    const entries = createEntries(entryCount);
    expect(await decodePack(encodePack(entries))).toEqual(entries);
  },
);

test('a truncated pack is rejected', async () => {
  const bytes = encodePack(createEntries(500));
  await expect(decodePack(bytes.slice(0, bytes.length / 2))).rejects.toThrow();
});

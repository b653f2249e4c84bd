import fc from 'fast-check';
import {mergePatches} from '../../../src/domain/patch';
import {compactPatches} from './compact-patches';

const anyPatch = fc.record({
  id: fc.uuid(),
  recordId: fc.constant('product'),
  rev: fc.nat(5),
  set: fc.dictionary(fc.constantFrom('name', 'sku', 'sellPrice'), fc.nat(), {
    minKeys: 1,
  }),
});

test('compacted patches merge with late ones as the originals do', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(anyPatch, {selector: patch => patch.id}),
      fc.nat(10),
      (patches, settledCount) => {
        const compacted = compactPatches(patches.slice(0, settledCount));
        expect(
          mergePatches({}, [...compacted, ...patches.slice(settledCount)]),
        ).toEqual(mergePatches({}, patches));
      },
    ),
    {seed: 7},
  );
});

test('many edits of one field compact to one patch per product', () => {
  const patches = Array.from({length: 100}, (_, rev) => ({
    id: `patch-${rev}`,
    recordId: `product-${rev % 2}`,
    rev,
    set: {sellPrice: rev},
  }));
  expect(compactPatches(patches)).toEqual([patches[99], patches[98]]);
});

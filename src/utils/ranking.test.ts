import fc from 'fast-check';
import {createRanking} from './ranking';

test('any slice of the ranking equals that slice of a stable sort', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: -4, max: 4}), {maxLength: 40, size: 'max'}),
      fc.nat(45),
      fc.nat(12),
      (scores, start, count) => {
        const sortedIndexes = scores
          .map((_, index) => index)
          .sort((a, b) => scores[b] - scores[a]);

        expect(createRanking(scores)(start, start + count)).toEqual(
          sortedIndexes.slice(start, start + count),
        );
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

import fc from 'fast-check';
import {createRanking} from './ranking';

const scoresArbitrary = fc.array(fc.integer({min: -4, max: 4}), {
  maxLength: 70,
  size: 'max',
});

test('any slice of the ranking equals that slice of a sort by score, then key', () => {
  fc.assert(
    fc.property(
      scoresArbitrary,
      fc.nat(75),
      fc.nat(12),
      (scores, start, count) => {
        const keys = scores.map((_, index) => `key${999 - index}`);
        const getScore = key => scores[keys.indexOf(key)];
        const sortedKeys = [...keys]
          .sort()
          .sort((a, b) => getScore(b) - getScore(a));

        expect(
          createRanking(scores, index => keys[index])(start, start + count).map(
            index => keys[index],
          ),
        ).toEqual(sortedKeys.slice(start, start + count));
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

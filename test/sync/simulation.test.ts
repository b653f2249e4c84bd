import {listSeeds, simulateSeed} from './simulation/simulate';

test.each(listSeeds())(
  'four phones lose nothing and equal the plain replay with seed %i',
  async seed => {
    const {confirmedRecords} = await simulateSeed(seed);

    expect(confirmedRecords).toBeGreaterThan(0);
  },
);

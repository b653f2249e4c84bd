// Runs many seeds without Jest's overhead, and goes on after a failure.
import {listSeeds, simulateSeed} from './simulate';
import {countEvent} from './simulation-state';

const PROGRESS_INTERVAL = 250;

async function runSeeds() {
  const totals = {counts: {seeds: 0, failedSeeds: 0}};
  const seeds = listSeeds();
  for (const seed of seeds) {
    try {
      const counts = await simulateSeed(seed);
      Object.entries(counts).forEach(([name, count]) =>
        countEvent(totals, name, count),
      );
    } catch (error) {
      console.error(`Seed ${seed} failed:`, error);
      countEvent(totals, 'failedSeeds');
      process.exitCode = 1;
    }
    countEvent(totals, 'seeds');
    if (
      totals.counts.seeds % PROGRESS_INTERVAL === 0 ||
      seed === seeds.at(-1)
    ) {
      console.log(JSON.stringify(totals.counts));
    }
  }
}

runSeeds();

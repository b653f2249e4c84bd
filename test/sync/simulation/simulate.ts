import assert from 'node:assert/strict';
import {HOUR_MS, installVirtualTime, MINUTE_MS} from '../virtual-time';
import {
  performAction,
  performRandomEvent,
  reviewHandovers,
  setCashierActive,
  takeOverPhone,
} from './events';
import {
  assertPhoneState,
  assertServerRecords,
  isInjectedError,
} from './invariants';
import {countEvent, createSimulation} from './simulation-state';

const EVENT_COUNT = 60;
const FAULT_RATES = [0.02, 0.1, 0.2];
const MAX_PAUSES_MS = [50, 500, 500, 5000, MINUTE_MS, 7 * MINUTE_MS];
const DEFAULT_SEED_COUNT = 40;

/** `SIMULATION_SEED_COUNT` seeds from `SIMULATION_FIRST_SEED` on. */
export function listSeeds(): number[] {
  const {
    SIMULATION_FIRST_SEED = 1,
    SIMULATION_SEED_COUNT = DEFAULT_SEED_COUNT,
  } = process.env;
  return Array.from(
    {length: Number(SIMULATION_SEED_COUNT)},
    (_, index) => Number(SIMULATION_FIRST_SEED) + index,
  );
}

function ignoreInjectedError(error) {
  if (!isInjectedError(error)) {
    throw error;
  }
}

async function restartKilledPhones(simulation) {
  for (const phone of simulation.phones.filter(({disk}) => disk.isKilled())) {
    countEvent(simulation, 'kills');
    phone.disk.restart();
    phone.disk.setDiskFull(false);
    await phone.restart();
  }
}

/** The last phone stays signed out, so that it joins from packs amid the faults. */
async function openShop(simulation) {
  const [ownerPhone, cashierPhone, sharedPhone] = simulation.phones;
  await takeOverPhone(simulation, ownerPhone, ownerPhone.emails[0]);
  await ownerPhone.pull();
  for (let index = 0; index < 4; index++) {
    await performAction(simulation, ownerPhone);
  }
  await ownerPhone.push();
  await takeOverPhone(simulation, cashierPhone, cashierPhone.emails[0]);
  await takeOverPhone(simulation, sharedPhone, sharedPhone.emails[1]);
  await takeOverPhone(simulation, sharedPhone, sharedPhone.emails[2]);
}

/** Ends the faults and lets everyone return. Nothing here tells a phone to sync. */
async function recoverFromFaults(simulation, time) {
  simulation.faultRate = 0;
  simulation.phones
    .filter(({disk}) => !disk.isKilled())
    .forEach(({disk}) => disk.restart());
  await time.runUntilSettled(restartKilledPhones(simulation));
  // The shared phone's other cashier may stay deactivated.
  await setCashierActive(simulation, simulation.cashierIds[2], true);
  for (const phone of simulation.phones) {
    phone.disk.setDiskFull(false);
    phone.setOnline(true);
  }
  for (const phone of simulation.phones) {
    const lastEmail = phone.emails.at(-1);
    const returningEmails = phone.emails.filter(
      email => email === lastEmail || phone.signedOutEmails.has(email),
    );
    for (const email of returningEmails) {
      await time.advanceBy(10 * MINUTE_MS);
      await time.runUntilSettled(takeOverPhone(simulation, phone, email));
    }
  }
  await time.advanceBy(HOUR_MS);
  await reviewHandovers(simulation);
  await time.advanceBy(HOUR_MS);
}

async function runSimulation(seed: number, time) {
  const simulation = await time.runUntilSettled(createSimulation(seed));
  const {random} = simulation;
  await time.runUntilSettled(openShop(simulation));
  await time.advanceBy(5000);

  simulation.faultRate = random.pickItem(FAULT_RATES);
  for (let index = 0; index < EVENT_COUNT; index++) {
    await time
      .runUntilSettled(performRandomEvent(simulation))
      .catch(ignoreInjectedError);
    await time.advanceBy(random.nextInt(0, random.pickItem(MAX_PAUSES_MS)));
    await time.runUntilSettled(restartKilledPhones(simulation));
  }
  await recoverFromFaults(simulation, time);

  assert.equal(time.countTimers(), 0, 'An idle phone still has a timer');
  assertServerRecords(simulation);
  for (const phone of simulation.phones) {
    await time
      .runUntilSettled(assertPhoneState(simulation, phone))
      .catch(error => {
        throw new Error(`Phone ${phone.name}: ${error.message}`, {
          cause: error,
        });
      });
  }
  countEvent(simulation, 'confirmedRecords', simulation.confirmedKeys.size);
  return simulation.counts;
}

/** Plays one seed in virtual time. Rejects if an invariant fails; resolves to event counts. */
export async function simulateSeed(
  seed: number,
): Promise<Record<string, number>> {
  const time = installVirtualTime();
  try {
    return await runSimulation(seed, time);
  } finally {
    time.restore();
  }
}

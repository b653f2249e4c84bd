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
import {countEvent, createWorld} from './world';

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

async function restartKilledPhones(world) {
  for (const phone of world.phones.filter(({disk}) => disk.isKilled())) {
    countEvent(world, 'kills');
    phone.disk.restart();
    phone.disk.setDiskFull(false);
    await phone.restart();
  }
}

/** The last phone stays signed out, so that it joins from packs amid the faults. */
async function openShop(world) {
  const [ownerPhone, cashierPhone, sharedPhone] = world.phones;
  await takeOverPhone(world, ownerPhone, ownerPhone.emails[0]);
  await ownerPhone.pull();
  for (let index = 0; index < 4; index++) {
    await performAction(world, ownerPhone);
  }
  await ownerPhone.push();
  await takeOverPhone(world, cashierPhone, cashierPhone.emails[0]);
  await takeOverPhone(world, sharedPhone, sharedPhone.emails[1]);
  await takeOverPhone(world, sharedPhone, sharedPhone.emails[2]);
}

/** Ends the faults and lets everyone return. Nothing here tells a phone to sync. */
async function recoverFromFaults(world, time) {
  world.faultRate = 0;
  world.phones
    .filter(({disk}) => !disk.isKilled())
    .forEach(({disk}) => disk.restart());
  await time.runUntilSettled(restartKilledPhones(world));
  // The shared phone's other cashier may stay deactivated.
  await setCashierActive(world, world.cashierIds[2], true);
  for (const phone of world.phones) {
    phone.disk.setDiskFull(false);
    phone.setOnline(true);
  }
  for (const phone of world.phones) {
    const lastEmail = phone.emails.at(-1);
    const returningEmails = phone.emails.filter(
      email => email === lastEmail || phone.signedOutEmails.has(email),
    );
    for (const email of returningEmails) {
      await time.advanceBy(10 * MINUTE_MS);
      await time.runUntilSettled(takeOverPhone(world, phone, email));
    }
  }
  await time.advanceBy(HOUR_MS);
  await reviewHandovers(world);
  await time.advanceBy(HOUR_MS);
}

async function runSimulation(seed: number, time) {
  const world = await time.runUntilSettled(createWorld(seed));
  const {random} = world;
  await time.runUntilSettled(openShop(world));
  await time.advanceBy(5000);

  world.faultRate = random.pickItem(FAULT_RATES);
  for (let index = 0; index < EVENT_COUNT; index++) {
    await time
      .runUntilSettled(performRandomEvent(world))
      .catch(ignoreInjectedError);
    await time.advanceBy(random.nextInt(0, random.pickItem(MAX_PAUSES_MS)));
    await time.runUntilSettled(restartKilledPhones(world));
  }
  await recoverFromFaults(world, time);

  assert.equal(time.countTimers(), 0, 'An idle phone still has a timer');
  assertServerRecords(world);
  for (const phone of world.phones) {
    await time.runUntilSettled(assertPhoneState(world, phone)).catch(error => {
      throw new Error(`Phone ${phone.name}: ${error.message}`, {cause: error});
    });
  }
  countEvent(world, 'confirmedRecords', world.confirmedKeys.size);
  return world.counts;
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

import {GRANTS} from '../../src/models/access.model';
import {AppError} from '../../src/utils/app-error';
import type {TestServer} from '../backend/test-server';
import type {NodePhone} from '../node-phone/node-phone';
import {createShop} from '../node-phone/shop';
import {playStep} from './play-step';
import {readScenarioFigures} from './scenario-figures';
import type {ScenarioNames} from './scenario-names';
import type {PhoneName, Scenario} from './scenario.model';

const FIRST_STEP_AT = Date.parse('2027-01-04T09:00+07:00');
const STEP_INTERVAL_MS = 60_000;

/** Steps that share a time stand 1 ms apart, as a phone's clock would time them. */
function listStepTimes(steps: Scenario['steps']): number[] {
  const stepCountByTime = new Map<number, number>();
  let time = FIRST_STEP_AT - STEP_INTERVAL_MS;
  return steps.map(step => {
    time = step.at ?? time + STEP_INTERVAL_MS;
    const earlierStepCount = stepCountByTime.get(time) ?? 0;
    stepCountByTime.set(time, earlierStepCount + 1);
    return time + earlierStepCount;
  });
}

/**
 * Plays `scenario` on phones that meet at `server`, and returns the figures on
 * the owner's. A step that the app refuses is listed in `refusals` and skipped.
 */
export async function playScenario(
  server: TestServer,
  {store, steps}: Scenario,
) {
  const stepTimes = listStepTimes(steps);
  let time = FIRST_STEP_AT - STEP_INTERVAL_MS;
  const {taxRatePct: taxRate, utcOffset, ...settings} = store;
  const shop = await createShop(server, {
    settings: {...settings, taxRate},
    utcOffsetMinutes: utcOffset * 60,
    phone: {now: () => time},
  });
  const phones: Partial<Record<PhoneName, NodePhone>> = {owner: shop.owner};
  const getPhone = async (name: PhoneName) =>
    (phones[name] ??= await (name === 'owner2'
      ? shop.addOwnerPhone()
      : shop.addCashierPhone({displayName: name, grants: GRANTS})));

  const names: ScenarioNames = {productIds: new Map(), sales: new Map()};
  const refusals: {stepIndex: number; code: string}[] = [];
  // It has nothing to pull until another phone acts.
  let lastSyncedPhone: NodePhone | undefined;
  try {
    // Inviting a cashier needs the owner's phone, which a step may take offline.
    for (const step of steps) {
      await getPhone(step.phone);
    }
    for (const [stepIndex, step] of steps.entries()) {
      time = stepTimes[stepIndex] ?? time;
      const phone = await getPhone(step.phone);
      if (step.do === 'online') {
        phone.setOnline(true);
      }
      if (phone.isOnline() && phone !== lastSyncedPhone) {
        await phone.pull();
        lastSyncedPhone = phone;
      }
      await playStep(phone.context, names, step).catch(error => {
        if (!(error instanceof AppError)) {
          throw error;
        }
        refusals.push({stepIndex, code: error.code});
      });
      if (step.do === 'offline') {
        phone.setOnline(false);
      }
      if (phone.isOnline()) {
        await phone.push();
      }
    }
    await shop.syncAll();
    return {
      ...(await readScenarioFigures(shop.owner.context, names)),
      ...(refusals.length > 0 && {refusals}),
    };
  } finally {
    await shop.close();
  }
}

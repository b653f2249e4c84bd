import {GRANTS} from '../../../src/models/access.model';
import {sleep} from '../../../src/utils/timeout';
import {performRandomAction} from '../../replay/random-actions';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../virtual-time';
import {countEvent, getRecordKey, STORE_ID} from './simulation-state';

const CLOCK_SKEWS_MS = [0, 0, HOUR_MS, -HOUR_MS, 2 * DAY_MS, -400 * DAY_MS];
/** The first two lie on either side of `MAX_SEND_LEAD_MS`. */
const FORWARD_JUMPS_MS = [10 * MINUTE_MS, 20 * MINUTE_MS, DAY_MS, 400 * DAY_MS];

/** Notes what the services save through the returned context. */
function trackAppends(simulation, context) {
  async function append(entries) {
    const records = JSON.parse(
      JSON.stringify(entries.map(entry => entry.record)),
    );
    records.forEach(record =>
      simulation.attemptedRecords.set(getRecordKey(record), {
        record,
        savedAt: Date.now(),
      }),
    );
    await context.outbox.append(entries);
    records.forEach(record =>
      simulation.confirmedKeys.add(getRecordKey(record)),
    );
  }
  return {...context, outbox: {append}};
}

export async function performAction(simulation, phone) {
  const context = phone.runtime.getSnapshot().activeStore?.context;
  if (context) {
    await performRandomAction(
      trackAppends(simulation, context),
      simulation.random,
    );
  }
}

function signOut({runtime, signedOutEmails}) {
  signedOutEmails.add(runtime.getSnapshot().activeAccount?.email);
  return runtime.signOut();
}

/** Makes `email` the active account, signing an owner out first. */
export async function takeOverPhone(simulation, phone, email: string) {
  const {runtime} = phone;
  const {accounts, activeAccount} = runtime.getSnapshot();
  if (activeAccount?.email === email) {
    return;
  }
  if (activeAccount?.isOwner) {
    await signOut(phone);
  }
  await phone.ensurePin();
  const account = accounts.find(candidate => candidate.email === email);
  if (account?.hasPin) {
    await phone.switchAccount(account.userId);
  } else {
    await simulation.admin.callFunction('requestCode', {email, language: 'en'});
    await runtime.verifyCode(
      email,
      await simulation.server.getSignInCode(email),
    );
  }
}

export function setCashierActive({admin}, userId: string, active: boolean) {
  return admin.callFunction('setEmployeeActive', {
    storeId: STORE_ID,
    userId,
    active,
  });
}

export async function reviewHandovers(simulation) {
  const {admin, random} = simulation;
  const {handovers} = await admin.callFunction('listHandovers', {
    storeId: STORE_ID,
  });
  for (const {handoverId, record} of handovers) {
    const decision = random.nextBoolean(0.6) ? 'accepted' : 'rejected';
    await admin.callFunction('resolveHandovers', {
      storeId: STORE_ID,
      handoverIds: [handoverId],
      decision,
    });
    if (decision === 'rejected') {
      simulation.rejectedKeys.add(getRecordKey(record));
    }
  }
  countEvent(simulation, 'handovers', handovers.length);
}

async function deactivateWithUnsentRecords(simulation, phone) {
  const {activeAccount} = phone.runtime.getSnapshot();
  if (activeAccount && !activeAccount.isOwner) {
    await performAction(simulation, phone);
    await performAction(simulation, phone);
    await sleep(simulation.random.nextInt(0, 600));
    await setCashierActive(simulation, activeAccount.userId, false);
  }
}

async function workOfflineWithClockAhead(simulation, phone) {
  const {random} = simulation;
  phone.setOnline(false);
  phone.clock.skewMs += random.pickItem(FORWARD_JUMPS_MS);
  for (let count = random.nextInt(1, 6); count > 0; count--) {
    await performAction(simulation, phone);
  }
  phone.setOnline(random.nextBoolean(0.7));
}

/** By name: a weight, and what happens to one phone or on the server. */
const EVENTS = {
  performAction: [60, performAction],
  toggleNetwork: [
    8,
    ({random}, phone) => phone.setOnline(random.nextBoolean(0.5)),
  ],
  returnToForeground: [
    1,
    (_simulation, {controls}) =>
      [false, true].forEach(controls.connectivity.setForeground),
  ],
  setClock: [
    3,
    ({random}, {clock}) => (clock.skewMs = random.pickItem(CLOCK_SKEWS_MS)),
  ],
  setClockForwardOffline: [4, workOfflineWithClockAhead],
  scheduleKill: [
    7,
    ({random}, {disk}) =>
      disk.killAtWrite(random.nextInt(1, 12), {
        isCommitted: random.nextBoolean(0.5),
      }),
  ],
  fillDisk: [
    2,
    ({random}, {disk}) => disk.setDiskFull(random.nextBoolean(0.3)),
  ],
  takeOverPhone: [
    9,
    (simulation, phone) =>
      takeOverPhone(
        simulation,
        phone,
        simulation.random.pickItem(phone.emails),
      ),
  ],
  signOut: [1, (_simulation, phone) => signOut(phone)],
  deactivateCashier: [4, deactivateWithUnsentRecords],
  setCashierActive: [
    6,
    simulation =>
      setCashierActive(
        simulation,
        simulation.random.pickItem(simulation.cashierIds),
        simulation.random.nextBoolean(0.85),
      ),
  ],
  changeGrants: [
    3,
    ({admin, random, cashierIds}) =>
      admin.callFunction('updateEmployee', {
        storeId: STORE_ID,
        storeIds: [STORE_ID],
        userId: random.pickItem(cashierIds),
        displayName: 'Cashier',
        role: 'cashier',
        grants: GRANTS.filter(() => random.nextBoolean(0.6)),
      }),
  ],
  reviewHandovers: [4, reviewHandovers],
};

const WEIGHTED_EVENTS = Object.values(EVENTS).flatMap(([weight, event]) =>
  Array(weight).fill(event),
);

export async function performRandomEvent(simulation) {
  const {random, phones} = simulation;
  await random.pickItem(WEIGHTED_EVENTS)(simulation, random.pickItem(phones));
}

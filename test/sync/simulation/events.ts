import {GRANTS} from '../../../src/models/access.model';
import {sleep} from '../../../src/utils/timeout';
import {performRandomAction} from '../../replay/random-actions';
import {DAY_MS, HOUR_MS} from '../virtual-time';
import {countEvent, getRecordKey, STORE_ID} from './world';

const CLOCK_SKEWS_MS = [0, 0, HOUR_MS, -HOUR_MS, 2 * DAY_MS, -400 * DAY_MS];

/** Notes what the services save through the returned context. */
function trackAppends(world, context) {
  async function append(entries) {
    const records = JSON.parse(
      JSON.stringify(entries.map(entry => entry.record)),
    );
    records.forEach(record =>
      world.attemptedRecords.set(getRecordKey(record), record),
    );
    await context.outbox.append(entries);
    records.forEach(record => world.confirmedKeys.add(getRecordKey(record)));
  }
  return {...context, outbox: {append}};
}

export async function performAction(world, phone) {
  const context = phone.runtime.getSnapshot().activeStore?.context;
  if (context) {
    await performRandomAction(trackAppends(world, context), world.random);
  }
}

function signOut({runtime, signedOutEmails}) {
  signedOutEmails.add(runtime.getSnapshot().activeAccount?.email);
  return runtime.signOut();
}

/** Makes `email` the active account, signing an owner out first. */
export async function takeOverPhone(world, phone, email: string) {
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
    await world.admin.callFunction('requestCode', {email, language: 'en'});
    await runtime.verifyCode(email, await world.server.getSignInCode(email));
  }
}

export function setCashierActive({admin}, userId: string, active: boolean) {
  return admin.callFunction('setEmployeeActive', {
    storeId: STORE_ID,
    userId,
    active,
  });
}

export async function reviewHandovers(world) {
  const {admin, random} = world;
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
      world.rejectedKeys.add(getRecordKey(record));
    }
  }
  countEvent(world, 'handovers', handovers.length);
}

async function deactivateWithUnsentRecords(world, phone) {
  const {activeAccount} = phone.runtime.getSnapshot();
  if (activeAccount && !activeAccount.isOwner) {
    await performAction(world, phone);
    await performAction(world, phone);
    await sleep(world.random.nextInt(0, 600));
    await setCashierActive(world, activeAccount.userId, false);
  }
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
    (_world, {controls}) =>
      [false, true].forEach(controls.connectivity.setForeground),
  ],
  setClock: [
    3,
    ({random}, {clock}) => (clock.skewMs = random.pickItem(CLOCK_SKEWS_MS)),
  ],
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
    (world, phone) =>
      takeOverPhone(world, phone, world.random.pickItem(phone.emails)),
  ],
  signOut: [1, (_world, phone) => signOut(phone)],
  deactivateCashier: [4, deactivateWithUnsentRecords],
  setCashierActive: [
    6,
    world =>
      setCashierActive(
        world,
        world.random.pickItem(world.cashierIds),
        world.random.nextBoolean(0.85),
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

export async function performRandomEvent(world) {
  const {random, phones} = world;
  await random.pickItem(WEIGHTED_EVENTS)(world, random.pickItem(phones));
}

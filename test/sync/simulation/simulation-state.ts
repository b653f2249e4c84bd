import {createMemoryServer} from '../../../dev/backend/memory-server';
import {createSeededRandom} from '../../../dev/seeded-random';
import {GRANTS} from '../../../src/models/access.model';
import {sleep} from '../../../src/utils/timeout';
import {MINUTE_MS} from '../virtual-time';
import {createSimulatedPhone} from './simulated-phone';

export const STORE_ID = 'store';
export const UTC_OFFSET_MINUTES = 420;
const OWNER_EMAIL = 'owner@example.com';
const CASHIER_EMAILS = [1, 2, 3].map(index => `cashier${index}@example.com`);
/** Just under the settle delay. */
const MAX_COMMIT_DELAY_MS = 4.9 * MINUTE_MS;

/** The owner's direct line to the server, for managing employees. */
async function openAdminSession(server) {
  const email = OWNER_EMAIL;
  const session = server.createBackend().openSession(email);
  await session.callFunction('requestCode', {email, language: 'en'});
  const code = await server.getSignInCode(email);
  await session.signIn(
    (await session.callFunction('verifyCode', {email, code})).token,
  );
  await session.callFunction('createStore', {
    storeId: STORE_ID,
    settings: {name: 'Toko Uji'},
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    language: 'en',
  });
  return session;
}

/** A store, an owner, three cashiers and four signed-out phones. */
export async function createSimulation(seed: number) {
  const random = createSeededRandom(seed);
  const server = createMemoryServer({packSize: {min: 2, max: 4}});
  const admin = await openAdminSession(server);
  let idCount = 0;
  const simulation = {
    random,
    server,
    admin,
    faultRate: 0,
    phones: [],
    cashierIds: [],
    /** By `getRecordKey`: what a service tried to save and when, and what it reported as saved. */
    attemptedRecords: new Map(),
    confirmedKeys: new Set(),
    rejectedKeys: new Set(),
    /** How often each event and fault occurred. */
    counts: {},
    createId: () => `id${String(++idCount).padStart(5, '0')}`,
  };

  server.faults.delayCommit = () =>
    random.nextBoolean(simulation.faultRate * 2)
      ? sleep(random.nextInt(1, random.pickItem([3000, MAX_COMMIT_DELAY_MS])))
      : undefined;
  for (const email of CASHIER_EMAILS) {
    const {userId} = await admin.callFunction('inviteEmployee', {
      email,
      role: 'cashier',
      grants: GRANTS,
      storeIds: [STORE_ID],
      language: 'en',
    });
    simulation.cashierIds.push(userId);
  }
  simulation.phones = [
    await createSimulatedPhone(simulation, 'owner', [OWNER_EMAIL]),
    await createSimulatedPhone(
      simulation,
      'cashier',
      CASHIER_EMAILS.slice(0, 1),
    ),
    await createSimulatedPhone(simulation, 'shared', [
      OWNER_EMAIL,
      ...CASHIER_EMAILS.slice(1),
    ]),
    await createSimulatedPhone(simulation, 'owner2', [OWNER_EMAIL]),
  ];
  return simulation;
}

export function getRecordKey({kind, id}) {
  return `${kind}/${id}`;
}

export function countEvent({counts}, name: string, increment = 1) {
  counts[name] = (counts[name] ?? 0) + increment;
}

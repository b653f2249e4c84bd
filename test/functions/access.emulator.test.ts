import {randomUUID} from 'node:crypto';
import {createEmail} from '../../dev/backend/test-accounts';
import {GRANTS} from '../../src/models/access.model';
import {CALLABLES} from '../../src/models/api.model';
import {DEFAULT_IMPORT_OPTIONS} from '../../src/models/import.model';
import {getAdminAuth} from '../emulator/admin';
import {
  addEmployee,
  callAuth,
  callFunction,
  createStore,
  signIn,
  type TestUser,
} from '../emulator/client';
import {createSampleRecord} from '../emulator/sample-records';
import {createCheckInRequest, getOutcome} from './callable-fixture';

const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];

const OWNER = ['owner'];
const ACTIVE_MEMBERS = [...OWNER, 'cashierWithGrants', 'cashierWithoutGrants'];
const PRESENT_AND_FORMER_MEMBERS = [
  ...ACTIVE_MEMBERS,
  'deactivatedCashier',
  'deactivatedOwner',
];
const SIGNED_IN = [
  ...PRESENT_AND_FORMER_MEMBERS,
  'nonMember',
  'otherStoreOwner',
];

let storeId: string;
let employeeId: string;
let actors: Record<string, Partial<TestUser>>;

/** Signs in as `user` by password, with the claims of a code session. */
async function createPasswordSession({userId, email}: TestUser) {
  const credentials = {email, password: 'password'};
  await getAdminAuth().updateUser(userId, credentials);
  await getAdminAuth().setCustomUserClaims(userId, {
    role: 'owner',
    verifiedEmail: email,
  });
  const {idToken} = await callAuth('signInWithPassword', credentials);
  expect(idToken).toBeDefined();
  return {userId, idToken};
}

async function addDeactivatedEmployee(owner: TestUser, role: string) {
  const employee = await addEmployee(owner, storeId, {role, grants: GRANTS});
  await callFunction(
    'setEmployeeActive',
    {storeId, userId: employee.userId, active: false},
    owner,
  );
  return employee;
}

beforeAll(async () => {
  const owner = await signIn();
  const otherStoreOwner = await signIn();
  storeId = await createStore(owner);
  await createStore(otherStoreOwner);
  employeeId = (await addEmployee(owner, storeId)).userId;
  actors = {
    signedOut: {userId: owner.userId},
    nonMember: await signIn(),
    otherStoreOwner,
    owner,
    cashierWithGrants: await addEmployee(owner, storeId, {grants: GRANTS}),
    cashierWithoutGrants: await addEmployee(owner, storeId, {grants: []}),
    deactivatedCashier: await addDeactivatedEmployee(owner, 'cashier'),
    deactivatedOwner: await addDeactivatedEmployee(owner, 'owner'),
    ownerWithPasswordSession: await createPasswordSession(
      await addEmployee(owner, storeId, {role: 'owner'}),
    ),
  };
});

const createAssignment = () => ({
  role: 'cashier',
  grants: [],
  storeIds: [storeId],
});

/** For each callable: who may call it, a valid request, and the outcome for them if not `ok`. */
const CASES = {
  createStore: [
    SIGNED_IN,
    () => ({
      storeId: randomUUID(),
      settings: {name: 'Toko'},
      utcOffsetMinutes: 420,
      language: 'id',
    }),
  ],
  checkIn: [SIGNED_IN, () => createCheckInRequest()],
  listDevices: [OWNER, () => ({storeId})],
  listEmployees: [OWNER, () => ({storeId})],
  inviteEmployee: [
    OWNER,
    () => ({...createAssignment(), email: createEmail(), language: 'id'}),
  ],
  updateEmployee: [
    OWNER,
    () => ({
      ...createAssignment(),
      storeId,
      userId: employeeId,
      displayName: 'Kasir',
    }),
  ],
  setEmployeeActive: [
    OWNER,
    () => ({storeId, userId: employeeId, active: true}),
  ],
  submitHandover: [
    PRESENT_AND_FORMER_MEMBERS,
    ({userId}) => ({
      storeId,
      items: [{record: createSampleRecord('sale', userId)}],
    }),
  ],
  getHandoverStatuses: [
    PRESENT_AND_FORMER_MEMBERS,
    () => ({storeId, records: [{kind: 'sale', id: 'sale'}]}),
  ],
  listHandovers: [OWNER, () => ({storeId})],
  resolveHandovers: [
    OWNER,
    () => ({storeId, handoverIds: ['handover'], decision: 'accepted'}),
  ],
  buildPacks: [ACTIVE_MEMBERS, () => ({storeId, collections: ['sales']})],
  importProducts: [
    OWNER,
    () => ({
      storeId,
      importId: randomUUID(),
      rows: [{rowNumber: 2, cells: {name: 'Beras', sellPrice: 15_000}}],
      currency: 'IDR',
      decimalMarks: {},
      options: DEFAULT_IMPORT_OPTIONS,
    }),
  ],
  previewAccountDeletion: [SIGNED_IN, () => ({})],
  deleteAccount: [SIGNED_IN, () => ({code: '000000'}), 'codeExpired'],
};

test.each(
  Object.keys(CALLABLES).filter(name => !PUBLIC_CALLABLES.includes(name)),
)('%s admits only its own callers', async name => {
  const [allowedActors, createRequest, allowedOutcome = 'ok'] = CASES[name];
  const outcomes = {};
  const expectedOutcomes = {};
  for (const [actorName, actor] of Object.entries(actors)) {
    const refusal = SIGNED_IN.includes(actorName)
      ? 'permissionDenied'
      : 'unauthenticated';
    expectedOutcomes[actorName] = allowedActors.includes(actorName)
      ? allowedOutcome
      : refusal;
    outcomes[actorName] = await getOutcome(
      callFunction(name, createRequest(actor), actor),
    );
  }
  expect(outcomes).toEqual(expectedOutcomes);
});

import './in-process-environment';
import {createEmail} from '../../dev/backend/test-accounts';
import {fetchCaughtMail} from '../../dev/mail/caught-mail';
import {inviteEmployee} from '../../functions/src/members/invitation.service';
import {getAdminAuth} from '../emulator/admin';
import {
  addEmployee,
  callFunction,
  createStore,
  signIn,
  type TestUser,
} from '../emulator/client';
import {getMailUrl} from '../emulator/config';
import {getMembership, getOutcome, toCaller} from './callable-fixture';

let owner: TestUser;
let cashier: TestUser;
let storeId: string;

beforeEach(async () => {
  owner = await signIn();
  storeId = await createStore(owner, {displayName: 'Pemilik'});
  cashier = await addEmployee(owner, storeId, {
    displayName: 'Kasir',
    grants: ['returns'],
  });
});

function createInvitation(overrides = {}) {
  return {
    email: createEmail(),
    role: 'cashier',
    grants: [],
    storeIds: [storeId],
    language: 'en',
    ...overrides,
  };
}

function sendInvitation(overrides) {
  return getOutcome(
    callFunction('inviteEmployee', createInvitation(overrides), owner),
  );
}

function updateEmployee({userId}: TestUser, changes, caller = owner) {
  const request = {
    storeId,
    userId,
    displayName: 'Kasir',
    role: 'cashier',
    grants: [],
    storeIds: [storeId],
    ...changes,
  };
  return getOutcome(callFunction('updateEmployee', request, caller));
}

function setActive({userId}: TestUser, active: boolean, caller = owner) {
  return getOutcome(
    callFunction('setEmployeeActive', {storeId, userId, active}, caller),
  );
}

async function isActiveIn(employee: TestUser, id: string) {
  return (await getMembership(employee, id)).active;
}

async function getRoleClaim({userId}: TestUser) {
  return (await getAdminAuth().getUser(userId)).customClaims?.role;
}

describe('an invitation', () => {
  test('gives the person the store when they sign in', async () => {
    expect(await getMembership(cashier, storeId)).toMatchObject({
      role: 'cashier',
      grants: ['returns'],
      displayName: 'Kasir',
      active: true,
      isCreator: false,
    });
  });

  test('is mailed with the names of the inviter and the store', async () => {
    const mails = await fetchCaughtMail(getMailUrl(), cashier.email);
    expect(mails.at(-1).text).toContain(
      `${owner.email} has invited you to work at "Toko Uji".`,
    );
  });

  test('can be sent again only until the person has joined', async () => {
    expect(await sendInvitation({email: cashier.email})).toBe('ok');
    await getMembership(cashier, storeId);
    expect(await sendInvitation({email: cashier.email})).toBe('alreadyMember');
  });

  test("cannot replace the creator's membership", async () => {
    expect(await sendInvitation({email: owner.email})).toBe('alreadyMember');
  });

  test("cannot include another person's store", async () => {
    const storeIds = [storeId, await createStore(cashier)];
    expect(await sendInvitation({storeIds})).toBe('permissionDenied');
  });

  test('stands when its mail fails', async () => {
    const invitation = createInvitation();
    const {mailSent} = await inviteEmployee(invitation, toCaller(owner), {
      sendMail: async () => false,
    });
    expect(mailSent).toBe(false);
    expect(await isActiveIn(await signIn(invitation.email), storeId)).toBe(
      true,
    );
  });

  test.each([
    'INVITATIONS_PER_OWNER_PER_DAY',
    'INVITATIONS_PER_ADDRESS_PER_DAY',
  ])('is limited by %s', async setting => {
    process.env[setting] = '2';
    const invitation = createInvitation({email: cashier.email});
    const inviteInProcess = () =>
      getOutcome(
        inviteEmployee(invitation, toCaller(owner), {
          sendMail: async () => true,
        }),
      );
    expect(await inviteInProcess()).toBe('ok');
    expect(await inviteInProcess()).toBe('rateLimited');
  });
});

test("listEmployees lists the store's members, and none of their stores that the caller does not own", async () => {
  await createStore(cashier);
  const {employees} = await callFunction('listEmployees', {storeId}, owner);
  expect(employees).toEqual([
    {
      userId: cashier.userId,
      email: cashier.email,
      displayName: 'Kasir',
      role: 'cashier',
      grants: ['returns'],
      active: true,
      hasJoined: false,
      isCreator: false,
      storeIds: [storeId],
    },
    expect.objectContaining({userId: owner.userId, isCreator: true}),
  ]);
});

test('the role claim follows invitation, promotion and deactivation', async () => {
  expect(await getRoleClaim(cashier)).toBe('cashier');
  await updateEmployee(cashier, {role: 'owner'});
  expect(await getRoleClaim(cashier)).toBe('owner');
  await setActive(cashier, false);
  expect(await getRoleClaim(cashier)).toBeUndefined();
});

describe('updateEmployee', () => {
  test('changes the name and the grants', async () => {
    const changes = {displayName: 'Kasir Pagi', grants: ['quickAdd']};
    await updateEmployee(cashier, changes);
    expect(await getMembership(cashier, storeId)).toMatchObject(changes);
  });

  test('moves an employee to another store', async () => {
    const secondStoreId = await createStore(owner);
    await updateEmployee(cashier, {storeIds: [secondStoreId]});
    expect(await isActiveIn(cashier, storeId)).toBe(false);
    expect(await isActiveIn(cashier, secondStoreId)).toBe(true);
  });

  test('does not reactivate an employee by adding a store', async () => {
    const secondStoreId = await createStore(owner);
    await setActive(cashier, false);
    await updateEmployee(cashier, {storeIds: [storeId, secondStoreId]});
    expect(await isActiveIn(cashier, secondStoreId)).toBe(false);
  });

  test("cannot assign another person's store", async () => {
    const storeIds = [await createStore(await signIn())];
    expect(await updateEmployee(cashier, {storeIds})).toBe('permissionDenied');
  });

  test('cannot add a person who was not invited', async () => {
    expect(await updateEmployee(await signIn(), {})).toBe('employeeNotFound');
  });

  test('lets the creator change their own name', async () => {
    await updateEmployee(owner, {role: 'owner', displayName: 'Juragan'});
    expect((await getMembership(owner, storeId)).displayName).toBe('Juragan');
  });
});

describe('setEmployeeActive', () => {
  test("applies to all the caller's stores and to no others", async () => {
    const secondStoreId = await createStore(owner);
    const ownStoreId = await createStore(cashier);
    await updateEmployee(cashier, {storeIds: [storeId, secondStoreId]});
    await setActive(cashier, false);
    expect(await getMembership(cashier, secondStoreId)).toMatchObject({
      active: false,
      deviceCode: null,
    });
    expect(await isActiveIn(cashier, ownStoreId)).toBe(true);
  });

  test('reactivates without restoring a store that was taken away', async () => {
    const secondStoreId = await createStore(owner);
    await updateEmployee(cashier, {storeIds: [storeId, secondStoreId]});
    await updateEmployee(cashier, {storeIds: [storeId]});
    await setActive(cashier, false);
    await setActive(cashier, true);
    expect(await isActiveIn(cashier, storeId)).toBe(true);
    expect(await isActiveIn(cashier, secondStoreId)).toBe(false);
  });
});

describe('a second owner', () => {
  let secondOwner: TestUser;

  beforeEach(async () => {
    await updateEmployee(cashier, {role: 'owner'});
    secondOwner = cashier;
  });

  test('cannot demote, remove or deactivate the creator', async () => {
    const storeIds = [await createStore(secondOwner)];
    expect([
      await updateEmployee(owner, {role: 'cashier'}, secondOwner),
      await updateEmployee(owner, {role: 'owner', storeIds}, secondOwner),
      await setActive(owner, false, secondOwner),
    ]).toEqual(Array(3).fill('creatorProtected'));
  });

  test('cannot deactivate themselves', async () => {
    expect(await setActive(secondOwner, false, secondOwner)).toBe(
      'cannotChangeOwnAccess',
    );
  });

  test('keeps a store that they created when deactivated by its other owner', async () => {
    const ownStoreId = await createStore(secondOwner);
    await addEmployee(secondOwner, ownStoreId, {
      email: owner.email,
      role: 'owner',
    });
    await setActive(secondOwner, false);
    expect(await isActiveIn(secondOwner, storeId)).toBe(false);
    expect(await isActiveIn(secondOwner, ownStoreId)).toBe(true);
  });
});

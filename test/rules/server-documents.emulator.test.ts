import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import {randomUUID} from 'node:crypto';
import {GRANTS} from '../../src/models/access.model';
import {getMemberPath} from '../../src/models/member.model';
import {getPackPath} from '../../src/models/pack.model';
import {getAdminFirestore} from '../emulator/admin';
import {
  ACTORS,
  isAllowed,
  listAllowedActors,
  MEMBERS,
  setUpRulesFixture,
  STORE_ID,
} from './rules-fixture';

const PRIVILEGES = {
  role: 'owner',
  grants: GRANTS,
  plan: 'paid',
  status: 'active',
};

beforeAll(setUpRulesFixture);

describe.each([
  'accounts',
  'signInCodes',
  'rateLimits',
  'unknown',
  'stores',
  'stores/{storeId}/members',
  'stores/{storeId}/devices',
  'stores/{storeId}/handovers',
  'stores/{storeId}/imports',
  'stores/{storeId}/importCache',
  'stores/{storeId}/history',
  'stores/{storeId}/unknown',
])('%s', pathTemplate => {
  const path = pathTemplate.replace('{storeId}', STORE_ID);
  const id = randomUUID();

  beforeAll(() =>
    getAdminFirestore()
      .doc(`${path}/${id}`)
      .set({ownerId: ACTORS.owner.userId}),
  );

  test.each([
    ['get', ({firestore}) => getDoc(doc(firestore, path, id))],
    ['list', ({firestore}) => getDocs(collection(firestore, path))],
    [
      'create',
      ({firestore, userId}) =>
        setDoc(doc(firestore, path, randomUUID()), {
          ...PRIVILEGES,
          ownerId: userId,
        }),
    ],
    [
      'update',
      ({firestore}) => updateDoc(doc(firestore, path, id), PRIVILEGES),
    ],
    ['delete', ({firestore}) => deleteDoc(doc(firestore, path, id))],
  ])('no client can %s', async (_operation, sendRequest) => {
    expect(await listAllowedActors(sendRequest)).toEqual([]);
  });
});

test('no client can write a pack', async () => {
  const allowedActors = await listAllowedActors(({firestore}) =>
    setDoc(doc(firestore, getPackPath(STORE_ID, 'sales', 0)), {entries: ''}),
  );
  expect(allowedActors).toEqual([]);
});

describe("a person's own member document", () => {
  const getOwnMemberRef = ({firestore, userId}) =>
    doc(firestore, getMemberPath(STORE_ID, userId));

  test('is readable by present and former members', async () => {
    expect(
      await listAllowedActors(actor => getDoc(getOwnMemberRef(actor))),
    ).toEqual([
      ...MEMBERS,
      'deactivatedCashier',
      'removedCashier',
      'deactivatedOwner',
    ]);
  });

  test('can be queried across stores', async () => {
    const {firestore, userId} = ACTORS.cashierWithoutGrants;
    const ownMembers = query(
      collectionGroup(firestore, 'members'),
      where('userId', '==', userId),
    );
    expect(await isAllowed(getDocs(ownMembers))).toBe(true);
  });

  test('cannot be given a role, a grant or a plan', async () => {
    const allowedActors = await listAllowedActors(actor =>
      setDoc(
        getOwnMemberRef(actor),
        {...PRIVILEGES, userId: actor.userId},
        {merge: true},
      ),
    );
    expect(allowedActors).toEqual([]);
  });
});

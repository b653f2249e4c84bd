import {
  collection,
  collectionGroup,
  doc,
  getCount,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';
import {COLLECTIONS} from '../../src/models/collection.model';
import {getPackPath} from '../../src/models/pack.model';
import {getAdminFirestore} from '../emulator/admin';
import {
  ACTORS,
  addCashier,
  isAllowed,
  listAllowedActors,
  MEMBERS,
  OWNER,
  OWNER_AND_GRANTED,
  setUpRulesFixture,
  STORE_ID,
} from './rules-fixture';

const READERS_BY_COLLECTION = {
  settings: MEMBERS,
  paymentMethods: MEMBERS,
  cashBooks: MEMBERS,
  products: MEMBERS,
  customers: MEMBERS,
  stockMovements: MEMBERS,
  sales: MEMBERS,
  payments: MEMBERS,
  returns: MEMBERS,
  saleAdjustments: MEMBERS,
  photos: MEMBERS,
  suppliers: OWNER_AND_GRANTED,
  costs: OWNER,
  purchases: OWNER,
  bookEntries: OWNER,
  cashEntries: OWNER,
  shifts: OWNER,
  attachments: OWNER,
};

beforeAll(setUpRulesFixture);

describe.each(Object.keys(COLLECTIONS))('%s', name => {
  const path = `stores/${STORE_ID}/${name}`;
  const expectedActors = READERS_BY_COLLECTION[name];

  beforeAll(() =>
    getAdminFirestore().doc(`${path}/record`).set({subjectId: 'someoneElse'}),
  );

  test(`get is allowed for ${expectedActors}`, async () => {
    expect(
      await listAllowedActors(({firestore}) =>
        getDoc(doc(firestore, path, 'record')),
      ),
    ).toEqual(expectedActors);
  });

  test(`list is allowed for ${expectedActors}`, async () => {
    expect(
      await listAllowedActors(({firestore}) =>
        getDocs(collection(firestore, path)),
      ),
    ).toEqual(expectedActors);
  });

  test('a query across stores is denied', async () => {
    expect(
      await isAllowed(getDocs(collectionGroup(ACTORS.owner.firestore, name))),
    ).toBe(false);
  });
});

describe.each(['cashEntries', 'shifts', 'attachments'])(
  'own documents in %s',
  name => {
    const path = `stores/${STORE_ID}/${name}`;
    const queryOwnDocuments = ({firestore, userId}) =>
      query(collection(firestore, path), where('subjectId', '==', userId));

    beforeAll(() =>
      Promise.all(
        Object.values(ACTORS).map(({userId}) =>
          getAdminFirestore().doc(`${path}/${userId}`).set({subjectId: userId}),
        ),
      ),
    );

    test('members can get one', async () => {
      expect(
        await listAllowedActors(({firestore, userId}) =>
          getDoc(doc(firestore, path, userId)),
        ),
      ).toEqual(MEMBERS);
    });

    test('members can learn that one is missing', async () => {
      expect(
        await listAllowedActors(({firestore}) =>
          getDoc(doc(firestore, path, 'missing')),
        ),
      ).toEqual(MEMBERS);
    });

    test('members can list them', async () => {
      expect(
        await listAllowedActors(actor => getDocs(queryOwnDocuments(actor))),
      ).toEqual(MEMBERS);
    });

    test('members can count them', async () => {
      expect(
        await listAllowedActors(actor => getCount(queryOwnDocuments(actor))),
      ).toEqual(MEMBERS);
    });
  },
);

const PACKED_COLLECTIONS = Object.keys(COLLECTIONS).filter(
  name => COLLECTIONS[name].phase !== 'onDemand',
);

test.each(PACKED_COLLECTIONS)(
  'a pack of %s has the readers of the whole collection',
  async name => {
    expect(
      await listAllowedActors(({firestore}) =>
        getDoc(doc(firestore, getPackPath(STORE_ID, name, 0))),
      ),
    ).toEqual(READERS_BY_COLLECTION[name]);
  },
);

test.each([
  `stores/${STORE_ID}/suppliers/record`,
  getPackPath(STORE_ID, 'suppliers', 0),
])(
  'the suppliers grant alone opens suppliers and their packs (%#)',
  async path => {
    const {firestore} = await addCashier(['suppliers']);
    expect(await isAllowed(getDoc(doc(firestore, path)))).toBe(true);
  },
);

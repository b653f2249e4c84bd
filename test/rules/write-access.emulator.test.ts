import {deleteDoc, doc, setDoc} from 'firebase/firestore/lite';
import {canCreateRecord} from '../../src/domain/record-permissions';
import {GRANTS, type Grant} from '../../src/models/access.model';
import {
  COLLECTION_BY_KIND,
  COLLECTIONS,
} from '../../src/models/collection.model';
import type {RecordKind} from '../../src/models/record.model';
import {getRecordPath, seedRecords} from '../emulator/admin';
import {createSampleRecord} from '../emulator/sample-records';
import {
  ACTORS,
  addCashier,
  canCreate,
  createRecord,
  listAllowedActors,
  MEMBERS,
  OWNER,
  OWNER_AND_GRANTED,
  RECORD_KINDS,
  setMember,
  setUpRulesFixture,
  STORE_ID,
  toDocument,
  type Actor,
} from './rules-fixture';

const MEMBER_KINDS: RecordKind[] = [
  'sale',
  'payment',
  'customer',
  'shiftOpen',
  'shiftCash',
  'shiftClose',
];
const GRANT_BY_KIND: Partial<Record<RecordKind, Grant>> = {
  product: 'quickAdd',
  photo: 'quickAdd',
  supplier: 'suppliers',
  return: 'returns',
  stockMovement: 'stockAdjustments',
  cashEntry: 'cashEntries',
  entryCancellation: 'cashEntries',
  attachment: 'cashEntries',
};
const OWNER_KINDS = RECORD_KINDS.filter(
  kind => !MEMBER_KINDS.includes(kind) && !GRANT_BY_KIND[kind],
);

const CREATE_CASES = [
  ...MEMBER_KINDS.map(kind => [kind, {}, MEMBERS]),
  ...Object.keys(GRANT_BY_KIND).map(kind => [kind, {}, OWNER_AND_GRANTED]),
  ...OWNER_KINDS.map(kind => [kind, {}, OWNER]),
  ['customer', {set: {creditLimit: 1}}, OWNER],
  ['customer', {set: {archived: true}}, OWNER],
  ['product', {recordId: 'someoneElse_product'}, OWNER],
  ['stockMovement', {type: 'count'}, OWNER_AND_GRANTED],
  ['stockMovement', {type: 'opening'}, OWNER],
  ['stockMovement', {type: 'purchase'}, OWNER],
  ['stockMovement', {type: 'transfer_in'}, OWNER],
  ['stockMovement', {type: 'transfer_out'}, OWNER],
  ['cashEntry', {subjectId: 'someoneElse'}, OWNER],
  ['entryCancellation', {subjectId: 'someoneElse'}, OWNER],
  ['attachment', {subjectId: 'someoneElse'}, OWNER],
  ['shiftClose', {subjectId: 'someoneElse'}, OWNER],
];

beforeAll(setUpRulesFixture);

describe.each(CREATE_CASES)(
  'creating %s %j',
  (kind, overrides, expectedActors) => {
    test(`is allowed for ${expectedActors}`, async () => {
      const allowedActors = await listAllowedActors(actor =>
        createRecord(actor, kind, overrides),
      );
      expect(allowedActors).toEqual(expectedActors);
    });

    test('gets the same verdict from canCreateRecord', () => {
      const record = createSampleRecord(kind, 'user', overrides);
      const accessByActor = {
        owner: {role: 'owner', grants: []},
        cashierWithGrants: {role: 'cashier', grants: GRANTS},
        cashierWithoutGrants: {role: 'cashier', grants: []},
      };
      expect(
        MEMBERS.filter(name =>
          canCreateRecord(accessByActor[name], 'user', record),
        ),
      ).toEqual(expectedActors);
    });
  },
);

test.each(Object.entries(GRANT_BY_KIND))(
  'creating %s depends on the %s grant alone',
  async (kind, grant) => {
    const cashierWithGrant = await addCashier([grant]);
    const cashierWithOtherGrants = await addCashier(
      GRANTS.filter(other => other !== grant),
    );
    expect(await canCreate(cashierWithGrant, kind)).toBe(true);
    expect(await canCreate(cashierWithOtherGrants, kind)).toBe(false);
  },
);

test('deactivation applies to a session that is already open', async () => {
  const cashier = await addCashier([]);
  expect(await canCreate(cashier, 'sale')).toBe(true);
  await setMember(cashier, {status: 'deactivated'});
  expect(await canCreate(cashier, 'sale')).toBe(false);
});

describe.each(Object.keys(COLLECTIONS))('a document in %s', collection => {
  const kind = RECORD_KINDS.find(
    candidate => COLLECTION_BY_KIND[candidate] === collection,
  )!;
  const recordByActor = new Map(
    Object.values(ACTORS).map(actor => [
      actor,
      createSampleRecord(kind, actor.userId),
    ]),
  );
  const getOwnRecordRef = (actor: Actor) =>
    doc(actor.firestore, getRecordPath(STORE_ID, recordByActor.get(actor)!));

  beforeAll(() => seedRecords(STORE_ID, [...recordByActor.values()]));

  test('cannot be written again, even by its writer', async () => {
    const allowedActors = await listAllowedActors(actor =>
      setDoc(
        getOwnRecordRef(actor),
        toDocument(actor, recordByActor.get(actor)!),
      ),
    );
    expect(allowedActors).toEqual([]);
  });

  test('cannot be deleted, even by its writer', async () => {
    expect(
      await listAllowedActors(actor => deleteDoc(getOwnRecordRef(actor))),
    ).toEqual([]);
  });
});

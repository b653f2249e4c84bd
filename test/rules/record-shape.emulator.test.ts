import {doc, Timestamp, writeBatch} from 'firebase/firestore/lite';
import {MAX_PHOTO_BYTES} from '../../src/devices/camera';
import {FORMAT_VERSION} from '../../src/models/common.model';
import {LIMITS} from '../../src/models/limits';
import {encodeRecord} from '../../src/models/record-document';
import {RECORD_SCHEMAS} from '../../src/models/record.model';
import {getRecordPath} from '../emulator/admin';
import {createSampleRecord, SAMPLE_SALE_LINE} from '../emulator/sample-records';
import {
  ACTORS,
  canCreate,
  createJpeg,
  isAllowed,
  OTHER_STORE_ID,
  RECORD_KINDS,
  setMember,
  setUpRulesFixture,
  STORE_ID,
  toDocument,
} from './rules-fixture';

const {owner, cashierWithoutGrants: cashier} = ACTORS;
const PATCH_KINDS = RECORD_KINDS.filter(
  kind => 'set' in RECORD_SCHEMAS[kind].shape,
);
const PRIVILEGES = [{role: 'owner'}, {grants: ['returns']}, {plan: 'paid'}];

const createLines = (lineCount: number) =>
  Array(lineCount).fill(SAMPLE_SALE_LINE);

beforeAll(setUpRulesFixture);

describe.each(RECORD_KINDS)('a %s record', kind => {
  test.each(PRIVILEGES)('cannot carry %j', async privilege => {
    expect(await canCreate(owner, kind, privilege)).toBe(false);
  });

  test("cannot have another person's ownerId", async () => {
    expect(await canCreate(owner, kind, {ownerId: cashier.userId})).toBe(false);
  });
});

describe.each(PATCH_KINDS)('a %s patch', kind => {
  test.each(PRIVILEGES)('cannot set %j', async set => {
    expect(await canCreate(owner, kind, {set})).toBe(false);
  });
});

describe('a sale', () => {
  function encodeDetails(overrides) {
    const sale = createSampleRecord('sale', cashier.userId, overrides);
    return {details: encodeRecord(sale).details};
  }

  test.each([
    ["an id that is not the document's", {id: 'other'}],
    ["another person's employeeId", {employeeId: owner.userId}],
    ["the phone's time as syncedAt", {syncedAt: Timestamp.fromMillis(1)}],
    ['an unreleased format version', {version: FORMAT_VERSION + 1}],
    ["another collection's kind", {kind: 'void'}],
    ['a missing field', {taxIncluded: true, tax: undefined}],
    ['lines outside its details', {lines: []}],
    ['details that are not a string', {details: {lines: []}}],
    [
      'details past the size limit',
      {details: 'x'.repeat(LIMITS.recordLength + 1)},
    ],
    ['a fractional total', {subtotal: 0.5, total: 0.5}],
    ['a negative total', {discount: 15_001, total: -1}],
    ['a total that its header does not give', {total: 1}],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await canCreate(cashier, 'sale', overrides)).toBe(false);
  });

  test.each([
    ['details at the size limit', {details: 'x'.repeat(LIMITS.recordLength)}],
    [
      'two-byte characters up to the size limit',
      {details: 'é'.repeat(LIMITS.recordLength)},
    ],
    ['a clock in 1970', encodeDetails({at: 1, day: '1970-01-01'})],
    [
      'a clock in 2199',
      encodeDetails({at: Date.UTC(2199, 0, 1), day: '2199-01-01'}),
    ],
    ['a total of zero', {discount: 15_000, total: 0}],
    ['tax added', {tax: 1650, total: 16_650}],
    ['tax included', {taxIncluded: true, tax: 1486}],
    [
      'the maximum of lines',
      encodeDetails({lines: createLines(LIMITS.lineCount)}),
    ],
  ])('is allowed with %s', async (_description, overrides) => {
    expect(await canCreate(cashier, 'sale', overrides)).toBe(true);
  });
});

describe('a sale without details', () => {
  function canCreateWithoutDetails(overrides) {
    const {id, ...fields} = createSampleRecord('sale', cashier.userId);
    return canCreate(cashier, 'sale', {
      ...fields,
      details: undefined,
      ...overrides,
    });
  }

  test.each([
    ['a missing field', {payments: undefined}],
    ['a role', {role: 'owner'}],
    ['no lines', {lines: []}],
    ['too many lines', {lines: createLines(LIMITS.lineCount + 1)}],
    ['a total that its header does not give', {total: 1}],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await canCreateWithoutDetails(overrides)).toBe(false);
  });

  test.each([
    ['the maximum of lines', {lines: createLines(LIMITS.lineCount)}],
    ['its optional fields', {dueDay: '2026-02-01', customerBalance: 0}],
  ])('is allowed with %s', async (_description, overrides) => {
    expect(await canCreateWithoutDetails(overrides)).toBe(true);
  });
});

describe("a patch's rev", () => {
  test('can come from a clock that is decades ahead', async () => {
    expect(
      await canCreate(cashier, 'customer', {rev: Date.UTC(2099, 0, 1)}),
    ).toBe(true);
  });

  test('cannot be so high that no later edit could exceed it', async () => {
    expect(
      await canCreate(cashier, 'customer', {rev: Date.UTC(2200, 0, 1)}),
    ).toBe(false);
  });
});

describe.each(['photo', 'attachment'])('the jpeg of a %s', kind => {
  test('is allowed at the size limit', async () => {
    expect(
      await canCreate(owner, kind, {jpeg: createJpeg(MAX_PHOTO_BYTES)}),
    ).toBe(true);
  });

  test.each([
    ['past the size limit', createJpeg(MAX_PHOTO_BYTES + 1)],
    ['a string', 'text'],
    ['missing', undefined],
  ])('is denied when it is %s', async (_description, jpeg) => {
    expect(await canCreate(owner, kind, {jpeg})).toBe(false);
  });
});

describe('a batch', () => {
  function commitBatch(actor, kinds, storeIds = [STORE_ID]) {
    const batch = writeBatch(actor.firestore);
    for (const storeId of storeIds) {
      for (const kind of kinds) {
        const record = createSampleRecord(kind, actor.userId);
        batch.set(
          doc(actor.firestore, getRecordPath(storeId, record)),
          toDocument(actor, record),
        );
      }
    }
    return batch.commit();
  }

  test("of a cashier's 50 sales is allowed", async () => {
    expect(await isAllowed(commitBatch(cashier, Array(50).fill('sale')))).toBe(
      true,
    );
  });

  test('of every kind in two stores is allowed for their owner', async () => {
    await setMember(owner, {storeId: OTHER_STORE_ID, role: 'owner'});
    expect(
      await isAllowed(
        commitBatch(owner, RECORD_KINDS, [STORE_ID, OTHER_STORE_ID]),
      ),
    ).toBe(true);
  });
});

import assert from 'node:assert/strict';
import {getPosition} from '../../../src/domain/position';
import {validateRecord} from '../../../src/domain/record-validation';
import {MAX_SEND_LEAD_MS} from '../../../src/sync/server-clock';
import {hasDuplicates} from '../../../src/utils/collections';
import {computeExpectedFigures, readFigures} from '../../replay/figures';
import {
  countEvent,
  getRecordKey,
  STORE_ID,
  UTC_OFFSET_MINUTES,
} from './simulation-state';

// JSON text has no -0 and no prototypes.
const assertSameJson = (actual, expected) =>
  assert.deepEqual(
    JSON.parse(JSON.stringify(actual)),
    JSON.parse(JSON.stringify(expected)),
  );

// A delayed sign-in can find its single-use code replaced or consumed by another.
const INJECTED_ERROR_CODES = [
  'noConnection',
  'permissionDenied',
  'wrongCode',
  'codeExpired',
];

/** An error that the simulation itself caused. */
export function isInjectedError(error): boolean {
  return (
    INJECTED_ERROR_CODES.includes(error.code) ||
    /killed|disk is full/i.test(error.message)
  );
}

const TIME_FIELDS = [
  'at',
  'day',
  'effectiveAt',
  'rev',
  'closedAt',
  'countedAt',
];

function omitTimes(record) {
  return JSON.parse(JSON.stringify(record), (name, value) =>
    TIME_FIELDS.includes(name) ? undefined : value,
  );
}

/** Only a record that was dated in the future may differ from what was saved, and only in its times. */
function assertSavedContent(simulation, record) {
  const {record: saved, savedAt} = simulation.attemptedRecords.get(
    getRecordKey(record),
  );
  if (saved.at <= savedAt) {
    assertSameJson(record, saved);
  }
  assertSameJson(omitTimes(record), omitTimes(saved));
  if (record.at !== saved.at) {
    countEvent(simulation, 'correctedRecords');
  }
  if (record.target?.at !== saved.target?.at) {
    countEvent(simulation, 'correctedTargets');
  }
}

function assertConsistentTimes(record, records) {
  const key = getRecordKey(record);
  assert.ok(
    record.at <= Date.now() + MAX_SEND_LEAD_MS,
    `${key} is in the future`,
  );
  assert.equal(validateRecord(record, UTC_OFFSET_MINUTES).reason, undefined);
  const target = records.find(({id}) => id === record.target?.id);
  if (target) {
    assertSameJson(record.target, getPosition(target));
  }
}

export function assertServerRecords(simulation) {
  const records = simulation.server
    .listRecords(STORE_ID)
    .filter(record => record.deviceCode !== '');
  const keys = new Set(records.map(getRecordKey));
  const lostKeys = [...simulation.confirmedKeys].filter(
    key => !keys.has(key) && !simulation.rejectedKeys.has(key),
  );
  assert.equal(lostKeys.length, 0, `Confirmed records were lost: ${lostKeys}`);
  for (const record of records) {
    assertSavedContent(simulation, record);
    assertConsistentTimes(record, records);
  }
  const receiptNumbers = records
    .filter(({kind}) => kind === 'sale')
    .map(({deviceCode, sequence}) => `${deviceCode}-${sequence}`);
  assert.ok(
    !hasDuplicates(receiptNumbers),
    `A receipt number repeats: ${receiptNumbers}`,
  );
}

/** An owner can accept an edit and reject the creation; the entity then does not exist. */
function dropOrphanedEdits(records) {
  const namedIds = new Set(
    records.filter(({set}) => set?.name).map(({recordId}) => recordId),
  );
  return records.filter(
    ({recordId}) => recordId === undefined || namedIds.has(recordId),
  );
}

export async function assertPhoneState(simulation, phone) {
  const {activeAccount, accounts, activeStore} = phone.runtime.getSnapshot();
  for (const {userId} of accounts) {
    assert.equal(
      phone.runtime.getUnsentCount(userId),
      0,
      `${userId} has unsent records`,
    );
  }
  const {errorReports} = phone.controls.systemLog.getState();
  assert.ifError(
    errorReports.find(({error}) => !isInjectedError(error))?.error,
  );
  if (!activeAccount.isOwner) {
    const costEntry = [...phone.disk.entries].find(([, value]) =>
      value.includes('"unitCost"'),
    );
    assert.equal(costEntry, undefined);
  }
  if (activeStore) {
    assert.equal(activeStore.load.phase, 'complete');
    assertSameJson(
      await readFigures(activeStore.context),
      computeExpectedFigures(
        dropOrphanedEdits(simulation.server.listRecords(STORE_ID)),
        activeStore.membership.role,
      ),
    );
  }
}

import {JAKARTA_UTC_OFFSET_MINUTES} from '../../dev/backend/test-accounts';
import {createSampleRecord} from '../emulator/sample-records';
import {validateRecord} from '../../src/domain/record-validation';
import {decodeRecord, encodeRecord} from '../../src/models/record-document';
import {RECORD_SCHEMAS} from '../../src/models/record.model';

const SERVER_FIELDS = {ownerId: 'cashier', syncedAt: 1};
const sale = createSampleRecord('sale', 'cashier');

test.each(Object.keys(RECORD_SCHEMAS))(
  'decodeRecord inverts encodeRecord for a %s',
  kind => {
    const record = createSampleRecord(kind, 'cashier');

    expect(decodeRecord({...encodeRecord(record), ...SERVER_FIELDS})).toEqual(
      record,
    );
  },
);

test('a sale without details is read from its values', () => {
  expect(decodeRecord({...sale, ...SERVER_FIELDS})).toEqual(sale);
});

test('details cannot override a field that the rules check', () => {
  const details = JSON.stringify({...sale, employeeId: 'owner', total: 1});

  expect(decodeRecord({...encodeRecord(sale), details})).toEqual(sale);
});

test.each(['', '{', '{}', 'null', '7', '"text"', '[1]'])(
  'a sale with details=%j is invalid',
  details => {
    const record = decodeRecord({...encodeRecord(sale), details});

    expect(validateRecord(record, JAKARTA_UTC_OFFSET_MINUTES).status).toBe(
      'invalid',
    );
  },
);

test('deeply nested details are not parsed, even where a repeated key hides the nesting', () => {
  const {details, ...header} = encodeRecord(sale);
  const nestedLines = '['.repeat(1000) + ']'.repeat(1000);
  const document = {
    ...header,
    details: details.replace('{', `{"lines":${nestedLines},`),
  };

  expect(decodeRecord(document)).toEqual(header);
});

test('brackets, quotes and backslashes in a text do not count as nesting', () => {
  const record = {...sale, taxName: '\\', customerName: `"${'[{'.repeat(50)}`};

  expect(decodeRecord(encodeRecord(record))).toEqual(record);
});

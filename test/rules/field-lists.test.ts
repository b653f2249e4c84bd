import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {envelopeSchema} from '../../src/models/common.model';
import {encodeRecord} from '../../src/models/record-document';
import {RECORD_SCHEMAS} from '../../src/models/record.model';
import {createSampleRecord} from '../emulator/sample-records';

const RULES = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
const COMMON_FIELDS = [...Object.keys(envelopeSchema.shape), 'kind'];
const SCHEMAS = Object.entries(RECORD_SCHEMAS);

/** Returns the sorted list literals of the call in the rules that starts with `callPrefix`. */
function getListArguments(callPrefix: string): string[][] {
  expect(RULES).toContain(callPrefix);
  const startIndex = RULES.indexOf(callPrefix);
  const call = RULES.slice(startIndex, RULES.indexOf(')', startIndex));
  return call
    .match(/\[[^\]]*\]/g)!
    .map(list => JSON.parse(list.replaceAll("'", '"')).sort());
}

test('the rules require the envelope, ownerId and syncedAt of every record', () => {
  expect(getListArguments('requiredFields.concat(')).toEqual([
    [...COMMON_FIELDS, 'ownerId', 'syncedAt'].sort(),
  ]);
});

test.each(SCHEMAS.filter(([, {shape}]) => 'set' in shape))(
  'the rules list the settable fields of a %s patch',
  (kind, {shape}) => {
    expect(getListArguments(`isPatch('${kind}'`)).toEqual([
      Object.keys(shape.set.shape).sort(),
    ]);
  },
);

test("the rules list the fields of a sale's document", () => {
  const document = encodeRecord(createSampleRecord('sale', 'cashier'));

  expect(getListArguments("== ['kind'")).toEqual([
    [...Object.keys(document), 'ownerId', 'syncedAt'].sort(),
  ]);
});

test.each(SCHEMAS.filter(([, {shape}]) => !('set' in shape)))(
  'the rules list the required and optional fields of a %s',
  (kind, {shape}) => {
    const fields = Object.keys(shape).filter(
      field => !COMMON_FIELDS.includes(field),
    );
    const optionalFields = fields.filter(
      field => shape[field].safeParse(undefined).success,
    );
    const requiredFields = fields.filter(
      field => !optionalFields.includes(field),
    );
    const photoFields = ['photo', 'attachment'].includes(kind) ? ['jpeg'] : [];

    expect(getListArguments(`isKind('${kind}'`)).toEqual([
      [...requiredFields, ...photoFields].sort(),
      optionalFields.sort(),
    ]);
  },
);

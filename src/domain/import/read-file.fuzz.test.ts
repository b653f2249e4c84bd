import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {previewFile} from '../../../test/import/preview-file';
import {
  createCsv,
  createWorkbook,
  createXlsx,
  generateRows,
  readFixture,
} from '../../../test/import/price-lists';
import {
  IMPORT_FIELDS,
  importProductsRequestSchema,
} from '../../models/import.model';
import {productFieldsSchema} from '../../models/product.model';
import {AppError} from '../../utils/app-error';

const PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 7),
  numRuns: Number(process.env.FUZZ_RUNS ?? 150),
};
const patchSchema = productFieldsSchema.partial();

function mutateBytes(bytes) {
  const edit = fc.tuple(
    fc.noBias(fc.nat(bytes.length - 1)),
    fc.oneof(fc.nat(255), fc.nat(4), fc.constantFrom(...Buffer.from('"<>9,'))),
  );
  return fc.array(edit, {minLength: 1, maxLength: 8}).map(edits => {
    const copy = Uint8Array.from(bytes);
    edits.forEach(([offset, byte]) => (copy[offset] = byte));
    return copy;
  });
}

function mutateXmlParts(xlsx) {
  const parts = unzipSync(xlsx);
  return fc
    .constantFrom(...Object.keys(parts))
    .chain(name =>
      mutateBytes(parts[name]).map(part => zipSync({...parts, [name]: part})),
    );
}

const numberLikeText = fc.string({
  unit: fc.constantFrom(...'0019.,- E+', 'Rp', 'rb'),
});
const anyCell = fc.oneof(
  fc.string({unit: 'binary'}),
  numberLikeText,
  fc.double({noNaN: true}),
  fc.nat(),
  fc.constant(''),
);
const anyRows = fc
  .tuple(
    fc.shuffledSubarray(IMPORT_FIELDS.slice(2), {minLength: 2}),
    fc.array(fc.array(anyCell, {minLength: 2, maxLength: 4})),
  )
  .map(([fields, rows]) => [['name', 'sellPrice', ...fields], ...rows]);

async function expectRefusalOrValidPreview(file) {
  const result = await previewFile(file).catch(error => error);
  if (result.status === undefined) {
    expect(result).toBeInstanceOf(AppError);
  } else if (result.status === 'ready') {
    const request = {...result.input, storeId: 'store', importId: 'import'};
    expect(
      importProductsRequestSchema.safeParse(request).error,
    ).toBeUndefined();
    for (const {changes} of result.plan) {
      expect(patchSchema.safeParse(changes.fields).error).toBeUndefined();
    }
  }
}

test.each(
  Object.entries({
    'random bytes': fc.uint8Array({maxLength: 2000, size: 'max'}),
    'random CSV cells': anyRows.map(rows => createCsv(rows)),
    'random workbook cells': anyRows.map(createXlsx),
    'a damaged CSV': mutateBytes(Buffer.from(readFixture('warung.csv'))),
    'a damaged .xlsx': mutateBytes(createXlsx(generateRows(5))),
    'damaged XML in an .xlsx': mutateXmlParts(createXlsx(generateRows(5))),
    'a small damaged .xls': mutateBytes(
      createWorkbook({Barang: generateRows(5)}, 'biff8'),
    ),
    'a large damaged .xls': mutateBytes(
      createWorkbook({Barang: generateRows(50)}, 'biff8'),
    ),
    'a damaged HTML table': mutateBytes(
      createWorkbook({Barang: generateRows(5)}, 'html'),
    ),
    'a damaged XML spreadsheet': mutateBytes(
      createWorkbook({Barang: generateRows(5)}, 'xlml'),
    ),
  }),
)('%s gives a refusal or a valid preview', async (_name, files) => {
  await fc.assert(
    fc.asyncProperty(files, expectRefusalOrValidPreview),
    PARAMETERS,
  );
});

import {strToU8} from 'fflate';
import {utils, write} from 'xlsx';
import {createSeededRandom} from '../../../dev/seeded-random';
import {
  createDraft,
  previewDraft,
} from '../../../src/domain/import/import-preview';
import {createSpreadsheetFile} from '../../../src/services/spreadsheet/spreadsheet.service';
import {AppError} from '../../../src/utils/app-error';

const ROWS = [
  ['Daftar Harga'],
  ['Nama Barang', 'Harga Jual', 'Stok', 'Kode', 'Barcode'],
  ['Café crème brûlée', 'Rp15.000', '36.000', '007', 8992761111113],
];
const MUTATIONS_PER_FILE = 40;

async function createFiles() {
  const text = ROWS.map(row => row.join(';')).join('\r\n');
  const codes = Array.from(text, character => character.charCodeAt(0));
  const workbook = utils.book_new(utils.aoa_to_sheet(ROWS));
  const xlsx = await createSpreadsheetFile('list', [{name: 'A', rows: ROWS}]);
  return {
    utf8: strToU8(text),
    utf16: new Uint8Array(Uint16Array.from([0xfeff, ...codes]).buffer),
    windows1252: Uint8Array.from(codes),
    xlsx: xlsx.bytes,
    xls: new Uint8Array(write(workbook, {type: 'array', bookType: 'biff8'})),
  };
}

/** Returns the first row's values, or the code of a refusal. Any other error is a crash. */
async function readFirstRow(bytes) {
  try {
    const preview = previewDraft(await createDraft(bytes, 'IDR'), []);
    return preview.plan?.[0]?.values ?? preview.status;
  } catch (error) {
    if (error instanceof AppError) {
      return `${error.code}: ${error.message}`;
    }
    throw error;
  }
}

export async function runProbe() {
  const random = createSeededRandom(7);
  const result = {fuzzedFileCount: 0};
  for (const [format, bytes] of Object.entries(await createFiles())) {
    result[format] = await readFirstRow(bytes);
    for (let index = 0; index < MUTATIONS_PER_FILE; index++) {
      const damagedBytes = Uint8Array.from(bytes);
      damagedBytes[random.nextInt(0, bytes.length - 1)] = random.nextInt(
        0,
        255,
      );
      await readFirstRow(damagedBytes);
      result.fuzzedFileCount += 1;
    }
  }
  return result;
}

const PRODUCT = {
  name: 'Café crème brûlée',
  sellPrice: 15_000,
  stockQty: 36_000,
  sku: '007',
  barcode: '8992761111113',
};

export const expected = {
  utf8: PRODUCT,
  utf16: PRODUCT,
  windows1252: PRODUCT,
  xlsx: PRODUCT,
  xls: PRODUCT,
  fuzzedFileCount: 5 * MUTATIONS_PER_FILE,
};

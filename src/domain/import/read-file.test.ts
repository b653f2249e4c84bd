import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import Papa from 'papaparse';
import {CFB, utils} from 'xlsx';
import {
  planFile,
  previewFile,
  readDraft,
  readValues,
} from '../../../test/import/preview-file';
import {
  createCsv,
  createWorkbook,
  createXlsx,
  generateRows,
  readFixture,
} from '../../../test/import/price-lists';
import {IMPORT_LIMITS} from '../../models/import.model';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const text = readFixture('warung.csv');
const rows = Papa.parse<string[]>(text.trim()).data;
const [header, ...products] = rows;

function editSheetXml(xlsx, editXml) {
  const parts = unzipSync(xlsx);
  parts[SHEET_PATH] = strToU8(editXml(strFromU8(parts[SHEET_PATH])));
  return Buffer.from(zipSync(parts));
}

function understateSheetSize(xlsx) {
  const centralEntryOffset = xlsx.lastIndexOf(SHEET_PATH) - 46;
  const copy = Buffer.from(xlsx);
  copy.writeUInt32LE(1000, centralEntryOffset + 24);
  return copy;
}

function createXlsWithNegativeStringSize() {
  const xls = createWorkbook({Barang: rows}, 'biff8');
  const textOffset = xls.indexOf(Buffer.from('Kode Barang', 'utf16le'));
  // Flags the string as having phonetic data, of a negative size.
  xls[textOffset - 1] |= 0x04;
  xls.writeInt32LE(-100_000, textOffset);
  return xls;
}

function createEncryptedXlsx() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'EncryptedPackage', Buffer.alloc(64, 1));
  CFB.utils.cfb_add(container, 'EncryptionInfo', Buffer.alloc(64, 1));
  return CFB.write(container, {type: 'buffer'});
}

test('reads every field of a clean file', async () => {
  const values = await readValues(text);
  expect(values[0]).toEqual({
    name: 'Kopi Café Susu',
    sku: '007',
    category: 'Minuman',
    costPrice: 1200,
    sellPrice: 1500,
    stockQty: 36_000,
    barcode: '8992761111113',
  });
  expect(values.map(({name, sellPrice}) => [name, sellPrice])).toEqual([
    ['Kopi Café Susu', 1500],
    ['Beras Pandan, 5 kg', 74_500],
    ['Gula Pasir', 17_500],
    ['Pipa 1/2" Putih', 26_000],
    ['Kulkas Mini', 1_250_000],
    ['Jasa Antar', 5000],
  ]);
});

test.each(
  Object.entries({
    semicolons: createCsv(rows, ';'),
    tabs: createCsv(rows, '\t'),
    pipes: createCsv(rows, '|'),
    'a sep= line': `sep=;\r\n${createCsv(rows, ';')}`,
    'a byte order mark': `\ufeff${text}`,
    'UTF-16': Buffer.from(`\ufeff${createCsv(rows, '\t')}`, 'utf16le'),
    'Windows-1252': Buffer.from(text, 'latin1'),
    'mixed line ends': text.replace('\n', '\r\n').replace(/\n(?=GL)/, '\r'),
    'NUL padding': text.replace('Susu', 'Susu\0\0'),
    'padded cells': createCsv(rows.map(row => row.map(cell => ` ${cell}\xa0`))),
    'upper-case headers': text.replace(/.*/, line => line.toUpperCase()),
    'title rows with commas': createCsv(
      [['Daftar Harga, Toko Maju, 2027'], ['Nama Toko', 'Maju'], [], ...rows],
      ';',
    ),
    'repeated titles and headers': createCsv(
      products.flatMap(product => [['Daftar Harga'], header, product, []]),
    ),
    'a row of totals': createCsv([...rows, ['', 'Total', '', '', '1374500']]),
    '.xlsx': createXlsx(rows),
    '.xls': createWorkbook({Barang: rows}, 'biff8'),
    '.xls records with no container': CFB.find(
      CFB.parse(createWorkbook({Barang: rows}, 'biff8')),
      'Workbook',
    ).content,
    'an HTML table': createWorkbook({Barang: rows}, 'html'),
    'an XML spreadsheet': createWorkbook({Barang: rows}, 'xlml'),
    'an offset table': createXlsx([[], ...rows.map(row => [null, ...row])]),
    'instructions on the first sheet': createWorkbook({
      Petunjuk: [['Isi lembar berikutnya'], ['Jangan ubah judul']],
      Barang: rows,
    }),
    'an understated range': editSheetXml(createXlsx(rows), xml =>
      xml.replace(/<dimension ref="[^"]+"/, '<dimension ref="A1:A2"'),
    ),
    'an overstated range': editSheetXml(createXlsx(rows), xml =>
      xml.replace(/<dimension ref="[^"]+"/, '<dimension ref="A1:XFD1048576"'),
    ),
  }),
)('a file with %s reads like the clean one', async (_name, file) => {
  expect(await readValues(file)).toEqual(await readValues(text));
});

test.each([createCsv, createXlsx])(
  'numbers rows as the spreadsheet shows them (%p)',
  async createFile => {
    const plan = await planFile(
      createFile([
        ['Daftar'],
        [],
        ['Nama', 'Harga'],
        ['Teh\nManis', 3000],
        [],
        ['Kopi', 4000],
      ]),
    );
    expect(plan.map(row => row.rowNumber)).toEqual([4, 6]);
  },
);

test('reads a header of two rows with merged cells', async () => {
  const sheet = utils.aoa_to_sheet([
    ['Kategori', 'Nama Barang', 'Harga'],
    [null, null, 'Beli', 'Jual'],
    ['Minuman', 'Teh', 2000, 3000],
    [null, 'Kopi', 2500, 4000],
  ]);
  sheet['!merges'] = ['A1:A2', 'B1:B2', 'C1:D1', 'A3:A4'].map(
    utils.decode_range,
  );
  expect(await readValues(createXlsx(sheet))).toEqual([
    {category: 'Minuman', name: 'Teh', costPrice: 2000, sellPrice: 3000},
    {category: 'Minuman', name: 'Kopi', costPrice: 2500, sellPrice: 4000},
  ]);
});

test('decodes an accent that first appears late in a long file', async () => {
  const file = createCsv([...generateRows(499), ['Café', 9000]]);
  expect((await readValues(file)).at(-1).name).toBe('Café');
});

test('reads an .xls whose strings span several records', async () => {
  const longRows = generateRows(500);
  expect(await readValues(createWorkbook({Barang: longRows}, 'biff8'))).toEqual(
    await readValues(createCsv(longRows)),
  );
});

test('reads the result of an .xls formula and not its damaged expression', async () => {
  const xls = createWorkbook(
    {
      Barang: [
        ['Nama', 'Harga'],
        ['Teh', 3000],
      ],
    },
    'biff8',
  );
  const stream = Buffer.from(CFB.find(CFB.parse(xls), 'Workbook').content);
  // A formula record is a number record, six bytes of flags and an expression.
  const offset = stream.indexOf(Buffer.from('03020e00', 'hex'));
  const file = Buffer.concat([
    stream.subarray(0, offset),
    Buffer.from('06001800', 'hex'),
    stream.subarray(offset + 4, offset + 18),
    Buffer.from('00000000000002001f00', 'hex'),
    stream.subarray(offset + 18),
  ]);
  expect(await readValues(file)).toEqual([{name: 'Teh', sellPrice: 3000}]);
});

test('reports a row that an unquoted comma has shifted', async () => {
  expect(await readValues('Nama,Harga\nTeh,15,000\n')).toEqual([
    ['extraCells'],
  ]);
});

test('reports a shifted row whose last cell is empty', async () => {
  const [values] = await readValues('Nama,Harga,Stok\nTeh,15,000,\nKopi,900,2');
  expect(values).toEqual(['extraCells']);
});

describe('row limit', () => {
  test.each(
    Object.entries({
      'no final newline': createCsv(generateRows(500)),
      'a final newline': `${createCsv(generateRows(500))}\r\n`,
      'blank rows': createXlsx(generateRows(500).flatMap(row => [row, []])),
    }),
  )('500 rows pass with %s', async (_name, file) => {
    expect(await planFile(file)).toHaveLength(500);
  });

  test.each([createCsv, createXlsx])(
    '501 rows are rejected with their count (%p)',
    async createFile => {
      expect(await previewFile(createFile(generateRows(501)))).toEqual({
        status: 'tooManyRows',
        rowCount: 501,
      });
    },
  );
});

describe('refusals', () => {
  const zipBomb = editSheetXml(createXlsx(rows), xml =>
    xml.padEnd(IMPORT_LIMITS.unpackedBytes + 1),
  );

  test.each([
    [
      'an oversized file',
      'importFileTooLarge',
      Buffer.alloc(IMPORT_LIMITS.fileBytes + 1, 'a'),
    ],
    ['a workbook that unpacks huge', 'importUnpacksTooLarge', zipBomb],
    [
      'a workbook that understates its size',
      'importFileBroken',
      understateSheetSize(zipBomb),
    ],
    [
      'a truncated .xlsx',
      'importFileBroken',
      createXlsx(rows).subarray(0, 3000),
    ],
    [
      'a truncated .xls',
      'importFileBroken',
      createWorkbook({Barang: generateRows(200)}, 'biff8').subarray(0, 16_384),
    ],
    [
      'an .xls with a damaged string',
      'importFileBroken',
      createXlsWithNegativeStringSize(),
    ],
    ['an encrypted workbook', 'importFileEncrypted', createEncryptedXlsx()],
    [
      'another kind of archive',
      'importFileUnsupported',
      zipSync({'word/document.xml': strToU8('<a/>')}),
    ],
    ['a PDF', 'importFileUnsupported', '%PDF-1.7\n1 0 obj'],
    [
      'binary data',
      'importFileUnsupported',
      Uint8Array.from({length: 2000}, (_, index) => index * 7),
    ],
    ['an empty file', 'importFileEmpty', ''],
    ['a header with no rows', 'importFileEmpty', 'Nama,Harga\n'],
  ])('%s is refused with %s', async (_name, code, file) => {
    await expect(readDraft(file)).rejects.toMatchObject({code});
  });

  test.each(['"Kopi,4000\nSusu,5000', '"Kopi" hitam,4000\n"Susu",5000'])(
    'a quote that joins rows is refused with its row number: %j',
    async lines => {
      await expect(
        readDraft(`Nama,Harga\nTeh,3000\n${lines}`),
      ).rejects.toMatchObject({
        code: 'importQuoteUnclosed',
        params: {rowNumber: 3},
      });
    },
  );
});

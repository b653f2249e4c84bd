import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import Papa from 'papaparse';
import {utils, write, type BookType, type WorkSheet} from 'xlsx';

type Rows = unknown[][];

export function readFixture(fileName: string): string {
  return readFileSync(join(__dirname, '../fixtures/import', fileName), 'utf8');
}

export function createCsv(rows: Rows, delimiter = ','): Buffer {
  return Buffer.from(Papa.unparse(rows, {delimiter}));
}

export function createWorkbook(
  sheets: Record<string, Rows | WorkSheet>,
  bookType: BookType = 'xlsx',
): Buffer {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets)) {
    const worksheet = Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet;
    utils.book_append_sheet(workbook, worksheet, name);
  }
  return write(workbook, {
    type: 'buffer',
    bookType,
    bookSST: true,
    compression: true,
  });
}

export function createXlsx(sheet: Rows | WorkSheet): Buffer {
  return createWorkbook({Barang: sheet});
}

/** A header and `productCount` valid rows. Product n costs the customer n × 1,000 and has n in stock. */
export function generateRows(productCount: number): Rows {
  return [
    ['Nama Barang', 'Harga Jual', 'Harga Beli', 'Stok', 'Kode Barang'],
    ...Array.from({length: productCount}, (_, index) => {
      const number = index + 1;
      return [
        `Barang ${number}`,
        number * 1000,
        number * 800,
        number,
        `B-${number}`,
      ];
    }),
  ];
}

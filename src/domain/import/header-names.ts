import {
  IMPORT_FIELDS,
  type Cell,
  type ImportField,
} from '../../models/import.model';

/** How many rows from the top may hold the header. */
export const HEADER_SEARCH_ROW_COUNT = 40;

const ITEM =
  '(?:produk|product|barang|brg|item|menu|obat|jasa|layanan|artikel|article)s?';
const PRICE = '(?:harga|hrg|price)';
const STOCK = '(?:stok|stock|persediaan|inventory|inventori)';
const QUANTITY = '(?:qty|quantity|kuantitas|jumlah|jml)';
const PER_UNIT = `(?:(?:per)?(?:satuan|unit|${ITEM}))?(?:rp|idr|usd)?`;
const VARIANT = '(?:variant?|variasi|variation)';
const NOT_A_PRODUCT_NAME =
  'kategori|varia|satuan|mere?k|brand|sup+lier|pemasok|toko|outlet|cabang|gudang|rak|pelanggan|kasir|gr[ou]+p|file|gambar|opsi';
const NOT_A_UNIT_AMOUNT =
  'total|jumlah|date|tanggal|tgl|ubah|min|maks|max|track|daftar|type|tipe|kode|code|selisih';
const COST = 'beli|modal|pokok|hpp|kulak|cost|buy|purchas|sup+l[iy]';
const NOT_A_SELL_PRICE = `${COST}|${NOT_A_UNIT_AMOUNT}|dasar|grosir|wholesale|reseller|member|dis[ck]o|promo|coret|compare`;

/**
 * Per field, patterns for a whole header in lower case without spaces or
 * punctuation. An earlier pattern is a more certain match.
 */
const HEADER_PATTERNS: Record<ImportField, string[]> = {
  name: [
    `(?:nama|nm|name)(?:${ITEM})+|${ITEM}(?:name|nama|title)`,
    'nama|name',
    `(?:${ITEM})+|title|judul`,
    `nama(?!.*(?:${NOT_A_PRODUCT_NAME})).+`,
    `(?:${ITEM})?(?:deskripsi|description|uraian)(?:${ITEM})?`,
  ],
  sellPrice: [
    `(?:(?:${PRICE}|h)?(?:jual|(?:jual)?ecer(?:an)?)|${PRICE}(?:retail|ritel|normal|umum)|(?:sell|selling|sales|regular|retail|basic|variant)price)${PER_UNIT}`,
    `(?:unit|default|list|${ITEM})?(?:${PRICE}|tarif)${PER_UNIT}`,
    `(?!.*(?:${NOT_A_SELL_PRICE})).*${PRICE}.*`,
  ],
  costPrice: [
    `(?:${PRICE}?(?:modal|pokok|hpp)(?:penjualan)?|(?:default)?(?:unit)?cost(?:price|amount)?|cogs)${PER_UNIT}`,
    `(?:(?:${PRICE}|h)?(?:beli|kulak(?:an)?)|${PRICE}(?:dasar|pembelian|sup+lier)|(?:buy|buying|purchase|supply|supplier)(?:price|cost))${PER_UNIT}`,
    `${PRICE}(?:beli|modal)(?:terakhir|ratarata|(?:per)?pcs)|(?:average|avg|last)cost|costofgoods`,
  ],
  stockQty: [
    `(?:${QUANTITY}|sisa|total|in|current|available|closing|variant)?${STOCK}(?:${QUANTITY}|${ITEM}|akhir|saatini|sekarang|tersedia|onhand|level)?|${QUANTITY}?onhand|(?:${QUANTITY}|units)instock`,
    `${STOCK}(?:awal|toko|gudang|fisik|etalase|pcs)|(?:opening|initial)stock`,
    `(?:available)?(?:qty|quantity|kuantitas)|${QUANTITY}${ITEM}|current${QUANTITY}.*|sisa`,
    // Also the usual heading of quantity × price.
    'jumlah|jml',
  ],
  minStock: [
    `(?:batas)?(?:min|minimum|minimal|low|batas)${STOCK}(?:amount|alert|level|threshold)?|(?:batas)?${STOCK}(?:min|minimum|minimal|alert|menipis)|reorder(?:point|level)`,
  ],
  sku: [
    `(?:kode|no|nomor|variant|${ITEM})?sku(?:satuan|code|id|${ITEM})?`,
    `(?:kode|kd)${ITEM}|${ITEM}(?:code|kode)`,
    'kode|code|(?:kode)?plu|internalreference',
  ],
  barcode: [
    `(?:kode|no|nomor|variant|${ITEM})?bar[ck]ode?(?:satuan|${ITEM})?|kodebatang`,
    'ean(?:13)?|upc|gtin|isbn',
  ],
  category: [
    `(?:nama|${ITEM})?(?:kategori|category|categories)(?:name|${ITEM})?`,
    `(?:jenis|golongan|kelompok|grup|group)(?:${ITEM})?`,
  ],
  unit: [
    `(?:nama)?(?:satuan|sat|unit|uom)(?:dasar|jual|name|ofmeasure|${ITEM})?`,
    'sellperunit|beratdansatuan',
  ],
  trackStock: [`(?:track|manage|monitor|lacak|pantau|kelola)${STOCK}`],
  variant: [
    `option1?value|pilihan${VARIANT}1?`,
    `(?:nama)?${VARIANT}(?:name|${ITEM})?1?`,
  ],
  variant2: [`option2value|(?:pilihan)?${VARIANT}2`],
  variant3: [`option3value|(?:pilihan)?${VARIANT}3`],
};

export interface HeaderMatch {
  field: ImportField;
  /** 0 is the most certain. */
  rank: number;
}

const HEADER_RULES = IMPORT_FIELDS.flatMap(field =>
  HEADER_PATTERNS[field].map((pattern, rank) => ({
    field,
    rank,
    pattern: new RegExp(`^(?:${pattern})$`),
  })),
).sort((a, b) => a.rank - b.rank);

const BRACKETED_REMARK = /\([^)]*\)|\[[^\]]*\]/g;
/** Remarks that make a look-alike of a known heading. */
const LOOK_ALIKE_REMARK =
  /\((?:grosir|wholesale|promo|diskon|member)\)|(?:jumlah|jml|stok|stock|persediaan) ?\((?:rp\.?|idr)\)/;

function matchKey(header: string): HeaderMatch | undefined {
  const key = header.replace(/^data[_ ]|#1$|[^a-z0-9]/g, '');
  // No pattern matches a number, and most cells of a data row are numbers.
  return /^\d*$/.test(key)
    ? undefined
    : HEADER_RULES.find(({pattern}) => pattern.test(key));
}

/** Returns the field that a header cell names, if any. */
export function matchHeader(cell: Cell): HeaderMatch | undefined {
  const header = String(cell).toLowerCase();
  if (LOOK_ALIKE_REMARK.test(header)) {
    return undefined;
  }
  // Brackets hold either part of the name, as in `Harga (Beli)`, or a remark,
  // as in `Price [Toko Maju]`.
  const fullMatch = matchKey(header);
  const bareHeader = header.replace(BRACKETED_REMARK, '').trim();
  const match =
    bareHeader === header || (fullMatch && fullMatch.rank < 2)
      ? fullMatch
      : matchKey(bareHeader);
  // A question, such as `In stock?`, heads a column of yes and no.
  return header.includes('?') && match?.field !== 'trackStock'
    ? undefined
    : match;
}

export function countRecognizedFields(cells: readonly Cell[]): number {
  return new Set(cells.flatMap(cell => matchHeader(cell)?.field ?? [])).size;
}

/** UPC-A, EAN-13 and GTIN-14 spellings of one code get the same key: the EAN-13, if there is one. */
export function normalizeBarcode(barcode: string): string {
  if (/^\d{13}$/.test(barcode)) {
    return barcode;
  }
  const code = barcode.trim().toUpperCase();
  return /^\d{12,14}$/.test(code)
    ? code.padStart(14, '0').replace(/^0/, '')
    : code;
}

export function normalizeSku(sku: string): string {
  return sku.trim().toUpperCase();
}

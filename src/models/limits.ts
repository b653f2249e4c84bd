/** Limits of one record. Services refuse input past them before saving. */
export const LIMITS = {
  money: 999_999_999_999,
  /** In thousandths: just under ten million units. */
  quantity: 9_999_999_999,
  lineCount: 1000,
  paymentCount: 10,
  componentCount: 50,
  extraUnitCount: 5,
  quantityPriceCount: 10,
  attachmentCount: 3,
  nameLength: 120,
  codeLength: 64,
  unitLength: 20,
  noteLength: 300,
  /** Length of one record as JSON; keeps every stored value under 500 kB. */
  recordLength: 400_000,
} as const;

import type {Product} from '../../models/product.model';
import {groupBy} from '../../utils/collections';
import {normalizeBarcode, normalizeSku} from '../product-code';
import type {ParsedRow, RowValues} from './parse-row';
import {cleanText} from './sheet';

type KeyFunction = (item: Product | RowValues) => string;

const getSkuKey: KeyFunction = ({sku}) => normalizeSku(sku ?? '');
const getBarcodeKey: KeyFunction = ({barcode}) =>
  normalizeBarcode(barcode ?? '');
const getNameKey: KeyFunction = ({name}) => cleanText(name ?? '').toLowerCase();
const getCategoryKey: KeyFunction = ({category}) => category ?? '';
const getDetailsKey: KeyFunction = ({name, unit, minStock, trackStock}) =>
  [cleanText(name ?? ''), unit, minStock, trackStock].join('\n');
const getPriceKey: KeyFunction = ({sellPrice}) => String(sellPrice);

const IDENTITY_KEYS = [getSkuKey, getBarcodeKey, getNameKey];

/** Where rows or products share an identity, the most alike are paired first. */
const TIE_BREAKERS: KeyFunction[][] = [
  [...IDENTITY_KEYS, getCategoryKey, getDetailsKey, getPriceKey],
  [...IDENTITY_KEYS, getCategoryKey, getDetailsKey],
  [...IDENTITY_KEYS, getCategoryKey, getPriceKey],
  [...IDENTITY_KEYS, getCategoryKey],
  [getNameKey, getPriceKey],
  [getNameKey],
  [],
];

/**
 * Matches a row by its SKU, without one by its barcode, and with neither by its
 * name. A product matches at most one row, so rows of one file never merge.
 */
export function matchProducts(
  rows: readonly ParsedRow[],
  catalogue: readonly Product[],
): Map<ParsedRow, Product> {
  const matches = new Map<ParsedRow, Product>();
  const matchedProducts = new Set<Product>();

  function pairByKeys(
    candidateRows: ParsedRow[],
    products: Product[],
    keyFunctions: KeyFunction[],
  ) {
    const getKey: KeyFunction = item =>
      keyFunctions.map(keyFunction => keyFunction(item)).join('\n');
    const productsByKey = groupBy(
      products.filter(product => !matchedProducts.has(product)),
      getKey,
    );
    for (const row of productsByKey.size > 0 ? candidateRows : []) {
      const product =
        !matches.has(row) && productsByKey.get(getKey(row.values))?.shift();
      if (product) {
        matches.set(row, product);
        matchedProducts.add(product);
      }
    }
  }

  const rowsByIdentity = groupBy(rows, row =>
    IDENTITY_KEYS.find(getKey => getKey(row.values) !== ''),
  );
  for (const getIdentity of IDENTITY_KEYS) {
    const identityRows = rowsByIdentity.get(getIdentity);
    if (!identityRows) {
      continue;
    }
    const identities = new Set(
      identityRows.map(row => getIdentity(row.values)),
    );
    const candidates = catalogue
      .filter(product => identities.has(getIdentity(product)))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    // An archived product matches only where no active one is left.
    for (const archived of [false, true]) {
      const products = candidates.filter(item => item.archived === archived);
      for (const tieBreakers of TIE_BREAKERS) {
        pairByKeys(identityRows, products, [getIdentity, ...tieBreakers]);
      }
    }
  }
  return matches;
}

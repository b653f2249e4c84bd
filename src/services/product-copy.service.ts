import {assertPermission} from '../domain/permissions';
import {normalizeBarcode, normalizeSku} from '../domain/product-code';
import {DEFAULT_PRODUCT, type Product} from '../models/product.model';
import type {StoreRecord} from '../models/record.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {getAverageCost, getProduct} from './product.service';
import {createEnvelope, createPatches} from './records';
import {getSettings} from './settings.service';
import type {StoreContext} from './store-context';

/** The keys by which a product is recognised in another store, strongest first. */
function listMatchKeys({id, sku, barcode, originId}: Product): string[] {
  return [
    ...(sku ? [`sku:${normalizeSku(sku)}`] : []),
    ...(barcode ? [`barcode:${normalizeBarcode(barcode)}`] : []),
    `origin:${originId ?? id}`,
  ];
}

function createMatchIndex(
  products: ReadonlyMap<string, Product>,
): Map<string, Product> {
  const index = new Map<string, Product>();
  for (const product of products.values()) {
    for (const key of listMatchKeys(product)) {
      if (index.get(key)?.archived !== false) {
        index.set(key, product);
      }
    }
  }
  return index;
}

export function findMatchingProduct(
  target: StoreContext,
  product: Product,
): Product | undefined {
  const index = target.view.deriveFromTable(TABLES.products, createMatchIndex);
  return listMatchKeys(product)
    .map(key => index.get(key))
    .find(Boolean);
}

/** Collects the records that give `target` a counterpart of each product of `source` asked for. */
export class ProductCopier {
  /** To be committed in the target store. */
  readonly records: StoreRecord[] = [];
  private readonly copiedIds = new Set<string>();

  constructor(
    private readonly source: StoreContext,
    private readonly target: StoreContext,
  ) {
    assertPermission(source.access, 'owner');
    assertPermission(target.access, 'owner');
    if (source.storeId === target.storeId) {
      throw new Error(`Source and target are both storeId=${source.storeId}`);
    }
    if (getSettings(source).currency !== getSettings(target).currency) {
      throw new AppError(
        'currencyMismatch',
        `Stores ${source.storeId} and ${target.storeId} differ in currency`,
      );
    }
  }

  /** Returns the id in the target store, copying the product and its components if they are missing. */
  resolveProduct(sourceId: string): string {
    const product = getProduct(this.source, sourceId);
    const match = findMatchingProduct(this.target, product);
    if (match) {
      return match.id;
    }
    // The copy takes its origin's id, so two offline phones make the same copy.
    const {id, rev, ...fields} = product;
    const originId = product.originId ?? id;
    if (!this.copiedIds.has(originId)) {
      this.copiedIds.add(originId);
      const components = fields.components.map(component => ({
        ...component,
        productId: this.resolveProduct(component.productId),
      }));
      this.records.push(
        ...createPatches(
          this.target,
          'product',
          {...DEFAULT_PRODUCT, id: originId},
          {...fields, components, originId, photoId: null},
        ),
      );
      const unitCost = getAverageCost(this.source, sourceId);
      if (unitCost !== null) {
        this.records.push({
          ...createEnvelope(this.target),
          kind: 'cost',
          type: 'opening',
          lines: [{productId: originId, unitCost}],
        });
      }
    }
    return originId;
  }
}

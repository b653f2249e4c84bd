import {assertPermission} from '../domain/permissions';
import {normalizeBarcode, normalizeSku} from '../domain/product-code';
import {isBundle} from '../domain/product';
import {
  DEFAULT_PRODUCT,
  type BundleItem,
  type Product,
} from '../models/product.model';
import type {StoreRecord} from '../models/record.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {groupBy, splitIntoChunks, sumBy} from '../utils/collections';
import {savePhoto} from './photo.service';
import {getAverageCost, getProduct} from './product.service';
import {commitRecords, createEnvelope, createPatches} from './records';
import {getSettings} from './settings.service';
import type {StoreContext} from './store-context';

/** Keeps each unit of a large copy well inside one Firestore batch. */
const MAX_PRODUCTS_PER_UNIT = 200;
/** Below every edit's `rev`, so that a repeated copy from an offline phone undoes none. */
const COPY_REV = 1;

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

/** Collects the records that give `target` an active counterpart of products of `source`. */
export class ProductCopier {
  /** By id in the target: the source product, with the target's component ids. */
  private readonly copies = new Map<string, Product>();
  private readonly archivedMatches = new Set<Product>();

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

  /**
   * Returns the id in the target store. A missing product is copied with its
   * components, and an archived match is restored.
   */
  resolveProduct(sourceId: string): string {
    const product = getProduct(this.source, sourceId);
    const match = findMatchingProduct(this.target, product);
    if (match) {
      if (match.archived && !product.archived) {
        this.archivedMatches.add(match);
      }
      return match.id;
    }
    // The copy takes its origin's id, so two offline phones make the same copy.
    const originId = product.originId ?? product.id;
    if (!this.copies.has(originId)) {
      this.copies.set(originId, {
        ...product,
        components: this.resolveComponents(product),
      });
    }
    return originId;
  }

  /** Saves the copies' photos, and returns the records to commit in the target store. */
  async createRecords(): Promise<StoreRecord[]> {
    const {source, target} = this;
    const records: StoreRecord[] = Array.from(this.archivedMatches).flatMap(
      match => createPatches(target, 'product', match, {archived: false}),
    );
    const costLines = [];
    for (const [originId, {id, rev, ...fields}] of this.copies) {
      const photoId = await this.copyPhoto(fields.photoId);
      records.push(
        ...createPatches(
          target,
          'product',
          {...DEFAULT_PRODUCT, id: originId},
          {...fields, originId, photoId},
        ).map(patch => ({...patch, rev: COPY_REV})),
      );
      const unitCost = getAverageCost(source, id);
      if (unitCost !== null) {
        costLines.push({productId: originId, unitCost});
      }
    }
    if (costLines.length > 0) {
      records.push({
        ...createEnvelope(target),
        kind: 'cost',
        type: 'opening',
        lines: costLines,
      });
    }
    return records;
  }

  private resolveComponents(bundle: Product): BundleItem[] {
    for (const {productId} of bundle.components) {
      const component = getProduct(this.source, productId);
      if (isBundle(findMatchingProduct(this.target, component) ?? component)) {
        throw new AppError(
          'componentIsBundleInTarget',
          `Component productId=${productId} is a bundle in storeId=${this.target.storeId}`,
          {bundle: bundle.name, component: component.name},
        );
      }
    }
    // Components that share a code match one product in the target.
    return Array.from(
      groupBy(bundle.components, ({productId}) =>
        this.resolveProduct(productId),
      ),
      ([productId, items]) => ({
        productId,
        qty: sumBy(items, item => item.qty),
      }),
    );
  }

  /** A photo belongs to one store. Returns null if this phone lacks the file. */
  private async copyPhoto(photoId: string | null): Promise<string | null> {
    const jpeg = photoId && (await this.source.photoFiles.readPhoto(photoId));
    return jpeg ? savePhoto(this.target, 'photo', jpeg) : null;
  }
}

export interface CopyResult {
  /** Products that were missing or archived in the target. */
  copiedCount: number;
  existingCount: number;
}

/** Copies products without their stock. Repeating an interrupted copy completes it. */
export async function copyProducts(
  source: StoreContext,
  target: StoreContext,
  productIds: readonly string[],
): Promise<CopyResult> {
  await source.view.flush();
  const products = productIds.map(productId => getProduct(source, productId));
  const existingCount = products.filter(
    product => findMatchingProduct(target, product)?.archived === false,
  ).length;
  for (const chunk of splitIntoChunks(
    products,
    MAX_PRODUCTS_PER_UNIT,
    product => 1 + product.components.length,
  )) {
    const copier = new ProductCopier(source, target);
    chunk.forEach(product => copier.resolveProduct(product.id));
    await commitRecords(target, await copier.createRecords());
  }
  return {copiedCount: products.length - existingCount, existingCount};
}

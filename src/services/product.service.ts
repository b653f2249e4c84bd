import {calculateBundleCost} from '../domain/average-cost';
import {assertPermission} from '../domain/permissions';
import {hasOwnStock, isBundle} from '../domain/product';
import type {Money, Quantity} from '../models/common.model';
import {
  DEFAULT_PRODUCT,
  type BundleItem,
  type Product,
  type ProductFields,
} from '../models/product.model';
import type {StoreRecord} from '../models/record.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {hasDuplicates} from '../utils/collections';
import {getEntity} from './entities';
import {savePhoto} from './photo.service';
import {commitRecords, createEnvelope, createPatches} from './records';
import type {StoreContext} from './store-context';

export interface ProductInput extends Partial<ProductFields> {
  /** Absent leaves the cost as it is, which for a new product is unknown. */
  cost?: Money;
  /** A newly taken photo, as base64 JPEG. */
  photo?: string;
}

export interface NewProductInput extends ProductInput {
  name: string;
  openingStock?: Quantity;
}

export function getProduct(context: StoreContext, productId: string): Product {
  return getEntity(context, TABLES.products, productId);
}

/** A record can reach this phone before the product that it names. */
export function findProduct(
  context: StoreContext,
  productId: string,
): Product | undefined {
  return context.view.getTableLookup(TABLES.products).get(productId);
}

export function getStockLevel(
  context: StoreContext,
  productId: string,
): Quantity {
  return context.view.getTableLookup(TABLES.stockLevels).get(productId) ?? 0;
}

/** Null while the cost is unknown, which on a cashier's phone it always is. */
export function getAverageCost(
  context: StoreContext,
  productId: string,
): Money | null {
  return (
    context.view.getTableLookup(TABLES.productCosts).get(productId)
      ?.averageCost ?? null
  );
}

/** Like `getAverageCost`, but a bundle costs the sum of its components. */
export function getUnitCost(
  context: StoreContext,
  product: Pick<Product, 'id' | 'components'>,
): Money | null {
  return isBundle(product)
    ? getBundleCost(context, product.components)
    : getAverageCost(context, product.id);
}

export function getBundleCost(
  context: StoreContext,
  components: readonly BundleItem[],
): Money | null {
  return calculateBundleCost(components, productId =>
    getAverageCost(context, productId),
  );
}

/** Lists the active bundles that have `productId` as a component. */
export function listParentBundles(
  context: StoreContext,
  productId: string,
): Product[] {
  return Array.from(context.view.getTable(TABLES.products).values()).filter(
    product =>
      !product.archived &&
      product.components.some(component => component.productId === productId),
  );
}

/** Rules let a cashier patch only the products whose id starts with this. */
function getOwnIdPrefix(context: StoreContext): string {
  return `${context.userId}_`;
}

function assertComponentsValid(
  context: StoreContext,
  productId: string,
  components: readonly BundleItem[] = [],
): void {
  if (components.length === 0) {
    return;
  }
  const componentIds = components.map(component => component.productId);
  if (hasDuplicates([productId, ...componentIds])) {
    throw new AppError(
      'componentRepeated',
      `Components of productId=${productId} repeat a product`,
    );
  }
  if (
    listParentBundles(context, productId).length > 0 ||
    componentIds.some(id => isBundle(getProduct(context, id)))
  ) {
    throw new AppError(
      'bundleNested',
      `productId=${productId} would nest bundles`,
    );
  }
}

async function createProductRecords(
  context: StoreContext,
  base: ProductFields & {id: string; rev?: number},
  {cost, photo, ...fields}: ProductInput,
): Promise<StoreRecord[]> {
  assertComponentsValid(context, base.id, fields.components);
  const records: StoreRecord[] = [];
  if (cost !== undefined) {
    assertPermission(context.access, 'owner');
    const type = base.rev === undefined ? 'opening' : 'edit';
    records.push({
      ...createEnvelope(context),
      kind: 'cost',
      type,
      lines: [{productId: base.id, unitCost: cost}],
    });
  }
  const photoId =
    photo === undefined
      ? fields.photoId
      : await savePhoto(context, 'photo', photo);
  return [
    ...createPatches(context, 'product', base, {...fields, photoId}),
    ...records,
  ];
}

/** Returns the new product's id. A cashier with the quick-add grant can set no cost or stock. */
export async function createProduct(
  context: StoreContext,
  {openingStock = 0, ...input}: NewProductInput,
): Promise<string> {
  assertPermission(context.access, 'quickAdd');
  const productId =
    (context.access.role === 'owner' ? '' : getOwnIdPrefix(context)) +
    context.createId();
  const records = await createProductRecords(
    context,
    {...DEFAULT_PRODUCT, id: productId},
    input,
  );
  if (
    openingStock !== 0 &&
    hasOwnStock({
      trackStock: input.trackStock ?? false,
      components: input.components ?? [],
    })
  ) {
    assertPermission(context.access, 'owner');
    records.push({
      ...createEnvelope(context),
      kind: 'stockMovement',
      type: 'opening',
      lines: [{productId, qty: openingStock}],
    });
  }
  await commitRecords(context, records);
  return productId;
}

/** Pass only what the user edited: a stale value would undo another phone's edit. */
export async function updateProduct(
  context: StoreContext,
  productId: string,
  input: ProductInput,
): Promise<void> {
  assertPermission(
    context.access,
    productId.startsWith(getOwnIdPrefix(context)) ? 'quickAdd' : 'owner',
  );
  await commitRecords(
    context,
    await createProductRecords(context, getProduct(context, productId), input),
  );
}

export function archiveProduct(
  context: StoreContext,
  productId: string,
): Promise<void> {
  return updateProduct(context, productId, {archived: true});
}

/** Refuses a bundle of which a component has become a bundle meanwhile. */
export async function restoreProduct(
  context: StoreContext,
  productId: string,
): Promise<void> {
  assertComponentsValid(
    context,
    productId,
    getProduct(context, productId).components,
  );
  await updateProduct(context, productId, {archived: false});
}

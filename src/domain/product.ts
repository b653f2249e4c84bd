import type {ProductFields} from '../models/product.model';

export function isBundle(product: Pick<ProductFields, 'components'>): boolean {
  return product.components.length > 0;
}

/** A bundle has no stock of its own, whatever its `trackStock`. */
export function hasOwnStock(
  product: Pick<ProductFields, 'components' | 'trackStock'>,
): boolean {
  return product.trackStock && !isBundle(product);
}

/** What a search matches, and what its results are sorted by. */
export function getProductSearchText({
  name,
  sku,
  barcode,
}: ProductFields): string {
  return `${name}  ${sku ?? ''} ${barcode ?? ''}`;
}

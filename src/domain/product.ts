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

import {useCallback, useDeferredValue} from 'react';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Product} from '../../models/product.model';
import {
  listProducts,
  type ProductListQuery,
} from '../../services/product-list.service';
import type {StoreContext} from '../../services/store-context';
import {STOCK_TOPICS} from '../../storage/record-groups';

export type ProductPredicate = (product: Product) => boolean;

/** The result is memoized while `isEligible` is stable. */
export function useProductList(
  {text, category, filter}: ProductListQuery,
  isEligible?: ProductPredicate,
): readonly Product[] {
  const deferredText = useDeferredValue(text);
  const selectProducts = useCallback(
    (context: StoreContext) => {
      const products = listProducts(context, {
        text: deferredText,
        category,
        filter,
      });
      return isEligible ? products.filter(isEligible) : products;
    },
    [deferredText, category, filter, isEligible],
  );
  return useStoreSelector(selectProducts, STOCK_TOPICS);
}

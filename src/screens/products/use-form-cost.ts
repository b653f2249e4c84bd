import {useWatch} from 'react-hook-form';
import {useStoreContext} from '../../context/store.context';
import type {Money} from '../../models/common.model';
import {getBundleCost} from '../../services/product.service';
import type {ProductFormControl} from './product-form';

/** Returns the cost of one base unit as the form stands: typed, or a bundle's sum. */
export function useFormCost(control: ProductFormControl): Money | null {
  const context = useStoreContext();
  const [cost, components] = useWatch({control, name: ['cost', 'components']});
  return components.length > 0
    ? getBundleCost(
        context,
        components.map(({productId, qty}) => ({productId, qty: qty || 0})),
      )
    : cost;
}

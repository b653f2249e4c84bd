import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Customer} from '../../models/contact.model';
import {findCustomer} from '../../services/customer.service';

export function useCustomer(
  customerId: string | null | undefined,
): Customer | undefined {
  return useStoreSelector(
    context => findCustomer(context, customerId),
    ['customers'],
  );
}

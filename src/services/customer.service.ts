import {assertPermission} from '../domain/permissions';
import type {Money} from '../models/common.model';
import {
  DEFAULT_CUSTOMER,
  type Customer,
  type CustomerFields,
} from '../models/contact.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {getEntity} from './entities';
import {commitRecords, createPatches} from './records';
import type {StoreContext} from './store-context';

export function getCustomer(
  context: StoreContext,
  customerId: string,
): Customer {
  return getEntity(context, TABLES.customers, customerId);
}

export function getCustomerDebt(
  context: StoreContext,
  customerId: string,
): Money {
  return context.view.getTable(TABLES.customerDebts).get(customerId) ?? 0;
}

/** Creates a customer when `customerId` is absent. Returns their id. */
export async function saveCustomer(
  context: StoreContext,
  fields: Partial<CustomerFields>,
  customerId?: string,
): Promise<string> {
  const base = customerId
    ? getCustomer(context, customerId)
    : {...DEFAULT_CUSTOMER, id: context.createId()};
  const patches = createPatches(context, 'customer', base, fields);
  if (patches.some(({set}) => 'creditLimit' in set || 'archived' in set)) {
    assertPermission(context.access, 'owner');
  }
  await commitRecords(context, patches);
  return base.id;
}

/** Hides a customer from the lists and pickers. Their history stays. */
export async function archiveCustomer(
  context: StoreContext,
  customerId: string,
): Promise<void> {
  await context.view.flush();
  const debt = getCustomerDebt(context, customerId);
  if (debt > 0) {
    throw new AppError(
      'customerHasDebt',
      `customerId=${customerId} has debt=${debt}`,
    );
  }
  await saveCustomer(context, {archived: true}, customerId);
}

/** Undefined for a sale with no customer, or whose customer has not arrived yet. */
export function findCustomer(
  {view}: StoreContext,
  customerId: string | null | undefined,
): Customer | undefined {
  return customerId
    ? view.getTable(TABLES.customers).get(customerId)
    : undefined;
}

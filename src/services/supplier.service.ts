import {assertPermission} from '../domain/permissions';
import {formatPhoneNumber} from '../domain/phone-number';
import {createTextSearch} from '../domain/text-search';
import type {Money} from '../models/common.model';
import {
  DEFAULT_SUPPLIER,
  type Supplier,
  type SupplierFields,
} from '../models/contact.model';
import {TABLES} from '../storage/tables';
import {sumBy} from '../utils/collections';
import {getEntity} from './entities';
import {commitRecords, createPatches} from './records';
import type {StoreContext} from './store-context';

export function getSupplier(
  context: StoreContext,
  supplierId: string,
): Supplier {
  return getEntity(context, TABLES.suppliers, supplierId);
}

/** Creates a supplier when `supplierId` is absent. Returns its id. */
export async function saveSupplier(
  context: StoreContext,
  fields: Partial<SupplierFields>,
  supplierId?: string,
): Promise<string> {
  assertPermission(context.access, 'suppliers');
  const base = supplierId
    ? getSupplier(context, supplierId)
    : {...DEFAULT_SUPPLIER, id: context.createId()};
  await commitRecords(
    context,
    createPatches(context, 'supplier', base, fields),
  );
  return base.id;
}

function getSearchText({name, phone, address}: Supplier): string {
  const localDigits = phone && formatPhoneNumber(phone).replace(/\D/g, '');
  return [name, '', phone, localDigits, address].join(' ');
}

function createSupplierSearch(suppliers: ReadonlyMap<string, Supplier>) {
  return createTextSearch(suppliers.values(), getSearchText);
}

/** Searches name, phone number and address. Results are in name order. */
export function searchSuppliers(
  context: StoreContext,
  query: string,
  {archived = false} = {},
): Supplier[] {
  assertPermission(context.access, 'suppliers');
  const search = context.view.deriveFromTable(
    TABLES.suppliers,
    createSupplierSearch,
  );
  return search(query).filter(supplier => supplier.archived === archived);
}

export function getSupplierDebt(
  context: StoreContext,
  supplierId: string,
): Money {
  assertPermission(context.access, 'owner');
  return context.view.getTable(TABLES.supplierDebts).get(supplierId) ?? 0;
}

/** Includes unpaid purchases that name no supplier. */
export function getTotalSupplierDebt(context: StoreContext): Money {
  assertPermission(context.access, 'owner');
  return sumBy(
    Array.from(context.view.getTable(TABLES.supplierDebts).values()),
    debt => debt,
  );
}

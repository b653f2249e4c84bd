import {assertPermission} from '../domain/permissions';
import {
  DEFAULT_SUPPLIER,
  type Supplier,
  type SupplierFields,
} from '../models/contact.model';
import {TABLES} from '../storage/tables';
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

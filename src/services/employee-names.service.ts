import {TABLES} from '../storage/tables';
import type {StoreContext} from './store-context';

/** Undefined for no `employeeId`, or for someone with no record on this phone. */
export function findEmployeeName(
  {view}: StoreContext,
  employeeId: string | undefined,
): string | undefined {
  if (!employeeId) {
    return undefined;
  }
  const employee =
    view.getTable(TABLES.employees).get(employeeId) ??
    view.getTable(TABLES.privateEmployees).get(employeeId);
  return employee?.name;
}

/** Lists everyone with a record that this person may read, former employees included, by name. */
export function listEmployeeNames({
  view,
}: StoreContext): {id: string; name: string}[] {
  const employees = new Map([
    ...view.getTable(TABLES.privateEmployees),
    ...view.getTable(TABLES.employees),
  ]);
  return Array.from(employees, ([id, {name}]) => ({id, name})).sort((a, b) =>
    a.name.localeCompare(b.name),
  );
}

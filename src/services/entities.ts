import type {TableDefinition} from '../storage/definitions';
import {AppError} from '../utils/app-error';
import type {StoreContext} from './store-context';

export function getEntity<Value>(
  context: StoreContext,
  table: TableDefinition<Value>,
  id: string,
): Value {
  const entity = context.view.getTable(table).get(id);
  if (entity === undefined) {
    throw new AppError('notFound', `Table ${table.name} has no id=${id}`);
  }
  return entity;
}

import type {Position} from '../models/common.model';
import type {TableDefinition} from '../storage/definitions';
import type {GroupDefinition} from '../storage/record-groups';
import {AppError} from '../utils/app-error';
import type {StoreContext} from './store-context';

export function getEntity<Value>(
  context: StoreContext,
  table: TableDefinition<Value>,
  id: string,
): Value {
  const entity = context.view.getTableLookup(table).get(id);
  if (entity === undefined) {
    throw new AppError('notFound', `Table ${table.name} has no id=${id}`);
  }
  return entity;
}

/**
 * Refuses with `notFound` if `deriveState` returns nothing for the records at
 * `position`. A position from before a time correction is still valid.
 */
export async function readGroupState<GroupRecord, State>(
  context: StoreContext,
  group: GroupDefinition<GroupRecord>,
  position: Position,
  deriveState: (records: GroupRecord[]) => State | null | undefined,
): Promise<State> {
  const [records = []] = await context.view.readGroups(group, [position]);
  const state = deriveState(records);
  if (state) {
    return state;
  }
  const currentPosition = await context.resolvePosition(position);
  if (currentPosition.at === position.at) {
    throw new AppError(
      'notFound',
      `Group ${group.name} has no id=${position.id} at=${position.at}`,
    );
  }
  return readGroupState(context, group, currentPosition, deriveState);
}

/** Returns undefined for no `id`, or for an entity that has not arrived. */
export function findEntityName(
  {view}: StoreContext,
  table: TableDefinition<{name: string}>,
  id: string | null | undefined,
): string | undefined {
  return id ? view.getTableLookup(table).get(id)?.name : undefined;
}

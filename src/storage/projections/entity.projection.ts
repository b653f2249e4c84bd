import {mergePatches, type Patch} from '../../domain/patch';
import type {Entity} from '../../models/common.model';
import type {TableDefinition} from '../definitions';
import type {Postings} from '../postings';

export function createEntityProjection<Fields extends object>(
  table: TableDefinition<Entity<Fields>>,
  defaults: Fields,
  projectEntity?: (entity: Entity<Fields>, postings: Postings) => void,
) {
  return (patches: readonly Patch<Fields>[], postings: Postings): void => {
    const entity = mergePatches(defaults, patches);
    // An edit can arrive before the patch that created and named the entity.
    const isUnnamed = 'name' in entity && entity.name === '';
    if (!isUnnamed) {
      postings.setValue(table, entity.id, entity);
      projectEntity?.(entity, postings);
    }
  };
}

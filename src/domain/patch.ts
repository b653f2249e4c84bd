import type {Entity} from '../models/common.model';

export interface Patch<Fields> {
  id: string;
  recordId: string;
  rev: number;
  set: Partial<Fields>;
}

/** Merges the patches of one entity: per field the highest `rev` wins, ties by id. */
export function mergePatches<Fields extends object>(
  defaults: Fields,
  patches: readonly Patch<Fields>[],
): Entity<Fields> {
  const ordered = [...patches].sort(
    (a, b) => a.rev - b.rev || (a.id < b.id ? -1 : 1),
  );
  const entity = {...defaults, id: '', rev: 0};
  for (const {set, recordId, rev} of ordered) {
    Object.assign(entity, set, {id: recordId, rev});
  }
  return entity;
}

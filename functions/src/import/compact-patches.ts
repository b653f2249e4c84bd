import type {Patch} from '../../../src/domain/patch';
import {getOrInsert} from '../../../src/utils/collections';

/**
 * Drops every field that a later patch overrides. Merged with any further
 * patches, the result gives the same entities as `patches` would.
 */
export function compactPatches<Fields>(
  patches: readonly Patch<Fields>[],
): Patch<Fields>[] {
  const seenFieldsByRecordId = new Map<string, Set<string>>();
  const newestFirst = [...patches].sort(
    (a, b) => b.rev - a.rev || (a.id < b.id ? 1 : -1),
  );
  return newestFirst.flatMap(({id, recordId, rev, set}) => {
    const seenFields = getOrInsert(
      seenFieldsByRecordId,
      recordId,
      () => new Set<string>(),
    );
    const winningFields = {...set};
    for (const field in set) {
      if (seenFields.has(field)) {
        delete winningFields[field];
      }
      seenFields.add(field);
    }
    return Object.keys(winningFields).length > 0
      ? [{id, recordId, rev, set: winningFields}]
      : [];
  });
}

import {useStoreQuery} from '../../hooks/use-store-query';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Position} from '../../models/common.model';
import type {ShiftOpen} from '../../models/shift.model';
import {
  getShiftSummary,
  SHIFT_TOPICS,
} from '../../services/shifts/shift-summary.service';
import {findOpenShift} from '../../services/shifts/shift.service';

/** This person's open shift on this phone. */
export function useOpenShift(): ShiftOpen | undefined {
  return useStoreSelector(findOpenShift, ['shifts']);
}

export function useShiftSummary(shift: Position) {
  return useStoreQuery({
    key: ['shift', shift.id],
    topics: SHIFT_TOPICS,
    read: context => getShiftSummary(context, shift),
  });
}

import type {Position} from '../../models/common.model';
import type {Routes} from '../route-definition';

export type ShiftsParamList = {
  Shift: undefined;
  ShiftDetail: {shift: Position};
  ShiftsReport: undefined;
};

export const shiftsRoutes: Routes<ShiftsParamList> = {};

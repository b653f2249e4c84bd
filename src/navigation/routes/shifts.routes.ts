import type {Position} from '../../models/common.model';
import {ChangePinScreen} from '../../screens/lock/change-pin.screen';
import {SharePhoneScreen} from '../../screens/lock/share-phone.screen';
import {ShiftCountScreen} from '../../screens/shifts/shift-count.screen';
import {ShiftDetailScreen} from '../../screens/shifts/shift-detail.screen';
import {ShiftScreen} from '../../screens/shifts/shift.screen';
import {ShiftsReportScreen} from '../../screens/shifts/shifts-report.screen';
import type {Routes} from '../route-definition';

export type ShiftsParamList = {
  Shift: undefined;
  /** Closes an open shift, or recounts a closed one. */
  ShiftCount: {shift: Position};
  ShiftDetail: {shift: Position; isJustClosed?: boolean};
  ShiftsReport: undefined;
  SharePhone: undefined;
  /** Only for an account that has a PIN. */
  ChangePin: undefined;
};

export const shiftsRoutes: Routes<ShiftsParamList> = {
  Shift: {
    getScreen: () => ShiftScreen,
    title: 'shifts:titles.shift',
    drawer: {
      group: 'selling',
      icon: 'time-outline',
      isVisible: ({settings}) => settings.shiftsEnabled,
    },
  },
  ShiftCount: {getScreen: () => ShiftCountScreen, title: 'shifts:titles.count'},
  ShiftDetail: {
    getScreen: () => ShiftDetailScreen,
    title: 'shifts:titles.detail',
  },
  ShiftsReport: {
    getScreen: () => ShiftsReportScreen,
    title: 'shifts:report.shiftsTitle',
    permission: 'owner',
  },
  SharePhone: {
    getScreen: () => SharePhoneScreen,
    title: 'shifts:switch.action',
    options: {headerShown: false},
  },
  ChangePin: {
    getScreen: () => ChangePinScreen,
    title: 'shifts:pin.change',
    options: {headerShown: false},
  },
};

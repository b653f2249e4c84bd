import type {PhotoFiles} from '../devices/photo-files';
import {toBusinessDay} from '../domain/day';
import type {Day} from '../models/common.model';
import type {LocalStore, StoreMembership} from '../sync/local-data';

/** One person in one store on this phone: the first argument of every shop service. */
export interface StoreContext extends StoreMembership, LocalStore {
  userName: string;
  /** This phone's receipt code in the store. */
  deviceCode: string;
  photoFiles: PhotoFiles;
  clock: {
    /** The phone's time, corrected by the offset last seen from the server. */
    now(): number;
    /** The time for a new record: like `now`, but later than the previous one and the last server contact. */
    createRecordTime(): number;
  };
  createId(): string;
}

export function getToday(context: StoreContext): Day {
  return toBusinessDay(context.clock.now(), context.utcOffsetMinutes);
}

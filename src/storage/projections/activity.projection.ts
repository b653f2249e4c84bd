import type {StoreRecord} from '../../models/record.model';
import type {Postings} from '../postings';
import {TABLES} from '../tables';

/** Notes who wrote `record` and on which phone. A retraction does not undo this. */
export function projectActivity(
  {at, employeeId, employeeName, deviceCode}: StoreRecord,
  postings: Postings,
): void {
  postings.updateValue(TABLES.employees, employeeId, employee =>
    employee && employee.lastRecordAt >= at
      ? employee
      : {name: employeeName, lastRecordAt: at},
  );
  if (deviceCode) {
    postings.updateValue(
      TABLES.deviceActivity,
      deviceCode,
      (lastRecordAt = 0) => Math.max(lastRecordAt, at),
    );
  }
}

import type {StoreRecord} from '../../models/record.model';
import type {Scope} from '../definitions';
import type {Postings} from '../postings';
import {TABLES} from '../tables';

/** Notes who wrote `record` and on which phone. A retraction does not undo this. */
export function projectActivity(
  {at, employeeId, employeeName, deviceCode}: StoreRecord,
  scope: Scope,
  postings: Postings,
): void {
  const isShared = scope === 'shared';
  const employees = isShared ? TABLES.employees : TABLES.privateEmployees;
  postings.updateValue(employees, employeeId, employee =>
    employee && employee.lastRecordAt >= at
      ? employee
      : {name: employeeName, lastRecordAt: at},
  );
  if (isShared && deviceCode) {
    postings.updateValue(
      TABLES.deviceActivity,
      deviceCode,
      (lastRecordAt = 0) => Math.max(lastRecordAt, at),
    );
  }
}

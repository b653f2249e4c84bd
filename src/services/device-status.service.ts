import type {StoreDevice} from '../models/member.model';
import {TABLES} from '../storage/tables';
import {assertPermission} from '../domain/permissions';
import {
  addToRanges,
  findRangeGaps,
  type IntegerRanges,
} from '../utils/integer-ranges';
import type {StoreContext} from './store-context';

/** What this phone has received from one phone of the store. */
export interface DeviceStatus {
  deviceCode: string;
  isThisDevice: boolean;
  /** Its last check-in; null when the server was not asked. */
  report: StoreDevice | null;
  newestRecordAt: number | null;
  /** The highest receipt counter that it is known to have used; 0 before its first sale. */
  highestSequence: number;
  /** The receipts from 1 to `highestSequence` that have not arrived. */
  missingSequences: IntegerRanges;
}

/** `reports` is the reply of `listDevices`; offline, pass none. Sorted by device code. */
export async function listDeviceStatuses(
  context: StoreContext,
  reports: readonly StoreDevice[] = [],
): Promise<DeviceStatus[]> {
  const {view, access} = context;
  assertPermission(access, 'owner');
  await view.flush();
  const activity = view.getTable(TABLES.deviceActivity);
  const deviceCodes = new Set([
    ...activity.keys(),
    ...reports.map(report => report.deviceCode),
  ]);
  return [...deviceCodes]
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1))
    .map(deviceCode => {
      const report =
        reports.find(other => other.deviceCode === deviceCode) ?? null;
      const received =
        view.getTable(TABLES.receiptRanges).get(deviceCode) ?? [];
      const highestSequence = Math.max(
        report?.highestSequence ?? 0,
        received.at(-1)?.[1] ?? 0,
      );
      return {
        deviceCode,
        isThisDevice: deviceCode === context.deviceCode,
        report,
        newestRecordAt: activity.get(deviceCode) ?? null,
        highestSequence,
        missingSequences: findRangeGaps(
          addToRanges(received, highestSequence + 1),
          1,
        ),
      };
    });
}

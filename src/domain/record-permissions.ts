import type {Access} from '../models/access.model';
import {COLLECTIONS, type CollectionName} from '../models/collection.model';
import type {StoreRecord} from '../models/record.model';
import {canReadCollection, hasPermission} from './permissions';

const CASHIER_CUSTOMER_FIELDS = ['name', 'phone', 'note'];

function canCashierCreate(access: Access, record: StoreRecord): boolean {
  if ('subjectId' in record && record.subjectId !== record.employeeId) {
    return false;
  }
  switch (record.kind) {
    case 'sale':
    case 'payment':
    case 'shiftOpen':
    case 'shiftCash':
    case 'shiftClose':
      return true;
    case 'customer':
      return Object.keys(record.set).every(field =>
        CASHIER_CUSTOMER_FIELDS.includes(field),
      );
    case 'return':
      return hasPermission(access, 'returns');
    case 'supplier':
      return hasPermission(access, 'suppliers');
    case 'cashEntry':
    case 'entryCancellation':
    case 'attachment':
      return hasPermission(access, 'cashEntries');
    case 'stockMovement':
      return (
        hasPermission(access, 'stockAdjustments') &&
        (record.type === 'adjust' || record.type === 'count')
      );
    case 'product':
      return (
        hasPermission(access, 'quickAdd') &&
        record.recordId.startsWith(`${record.employeeId}_`)
      );
    case 'photo':
      return hasPermission(access, 'quickAdd');
    default:
      return false;
  }
}

/** Whether firestore.rules lets the active member `userId` create `record`. */
export function canCreateRecord(
  access: Access,
  userId: string,
  record: StoreRecord,
): boolean {
  return (
    record.employeeId === userId &&
    (access.role === 'owner' || canCashierCreate(access, record))
  );
}

export function canReadAllDocuments(
  access: Access,
  name: CollectionName,
): boolean {
  return COLLECTIONS[name].audience === 'subject'
    ? access.role === 'owner'
    : canReadCollection(access, name);
}

import type {Access, Permission} from '../models/access.model';
import {COLLECTIONS, type CollectionName} from '../models/collection.model';
import {AppError} from '../utils/app-error';

export function hasPermission(access: Access, permission: Permission): boolean {
  return (
    access.role === 'owner' ||
    (permission !== 'owner' && access.grants.includes(permission))
  );
}

export function assertPermission(access: Access, permission: Permission): void {
  if (!hasPermission(access, permission)) {
    throw new AppError(
      'permissionDenied',
      `Role ${access.role} lacks permission ${permission}`,
    );
  }
}

/** For a `subject` collection a cashier must also filter by `subjectId`. */
export function canReadCollection(
  access: Access,
  collection: CollectionName,
): boolean {
  switch (COLLECTIONS[collection].audience) {
    case 'owners':
      return hasPermission(access, 'owner');
    case 'suppliersGrant':
      return hasPermission(access, 'suppliers');
    default:
      return true;
  }
}

import {useStoreContext} from '../context/store.context';
import {hasPermission} from '../domain/permissions';
import type {Permission} from '../models/access.model';

export function usePermission(permission: Permission): boolean {
  return hasPermission(useStoreContext().access, permission);
}

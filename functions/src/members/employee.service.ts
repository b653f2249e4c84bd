import type {Transaction} from 'firebase-admin/firestore';
import {isActiveOwner} from '../../../src/domain/member';
import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import type {Employee, Member} from '../../../src/models/member.model';
import {AppError} from '../../../src/utils/app-error';
import type {Caller} from '../auth/caller';
import {firestore} from '../firebase';
import {getStore} from '../stores/store.repository';
import {listOwnedStoreIds, requireOwner} from './member-access';
import {getMemberCollection, getMemberRef} from './member.repository';
import {updateRoleClaim} from './role-claim';

/** An employee's standing in one of the caller's stores. */
interface Assignment {
  storeId: string;
  member: Member | undefined;
  isCreator: boolean;
}

/** Returns the new member document for one store, or undefined to leave it as it is. */
type MemberChange = (
  assignment: Assignment,
  employee: Member,
) => Member | undefined;

async function listAssignedMembers(storeId: string): Promise<Member[]> {
  const {docs} = await getMemberCollection(storeId).get();
  return docs
    .map(snapshot => snapshot.data())
    .filter(({status}) => status !== 'removed');
}

export async function listEmployees(
  {storeId}: ApiRequest<'listEmployees'>,
  caller: Caller,
): Promise<ApiResponse<'listEmployees'>> {
  await requireOwner(storeId, caller.uid);
  const store = await getStore(storeId);
  const ownedStoreIds = await listOwnedStoreIds(caller.uid);
  const members = (
    await Promise.all(ownedStoreIds.map(listAssignedMembers))
  ).flat();

  const toEmployee = (member: Member): Employee => ({
    userId: member.userId,
    email: member.email,
    displayName: member.displayName,
    role: member.role,
    grants: member.grants,
    active: member.status === 'active',
    hasJoined: member.hasJoined,
    isCreator: member.userId === store.ownerId,
    storeIds: members
      .filter(other => other.userId === member.userId)
      .map(other => other.storeId),
  });
  return {
    employees: members
      .filter(member => member.storeId === storeId)
      .map(toEmployee)
      .sort((a, b) => a.displayName.localeCompare(b.displayName)),
  };
}

async function getAssignment(
  transaction: Transaction,
  storeId: string,
  userId: string,
): Promise<Assignment> {
  const store = await getStore(storeId, transaction);
  const member = (await transaction.get(getMemberRef(storeId, userId))).data();
  return {storeId, member, isCreator: store.ownerId === userId};
}

/**
 * Applies `change` to a member of `storeId` in each store that the caller owns.
 * It refuses to lower the caller's own access or that of the creator of
 * `storeId`, and never lowers access to another store that the employee created.
 */
async function changeEmployee(
  {storeId, userId}: {storeId: string; userId: string},
  caller: Caller,
  change: MemberChange,
): Promise<void> {
  await requireOwner(storeId, caller.uid);
  const ownedStoreIds = await listOwnedStoreIds(caller.uid);

  await firestore.runTransaction(async transaction => {
    const assignments = await Promise.all(
      ownedStoreIds.map(id => getAssignment(transaction, id, userId)),
    );
    const employee = assignments.find(
      assignment => assignment.storeId === storeId,
    )?.member;
    if (!employee) {
      throw new AppError(
        'employeeNotFound',
        `User ${userId} is not a member of store ${storeId}`,
      );
    }

    for (const assignment of assignments) {
      const member = change(assignment, employee);
      if (!member) {
        continue;
      }
      if (assignment.isCreator && !isActiveOwner(member)) {
        if (assignment.storeId !== storeId) {
          continue;
        }
        throw new AppError(
          'creatorProtected',
          `User ${userId} created store ${storeId}`,
        );
      }
      if (userId === caller.uid && !isActiveOwner(member)) {
        throw new AppError(
          'cannotChangeOwnAccess',
          'An owner cannot lower their own access',
        );
      }
      transaction.set(getMemberRef(assignment.storeId, userId), member);
    }
  });
  await updateRoleClaim(userId);
}

export async function updateEmployee(
  request: ApiRequest<'updateEmployee'>,
  caller: Caller,
): Promise<ApiResponse<'updateEmployee'>> {
  const {storeIds, displayName, role, grants} = request;
  await Promise.all(storeIds.map(storeId => requireOwner(storeId, caller.uid)));

  await changeEmployee(request, caller, ({storeId, member}, employee) => {
    if (!storeIds.includes(storeId)) {
      return member && {...member, status: 'removed'};
    }
    if (member && member.status !== 'removed') {
      return {...member, displayName, role, grants};
    }
    // Adding a store does not reactivate a deactivated employee.
    const status = employee.status === 'deactivated' ? 'deactivated' : 'active';
    return {...employee, storeId, displayName, role, grants, status};
  });
  return {};
}

export async function setEmployeeActive(
  request: ApiRequest<'setEmployeeActive'>,
  caller: Caller,
): Promise<ApiResponse<'setEmployeeActive'>> {
  const status = request.active ? 'active' : 'deactivated';
  await changeEmployee(request, caller, ({member}) =>
    member && member.status !== 'removed' ? {...member, status} : undefined,
  );
  return {};
}

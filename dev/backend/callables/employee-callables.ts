import {getDefaultDisplayName, isActiveOwner} from '../../../src/domain/member';
import type {Member} from '../../../src/models/member.model';
import {AppError} from '../../../src/utils/app-error';
import type {
  Caller,
  MemoryCallables,
  MemoryDatabase,
  MemoryStore,
} from '../memory-database';

function listOwnedStores(
  database: MemoryDatabase,
  caller: Caller,
): MemoryStore[] {
  return [...database.stores.values()].filter(store =>
    isActiveOwner(store.members.get(caller.userId)),
  );
}

function findAssignedMember(
  store: MemoryStore,
  userId: string,
): Member | undefined {
  const member = store.members.get(userId);
  return member?.status === 'removed' ? undefined : member;
}

/** Applies `change` in each store that the caller owns. */
function changeEmployee(
  database: MemoryDatabase,
  {storeId, userId}: {storeId: string; userId: string},
  caller: Caller,
  change: (store: MemoryStore, employee: Member) => Member | undefined,
): void {
  const employee = database
    .requireMember(storeId, caller, 'owner')
    .store.members.get(userId);
  if (!employee) {
    throw new AppError('employeeNotFound', `User ${userId} is not a member`);
  }
  for (const store of listOwnedStores(database, caller)) {
    const member = change(store, employee);
    if (
      member &&
      !isActiveOwner(member) &&
      [store.creatorId, caller.userId].includes(userId)
    ) {
      const code =
        userId === store.creatorId
          ? 'creatorProtected'
          : 'cannotChangeOwnAccess';
      throw new AppError(
        code,
        `The access of user ${userId} cannot be lowered`,
      );
    }
    if (member) {
      database.saveMember(member);
    }
  }
}

export const EMPLOYEE_CALLABLES: MemoryCallables = {
  listEmployees(database, {storeId}, caller) {
    const {store} = database.requireMember(storeId, caller, 'owner');
    const employees = [...store.members.values()]
      .filter(({status}) => status !== 'removed')
      .map(({storeId: _, status, ...member}) => ({
        ...member,
        active: status === 'active',
        isCreator: member.userId === store.creatorId,
        storeIds: listOwnedStores(database, caller)
          .filter(owned => findAssignedMember(owned, member.userId))
          .map(owned => owned.storeId),
      }));
    return {
      employees: employees.sort((a, b) =>
        a.displayName.localeCompare(b.displayName),
      ),
    };
  },

  inviteEmployee(database, request, caller) {
    const {
      email,
      role,
      grants,
      displayName = getDefaultDisplayName(email),
    } = request;
    const stores = request.storeIds.map(
      storeId => database.requireMember(storeId, caller, 'owner').store,
    );
    const userId = database.getOrCreateUserId(email);
    if (stores.some(store => findAssignedMember(store, userId)?.hasJoined)) {
      throw new AppError('alreadyMember', `User ${userId} has already joined`);
    }
    for (const {storeId} of stores) {
      database.saveMember({
        storeId,
        userId,
        email,
        displayName,
        role,
        grants,
        status: 'active',
        hasJoined: false,
      });
    }
    return {userId, mailSent: true};
  },

  updateEmployee(database, request, caller) {
    const {userId, storeIds, displayName, role, grants} = request;
    changeEmployee(database, request, caller, (store, employee) => {
      const member = findAssignedMember(store, userId);
      if (!storeIds.includes(store.storeId)) {
        return member && {...member, status: 'removed'};
      }
      const isDeactivated = (member ?? employee).status === 'deactivated';
      const status = isDeactivated ? 'deactivated' : 'active';
      return {
        ...employee,
        storeId: store.storeId,
        displayName,
        role,
        grants,
        status,
      };
    });
    return {};
  },

  setEmployeeActive(database, request, caller) {
    changeEmployee(database, request, caller, store => {
      const member = findAssignedMember(store, request.userId);
      return (
        member && {...member, status: request.active ? 'active' : 'deactivated'}
      );
    });
    return {};
  },
};

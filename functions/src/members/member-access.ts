import {isActiveOwner} from '../../../src/domain/member';
import type {Member} from '../../../src/models/member.model';
import {AppError} from '../../../src/utils/app-error';
import {getMemberRef, listUserMembers} from './member.repository';

async function requireMemberMatching(
  storeId: string,
  userId: string,
  isAllowed: (member: Member) => boolean,
): Promise<Member> {
  const member = (await getMemberRef(storeId, userId).get()).data();
  if (!member || !isAllowed(member)) {
    throw new AppError('permissionDenied', `No access to store ${storeId}`);
  }
  return member;
}

export function requirePresentOrFormerMember(storeId: string, userId: string) {
  return requireMemberMatching(storeId, userId, () => true);
}

export function requireActiveMember(storeId: string, userId: string) {
  return requireMemberMatching(
    storeId,
    userId,
    ({status}) => status === 'active',
  );
}

export function requireOwner(storeId: string, userId: string) {
  return requireMemberMatching(storeId, userId, isActiveOwner);
}

export async function listOwnedStoreIds(userId: string): Promise<string[]> {
  const members = await listUserMembers(userId);
  return members.filter(isActiveOwner).map(({storeId}) => storeId);
}

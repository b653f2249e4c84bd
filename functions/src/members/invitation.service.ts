import {DAY_MS} from '../../../src/domain/day';
import {getDefaultDisplayName} from '../../../src/domain/member';
import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import {AppError} from '../../../src/utils/app-error';
import {getOrCreateUserId} from '../accounts/account.repository';
import type {Caller} from '../auth/caller';
import {firestore} from '../firebase';
import type {Mailer} from '../mail/mailer';
import {createInvitationMessage} from '../mail/messages';
import {consumeRateLimit, type RateLimit} from '../rate-limit';
import {
  INVITATIONS_PER_ADDRESS_PER_DAY,
  INVITATIONS_PER_OWNER_PER_DAY,
} from '../settings';
import {getStoreName} from '../stores/store.repository';
import {requireOwner} from './member-access';
import {getMemberRef} from './member.repository';
import {updateRoleClaim} from './role-claim';

const OWNER_LIMIT: RateLimit = {
  name: 'invitationsPerOwner',
  maxCount: INVITATIONS_PER_OWNER_PER_DAY,
  windowMs: DAY_MS,
};
const ADDRESS_LIMIT: RateLimit = {
  name: 'invitationsPerAddress',
  maxCount: INVITATIONS_PER_ADDRESS_PER_DAY,
  windowMs: DAY_MS,
};

type Invitation = ApiRequest<'inviteEmployee'>;

function addMembers(invitation: Invitation, userId: string): Promise<void> {
  const {storeIds, email, role, grants} = invitation;
  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...storeIds.map(storeId => getMemberRef(storeId, userId)),
    );
    const isAlreadyMember = snapshots
      .map(snapshot => snapshot.data())
      .some(member => member?.hasJoined && member.status !== 'removed');
    if (isAlreadyMember) {
      throw new AppError(
        'alreadyMember',
        `User ${userId} has already joined one of storeIds`,
      );
    }
    for (const storeId of storeIds) {
      transaction.set(getMemberRef(storeId, userId), {
        storeId,
        userId,
        email,
        displayName: invitation.displayName ?? getDefaultDisplayName(email),
        role,
        grants,
        status: 'active',
        hasJoined: false,
      });
    }
  });
}

export async function inviteEmployee(
  invitation: Invitation,
  caller: Caller,
  mailer: Mailer,
): Promise<ApiResponse<'inviteEmployee'>> {
  const {storeIds, email, language} = invitation;
  await Promise.all(storeIds.map(storeId => requireOwner(storeId, caller.uid)));
  await consumeRateLimit(OWNER_LIMIT, caller.email);
  await consumeRateLimit(ADDRESS_LIMIT, email);

  const userId = await getOrCreateUserId(email);
  await addMembers(invitation, userId);
  await updateRoleClaim(userId);

  const message = createInvitationMessage(email, language, {
    inviterEmail: caller.email,
    storeNames: await Promise.all(storeIds.map(getStoreName)),
  });
  return {userId, mailSent: await mailer.sendMail(message)};
}

import {auth} from '../firebase';
import {listUserMembers} from './member.repository';

/**
 * Sets the `role` claim to the person's highest role in any store. A token can
 * be an hour stale, so nothing authorises by it: member documents do.
 */
export async function updateRoleClaim(userId: string): Promise<void> {
  const roles = (await listUserMembers(userId))
    .filter(({status}) => status === 'active')
    .map(({role}) => role);
  const role = roles.includes('owner') ? 'owner' : roles[0];
  await auth.setCustomUserClaims(userId, {role});
}

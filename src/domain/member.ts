import {LIMITS} from '../models/limits';
import type {Member} from '../models/member.model';

export function isActiveOwner(member: Member | undefined): boolean {
  return member?.status === 'active' && member.role === 'owner';
}

export function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), LIMITS.nameLength));
}

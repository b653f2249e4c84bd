import {randomUUID} from 'node:crypto';

export const JAKARTA_UTC_OFFSET_MINUTES = 420;

export function createEmail(prefix = 'user'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

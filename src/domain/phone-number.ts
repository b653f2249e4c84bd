import {phoneSchema} from '../models/common.model';
import type {ParseResult} from './parse-number';

const INDONESIA_PREFIX = '+62';
// Includes the dashes and direction marks that come with a number copied from a contact.
const SEPARATORS =
  /[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069-]/g;

/** Returns E.164. A number without a country code is Indonesian. */
export function parsePhoneNumber(
  text: string,
): ParseResult<string, 'phoneInvalid'> {
  const compact = text
    .replace('(0)', '')
    .replace(SEPARATORS, '')
    .replace(/^00/, '+');
  const isForeign =
    compact.startsWith('+') && !compact.startsWith(INDONESIA_PREFIX);
  const value = isForeign
    ? compact
    : compact.replace(/^(?:\+?62)?0?/, INDONESIA_PREFIX);
  return phoneSchema.safeParse(value).success
    ? {ok: true, value}
    : {ok: false, code: 'phoneInvalid'};
}

/** Shows an Indonesian number as it is dialled there: `0812-3456-7890`. */
export function formatPhoneNumber(phone: string): string {
  if (!phone.startsWith(INDONESIA_PREFIX)) {
    return phone;
  }
  return phone
    .replace(INDONESIA_PREFIX, '0')
    .replace(/^(\d{4})(\d{4})(\d+)$/, '$1-$2-$3');
}

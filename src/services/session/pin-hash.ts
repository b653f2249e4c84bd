import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, randomBytes} from '@noble/hashes/utils.js';

/**
 * Hermes has no JIT, and no count would protect 10,000 possible PINs from
 * someone who can read the app's storage. The wait between attempts does that job.
 */
const ITERATION_COUNT = 250;
const SALT_BYTE_COUNT = 16;

/** PBKDF2-HMAC-SHA256. `salt` and `hash` are hexadecimal. */
export interface PinHash {
  salt: string;
  iterationCount: number;
  hash: string;
}

function deriveHash(pin: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, pin, hexToBytes(salt), {c: iterationCount}));
}

export function createPinHash(pin: string): PinHash {
  const salt = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  return {
    salt,
    iterationCount: ITERATION_COUNT,
    hash: deriveHash(pin, salt, ITERATION_COUNT),
  };
}

export function matchesPinHash(
  pin: string,
  {salt, iterationCount, hash}: PinHash,
): boolean {
  return deriveHash(pin, salt, iterationCount) === hash;
}

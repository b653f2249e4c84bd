import {matchesPinHash} from '../../../src/services/session/pin-hash';

/** Of the PIN 2580, by Node's crypto.pbkdf2Sync. */
const PIN_HASH = {
  salt: '000102030405060708090a0b0c0d0e0f',
  iterationCount: 250,
  hash: '75e7c6cd1c38aaeb449b89a768f174385e20e67fae310cccee1a6c099029aef4',
};

export function runProbe() {
  return ['2580', '2581'].map(pin => matchesPinHash(pin, PIN_HASH));
}

export const expected = [true, false];

import {encode} from 'uqr';
import {calculateQrisChecksum} from '../../../src/domain/qris';

export function runProbe() {
  return {
    checksum: calculateQrisChecksum('123456789'),
    moduleCount: encode('Toko Contoh', {border: 0}).size,
  };
}

export const expected = {checksum: '29B1', moduleCount: 21};

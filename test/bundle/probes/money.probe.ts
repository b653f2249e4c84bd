import {
  allocateProportionally,
  applyRate,
  multiplyPrice,
} from '../../../src/domain/arithmetic';
import {formatMoney, formatQuantity} from '../../../src/domain/format-number';
import {parseMoney, parseQuantity} from '../../../src/domain/parse-number';
import {moneySchema} from '../../../src/models/common.model';

export function runProbe() {
  return {
    formattedMoney: formatMoney(1_234_567_890, 'IDR'),
    formattedQuantity: formatQuantity(250, 'id'),
    parsedMoney: parseMoney('Rp17.500,-', 'IDR').value,
    parsedQuantity: parseQuantity('0,25').value,
    halfRoundedUp: multiplyPrice(500, 1001),
    // The intermediate product exceeds 2^53.
    largeTax: applyRate(9_000_000_000_050, 1100),
    allocation: allocateProportionally(100, [1, 1, 1]),
    isFractionValid: moneySchema.safeParse(0.5).success,
  };
}

export const expected = {
  formattedMoney: 'Rp1.234.567.890',
  formattedQuantity: '0,25',
  parsedMoney: 17_500,
  parsedQuantity: 250,
  halfRoundedUp: 501,
  largeTax: 990_000_000_006,
  allocation: [34, 33, 33],
  isFractionValid: false,
};

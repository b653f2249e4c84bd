import type {Currency, Money} from '../models/common.model';

interface CurrencyFormat {
  symbol: string;
  decimalCount: number;
  groupSeparator: string;
  decimalMark: string;
  /** In the smallest unit, largest first. */
  banknotes: readonly Money[];
  coins: readonly Money[];
}

const CENTS = {decimalCount: 2, groupSeparator: ',', decimalMark: '.'};

export const CURRENCY_FORMATS: Record<Currency, CurrencyFormat> = {
  IDR: {
    symbol: 'Rp',
    decimalCount: 0,
    groupSeparator: '.',
    decimalMark: ',',
    banknotes: [100_000, 50_000, 20_000, 10_000, 5000, 2000, 1000],
    coins: [500, 200, 100],
  },
  USD: {
    ...CENTS,
    symbol: '$',
    banknotes: [10_000, 5000, 2000, 1000, 500, 100],
    coins: [25, 10, 5, 1],
  },
  SGD: {
    ...CENTS,
    symbol: 'S$',
    banknotes: [10_000, 5000, 1000, 500, 200],
    coins: [100, 50, 20, 10, 5],
  },
  MYR: {
    ...CENTS,
    symbol: 'RM',
    banknotes: [10_000, 5000, 2000, 1000, 500, 100],
    coins: [50, 20, 10, 5],
  },
  EUR: {
    symbol: '€',
    decimalCount: 2,
    groupSeparator: '.',
    decimalMark: ',',
    banknotes: [10_000, 5000, 2000, 1000, 500],
    coins: [200, 100, 50, 20, 10, 5, 2, 1],
  },
};

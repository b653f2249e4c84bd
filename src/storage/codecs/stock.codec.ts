import type {LedgerEntry} from '../../domain/stock-entry';
import type {Valuation} from '../../domain/valuation';
import {defineCodec} from './row.codec';

export const LEDGER_CODEC = defineCodec({
  encode: (
    {
      at,
      id,
      type,
      employeeId,
      qty,
      qtyChange,
      balanceAfter,
      ...others
    }: LedgerEntry,
    dictionary,
  ) => [
    id,
    qty,
    balanceAfter,
    // The difference is 0 except on a count and on an entry that moves no stock.
    dictionary.add([type, employeeId, qtyChange - qty, others]),
  ],
  decode(at, [id, qty, balanceAfter, shared], dictionary) {
    const [type, employeeId, qtyDifference, others] = dictionary.get(shared);
    const qtyChange = qty + qtyDifference;
    return {at, id, type, employeeId, qty, qtyChange, balanceAfter, ...others};
  },
});

export const VALUATION_CODEC = defineCodec({
  encode: ({at, id, averageCost, ...others}: Valuation, dictionary) => [
    id,
    averageCost,
    dictionary.add(others),
  ],
  decode: (at, [id, averageCost, others], dictionary) => ({
    at,
    id,
    averageCost,
    ...dictionary.get(others),
  }),
});

import {listShifts} from '../../src/services/shifts/shift-summary.service';
import {createRandomHistory} from './random-history';

const SEEDS = [1, 3, 6];

/** The cash that `record` put into a drawer. `records` are in time order. */
function calculateDrawerCash(record, records) {
  const listEvents = (kind, targetId) =>
    records.filter(
      other => other.kind === kind && other.target.id === targetId,
    );
  const getCashPaid = (payment, paymentId) => {
    const correction = records.findLast(other => other.paymentId === paymentId);
    return (correction?.method ?? payment).methodType === 'cash'
      ? payment.amount
      : 0;
  };
  const getBookCash = (cashBookId, amount) =>
    cashBookId === 'cash' ? amount : 0;
  const isCancelled = ['entryCancellation', 'purchaseCancellation'].some(
    kind => listEvents(kind, record.id).length > 0,
  );
  const isRepeatedVoid =
    record.kind === 'void' &&
    listEvents('void', record.target.id)[0] !== record;
  if (isCancelled || isRepeatedVoid) {
    return 0;
  }
  switch (record.kind) {
    case 'sale':
      return sumAmounts(
        record.payments.map((payment, index) =>
          getCashPaid(payment, `${record.id}:00${index}`),
        ),
      );
    case 'payment':
      return getCashPaid(record.payment, record.id);
    case 'void':
    case 'return':
    case 'refund':
      return -sumAmounts(
        record.refunds
          .filter(refund => refund.methodType === 'cash')
          .map(refund => refund.amount),
      );
    case 'purchase':
    case 'supplierPayment':
      return -getBookCash(record.payment?.cashBookId, record.payment?.amount);
    case 'cashEntry':
    case 'capitalEntry':
      return getBookCash(
        record.cashBookId,
        ['income', 'capital_in'].includes(record.type)
          ? record.amount
          : -record.amount,
      );
    case 'bookTransfer':
      return (
        getBookCash(record.targetBookId, record.amount) -
        getBookCash(record.cashBookId, record.amount)
      );
    default:
      return 0;
  }
}

function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

function replayExpectedCash(opening, records) {
  const events = records.filter(record => record.target?.id === opening.id);
  const closedAt =
    events.findLast(({kind}) => kind === 'shiftClose')?.closedAt ?? Infinity;
  const isDuringShift = ({at, effectiveAt}) =>
    !effectiveAt && at > opening.at && at <= closedAt;
  const movements = events.filter(
    record => record.kind === 'shiftCash' && isDuringShift(record),
  );
  const ownRecords = records.filter(
    record =>
      record.employeeId === opening.employeeId &&
      record.deviceCode === opening.deviceCode &&
      isDuringShift(record),
  );
  return sumAmounts([
    opening.openingFloat,
    ...movements.map(movement => movement.amount),
    ...ownRecords.map(record => calculateDrawerCash(record, records)),
  ]);
}

test.each(SEEDS)(
  "each shift's expected cash equals a plain replay of random history %i",
  async seed => {
    const history = await createRandomHistory(seed, 300);
    const records = [...history.records].sort((a, b) => a.at - b.at);
    const expected = records
      .filter(record => record.kind === 'shiftOpen')
      .map(opening => replayExpectedCash(opening, records))
      .reverse();
    expect(expected).not.toHaveLength(0);

    for (const context of [history.owner, history.secondOwner]) {
      const {rows} = await listShifts(context, {}, {limit: Infinity});
      expect(rows.map(({totals}) => totals.expected)).toEqual(expected);
    }
  },
);

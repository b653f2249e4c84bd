import {scale} from './plain-arithmetic';
import {createPlainSales} from './plain-sales';
import {createPlainStock, findFirstCosts} from './plain-stock';

const CANCELLATION_KINDS = [
  'stockCancellation',
  'purchaseCancellation',
  'entryCancellation',
];
/** The offset of every store that is replayed. */
const UTC_OFFSET_MS = 7 * 3_600_000;
const LOSS_REASONS = ['damaged', 'lost', 'expired'];
const FLOW_NAMES = {
  purchase: 'stockPurchased',
  transfer_in: 'stockTransferred',
  transfer_out: 'stockTransferred',
};

function sortByTime(records) {
  const getTime = record =>
    record.type === 'opening' ? 0 : (record.effectiveAt ?? record.at);
  return [...records].sort(
    (a, b) =>
      getTime(a) - getTime(b) || Number(a.id > b.id) - Number(a.id < b.id),
  );
}

/** Gives each line of a count a record of its own, at the time it was counted. */
function splitCounts(records) {
  return records.flatMap(record =>
    record.type === 'count'
      ? record.lines.map(line => ({
          ...record,
          ...(line.countedAt && {
            at: line.countedAt,
            day: new Date(line.countedAt + UTC_OFFSET_MS)
              .toISOString()
              .slice(0, 10),
          }),
          lines: [line],
        }))
      : record,
  );
}

function dropCancelled(records) {
  const cancelledIds = new Set(
    records
      .filter(({kind}) => CANCELLATION_KINDS.includes(kind))
      .map(({target}) => target.id),
  );
  return records.filter(
    ({id, target}) => !cancelledIds.has(id) && !cancelledIds.has(target?.id),
  );
}

/**
 * Plays one store's records once, in time order, with no index and no stored
 * total. `facts` are what reports add up: each has a `day`, an `employeeId`, keys
 * such as `productId` or `cashBookId`, and amounts.
 */
export function replayRecords(allRecords) {
  const records = sortByTime(splitCounts(dropCancelled(allRecords)));
  const facts = [];
  const addFact = ({day, employeeId}, fields) =>
    facts.push({day, employeeId, ...fields});
  const stock = createPlainStock(findFirstCosts(records));
  const {sales, handlers: saleHandlers} = createPlainSales(
    records,
    stock,
    addFact,
  );

  function moveStock(record, {productId, qty, untracked}, index) {
    const product = stock.getProduct(productId);
    const stockBefore = product.stock;
    if (record.type === 'purchase' || record.type === 'transfer_in') {
      const costLine = records.find(
        ({id, kind}) => id === record.id && kind !== record.kind,
      )?.lines[index];
      const hasCost = costLine !== undefined && costLine.unitCost !== null;
      if (hasCost || !untracked) {
        stock.receiveGoods(
          productId,
          qty,
          hasCost
            ? BigInt(costLine.qty ?? qty) * BigInt(costLine.unitCost)
            : null,
          !untracked,
        );
      }
    } else {
      product.stock = record.type === 'count' ? qty : product.stock + qty;
    }
    const change = product.stock - stockBefore;
    const isLoss =
      change < 0 &&
      (record.type === 'count' || LOSS_REASONS.includes(record.reason));
    addFact(record, {
      productId,
      [FLOW_NAMES[record.type] ?? 'stockAdjusted']: change,
      stockLoss: isLoss ? scale(-change, product.cost ?? 0, 1000) : 0,
    });
  }

  function bookEntry(record, cash) {
    const {cashBookId, category} = record;
    addFact(record, {
      cashBookId,
      category,
      cash,
      otherIncome: Math.max(0, cash),
      expenses: Math.max(0, -cash),
    });
  }

  function paySupplier(record) {
    if (record.payment) {
      addFact(record, {
        cashBookId: record.payment.cashBookId,
        cash: -record.payment.amount,
      });
    }
  }

  const handlers = {
    ...saleHandlers,
    stockMovement: record =>
      record.lines.forEach((line, index) => moveStock(record, line, index)),
    cost(record) {
      for (const {productId, unitCost} of record.type === 'transfer'
        ? []
        : record.lines) {
        const product = stock.getProduct(productId);
        // A product starts at its first cost, which no later opening cost replaces.
        if (record.type === 'edit') {
          product.cost = unitCost ?? product.cost;
        }
      }
    },
    purchase: paySupplier,
    supplierPayment: paySupplier,
    cashEntry: record =>
      bookEntry(
        record,
        record.type === 'income' ? record.amount : -record.amount,
      ),
    capitalEntry: record =>
      addFact(record, {
        cashBookId: record.cashBookId,
        cash: record.type === 'capital_in' ? record.amount : -record.amount,
      }),
    bookTransfer(record) {
      addFact(record, {cashBookId: record.cashBookId, cash: -record.amount});
      addFact(record, {cashBookId: record.targetBookId, cash: record.amount});
    },
    shiftBooking(record) {
      const latestBooking = records.findLast(
        ({kind, sourceId}) =>
          kind === 'shiftBooking' && sourceId === record.sourceId,
      );
      if (record === latestBooking && record.amount !== 0) {
        bookEntry(record, record.amount);
      }
    },
  };
  records.forEach(record => handlers[record.kind]?.(record));

  const entities = {};
  for (const {kind, recordId, set} of records
    .filter(record => record.set)
    .sort((a, b) => a.rev - b.rev || (a.id < b.id ? -1 : 1))) {
    Object.assign(((entities[kind] ??= {})[recordId] ??= {}), set);
  }
  return {facts, sales, products: stock.products, entities};
}

/** Adds up the amounts `names` over `facts`. */
export function sumFacts(facts, names) {
  return Object.fromEntries(
    names.map(name => [
      name,
      facts.reduce((total, fact) => total + (fact[name] ?? 0), 0),
    ]),
  );
}

/** `sumFacts` for each value of the key `keyName`, leaving out rows that are all 0. */
export function sumFactsBy(facts, keyName, names) {
  const keys = [...new Set(facts.map(fact => fact[keyName]))].filter(
    key => key !== undefined,
  );
  return dropZeroRows(
    keys.map(key => [
      key,
      sumFacts(
        facts.filter(fact => fact[keyName] === key),
        names,
      ),
    ]),
  );
}

export function dropZeroRows(entries) {
  return Object.fromEntries(
    entries.filter(([, amounts]) => Object.values(amounts).some(Boolean)),
  );
}

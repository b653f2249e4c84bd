import {divide, scale, shareByLargestRemainder, sum} from './plain-arithmetic';

const toBaseQty = (line, qty) => scale(qty, line.unitFactor ?? 1000, 1000);

function shareSale(sale) {
  const amounts = sale.lines.map(
    line =>
      (line.fixedAmount ?? scale(line.qty, line.price, 1000)) - line.discount,
  );
  const discounts = shareByLargestRemainder(sale.discount, amounts);
  const netAmounts = amounts.map((amount, index) => amount - discounts[index]);
  const taxable = netAmounts.map((amount, index) =>
    sale.lines[index].taxExempt ? 0 : amount,
  );
  const tax = scale(
    sum(taxable),
    sale.taxRate,
    10000 + (sale.taxIncluded ? sale.taxRate : 0),
  );
  return shareByLargestRemainder(tax, taxable).map((lineTax, index) => ({
    tax: lineTax,
    revenue: netAmounts[index] - (sale.taxIncluded ? lineTax : 0),
  }));
}

/** Handlers, by record kind, for sales and all that follows them. */
export function createPlainSales(records, stock, addFact) {
  const sales = {};
  const voidedIds = new Set(
    records.filter(({kind}) => kind === 'void').map(({target}) => target.id),
  );
  const correctedMethods = Object.fromEntries(
    records
      .filter(({kind}) => kind === 'paymentCorrection')
      .map(({paymentId, method}) => [paymentId, method]),
  );

  function takePayment(sale, record, paymentId, payment) {
    const {methodId, cashBookId} = correctedMethods[paymentId] ?? payment;
    sale.paid += payment.amount;
    sale.methodIds.add(methodId);
    addFact(record, {
      methodId,
      cashBookId,
      cash: payment.amount,
      received: payment.amount,
    });
  }

  function applyRefunds(sale, record) {
    for (const {methodId, cashBookId, amount} of record.refunds) {
      sale.refunded += amount;
      addFact(record, {methodId, cashBookId, cash: -amount, received: -amount});
    }
  }

  /** Adds a fact unless the sale is voided, at whatever time. */
  function addRevenueFact(sale, record, amounts) {
    if (!voidedIds.has(sale.record.id)) {
      addFact(record, {...amounts, saleId: sale.record.id});
    }
  }

  function takeGoods(record, line) {
    const parts =
      line.components ??
      (line.productId
        ? [{productId: line.productId, qty: 1000, tracked: line.tracked}]
        : []);
    return parts.map(part => {
      const product = stock.getProduct(part.productId);
      const qty = part.tracked
        ? scale(toBaseQty(line, line.qty), part.qty, 1000)
        : 0;
      product.stock -= qty;
      addFact(record, {productId: part.productId, stockSold: -qty});
      return {...part, unitCost: product.cost};
    });
  }

  function restoreGoods(record, line, untilQty) {
    for (const part of line.parts.filter(({tracked}) => tracked)) {
      const qty =
        scale(toBaseQty(line, untilQty), part.qty, 1000) -
        scale(toBaseQty(line, line.returned), part.qty, 1000);
      stock.restoreGoods(part.productId, qty, part.unitCost);
      addFact(record, {productId: part.productId, stockSold: qty});
    }
  }

  function openSale(record) {
    const charge = record.total + (record.rounding ?? 0);
    return (sales[record.id] = {
      record,
      charge,
      paid: 0,
      refunded: 0,
      writtenOff: 0,
      isVoid: false,
      lines: [],
      methodIds: new Set(),
    });
  }

  function applySale(record) {
    const sale = openSale(record);
    const shares = shareSale(record);
    record.lines.forEach((line, index) => {
      const parts = takeGoods(record, line);
      const hasCost =
        parts.length > 0 && parts.every(part => part.unitCost !== null);
      const unitCost = hasCost
        ? divide(
            parts.reduce(
              (total, part) => total + BigInt(part.qty) * BigInt(part.unitCost),
              0n,
            ),
            1000,
          )
        : 0;
      const itemQty = toBaseQty(line, line.qty);
      sale.lines.push({
        ...line,
        ...shares[index],
        parts,
        unitCost,
        returned: 0,
      });
      addRevenueFact(sale, record, {
        productId: line.productId ?? '',
        ...shares[index],
        itemQty,
        costOfGoods: scale(itemQty, unitCost, 1000),
        uncostedLineCount: hasCost ? 0 : 1,
      });
    });
    addRevenueFact(sale, record, {saleCount: 1, otherIncome: record.rounding});
    record.payments.forEach((payment, index) =>
      takePayment(sale, record, `${record.id}:00${index}`, payment),
    );
  }

  function returnLine(sale, record, {lineIndex, qty, damaged}) {
    const line = sale.lines[lineIndex];
    const untilQty = Math.min(line.qty, line.returned + qty);
    const calculateIncrement = getRunningTotal =>
      getRunningTotal(untilQty) - getRunningTotal(line.returned);
    const calculateShare = whole =>
      calculateIncrement(returned => scale(whole, returned, line.qty));
    const tax = calculateShare(line.tax);
    const revenue = sale.record.taxIncluded
      ? calculateShare(line.revenue + line.tax) - tax
      : calculateShare(line.revenue);
    const cost = calculateIncrement(returned =>
      scale(toBaseQty(line, returned), line.unitCost, 1000),
    );
    const itemQty = calculateIncrement(returned => toBaseQty(line, returned));
    addRevenueFact(sale, record, {
      productId: line.productId ?? '',
      revenue: -revenue,
      tax: -tax,
      costOfGoods: -cost,
      itemQty: -itemQty,
    });
    if (damaged) {
      addFact(record, {stockLoss: cost});
    } else {
      restoreGoods(record, line, untilQty);
    }
    line.returned = untilQty;
    sale.charge -= revenue + tax;
  }

  const eventHandlers = {
    payment: (sale, record) =>
      takePayment(sale, record, record.id, record.payment),
    refund: applyRefunds,
    writeOff(sale, record) {
      sale.writtenOff += record.amount;
      addFact(record, {expenses: record.amount});
    },
    void(sale, record) {
      if (!sale.isVoid) {
        Object.assign(sale, {isVoid: true, charge: 0});
        sale.lines.forEach(line => restoreGoods(record, line, line.qty));
        applyRefunds(sale, record);
      }
    },
    return(sale, record) {
      applyRefunds(sale, record);
      const isAllReturned = () =>
        sale.lines.every(line => line.returned === line.qty);
      if (sale.isVoid || isAllReturned()) {
        return;
      }
      [...record.lines]
        .sort((a, b) => a.lineIndex - b.lineIndex)
        .forEach(line => returnLine(sale, record, line));
      if (isAllReturned()) {
        sale.charge -= sale.record.rounding;
        addRevenueFact(sale, record, {otherIncome: -sale.record.rounding});
      }
    },
  };

  function applyEvent(record) {
    const sale = sales[record.target.id];
    if (sale) {
      eventHandlers[record.kind](sale, record);
      const recovered = Math.max(
        0,
        sale.writtenOff - Math.max(0, sale.charge - sale.paid),
      );
      sale.writtenOff -= recovered;
      addFact(record, {expenses: -recovered});
    }
  }

  const handlers = {
    sale: applySale,
    openingDebt: openSale,
    ...Object.fromEntries(
      Object.keys(eventHandlers).map(kind => [kind, applyEvent]),
    ),
  };
  return {sales, handlers};
}

export function describeSale({charge, paid, refunded, writtenOff, isVoid}) {
  const owed = Math.max(0, charge - paid - writtenOff);
  const dueBack = Math.min(paid, Math.max(0, paid - charge)) - refunded;
  const openStatus = paid > 0 ? 'partial' : 'unpaid';
  const paymentStatus = owed > 0 ? openStatus : 'paid';
  return {
    status: isVoid ? 'void' : paymentStatus,
    paid,
    owed,
    refunded,
    refundDue: Math.max(0, dueBack),
    overRefunded: Math.max(0, -dueBack),
  };
}

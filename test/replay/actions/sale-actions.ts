import {calculateQuantityForAmount} from '../../../src/domain/arithmetic';
import {isSaleRoot} from '../../../src/domain/sale-state';
import {saveCustomer} from '../../../src/services/customer.service';
import {
  addOpeningDebt,
  repayDebts,
  writeOffDebt,
} from '../../../src/services/debt.service';
import {
  addPayment,
  correctPayment,
  settleRefundDue,
} from '../../../src/services/payment.service';
import {returnGoods} from '../../../src/services/return.service';
import {completeSale, getSale} from '../../../src/services/sale.service';
import {voidSale} from '../../../src/services/void.service';
import {UNSETTLED_SALES} from '../../../src/storage/lists';
import {GROUPS} from '../../../src/storage/record-groups';
import {TABLES} from '../../../src/storage/tables';

export function createSaleActions(context, inputs) {
  const {
    nextInt,
    nextBoolean,
    pickItem,
    createOptional,
    createList,
    pickEntity,
    pickGroup,
    createQty,
    createAmount,
  } = inputs;
  const pickCustomerId = () => pickEntity(TABLES.customers).id;
  const pickMethodId = () => pickItem(['cash', 'cash', 'qris', 'transfer']);
  const pickSale = () =>
    pickGroup(GROUPS.sales, ({records}) => records.some(isSaleRoot));
  const pickUnsettledSale = field =>
    pickGroup(UNSETTLED_SALES, sale => sale[field] > 0);
  const createTender = () => ({
    methodId: pickMethodId(),
    amount: createAmount(),
  });
  const createDiscount = () =>
    createOptional(0.2, () =>
      nextBoolean(0.5)
        ? {type: 'amount', amount: nextInt(1, 9000)}
        : {type: 'percent', rate: nextInt(1, 10_000)},
    );

  function createSaleLine() {
    const {id, name, unit, sellPrice, taxExempt} = pickEntity(TABLES.products);
    const line = {
      productId: nextBoolean(0.05) ? null : id,
      name,
      unit,
      taxExempt,
      price: sellPrice,
      qty: createQty(),
      discount: createDiscount(),
    };
    if (nextBoolean(0.1)) {
      return {
        ...line,
        fixedAmount: 10_000,
        qty: calculateQuantityForAmount(10_000, sellPrice),
      };
    }
    return {
      ...line,
      unitFactor: createOptional(0.15, () => pickItem([1500, 12_000])),
    };
  }

  const completeRandomSale = () =>
    completeSale(context, {
      saleId: context.createId(),
      lines: createList(createSaleLine),
      discount: createDiscount(),
      ...(nextBoolean(0.4)
        ? {
            customerId: pickCustomerId(),
            tenders: nextBoolean(0.5) ? [createTender()] : [],
          }
        : {
            tenders: [
              ...(nextBoolean(0.2) ? [createTender()] : []),
              {methodId: 'cash', amount: 10_000_000},
            ],
          }),
    });

  async function returnSomeGoods() {
    const sale = await pickSale();
    const {root, returnedQuantities} = await getSale(context, sale);
    const remainingLines = (root.lines ?? [])
      .map(({qty}, lineIndex) => ({
        lineIndex,
        qty: qty - (returnedQuantities[lineIndex] ?? 0),
        damaged: nextBoolean(0.3),
      }))
      .filter(({qty}) => qty > 0);
    const line = pickItem(remainingLines);
    const lines = nextBoolean(0.3)
      ? remainingLines
      : [{...line, qty: nextInt(1, line.qty)}];
    return returnGoods(context, sale, {
      lines,
      reason: 'Random',
      refundMethodId: pickMethodId(),
    });
  }

  return {
    sell: [12, completeRandomSale],
    returnGoods: [4, returnSomeGoods],
    voidSale: [2, async () => voidSale(context, await pickSale(), 'Random')],
    addPayment: [
      3,
      async () =>
        addPayment(context, await pickUnsettledSale('owed'), createTender()),
    ],
    settleRefundDue: [
      1,
      async () =>
        settleRefundDue(
          context,
          await pickUnsettledSale('refundDue'),
          pickMethodId(),
        ),
    ],
    writeOffDebt: [
      1,
      async () => writeOffDebt(context, await pickUnsettledSale('owed'), ''),
    ],
    correctPayment: [
      1,
      async () => {
        const sale = await pickSale();
        return correctPayment(
          context,
          sale,
          pickItem((await getSale(context, sale)).payments).id,
          pickMethodId(),
        );
      },
    ],
    repayDebts: [
      2,
      () => repayDebts(context, pickCustomerId(), createTender()),
    ],
    addOpeningDebt: [
      1,
      () =>
        addOpeningDebt(context, {
          customerId: pickCustomerId(),
          amount: createAmount(),
        }),
    ],
    createCustomer: [
      1,
      () => saveCustomer(context, {name: `Customer ${nextInt(1, 99)}`}),
    ],
  };
}

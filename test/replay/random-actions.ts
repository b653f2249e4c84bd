import {calculateQuantityForAmount} from '../../src/domain/arithmetic';
import {addDays} from '../../src/domain/day';
import {isSaleRoot} from '../../src/domain/sale-state';
import {saveCashBook} from '../../src/services/cash-book.service';
import {
  cancelCashEntry,
  recordCapitalEntry,
  recordCashEntry,
  transferBetweenBooks,
} from '../../src/services/cash-entry.service';
import {saveCustomer} from '../../src/services/customer.service';
import {
  addOpeningDebt,
  repayDebts,
  writeOffDebt,
} from '../../src/services/debt.service';
import {
  addPayment,
  correctPayment,
  settleRefundDue,
} from '../../src/services/payment.service';
import {createProduct, updateProduct} from '../../src/services/product.service';
import {
  cancelPurchase,
  payPurchase,
  recordPurchase,
} from '../../src/services/purchase.service';
import {resolveEffectiveAt} from '../../src/services/records';
import {returnGoods} from '../../src/services/return.service';
import {completeSale, getSale} from '../../src/services/sale.service';
import {updateSettings} from '../../src/services/settings.service';
import {listShifts} from '../../src/services/shifts/shift-summary.service';
import {
  bookShiftAmount,
  cancelShiftBooking,
  closeShift,
  findOpenShift,
  openShift,
  recordCashMovement,
  saveClosingNote,
} from '../../src/services/shifts/shift.service';
import {adjustStock, recordStockCount} from '../../src/services/stock.service';
import {transferStock} from '../../src/services/stock-transfer.service';
import {getToday} from '../../src/services/store-context';
import {saveSupplier} from '../../src/services/supplier.service';
import {voidSale} from '../../src/services/void.service';
import {UNSETTLED_SALES} from '../../src/storage/lists';
import {GROUPS} from '../../src/storage/record-groups';
import {TABLES} from '../../src/storage/tables';
import {AppError} from '../../src/utils/app-error';

/** What random input can rightly be refused with. Any other error fails the test. */
const EXPECTED_REFUSALS = [
  'nothingToPick',
  'permissionDenied',
  'customerRequired',
  'nonCashOverpayment',
  'nothingOwed',
  'noRefundDue',
  'saleVoided',
  'returnExceedsSale',
  'alreadyCancelled',
  'paymentExceedsOwed',
  'bundleNested',
  'componentRepeated',
  'bundleHasNoStock',
  'stockNotTracked',
  'notFound',
  'shiftsDisabled',
  'shiftAlreadyOpen',
  'shiftClosed',
  'shiftOpen',
  'nothingToBook',
];

function createActions(context, random, otherStore) {
  const {nextInt, nextBoolean} = random;
  const pickItem = items => {
    if (items.length === 0) {
      throw new AppError('nothingToPick', 'items is empty');
    }
    return random.pickItem(items);
  };
  const createOptional = (probability, create) =>
    nextBoolean(probability) ? create() : undefined;
  const createList = create => Array.from({length: nextInt(1, 3)}, create);
  const pickEntity = table =>
    pickItem(
      [...context.view.getTable(table).values()].sort((a, b) =>
        a.id < b.id ? -1 : 1,
      ),
    );
  const pickProductId = () => pickEntity(TABLES.products).id;
  const pickCustomerId = () => pickEntity(TABLES.customers).id;
  const pickMethodId = () => pickItem(['cash', 'cash', 'qris', 'transfer']);
  const pickDay = () =>
    addDays(getToday(context), nextBoolean(0.4) ? -nextInt(1, 3) : 0);
  // Among the newest few, so that phones often act on the same record.
  const pickGroup = async (group, filter = undefined) => {
    const {at, id} = pickItem(
      (await context.view.readPage(group, {limit: 4, filter})).rows,
    );
    return {at, id};
  };
  const pickSale = () =>
    pickGroup(GROUPS.sales, ({records}) => records.some(isSaleRoot));
  const pickUnsettledSale = field =>
    pickGroup(UNSETTLED_SALES, sale => sale[field] > 0);
  const createQty = () =>
    nextBoolean(0.6) ? nextInt(1, 6) * 1000 : nextInt(1, 4000);
  const createAmount = () => nextInt(1, 30_000);
  const createStockLine = () => ({
    productId: pickProductId(),
    qty: createQty(),
  });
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
  const createEntry = () => ({
    cashBookId: pickItem(['cash', 'bank']),
    amount: createAmount(),
    day: pickDay(),
  });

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

  const sell = () =>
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

  const pickShift = async () =>
    pickItem((await listShifts(context, {}, {limit: 4})).rows);
  // Mostly the person's own, but an owner also acts on the shifts of other phones.
  const pickOpening = async () =>
    (nextBoolean(0.8) && findOpenShift(context)) || (await pickShift()).opening;

  async function enableAndOpenShift() {
    if (context.access.role === 'owner') {
      await updateSettings(context, {shiftsEnabled: true});
    }
    return openShift(context, {openingFloat: createAmount()});
  }

  async function bookSomeShiftAmount() {
    const {opening, movements} = await pickShift();
    return bookShiftAmount(context, opening, {
      sourceId: pickItem([opening, ...movements]).id,
      cashBookId: 'cash',
      category: pickItem(['Drawer', 'Power']),
    });
  }

  /** `[weight, action]` by name. */
  return {
    sell: [12, sell],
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
    createProduct: [
      2,
      () =>
        createProduct(context, {
          name: `Product ${nextInt(1, 99)}`,
          sellPrice: createAmount(),
          trackStock: nextBoolean(0.85),
          taxExempt: nextBoolean(0.2),
          components: createOptional(0.3, () => createList(createStockLine)),
          cost: createOptional(0.6, () => nextInt(0, 20_000)),
          openingStock: createOptional(0.7, () => createQty() * 5),
        }),
    ],
    updateProduct: [
      2,
      () =>
        updateProduct(context, pickProductId(), {
          sellPrice: createOptional(0.5, createAmount),
          cost: createOptional(0.5, createAmount),
          trackStock: createOptional(0.1, () => nextBoolean(0.5)),
          components: createOptional(0.15, () =>
            nextBoolean(0.5) ? [] : [createStockLine()],
          ),
        }),
    ],
    updateSettings: [
      1,
      () =>
        updateSettings(context, {
          taxRate: pickItem([0, 1100, 1250]),
          taxIncluded: nextBoolean(0.4),
          cashRounding: pickItem([0, 100, 500, 1000]),
        }),
    ],
    adjustStock: [
      2,
      () =>
        adjustStock(context, {
          productId: pickProductId(),
          qty: createQty() * pickItem([-1, 1]),
          reason: pickItem(['damaged', 'lost', 'correction']),
        }),
    ],
    countStock: [
      2,
      () =>
        recordStockCount(
          context,
          createList(() => ({
            ...createStockLine(),
            countedAt: createOptional(
              0.5,
              () => context.clock.now() - pickItem([1, 60_000, 30 * 3_600_000]),
            ),
          })),
        ),
    ],
    transferStock: [
      otherStore ? 2 : 0,
      () => transferStock(context, otherStore, createList(createStockLine)),
    ],
    recordPurchase: [
      5,
      async () =>
        recordPurchase(context, {
          lines: createList(() => ({
            ...createStockLine(),
            unitCost: createAmount(),
            extraUnit: createOptional(0.3, () => ({
              name: 'box',
              factor: 12_000,
            })),
          })),
          supplierId: await createOptional(0.3, () =>
            saveSupplier(context, {name: 'Supplier'}),
          ),
          effectiveAt: resolveEffectiveAt(context, pickDay()),
          payment: createOptional(0.5, () => ({cashBookId: 'cash'})),
        }),
    ],
    payPurchase: [
      1,
      async () =>
        payPurchase(context, await pickGroup(GROUPS.purchases), {
          cashBookId: 'bank',
          amount: nextInt(1, 5000),
        }),
    ],
    cancelPurchase: [
      1,
      async () =>
        cancelPurchase(context, await pickGroup(GROUPS.purchases), 'Random'),
    ],
    recordCashEntry: [
      2,
      () =>
        recordCashEntry(context, {
          ...createEntry(),
          type: pickItem(['income', 'expense']),
          category: pickItem(['Rent', 'Power']),
        }),
    ],
    recordCapitalEntry: [
      1,
      () =>
        recordCapitalEntry(context, {
          ...createEntry(),
          type: pickItem(['capital_in', 'capital_out']),
        }),
    ],
    transferBetweenBooks: [
      1,
      () =>
        transferBetweenBooks(context, {
          ...createEntry(),
          cashBookId: 'cash',
          targetBookId: 'bank',
        }),
    ],
    cancelCashEntry: [
      1,
      async () =>
        cancelCashEntry(context, await pickGroup(GROUPS.cashEntries), 'Random'),
    ],
    openShift: [3, enableAndOpenShift],
    recordCashMovement: [
      1,
      async () =>
        recordCashMovement(context, await pickOpening(), {
          direction: pickItem(['in', 'out']),
          amount: createAmount(),
          note: 'Random',
        }),
    ],
    closeShift: [
      2,
      async () =>
        closeShift(context, await pickOpening(), {
          denominations: [{value: 10_000, count: nextInt(0, 9)}],
          otherAmount: createAmount(),
        }),
    ],
    saveClosingNote: [
      1,
      async () =>
        saveClosingNote(context, (await pickShift()).opening, 'Random'),
    ],
    bookShiftAmount: [2, bookSomeShiftAmount],
    cancelShiftBooking: [
      1,
      async () => {
        const {opening, bookings} = await pickShift();
        return cancelShiftBooking(
          context,
          opening,
          pickItem(bookings).sourceId,
        );
      },
    ],
    setOpeningBalance: [
      1,
      () => saveCashBook(context, {openingBalance: createAmount()}, 'cash'),
    ],
  };
}

function chooseAction(context, random, actions) {
  if (
    context.view.getTable(TABLES.products).size < 3 &&
    context.access.role === 'owner'
  ) {
    return 'createProduct';
  }
  if (context.view.getTable(TABLES.customers).size === 0) {
    return 'createCustomer';
  }
  return random.pickItem(
    Object.entries(actions).flatMap(([name, [weight]]) =>
      Array(weight).fill(name),
    ),
  );
}

/**
 * Does one thing that a user could do, through the real services. Returns the
 * action's name, or null if it was refused. `otherStore` enables transfers.
 */
export async function performRandomAction(
  context,
  random,
  otherStore = undefined,
) {
  const actions = createActions(context, random, otherStore);
  const name = chooseAction(context, random, actions);
  try {
    await actions[name][1]();
    return name;
  } catch (error) {
    if (EXPECTED_REFUSALS.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

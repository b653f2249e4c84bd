import {TABLES} from '../../src/storage/tables';
import {createCashActions} from './actions/cash-actions';
import {createRandomInputs} from './actions/random-inputs';
import {createSaleActions} from './actions/sale-actions';
import {createStockActions} from './actions/stock-actions';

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

/** Returns `[weight, action]` by name. */
function createActions(context, random, otherStore) {
  const inputs = createRandomInputs(context, random);
  return {
    ...createSaleActions(context, inputs),
    ...createStockActions(context, inputs, otherStore),
    ...createCashActions(context, inputs),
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

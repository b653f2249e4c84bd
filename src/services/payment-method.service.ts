import {assertPermission} from '../domain/permissions';
import {createMethodAmount, createMethodSnapshot} from '../domain/tender';
import type {Money} from '../models/common.model';
import type {MethodAmount} from '../models/sale.model';
import {
  CASH_METHOD_ID,
  DEFAULT_PAYMENT_METHOD,
  PAYMENT_METHOD_TYPES,
  type PaymentMethod,
  type PaymentMethodFields,
} from '../models/settings.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {getEntity} from './entities';
import {commitRecords, createPatches} from './records';
import type {StoreContext} from './store-context';

/** What a customer hands over by one method; for cash, change included. */
export interface Tender {
  methodId: string;
  amount: Money;
}

function sortPaymentMethods(
  rows: ReadonlyMap<string, PaymentMethod>,
): PaymentMethod[] {
  const getRank = (method: PaymentMethod) =>
    method.id === CASH_METHOD_ID
      ? -1
      : PAYMENT_METHOD_TYPES.indexOf(method.type);
  const methods = Array.from(rows.values()).sort(
    (a, b) => getRank(a) - getRank(b) || (a.id < b.id ? -1 : 1),
  );
  // Two phones can each switch off a different last method.
  const hasActiveMethod = methods.some(method => method.active);
  return hasActiveMethod
    ? methods
    : methods.map(method => ({
        ...method,
        active: method.id === CASH_METHOD_ID,
      }));
}

/** Cash comes first, and at least one method is active. */
export function listPaymentMethods(
  context: StoreContext,
): readonly PaymentMethod[] {
  return context.view.deriveFromTable(
    TABLES.paymentMethods,
    sortPaymentMethods,
  );
}

export function listActivePaymentMethods(
  context: StoreContext,
): PaymentMethod[] {
  return listPaymentMethods(context).filter(method => method.active);
}

export function resolveTender(
  context: StoreContext,
  {methodId, amount}: Tender,
): MethodAmount {
  const method = listPaymentMethods(context).find(({id}) => id === methodId);
  if (!method?.active) {
    throw new AppError('methodInactive', `methodId=${methodId} is not active`);
  }
  return createMethodAmount(createMethodSnapshot(method), amount);
}

function assertValidChange(
  context: StoreContext,
  base: PaymentMethodFields & {id: string},
  fields: Partial<PaymentMethodFields>,
): void {
  const {id, name, type, active, cashBookId} = {...base, ...fields};
  const otherMethods = listPaymentMethods(context).filter(
    other => other.id !== id,
  );
  if (fields.active === false && !otherMethods.some(other => other.active)) {
    throw new AppError(
      'lastActiveMethod',
      `methodId=${id} is the only active method`,
    );
  }
  if (
    name !== base.name &&
    otherMethods.some(other => other.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new AppError(
      'methodNameTaken',
      `Another method has the name of methodId=${id}`,
    );
  }
  if (id === CASH_METHOD_ID && type !== 'cash') {
    throw new AppError(
      'recordInvalid',
      `methodId=${id} cannot have type=${type}`,
    );
  }
  if (active && getEntity(context, TABLES.cashBooks, cashBookId).archived) {
    throw new AppError(
      'methodBookArchived',
      `cashBookId=${cashBookId} is archived`,
    );
  }
}

/** Stores the fallback to cash, which activating another method would otherwise end. */
function createFallbackPatches(context: StoreContext) {
  const methods = Array.from(
    context.view.getTable(TABLES.paymentMethods).values(),
  );
  const cashMethod = methods.find(method => method.id === CASH_METHOD_ID);
  return cashMethod && !methods.some(method => method.active)
    ? createPatches(context, 'paymentMethod', cashMethod, {active: true})
    : [];
}

/** Creates a method when `methodId` is absent. Returns its id. */
export async function savePaymentMethod(
  context: StoreContext,
  fields: Partial<PaymentMethodFields>,
  methodId?: string,
): Promise<string> {
  assertPermission(context.access, 'owner');
  const base = methodId
    ? getEntity(context, TABLES.paymentMethods, methodId)
    : {...DEFAULT_PAYMENT_METHOD, id: context.createId()};
  assertValidChange(context, base, fields);
  await commitRecords(context, [
    ...createFallbackPatches(context),
    ...createPatches(context, 'paymentMethod', base, fields),
  ]);
  return base.id;
}

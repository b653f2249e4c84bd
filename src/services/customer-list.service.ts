import {exceedsCreditLimit, isOverdue} from '../domain/debt';
import {formatPhoneNumber, parsePhoneNumber} from '../domain/phone-number';
import {createTextSearch} from '../domain/text-search';
import type {Day, Money} from '../models/common.model';
import type {Customer} from '../models/contact.model';
import {TABLES} from '../storage/tables';
import {getCustomerDebt} from './customer.service';
import {getToday, type StoreContext} from './store-context';

export type CustomerFilter = 'all' | 'owing' | 'overdue' | 'archived';

export interface DebtStanding {
  debt: Money;
  /** The earliest due day among the open debts. */
  dueDay: Day | undefined;
  isOverdue: boolean;
  isOverLimit: boolean;
}

function getSearchText({name, phone, note}: Customer): string {
  const localNumber = phone ? formatPhoneNumber(phone) : '';
  return [name, phone, localNumber, localNumber.replace(/-/g, ''), note].join(
    ' ',
  );
}

function createCustomerSearch(customers: ReadonlyMap<string, Customer>) {
  return createTextSearch(customers.values(), getSearchText);
}

function getEarliestDueDay(
  {view}: StoreContext,
  customerId: string,
): Day | undefined {
  return Object.keys(
    view.getTable(TABLES.customerDueDays).get(customerId) ?? {},
  ).sort()[0];
}

export function getDebtStanding(
  context: StoreContext,
  customer: Customer,
): DebtStanding {
  const debt = getCustomerDebt(context, customer.id);
  const dueDay = getEarliestDueDay(context, customer.id);
  return {
    debt,
    dueDay,
    isOverdue: isOverdue(dueDay, getToday(context)),
    isOverLimit: exceedsCreditLimit(debt, customer.creditLimit),
  };
}

/** Searches names, notes and numbers, sorted by name. Archived customers are included. */
export function searchCustomers(
  {view}: StoreContext,
  text: string,
): Customer[] {
  const phone = parsePhoneNumber(text);
  const search = view.deriveFromTable(TABLES.customers, createCustomerSearch);
  const phoneMatches = phone.ok ? search(phone.value) : [];
  return phoneMatches.length > 0 ? phoneMatches : search(text);
}

/** Sorted by name, except that debtors are listed by largest debt. */
export function listCustomers(
  context: StoreContext,
  {text = '', filter = 'all'}: {text?: string; filter?: CustomerFilter} = {},
): Customer[] {
  const customers = searchCustomers(context, text);
  if (filter === 'all' || filter === 'archived') {
    return customers.filter(
      ({archived}) => archived === (filter === 'archived'),
    );
  }
  const today = getToday(context);
  const getDebt = ({id}: Customer) => getCustomerDebt(context, id);
  return customers
    .filter(customer =>
      filter === 'owing'
        ? getDebt(customer) > 0
        : isOverdue(getEarliestDueDay(context, customer.id), today),
    )
    .sort((a, b) => getDebt(b) - getDebt(a));
}

export function getDebtTotals({view}: StoreContext): {
  total: Money;
  debtorCount: number;
} {
  return {
    total: view.getTable(TABLES.storeBalances).get('customerDebt') ?? 0,
    debtorCount: view.getTable(TABLES.customerDebts).size,
  };
}

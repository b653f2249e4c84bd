import type {DayRange, Position} from '../models/common.model';
import type {SaleState, SaleStatus} from './sale-state';

/** A sale has one status, and may also have a refund due or be over-refunded. */
export type SaleCondition = SaleStatus | 'refundDue' | 'overRefunded';
/** `owing` is `unpaid` or `partial`. */
export type SaleStatusFilter = SaleCondition | 'owing';

export interface SaleFilter {
  range?: DayRange;
  status?: SaleStatusFilter;
  /** Who made the sale. */
  employeeId?: string;
  customerId?: string;
  /** Matches a sale with any payment by this method, after corrections. */
  methodId?: string;
}

/** What a filter tests. Indexes store it, so that filtering loads no sale. */
export interface SaleFacets extends Position {
  conditions: SaleCondition[];
  employeeId: string;
  customerId: string | null;
  methodIds: string[];
  isOpeningDebt: boolean;
}

export function listMethodIds({payments}: SaleState): string[] {
  return [...new Set(payments.map(payment => payment.methodId))];
}

export function getSaleFacets(state: SaleState): SaleFacets {
  const {at, id, employeeId, customerId, kind} = state.root;
  const refundConditions = (['refundDue', 'overRefunded'] as const).filter(
    condition => state[condition] > 0,
  );
  return {
    at,
    id,
    conditions: [state.status, ...refundConditions],
    employeeId,
    customerId,
    methodIds: listMethodIds(state),
    isOpeningDebt: kind === 'openingDebt',
  };
}

export function listConditions(status: SaleStatusFilter): SaleCondition[] {
  return status === 'owing' ? ['unpaid', 'partial'] : [status];
}

/** An opening debt is not a sale: it is listed only for its customer, or for its refund. */
function includesOpeningDebts({customerId, status}: SaleFilter): boolean {
  return !!customerId || status === 'refundDue' || status === 'overRefunded';
}

/** Tests every part of `filter` except `range`, which bounds the read. */
export function matchesSaleFilter(
  facets: SaleFacets,
  filter: SaleFilter,
): boolean {
  const {status, employeeId, customerId, methodId} = filter;
  return (
    (!facets.isOpeningDebt || includesOpeningDebts(filter)) &&
    (!status ||
      listConditions(status).some(condition =>
        facets.conditions.includes(condition),
      )) &&
    (!employeeId || facets.employeeId === employeeId) &&
    (!customerId || facets.customerId === customerId) &&
    (!methodId || facets.methodIds.includes(methodId))
  );
}

import type {Day, Money} from '../models/common.model';

/** Spreads `amount` over `debts` in their order. Debts that get nothing are left out. */
export function allocateRepayment<Debt extends {owed: Money}>(
  debts: readonly Debt[],
  amount: Money,
): {debt: Debt; amount: Money}[] {
  const allocations = [];
  let remaining = amount;
  for (const debt of debts) {
    const share = Math.min(remaining, debt.owed);
    if (share > 0) {
      allocations.push({debt, amount: share});
      remaining -= share;
    }
  }
  return allocations;
}

/** A debt is not overdue on its due day. */
export function isOverdue(dueDay: Day | undefined, today: Day): boolean {
  return dueDay !== undefined && dueDay < today;
}

export function exceedsCreditLimit(
  debt: Money,
  creditLimit: Money | null,
): boolean {
  return creditLimit !== null && debt > creditLimit;
}

export const ROLES = ['owner', 'cashier'] as const;
export type Role = (typeof ROLES)[number];

/** What an owner can allow a cashier beyond selling. */
export const GRANTS = [
  'dashboard',
  'transactions',
  'productList',
  'stockAdjustments',
  'suppliers',
  'cashEntries',
  'salesReports',
  'discounts',
  'priceChanges',
  'quickAdd',
  'returns',
] as const;
export type Grant = (typeof GRANTS)[number];

export const DEFAULT_CASHIER_GRANTS: readonly Grant[] = [
  'transactions',
  'productList',
  'discounts',
];

/** One person's rights in one store. */
export interface Access {
  role: Role;
  grants: readonly Grant[];
}

/** A grant, or `owner` for what is never a cashier's. */
export type Permission = Grant | 'owner';

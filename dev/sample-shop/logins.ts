/** The sample shop's accounts. Their sign-in codes arrive in the dev panel. */
export const SAMPLE_LOGINS = {
  owner: {email: 'owner@example.com'},
  cashier: {email: 'cashier@example.com'},
} as const;

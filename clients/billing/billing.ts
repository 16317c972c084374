export type BillingStatus = { isPremium: boolean; expiresAt: string | null };

/**
 * The app store's billing. What it reports counts only once the server has recorded it.
 * A purchase belongs to the account that made it, which `buyer` names.
 */
export type Billing = {
  getStatus: (buyer?: string) => Promise<BillingStatus>;
  /** A cancelled purchase gives the status unchanged, and a failed one rejects. */
  purchase: (buyer?: string) => Promise<BillingStatus>;
  restore: (buyer?: string) => Promise<BillingStatus>;
};

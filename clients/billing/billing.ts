export type BillingStatus = { isPremium: boolean; expiresAt: string | null };

/** The app store's billing. What it reports counts only once the server has recorded it. */
export type Billing = {
  getStatus: () => Promise<BillingStatus>;
  /** A cancelled purchase gives the status unchanged, and a failed one rejects. */
  purchase: () => Promise<BillingStatus>;
  restore: () => Promise<BillingStatus>;
};

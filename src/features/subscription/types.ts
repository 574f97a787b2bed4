export const PLANS = ['yearly', 'monthly'] as const;

export type Plan = (typeof PLANS)[number];

export interface Entitlement {
  status: 'none' | 'trial' | 'active' | 'expired';
  plan: Plan | null;
  expiresAt: string | null;
  /** Null until the store has answered once. */
  lastVerifiedAt: string | null;
}

export interface Offer {
  plan: Plan;
  /** As the store writes it, in the user's currency. */
  price: string;
  /** Null when the plan has no free trial, or this user has had it. */
  trial: { count: number; unit: 'day' | 'week' | 'month' | 'year' } | null;
}

export type Purchase =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' | 'refused' };

/** A store. Each call rejects when the store cannot be reached. */
export interface EntitlementService {
  getEntitlement(): Promise<Entitlement>;
  startPurchase(plan: Plan): Promise<Purchase>;
  /** Null when the user cancels the store's sign-in. */
  restore(): Promise<Entitlement | null>;
  manage(): Promise<void>;
  getOffers(): Promise<Offer[]>;
  /** Renewals, approvals and refunds. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
  /** Shown with the plans: who bills, and how to stop it. */
  billingNote: string;
}

import type { Unsubscribe } from './createEmitter';

export const PLAN_IDS = ['weekly', 'lite'] as const;
export type PlanId = (typeof PLAN_IDS)[number];
export type PackId = 'pack30' | 'pack120';
export type ProductId = PlanId | PackId;

/** A plan gives its minutes once in each term. */
export const PRODUCT_MINUTES: Record<ProductId, number> = {
  weekly: 60,
  lite: 600,
  pack30: 30,
  pack120: 120,
};

export const isPlan = (id: ProductId): id is PlanId => PLAN_IDS.some(planId => planId === id);

/** `price` is ready to show, in the store's currency. */
export type Product = { id: ProductId; price: string };

/** `purchaseId` is the same each time that a purchase is reported. */
export type PackPurchase = { purchaseId: string; productId: PackId };

/** One paid week or year. Its times come from the store, written as `toISOString` writes them. */
export type PlanTerm = { productId: PlanId; startsAt: string; endsAt: string; willRenew: boolean };

export type Entitlements = {
  packs: PackPurchase[];
  /**
   * The running term and any that is paid ahead. It is empty when the user has no plan, and left
   * out when the report is only about packs.
   */
  terms?: PlanTerm[];
};

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';

/** The phone's app store. Each call rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Reports to the listener first. A purchase that was paid for is always `purchased`. */
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Reports all that the user owns to the listener, and resolves with the same. */
  restore(): Promise<Required<Entitlements>>;
  /**
   * Also reports the plan when a listener is added, and when it renews, changes or is cancelled.
   * The listener returns whether it could save the report. If not, it must be reported again.
   */
  onEntitlementChange(listener: (entitlements: Entitlements) => boolean): Unsubscribe;
}

const rejectAsUnreachable = () => Promise.reject(new Error('No store is connected'));

/** What release builds use until the real store is wired: see docs/releasing.md. */
export const unreachableStore: Billing = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  onEntitlementChange: () => () => {},
};

export const STORE_TIMEOUT_MS = {
  getProducts: 20_000,
  /** The store may ask the user to sign in. */
  restore: 45_000,
  /** The user may be typing a card number into the payment dialog. */
  purchase: 90_000,
};

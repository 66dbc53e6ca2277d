import type { Unsubscribe } from './createEmitter';

export const PRODUCT_MINUTES = { weekly: 60, lite: 600, pack30: 30, pack120: 120 } as const;
export type ProductId = keyof typeof PRODUCT_MINUTES;

/** `price` is ready to show, in the store's currency. */
export type Product = { id: ProductId; price: string };

export type Entitlement = {
  /** The same each time that a purchase is reported. Each yearly term of Lite has its own. */
  purchaseId: string;
  productId: ProductId;
  purchasedAt: string;
  /** When the weekly plan stops, once cancelled. Only the latest weekly plan is reported. */
  endsAt?: string;
};

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';

/** The phone's app store. Each call rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Reports the entitlement before it resolves. */
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  restore(): Promise<void>;
  /** If the listener throws, the purchase was not credited and must be reported again. */
  onEntitlementChange(listener: (entitlements: Entitlement[]) => void): Unsubscribe;
}

const unreachable = () => Promise.reject(new Error('No store is connected'));

/** What release builds use until the real store is wired: see docs/releasing.md. */
export const unreachableStore: Billing = {
  getProducts: unreachable,
  purchase: unreachable,
  restore: unreachable,
  onEntitlementChange: () => () => {},
};

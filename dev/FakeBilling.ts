import type {
  Billing,
  Entitlement,
  Product,
  ProductId,
  PurchaseOutcome,
} from '../services/billing';
import { createEmitter } from '../services/createEmitter';
import { newId, timestamp } from '../services/storage/newRow';

const PRODUCTS: Product[] = [
  { id: 'weekly', price: '$3.99' },
  { id: 'lite', price: '$29.99' },
  { id: 'pack30', price: '$2.99' },
  { id: 'pack120', price: '$8.99' },
];

/** A store with fixed products that charges nobody. */
export class FakeBilling implements Billing {
  /** How the next purchase ends. */
  outcome: PurchaseOutcome | 'unreachable' = 'purchased';

  private readonly changes = createEmitter<Entitlement[]>();
  private readonly entitlements: Entitlement[] = [];

  onEntitlementChange = this.changes.subscribe;

  async getProducts() {
    this.reach();
    return PRODUCTS;
  }

  async purchase(productId: ProductId) {
    const outcome = this.reach();
    if (outcome === 'purchased') {
      this.entitlements.push({ purchaseId: newId(), productId, purchasedAt: timestamp() });
      this.changes.notify(this.entitlements);
    }
    return outcome;
  }

  async restore() {
    this.reach();
    this.changes.notify(this.entitlements);
  }

  private reach() {
    if (this.outcome === 'unreachable') throw new Error('The store is unreachable');
    return this.outcome;
  }
}

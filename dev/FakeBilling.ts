import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import {
  isPlan,
  type Billing,
  type Entitlements,
  type PackPurchase,
  type PlanId,
  type PlanTerm,
  type Product,
  type ProductId,
  type PurchaseOutcome,
} from '../services/billing';
import { createEmitter } from '../services/createEmitter';
import { newId } from '../services/storage/newRow';

const PRODUCTS: Product[] = [
  { id: 'weekly', price: '$3.99' },
  { id: 'lite', price: '$29.99' },
  { id: 'pack30', price: '$2.99' },
  { id: 'pack120', price: '$8.99' },
];

type Purchases = { packs: PackPurchase[]; plan?: { productId: PlanId; boughtAt: number } };

/** A store with fixed products that charges nobody. Its plans renew for ever. */
export class FakeBilling implements Billing {
  /** How the next purchase ends. */
  outcome: PurchaseOutcome | 'unreachable' = 'purchased';

  private readonly changes = createEmitter<Entitlements>();

  constructor(readonly purchases: Purchases = { packs: [] }) {}

  onEntitlementChange(listener: (entitlements: Entitlements) => void) {
    if (this.purchases.plan) listener({ packs: [], terms: this.listTerms() });
    return this.changes.subscribe(listener);
  }

  async getProducts() {
    this.connect();
    return PRODUCTS;
  }

  async purchase(productId: ProductId) {
    const outcome = this.connect();
    if (outcome !== 'purchased') return outcome;

    if (isPlan(productId)) {
      this.purchases.plan = { productId, boughtAt: Date.now() };
      this.changes.notify({ packs: [], terms: this.listTerms() });
    } else {
      const pack = { purchaseId: newId(), productId };
      this.purchases.packs.push(pack);
      this.changes.notify({ packs: [pack] });
    }
    return outcome;
  }

  async restore() {
    this.connect();
    const entitlements = { packs: this.purchases.packs, terms: this.listTerms() };
    this.changes.notify(entitlements);
    return entitlements;
  }

  private listTerms(): PlanTerm[] {
    if (!this.purchases.plan) return [];
    const { productId, boughtAt } = this.purchases.plan;
    const addTerms = productId === 'weekly' ? addWeeks : addYears;

    let start = new Date(boughtAt);
    while (addTerms(start, 1).getTime() <= Date.now()) start = addTerms(start, 1);
    const endsAt = addTerms(start, 1).toISOString();
    return [{ productId, startsAt: start.toISOString(), endsAt, willRenew: true }];
  }

  private connect() {
    if (this.outcome === 'unreachable') throw new Error('The store is unreachable');
    return this.outcome;
  }
}

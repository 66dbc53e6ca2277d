import * as z from 'zod';
import type { Database } from './Database';
import { timestamp } from './newRow';

const WELCOME_SECONDS = 10 * 60;

export const walletSchema = z.object({
  plan: z.enum(['none', 'weekly', 'lite']),
  subscriptionSeconds: z.int().min(0),
  /** When weekly minutes refill, or when Lite's term ends. */
  subscriptionResetAt: z.string().nullable(),
  /** When a cancelled weekly plan stops. */
  subscriptionEndsAt: z.string().nullable(),
  packSeconds: z.int().min(0),
  syncedAt: z.string(),
  creditedPurchaseIds: z.array(z.string()),
});

/** The minute balance, and the purchases that have gone into it. */
export type Wallet = z.infer<typeof walletSchema>;

export const createWelcomeWallet = (): Wallet => ({
  plan: 'none',
  subscriptionSeconds: 0,
  subscriptionResetAt: null,
  subscriptionEndsAt: null,
  packSeconds: WELCOME_SECONDS,
  syncedAt: timestamp(),
  creditedPurchaseIds: [],
});

const listCreditedPurchases = (db: Database) =>
  db.all<{ id: string }>('SELECT id FROM creditedPurchases').map(row => row.id);

export const readWallet = (db: Database): Wallet =>
  walletSchema.parse({
    ...db.only<object>('SELECT * FROM minuteBalance'),
    creditedPurchaseIds: listCreditedPurchases(db),
  });

export function saveWallet(db: Database, { creditedPurchaseIds, ...balance }: Wallet) {
  db.transaction(() => {
    const stored = listCreditedPurchases(db);
    creditedPurchaseIds
      .filter(id => !stored.includes(id))
      .forEach(id => db.put('creditedPurchases', { id }));
    db.put('minuteBalance', { id: 1, ...balance });
  });
}

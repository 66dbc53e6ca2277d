import { difference } from 'es-toolkit';
import * as z from 'zod';
import { PLAN_IDS } from '../billing';
import { type Database, parseJsonColumn } from './Database';
import { timestamp } from './newRow';
import { version1WalletSchema } from './walletMigration';

const WELCOME_SECONDS = 10 * 60;

const seconds = z.int().min(0);

const currentWalletSchema = z.object({
  packSeconds: seconds,
  /** The packs that have been added to `packSeconds`. */
  creditedPurchaseIds: z.array(z.string()),
  /** The plan, as the store last reported it. */
  terms: z.array(
    z.object({
      productId: z.enum(PLAN_IDS),
      startsAt: z.string(),
      endsAt: z.string(),
      willRenew: z.boolean(),
    }),
  ),
  /** The seconds spent in each term, by its `startsAt`. They outlast the report that held it. */
  spentByTerm: z.record(z.string(), seconds),
  /** What the packs have paid since the clock said that the plan had ended. */
  spentAfterPlan: z.object({ planEndsAt: z.string(), seconds }).optional(),
  syncedAt: z.string(),
});

/** What was bought and what was spent. The balance is worked out from it: see docs/minutes.md. */
export type Wallet = z.infer<typeof currentWalletSchema>;

/** Reads a wallet that this version of the app wrote as JSON, or an earlier one did. */
export const walletSchema = z.union([currentWalletSchema, version1WalletSchema]);

export const createWelcomeWallet = (): Wallet => ({
  packSeconds: WELCOME_SECONDS,
  creditedPurchaseIds: [],
  terms: [],
  spentByTerm: {},
  syncedAt: timestamp(),
});

const listCreditedPurchases = (db: Database) =>
  db.all<{ id: string }>('SELECT id FROM creditedPurchases').map(row => row.id);

export function readWallet(db: Database): Wallet {
  const row = db.only<{ terms: string; spentByTerm: string; spentAfterPlan: string | null }>(
    'SELECT * FROM minuteBalance',
  );
  return currentWalletSchema.parse({
    ...row,
    terms: JSON.parse(row.terms),
    spentByTerm: JSON.parse(row.spentByTerm),
    spentAfterPlan: parseJsonColumn(row.spentAfterPlan),
    creditedPurchaseIds: listCreditedPurchases(db),
  });
}

export function saveWallet(db: Database, { creditedPurchaseIds, ...balance }: Wallet) {
  db.transaction(() => {
    const newIds = difference(creditedPurchaseIds, listCreditedPurchases(db));
    for (const id of newIds) db.put('creditedPurchases', { id });
    db.put('minuteBalance', { id: 1, ...balance, spentAfterPlan: balance.spentAfterPlan ?? null });
  });
}

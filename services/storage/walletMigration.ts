import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

// Version 1 kept what was left of a plan and when its term ended. That becomes one term, and what
// was spent in it. The SQL converts a database, and the schema the note of an unfinished erase.

const VERSION_1_PLANS = {
  weekly: { days: 7, seconds: 3600 },
  lite: { days: 365, seconds: 36_000 },
};

const PLAN_CONVERSIONS = Object.entries(VERSION_1_PLANS).map(([plan, { days, seconds }]) => {
  const startsAt = `strftime('%Y-%m-%dT%H:%M:%fZ', subscriptionResetAt, '-${days} days')`;
  return `UPDATE minuteBalance SET
    terms = json_array(json_object(
      'productId', plan,
      'startsAt', ${startsAt},
      'endsAt', subscriptionResetAt,
      'willRenew', json(iif(subscriptionEndsAt IS NULL, 'true', 'false'))
    )),
    spentByTerm = json_object(${startsAt}, max(0, ${seconds} - subscriptionSeconds))
    WHERE plan = '${plan}' AND subscriptionResetAt NOT NULL`;
});

export const WALLET_CHANGES = [
  "ALTER TABLE minuteBalance ADD COLUMN terms TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE minuteBalance ADD COLUMN spentByTerm TEXT NOT NULL DEFAULT '{}'",
  'ALTER TABLE minuteBalance ADD COLUMN spentAfterPlan TEXT',
  ...PLAN_CONVERSIONS,
  'ALTER TABLE minuteBalance DROP COLUMN plan',
  'ALTER TABLE minuteBalance DROP COLUMN subscriptionSeconds',
  'ALTER TABLE minuteBalance DROP COLUMN subscriptionResetAt',
  'ALTER TABLE minuteBalance DROP COLUMN subscriptionEndsAt',
];

const version1Fields = z.object({
  plan: z.enum(['none', 'weekly', 'lite']),
  subscriptionSeconds: z.int().min(0),
  subscriptionResetAt: z.iso.datetime().nullable(),
  subscriptionEndsAt: z.string().nullable(),
  packSeconds: z.int().min(0),
  syncedAt: z.string(),
  creditedPurchaseIds: z.array(z.string()),
});

function convertWallet(old: z.infer<typeof version1Fields>) {
  const { plan, subscriptionResetAt: endsAt, packSeconds, creditedPurchaseIds, syncedAt } = old;
  const unchanged = { packSeconds, creditedPurchaseIds, syncedAt };
  if (plan === 'none' || !endsAt) return { ...unchanged, terms: [], spentByTerm: {} };

  const { days, seconds } = VERSION_1_PLANS[plan];
  const startsAt = new Date(Date.parse(endsAt) - days * millisecondsInDay).toISOString();
  return {
    ...unchanged,
    terms: [{ productId: plan, startsAt, endsAt, willRenew: old.subscriptionEndsAt === null }],
    spentByTerm: { [startsAt]: Math.max(0, seconds - old.subscriptionSeconds) },
  };
}

export const version1WalletSchema = version1Fields.transform(convertWallet);

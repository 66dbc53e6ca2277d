import { addYears } from 'date-fns/addYears';
import { millisecondsInWeek } from 'date-fns/constants';
import { PRODUCT_MINUTES, type Entitlement, type ProductId } from '../../services/billing';
import type { Wallet } from '../../services/storage/wallet';

// `now` is in milliseconds. A wallet's dates only move forward, so an earlier `now` refills nothing.

const getProductSeconds = (product: ProductId) => PRODUCT_MINUTES[product] * 60;
const isoTime = (ms: number) => new Date(ms).toISOString();
const hasPassed = (time: string | null | undefined, now: number) =>
  Boolean(time && Date.parse(time) <= now);

const NO_PLAN = {
  plan: 'none',
  subscriptionSeconds: 0,
  subscriptionResetAt: null,
  subscriptionEndsAt: null,
} as const;

export const secondsLeft = (wallet: Wallet) => wallet.subscriptionSeconds + wallet.packSeconds;

export const asMinutes = (seconds: number) => Math.ceil(seconds / 60);

/** The wallet with the refills and endings that are due. */
export function upToDate(wallet: Wallet, now: number): Wallet {
  const { plan, subscriptionResetAt: resetAt, subscriptionEndsAt: endsAt } = wallet;
  if (hasPassed(plan === 'lite' ? resetAt : endsAt, now)) return { ...wallet, ...NO_PLAN };
  if (!resetAt || !hasPassed(resetAt, now)) return wallet;
  return {
    ...wallet,
    subscriptionSeconds: getProductSeconds('weekly'),
    subscriptionResetAt: nextWeekly(resetAt, now),
  };
}

function nextWeekly(since: string, now: number) {
  const weeks = Math.max(0, Math.floor((now - Date.parse(since)) / millisecondsInWeek)) + 1;
  return isoTime(Date.parse(since) + weeks * millisecondsInWeek);
}

export function spend(wallet: Wallet, seconds: number): Wallet {
  const fromSubscription = Math.min(seconds, wallet.subscriptionSeconds);
  return {
    ...wallet,
    subscriptionSeconds: wallet.subscriptionSeconds - fromSubscription,
    packSeconds: Math.max(0, wallet.packSeconds - (seconds - fromSubscription)),
  };
}

/** Adds a purchase exactly once, however often it is reported. */
export function credit(wallet: Wallet, entitlement: Entitlement, now: number): Wallet {
  const { purchaseId, productId, purchasedAt, endsAt = null } = entitlement;
  const isNew = !wallet.creditedPurchaseIds.includes(purchaseId);
  const noted = {
    ...wallet,
    syncedAt: isoTime(now),
    creditedPurchaseIds: [...new Set([...wallet.creditedPurchaseIds, purchaseId])],
  };

  // A running weekly plan refills by the calendar. The store only tells us when it is to stop.
  if (productId === 'weekly' && wallet.plan === 'weekly')
    return upToDate({ ...noted, subscriptionEndsAt: endsAt }, now);
  const isRenewingAgain = productId === 'weekly' && wallet.plan === 'none' && !endsAt;
  if (!isNew && !isRenewingAgain) return noted;
  if (productId !== 'weekly' && productId !== 'lite')
    return { ...noted, packSeconds: wallet.packSeconds + getProductSeconds(productId) };

  const resetAt =
    productId === 'lite' ? addYears(purchasedAt, 1).toISOString() : nextWeekly(purchasedAt, now);
  if (hasPassed(resetAt, now) || hasPassed(endsAt, now)) return noted;
  return {
    ...noted,
    plan: productId,
    subscriptionSeconds: getProductSeconds(productId),
    subscriptionResetAt: resetAt,
    subscriptionEndsAt: endsAt,
    // What is left of the plan that this one replaces was paid for, so it is kept.
    packSeconds: secondsLeft(wallet),
  };
}

import { millisecondsInWeek } from 'date-fns/constants';
import { last, sortBy, sumBy, uniqBy } from 'es-toolkit';
import {
  PRODUCT_MINUTES,
  type Entitlements,
  type PlanTerm,
  type ProductId,
} from '../../services/billing';
import type { Wallet } from '../../services/storage/wallet';

// `now` is the phone's clock, in milliseconds. It only chooses among the terms that the store
// reported, and no refill or ending is ever stored, so a wrong date does no lasting harm.

export type Balance = { term?: PlanTerm; planSeconds: number; packSeconds: number };

export const getProductSeconds = (id: ProductId) => PRODUCT_MINUTES[id] * 60;

export const roundUpToMinutes = (seconds: number) => Math.ceil(seconds / 60);

export function getBalance(wallet: Wallet, now: number): Balance {
  const term = findRunningTerm(listUsableTerms(wallet), now);
  return getTermBalance(refundPacks(wallet, now), term);
}

export function getTermBalance(wallet: Wallet, term: PlanTerm | undefined): Balance {
  const planSeconds = term ? getProductSeconds(term.productId) - getSpentSeconds(wallet, term) : 0;
  return { term, planSeconds: Math.max(0, planSeconds), packSeconds: wallet.packSeconds };
}

/** Spends the plan's seconds first, and then the packs'. */
export function spend(stored: Wallet, seconds: number, now: number): Wallet {
  const wallet = refundPacks(stored, now);
  const { term, planSeconds } = getBalance(wallet, now);
  const fromPlan = Math.min(seconds, planSeconds);
  const fromPacks = Math.min(seconds - fromPlan, wallet.packSeconds);
  const packSeconds = wallet.packSeconds - fromPacks;
  if (!term)
    return { ...wallet, packSeconds, spentAfterPlan: addSpentAfterPlan(wallet, fromPacks) };

  const spent = getSpentSeconds(wallet, term) + fromPlan;
  return { ...wallet, packSeconds, spentByTerm: { ...wallet.spentByTerm, [term.startsAt]: spent } };
}

function addSpentAfterPlan(wallet: Wallet, seconds: number): Wallet['spentAfterPlan'] {
  const planEndsAt = last(listUsableTerms(wallet))?.endsAt;
  if (!planEndsAt) return undefined;
  const earlier =
    wallet.spentAfterPlan?.planEndsAt === planEndsAt ? wallet.spentAfterPlan.seconds : 0;
  return { planEndsAt, seconds: earlier + seconds };
}

/** If the plan has not ended after all, the clock was wrong, and the plan pays what the packs did. */
function refundPacks(wallet: Wallet, now: number): Wallet {
  const { spentAfterPlan } = wallet;
  if (!spentAfterPlan || now >= Date.parse(spentAfterPlan.planEndsAt)) return wallet;
  const packSeconds = wallet.packSeconds + spentAfterPlan.seconds;
  return spend({ ...wallet, packSeconds, spentAfterPlan: undefined }, spentAfterPlan.seconds, now);
}

/** Adds each pack once, however often it is reported, and takes the store's word on the plan. */
export function credit(wallet: Wallet, { packs, terms = wallet.terms }: Entitlements): Wallet {
  const newPacks = uniqBy(packs, pack => pack.purchaseId).filter(
    pack => !wallet.creditedPurchaseIds.includes(pack.purchaseId),
  );
  return {
    ...wallet,
    terms,
    packSeconds: wallet.packSeconds + sumBy(newPacks, pack => getProductSeconds(pack.productId)),
    creditedPurchaseIds: [...wallet.creditedPurchaseIds, ...newPacks.map(pack => pack.purchaseId)],
  };
}

const getSpentSeconds = (wallet: Wallet, term: PlanTerm) => wallet.spentByTerm[term.startsAt] ?? 0;

/** One plan runs at a time: of terms that overlap, the one that started last. */
export function findRunningTerm(terms: PlanTerm[], now: number): PlanTerm | undefined {
  const unended = terms.filter(term => Date.parse(term.endsAt) > now);
  const started = unended.filter(term => Date.parse(term.startsAt) <= now);
  // If none has started, the phone's clock is behind the store's, and the plan should work anyway.
  return last(started) ?? unended[0];
}

/**
 * The reported terms in order. A Weekly that will renew gets one more, so that it refills on time
 * even if the store is late to report the renewal.
 */
export function listUsableTerms(wallet: Wallet): PlanTerm[] {
  const terms = sortBy(wallet.terms, ['startsAt']);
  const latest = last(terms);
  if (latest?.productId !== 'weekly' || !latest.willRenew) return terms;

  const endsAt = new Date(Date.parse(latest.endsAt) + millisecondsInWeek).toISOString();
  return [...terms, { ...latest, startsAt: latest.endsAt, endsAt }];
}

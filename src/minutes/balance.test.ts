import type { PackPurchase, PlanTerm } from '../../services/billing';
import { createWelcomeWallet, type Wallet } from '../../services/storage/wallet';
import { credit, getBalance, roundUpToMinutes, spend } from './balance';

const MINUTE = 60;
const EMPTY = { ...createWelcomeWallet(), packSeconds: 0 };
const PACK: PackPurchase = { purchaseId: 'first', productId: 'pack30' };

const day = (number: number) => Date.UTC(2029, 0, 1 + number);
const between = (firstDay: number, endDay: number) => ({
  startsAt: new Date(day(firstDay)).toISOString(),
  endsAt: new Date(day(endDay)).toISOString(),
});
const WEEK_1: PlanTerm = { productId: 'weekly', ...between(0, 7), willRenew: true };
const WEEK_2: PlanTerm = { ...WEEK_1, ...between(7, 14) };
const YEAR_1: PlanTerm = { productId: 'lite', ...between(0, 365), willRenew: true };
const YEAR_2: PlanTerm = { ...YEAR_1, ...between(365, 730) };

const reportPlan = (terms: PlanTerm[], wallet = EMPTY) => credit(wallet, { packs: [], terms });

function countMinutes(wallet: Wallet, now: number) {
  const { planSeconds, packSeconds } = getBalance(wallet, now);
  return (planSeconds + packSeconds) / MINUTE;
}

describe('spending', () => {
  test('the balance is shown rounded up to the minute', () => {
    expect([0, 1, 60, 61].map(roundUpToMinutes)).toEqual([0, 1, 1, 2]);
  });

  test("the plan's minutes go before the packs'", () => {
    const wallet = credit(EMPTY, { packs: [PACK], terms: [WEEK_1] });
    expect(getBalance(spend(wallet, 61 * MINUTE, day(1)), day(1))).toMatchObject({
      planSeconds: 0,
      packSeconds: 29 * MINUTE,
    });
  });

  test('what is spent in a term adds up', () => {
    const wallet = spend(reportPlan([WEEK_1]), 10 * MINUTE, day(1));
    expect(countMinutes(spend(wallet, 5 * MINUTE, day(2)), day(2))).toBe(45);
  });

  test('the balance never goes below zero', () => {
    expect(countMinutes(spend(EMPTY, MINUTE, day(0)), day(0))).toBe(0);
  });
});

describe('packs', () => {
  const withPack = credit(EMPTY, { packs: [PACK] });

  test('a restored pack adds nothing', () => {
    expect(countMinutes(credit(withPack, { packs: [PACK] }), day(0))).toBe(30);
  });

  test('a pack that is listed twice in one report counts once', () => {
    expect(countMinutes(credit(EMPTY, { packs: [PACK, PACK] }), day(0))).toBe(30);
  });

  test('a second pack adds to the first', () => {
    const second = { ...PACK, purchaseId: 'second' };
    expect(countMinutes(credit(withPack, { packs: [second] }), day(0))).toBe(60);
  });

  test('a pack never expires', () => {
    expect(countMinutes(withPack, day(5000))).toBe(30);
  });

  test('buying a pack leaves the plan running', () => {
    expect(countMinutes(credit(reportPlan([WEEK_1]), { packs: [PACK] }), day(0))).toBe(90);
  });
});

describe('plans', () => {
  test('Weekly refills when its week ends, and nothing rolls over', () => {
    expect(countMinutes(spend(reportPlan([WEEK_1]), 10 * MINUTE, day(1)), day(7))).toBe(60);
  });

  test('a renewal that is reported late does not refill a second time', () => {
    const wallet = spend(reportPlan([WEEK_1]), 10 * MINUTE, day(7));
    expect(countMinutes(reportPlan([WEEK_2], wallet), day(8))).toBe(50);
  });

  test('a cancelled Weekly ends with its week', () => {
    expect(countMinutes(reportPlan([{ ...WEEK_1, willRenew: false }]), day(7))).toBe(0);
  });

  test("Lite's minutes end with its year", () => {
    const wallet = reportPlan([YEAR_1]);
    expect([364, 365].map(number => countMinutes(wallet, day(number)))).toEqual([600, 0]);
  });

  test('an early renewal gives its minutes only when its year starts', () => {
    const wallet = spend(reportPlan([YEAR_1]), 500 * MINUTE, day(1));
    const renewed = reportPlan([YEAR_2, YEAR_1], wallet);
    expect([364, 365].map(number => countMinutes(renewed, day(number)))).toEqual([100, 600]);
  });

  test('of two plans that overlap, only the later one runs', () => {
    expect(countMinutes(reportPlan([WEEK_2, YEAR_1]), day(8))).toBe(60);
  });

  test('a plan that is replaced leaves no minutes behind', () => {
    expect(countMinutes(reportPlan([WEEK_2], reportPlan([YEAR_1])), day(8))).toBe(60);
  });

  test('the plan ends when the store reports none', () => {
    expect(countMinutes(reportPlan([], reportPlan([YEAR_1])), day(1))).toBe(0);
  });

  test('a plan that the store drops and reports again is not refilled', () => {
    const dropped = reportPlan([], spend(reportPlan([YEAR_1]), 500 * MINUTE, day(1)));
    expect(countMinutes(reportPlan([YEAR_1], dropped), day(2))).toBe(100);
  });
});

describe('a wrong clock', () => {
  test('a plan works at once on a phone whose clock is behind', () => {
    expect(countMinutes(reportPlan([WEEK_1]), day(-400))).toBe(60);
  });

  test('what is spent with the clock a week ahead leaves this week whole', () => {
    expect(countMinutes(spend(reportPlan([WEEK_1]), 10 * MINUTE, day(8)), day(1))).toBe(60);
  });

  test('turning the clock gains one week at most', () => {
    const firstSpent = spend(reportPlan([WEEK_1]), 60 * MINUTE, day(0));
    const bothSpent = spend(firstSpent, 60 * MINUTE, day(7));
    expect([-7, 0, 7, 14, 400].map(number => countMinutes(bothSpent, day(number)))).toEqual([
      0, 0, 0, 0, 0,
    ]);
  });
});

describe('packs spent once the plan seems to have ended', () => {
  const wallet = credit(EMPTY, { packs: [PACK], terms: [YEAR_1] });
  const spent = spend(spend(wallet, 4 * MINUTE, day(400)), 6 * MINUTE, day(401));

  test('come back when the clock is corrected, and the plan pays instead', () => {
    expect(getBalance(spent, day(10))).toMatchObject({
      planSeconds: 590 * MINUTE,
      packSeconds: 30 * MINUTE,
    });
  });

  test('come back only once', () => {
    expect(countMinutes(spend(spent, MINUTE, day(10)), day(10))).toBe(619);
  });

  test('stay spent when a new plan is bought', () => {
    expect(getBalance(reportPlan([YEAR_2], spent), day(402)).packSeconds).toBe(20 * MINUTE);
  });
});

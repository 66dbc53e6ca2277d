import fc from 'fast-check';
import { PRODUCT_MINUTES, type Entitlement, type ProductId } from '../../services/billing';
import { createWelcomeWallet } from '../../services/storage/wallet';
import { asMinutes, credit, secondsLeft, spend, upToDate } from './balance';

const day = (number: number) => Date.UTC(2029, 0, 1 + number, 12);
const bought = (productId: ProductId, onDay = 0, purchaseId: string = productId): Entitlement => ({
  purchaseId,
  productId,
  purchasedAt: new Date(day(onDay)).toISOString(),
});
const cancelledWeekly = { ...bought('weekly'), endsAt: new Date(day(7)).toISOString() };
const walletWith = (productId: ProductId) =>
  credit(createWelcomeWallet(), bought(productId), day(0));

test('shows the balance rounded up to the minute', () => {
  expect([0, 1, 60, 61].map(asMinutes)).toEqual([0, 1, 1, 2]);
});

test('spends subscription minutes before pack minutes', () => {
  expect(spend(walletWith('weekly'), 3610)).toMatchObject({
    subscriptionSeconds: 0,
    packSeconds: 590,
  });
});

test('never goes below zero', () => {
  expect(secondsLeft(spend(createWelcomeWallet(), 601))).toBe(0);
});

test('weekly minutes do not roll over, even after weeks away', () => {
  expect(upToDate(spend(walletWith('weekly'), 100), day(23))).toMatchObject({
    subscriptionSeconds: 3600,
    subscriptionResetAt: new Date(day(28)).toISOString(),
  });
});

test('turning the clock back refills nothing', () => {
  const spent = spend(upToDate(walletWith('weekly'), day(8)), 3600);
  expect(upToDate(upToDate(spent, day(1)), day(8)).subscriptionSeconds).toBe(0);
});

test('a weekly renewal from the store does not refill a second time', () => {
  const spent = spend(upToDate(walletWith('weekly'), day(7)), 600);
  expect(credit(spent, bought('weekly', 7, 'renewal'), day(8)).subscriptionSeconds).toBe(3000);
});

test('a cancelled weekly plan stops refilling', () => {
  const cancelled = credit(walletWith('weekly'), cancelledWeekly, day(3));
  expect(upToDate(cancelled, day(7))).toMatchObject({ plan: 'none', subscriptionSeconds: 0 });
});

test('a cancelled weekly plan that renews after all comes back', () => {
  const lapsed = upToDate(credit(walletWith('weekly'), cancelledWeekly, day(3)), day(8));
  expect(credit(lapsed, bought('weekly'), day(8))).toMatchObject({
    plan: 'weekly',
    subscriptionSeconds: 3600,
  });
});

test('Lite lasts until its term ends', () => {
  const secondsOn = (number: number) =>
    upToDate(walletWith('lite'), day(number)).subscriptionSeconds;
  expect([secondsOn(364), secondsOn(366)]).toEqual([36_000, 0]);
});

test('packs never expire', () => {
  expect(upToDate(walletWith('pack30'), day(5000)).packSeconds).toBe(2400);
});

const event = fc.oneof(
  fc.record({ spends: fc.integer({ min: 1, max: 9000 }) }),
  fc.record({ buys: fc.constantFrom<ProductId>('weekly', 'lite', 'pack30', 'pack120') }),
  // Whole even numbers of days never end on the very day that a year's term does.
  fc.record({ waitsDays: fc.integer({ min: 1, max: 25 }).map(half => 2 * half) }),
  fc.constant({ restores: true }),
);

test('no run of spending, buying, restoring and waiting loses or invents a second', () => {
  const property = fc.property(fc.array(event, { maxLength: 20, size: 'max' }), events => {
    let wallet = createWelcomeWallet();
    const purchases: Entitlement[] = [];
    // The same rules, kept day by day in plain numbers.
    const books = { today: 0, plan: 'none', planAge: 0, ofPlan: 0, ofPacks: 600 };

    for (const each of events) {
      if ('spends' in each) {
        wallet = spend(wallet, each.spends);
        books.ofPacks = Math.max(0, books.ofPacks + Math.min(0, books.ofPlan - each.spends));
        books.ofPlan = Math.max(0, books.ofPlan - each.spends);
      } else if ('waitsDays' in each) {
        for (let waited = 0; waited < each.waitsDays; waited++) {
          books.today++;
          books.planAge++;
          if (books.plan === 'weekly' && books.planAge % 7 === 0) books.ofPlan = 3600;
          if (books.plan === 'lite' && books.planAge === 365)
            Object.assign(books, { plan: 'none', ofPlan: 0 });
        }
        wallet = upToDate(wallet, day(books.today));
      } else if ('buys' in each && each.buys !== books.plan) {
        purchases.push(bought(each.buys, books.today, String(purchases.length)));
        wallet = credit(wallet, purchases[purchases.length - 1], day(books.today));
        const seconds = PRODUCT_MINUTES[each.buys] * 60;
        if (each.buys.startsWith('pack')) books.ofPacks += seconds;
        else
          Object.assign(books, {
            plan: each.buys,
            planAge: 0,
            ofPlan: seconds,
            ofPacks: books.ofPacks + books.ofPlan,
          });
      } else {
        // A store stops reporting a weekly plan that another has replaced.
        wallet = purchases
          .filter(({ productId }) => productId !== 'weekly' || books.plan === 'weekly')
          .reduce((restored, purchase) => credit(restored, purchase, day(books.today)), wallet);
      }
      expect(wallet).toMatchObject({
        subscriptionSeconds: books.ofPlan,
        packSeconds: books.ofPacks,
      });
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

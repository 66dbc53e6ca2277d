import { testPhone } from '../../dev/testing/app/testPhone';
import { getBalance } from '../../src/minutes/balance';
import { Database } from './Database';
import { readWallet, walletSchema } from './wallet';
import { WALLET_CHANGES } from './walletMigration';

const NOW = Date.parse('2029-03-01T00:00:00.000Z');

const NO_PLAN = {
  plan: 'none',
  subscriptionSeconds: 0,
  subscriptionResetAt: null,
  subscriptionEndsAt: null,
  packSeconds: 1234,
  syncedAt: '2029-02-27T09:00:00.000Z',
};
const WEEKLY = {
  ...NO_PLAN,
  plan: 'weekly',
  subscriptionSeconds: 900,
  subscriptionResetAt: '2029-03-04T10:20:30.456Z',
};
const CANCELLED = { ...WEEKLY, subscriptionEndsAt: WEEKLY.subscriptionResetAt };
const LITE = {
  ...NO_PLAN,
  plan: 'lite',
  subscriptionSeconds: 20_000,
  subscriptionResetAt: '2029-11-04T10:20:30.456Z',
};
const ROWS = [NO_PLAN, WEEKLY, CANCELLED, LITE];

async function migrateRow(row: (typeof ROWS)[number]) {
  const db = new Database((await testPhone()).services.openSqlite());
  db.all(`CREATE TABLE minuteBalance (id PRIMARY KEY, ${Object.keys(row)})`);
  db.all('CREATE TABLE creditedPurchases (id PRIMARY KEY)');
  db.put('minuteBalance', { id: 1, ...row });
  db.put('creditedPurchases', { id: 'first' });
  for (const statement of WALLET_CHANGES) db.all(statement);
  return readWallet(db);
}

test.each(ROWS)('a version 1 balance with the plan $plan keeps every second', async row => {
  expect(getBalance(await migrateRow(row), NOW)).toMatchObject({
    planSeconds: row.subscriptionSeconds,
    packSeconds: 1234,
  });
});

test('a version 1 weekly plan refills when it would have', async () => {
  const refillTime = Date.parse(WEEKLY.subscriptionResetAt);
  expect(getBalance(await migrateRow(WEEKLY), refillTime).planSeconds).toBe(3600);
});

test('a cancelled version 1 plan ends when it would have', async () => {
  const endTime = Date.parse(CANCELLED.subscriptionEndsAt);
  expect(getBalance(await migrateRow(CANCELLED), endTime).term).toBeUndefined();
});

test.each(ROWS)(
  'a version 1 erase note with the plan $plan reads as its database does',
  async row => {
    const note = { ...row, creditedPurchaseIds: ['first'] };
    expect(walletSchema.parse(note)).toEqual(await migrateRow(row));
  },
);

import { testPhone } from '../../dev/testing/app/testPhone';
import { openDatabase } from '../../services/storage/openDatabase';
import { readWallet, saveWallet } from '../../services/storage/wallet';
import { Meter } from './Meter';

test('counts whole seconds and carries the rest over', async () => {
  const db = await openDatabase((await testPhone()).services);
  const meter = new Meter(db);
  const balances = [700, 700, 700].map(ms => {
    meter.count(ms);
    return readWallet(db).packSeconds;
  });
  expect(balances).toEqual([600, 599, 598]);
});

test('a plan that has ended stays ended, whatever the clock says later', async () => {
  const db = await openDatabase((await testPhone()).services);
  saveWallet(db, {
    ...readWallet(db),
    plan: 'lite',
    subscriptionSeconds: 900,
    subscriptionResetAt: '2020-01-01T00:00:00Z',
  });
  new Meter(db).settle();
  expect(readWallet(db)).toMatchObject({ plan: 'none', subscriptionSeconds: 0 });
});

import { testPhone } from '../../dev/testing/app/testPhone';
import { openDatabase } from '../../services/storage/openDatabase';
import { readWallet } from '../../services/storage/wallet';
import { Meter } from './Meter';

test('counts whole seconds and carries the rest over', async () => {
  const { db } = await openDatabase((await testPhone()).services);
  const meter = new Meter(db);
  const balances = [700, 700, 700].map(ms => {
    meter.count(ms);
    return readWallet(db).packSeconds;
  });
  expect(balances).toEqual([600, 599, 598]);
});

import { launch } from '../../dev/testing/app/launch';
import { expectText } from '../../dev/testing/app/user';
import { DATABASE_FILE } from '../../services/Services';

test('after a damaged database, the app says what happened and still has its minutes', async () => {
  const app = await launch({ seconds: 1800 });
  await app.killAndRestart(() => app.disk.put(DATABASE_FILE, new Uint8Array(4096).fill(7)));
  await expectText('Your pictures are safe');
  expect(app.rows('minuteBalance')).toMatchObject([{ packSeconds: 1800 }]);
});

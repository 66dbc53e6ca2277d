import { screen } from '@testing-library/react-native';
import type { FakeBilling } from '../../dev/FakeBilling';
import { launch } from '../../dev/testing/app/launch';
import {
  answerGrownUpCheck,
  button,
  expectText,
  startLesson,
  tap,
} from '../../dev/testing/app/user';

async function openStoreFromStep2(outcome: FakeBilling['outcome'] = 'purchased') {
  const app = await launch({ profile: { level: 'teen' }, seconds: 0 });
  app.billing.outcome = outcome;
  await startLesson(/^Mug/);
  await tap('Next');
  await tap('Buy minutes');
  await answerGrownUpCheck();
  return app;
}

async function buyWeekly() {
  await tap(/^Weekly/, 'radio');
  await tap(/^Buy for/);
}

test('a failed purchase says so and changes nothing', async () => {
  await openStoreFromStep2('failed');
  await buyWeekly();
  await expectText(/didn't go through/);
  await expectText('0 min');
});

test('cancelling is quiet, and the drawing carries on', async () => {
  const app = await openStoreFromStep2('cancelled');
  await buyWeekly();
  expect(screen.queryByText(/didn't go through/)).toBeNull();

  await tap('Go back');
  expect(app.rows('sessions')).toMatchObject([{ state: 'active', currentStep: 1 }]);
});

test('an unreachable store shows an error', async () => {
  await openStoreFromStep2('unreachable');
  await expectText("The store can't be reached");
});

test('an app killed in the store opens on the same step', async () => {
  const app = await openStoreFromStep2();
  await app.killAndRestart();
  await expectText(/^Step 2 of/);
  expect(app.rows('sessions')).toMatchObject([{ state: 'active' }]);
});

test('passing the check once does not unlock a restore', async () => {
  await openStoreFromStep2();
  await tap('Restore purchases');
  await expectText(/×/);
});

test('a child in a Teen lesson sees no buy button', async () => {
  await launch({ seconds: 0 });
  await tap('Inspiration');
  await tap('Teen', 'tab');
  await tap(/^Mug/);
  await tap('Start on paper');
  await expectText('Ask a grown-up to check Settings');
  expect(screen.queryByText(/buy/i)).toBeNull();
});

test('at zero, Home makes no new guide', async () => {
  await launch({ seconds: 0 });
  expect(await button('Talk')).toBeDisabled();
});

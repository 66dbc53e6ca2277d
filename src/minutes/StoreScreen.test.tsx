import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { launch } from '../../dev/testing/app/launch';
import {
  answerGrownUpCheck,
  expectText,
  setAppState,
  startLesson,
  tap,
} from '../../dev/testing/app/user';
import { STORE_TIMEOUT_MS } from '../../services/billing';
import { waitForAbort } from '../../services/waitForAbort';

const FAILED = /didn't go through/;
const neverAnswer = () => new Promise<never>(() => {});
const realNow = Date.now;
const realTimeouts = { ...STORE_TIMEOUT_MS };

let app: Awaited<ReturnType<typeof launch>>;
beforeEach(async () => {
  app = await launch({ profile: { level: 'teen' }, seconds: 0 });
});
afterEach(() => {
  Object.assign(STORE_TIMEOUT_MS, realTimeouts);
  Date.now = realNow;
});

function setClockAhead(days: number) {
  Date.now = () => realNow() + days * millisecondsInDay;
}

async function tapAsGrownUp(name: string | RegExp) {
  await tap(name);
  await answerGrownUpCheck();
}

async function openStore() {
  await tap('Settings');
  await tapAsGrownUp(/^Minutes/);
}

async function openStoreFromStep2() {
  await startLesson(/^Mug/);
  await tap('Next');
  await tapAsGrownUp('Buy minutes');
}

async function buy(product: RegExp) {
  await tap(product, 'radio');
  await tap(/^Buy for/);
}

describe('from a drawing', () => {
  test('cancelling is quiet, and the drawing carries on', async () => {
    app.billing.outcome = 'cancelled';
    await openStoreFromStep2();
    await buy(/^Weekly/);
    expect(screen.queryByText(FAILED)).toBeNull();

    await tap('Go back');
    expect(app.rows('sessions')).toMatchObject([{ state: 'active', currentStep: 1 }]);
  });

  test('an app killed in the store opens on the same step', async () => {
    await openStoreFromStep2();
    await app.killAndRestart();
    await expectText(/^Step 2 of/);
    expect(app.rows('sessions')).toMatchObject([{ state: 'active' }]);
  });
});

describe('listing the products', () => {
  test('an unreachable store can be tried again', async () => {
    app.billing.outcome = 'unreachable';
    await openStore();
    await expectText("The store can't be reached");
    app.billing.outcome = 'purchased';
    await tap('Try again');
    await expectText('Packs');
  });

  test('a store that hangs times out', async () => {
    app.billing.getProducts = neverAnswer;
    STORE_TIMEOUT_MS.getProducts = 1;
    await openStore();
    await expectText("The store can't be reached");
  });
});

describe('in the store', () => {
  beforeEach(openStore);

  test('a failed purchase says so and changes nothing', async () => {
    app.billing.outcome = 'failed';
    await buy(/^Weekly/);
    await expectText(FAILED);
    await expectText('0 minutes left');
  });

  test("a failed purchase's message goes when another product is chosen", async () => {
    app.billing.outcome = 'failed';
    await buy(/^Weekly/);
    await tap(/^Lite/, 'radio');
    expect(screen.queryByText(FAILED)).toBeNull();
  });

  test('a purchase that hangs times out, and is not said to have failed', async () => {
    app.billing.purchase = neverAnswer;
    STORE_TIMEOUT_MS.purchase = 1;
    await buy(/^Weekly/);
    await expectText(/^The store hasn't answered/);
  });

  test('a purchase on a full disk is said to have gone through', async () => {
    app.disk.isFull = true;
    await buy(/^30 minutes/);
    await expectText(/^Your purchase went through/);
    expect(screen.queryByText(/^Buy for/)).toBeNull();
  });

  test('a purchase on a full disk is added once the user has made room', async () => {
    app.disk.isFull = true;
    await buy(/^30 minutes/);
    await setAppState('background');
    app.disk.isFull = false;
    await setAppState('active');
    await expectText('30 minutes left');
  });

  test('the store closes when the app goes to the background', async () => {
    await expectText('Packs');
    await setAppState('background');
    expect(screen.queryByText('Packs')).toBeNull();
  });

  test("the store stays open under the phone's payment dialog", async () => {
    const dialog = new AbortController();
    app.billing.purchase = () => waitForAbort(dialog.signal).then(() => 'cancelled');
    await buy(/^Weekly/);
    await setAppState('background');
    await act(async () => dialog.abort());
    await expectText('Packs');
  });

  test('passing the check once does not unlock a restore', async () => {
    await tap('Restore purchases');
    await expectText(/×/);
  });

  test('Restore says when there is nothing to restore', async () => {
    await tapAsGrownUp('Restore purchases');
    await expectText('The store has no purchases to restore.');
  });
});

describe('with a plan', () => {
  beforeEach(async () => {
    await openStore();
    await buy(/^Lite/);
  });

  test('the other plan is not on sale', async () => {
    await tapAsGrownUp(/^Minutes/);
    await expectText(/one plan at a time/);
    expect(screen.queryByText('Weekly')).toBeNull();
  });

  test("a grown-up is led to the phone's store to change or cancel it", async () => {
    await tapAsGrownUp(/^Minutes/);
    await tapAsGrownUp('Change or cancel');
    expect(app.state.openedLinks).toEqual(['https://apps.apple.com/account/subscriptions']);
  });

  test('Restore ends it when the store reports none', async () => {
    app.billing.purchases.plan = undefined;
    await tapAsGrownUp(/^Minutes/);
    await tapAsGrownUp('Restore purchases');
    await expectText('0 minutes left');
  });

  test('the end of a term shows by itself when it falls due', async () => {
    await expectText(/^600 minutes left/);
    setClockAhead(367);
    await expectText('0 minutes left');
  });

  test('a start with the date a year ahead has cost nothing once it is corrected', async () => {
    app.billing.onEntitlementChange = () => () => undefined;
    setClockAhead(400);
    await app.killAndRestart();
    setClockAhead(0);
    await app.killAndRestart();
    await expectText('600 min');
  });
});
